import paths from '../../domain/paths.js';
import randomId from '../../src/utils/randomId.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { read } from '../support/database.js';
import seed from '../support/seed.js';

const SEVENTEEN = `${new Date().getUTCFullYear() - 17}-01-01`;

const newHandle = () => `Name_${randomId().slice(0, 8)}`;

const join = async (login, fields) => (await connectAs(login))
  .call('account-createProfile', { birthDate: '1990-04-12', utcOffset: 0, handle: newHandle(), ...fields });

test('an adult with a proven address gets a viewer profile, and asking twice changes nothing', async () => {
  const login = await seed.credential();
  const handle = newHandle();
  await join(login, { handle: ` ${handle} ` });
  await join(login, { birthDate: SEVENTEEN });

  expect(await read(paths.user(login.uid)))
    .toMatchObject({ handle, birthDate: '1990-04-12', role: 'viewer', status: 'active', suspendedUntil: null });
  expect((await admin.auth.getUser(login.uid)).email).toBe(login.email);
});

test('someone under 18 is refused, and their credential is deleted', async () => {
  const login = await seed.credential();
  await expect(join(login, { birthDate: SEVENTEEN })).rejects.toThrow('You must be 18 or older.');

  expect(await read(paths.user(login.uid))).toBeUndefined();
  await expect(admin.auth.getUser(login.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('an address that was never proved gets no profile', async () => {
  await expect(join(await seed.credential({ emailVerified: false }))).rejects.toMatchObject({ reason: 'unverified' });
});

test('of two accounts racing for a handle in different letter case, one wins', async () => {
  const handle = newHandle();
  const results = await Promise.allSettled(
    [handle.toUpperCase(), handle.toLowerCase()].map(async (typed) => join(await seed.credential(), { handle: typed })),
  );
  expect(results.map(({ reason }) => reason?.reason ?? 'won').sort()).toEqual(['handle-taken', 'won']);
});
