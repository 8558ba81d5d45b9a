import { PROJECT_ID } from '../../dev/emulators/project.js';
import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import eventually from '../support/eventually.js';
import seed from '../support/seed.js';
import npmRun from './support/npmRun.js';

const runRole = (...words) => npmRun('role', ['--project', PROJECT_ID, ...words]);

const profileOf = async ({ uid }) => (await admin.db.doc(paths.user(uid)).get()).data();

test('grant makes a moderator of a handle in any letter case, and changes nothing else', async () => {
  const member = await seed.member();
  const before = await profileOf(member);

  expect(await runRole('grant', member.handle.toUpperCase())).toEqual(
    { exitCode: 0, stdout: `${member.handle} is now a moderator.\n`, stderr: '' },
  );
  await eventually(async () => {
    expect(await profileOf(member)).toEqual({ ...before, role: 'moderator', claimedRole: 'moderator' });
  });
});

test('revoke makes a viewer again, and says so when there is nothing to do', async () => {
  const member = await seed.member({ role: 'moderator' });

  expect((await runRole('revoke', member.handle)).stdout).toContain('is now a viewer.');
  expect(await profileOf(member)).toMatchObject({ role: 'viewer' });
  expect(await runRole('revoke', member.handle)).toMatchObject(
    { exitCode: 0, stdout: `${member.handle} is already a viewer.\n` },
  );
});

test('a handle that nobody has is an error', async () => {
  expect(await runRole('grant', 'nobody_at_all')).toEqual(
    { exitCode: 1, stdout: '', stderr: 'Nobody has the handle nobody_at_all.\n' },
  );
});

test.each([
  ['long_gone', null],
  ['half_gone', 'no-such-profile'],
])('the reserved handle %s of a deleted account is an error', async (handle, userId) => {
  await admin.db.doc(paths.handle(handle)).set({ userId });

  expect(await runRole('grant', handle)).toMatchObject(
    { exitCode: 1, stderr: `The account with the handle ${handle} was deleted.\n` },
  );
  expect(await profileOf({ uid: userId })).toBeUndefined();
});

test.each([
  [['promote', 'ada'], 'Say grant or revoke, and then one handle.'],
  [['grant', 'ada', 'grace'], 'Say grant or revoke, and then one handle.'],
  [['grant', 'ada/slots/1'], '"ada/slots/1" is not a handle'],
])('%j is answered with the usage', async (words, message) => {
  const { exitCode, stderr } = await runRole(...words);

  expect(exitCode).toBe(2);
  expect(stderr).toContain(message);
  expect(stderr).toContain('Usage: npm run role');
});
