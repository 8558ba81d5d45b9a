import { createUserWithEmailAndPassword, signInWithCustomToken } from 'firebase/auth';
import randomId from '../../src/utils/randomId.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { forgetCallers, latestCodeFor, read } from '../support/database.js';
import seed from '../support/seed.js';

const newAddress = () => `${randomId()}@example.com`;

const askForCode = async (client, email) => {
  const { requestId } = await client.call('account-requestCode', { email });
  return { requestId, email, code: await latestCodeFor(email.trim().toLowerCase()) };
};

const signInWith = async (client, proof) => {
  const { token } = await client.call('account-redeemCode', proof);
  return (await signInWithCustomToken(client.auth, token)).user;
};

const wrong = (proof) => ({ ...proof, code: proof.code === '000000' ? '000001' : '000000' });

// Resolves to the HTTP status of a request that came from the address `caller`.
const askFrom = async ({ functionsUrl }, caller, email) => (await fetch(`${functionsUrl}/account-requestCode`, {
  method: 'POST',
  headers: { 'content-type': 'application/json', 'x-forwarded-for': caller },
  body: JSON.stringify({ data: { email } }),
})).status;

let visitor;
beforeEach(async () => {
  await forgetCallers();
  visitor = await connectAs(null);
});

test('a mailed code signs in once, and is stored only as a hash', async () => {
  const proof = await askForCode(visitor, newAddress());
  const stored = await read(`signInCodes/${proof.requestId}`);
  expect(Object.keys(stored).sort()).toEqual(['expiresAt', 'hash', 'id', 'triesLeft']);
  expect(stored.hash).toMatch(/^[0-9a-f]{64}$/);

  expect(await signInWith(visitor, proof)).toMatchObject({ email: proof.email, emailVerified: true });
  await expect(signInWith(visitor, proof)).rejects.toMatchObject({ reason: 'code-expired' });
});

test('an address with capitals and a trailing space, and a code with a gap, reach the same account', async () => {
  const member = await seed.member();
  const proof = await askForCode(visitor, `${member.email.toUpperCase()} `);
  const user = await signInWith(visitor, { ...proof, code: `${proof.code.slice(0, 3)} ${proof.code.slice(3)}` });
  expect(user.uid).toBe(member.uid);
});

test('a code dies after five wrong tries, which a stranger cannot spend for its owner', async () => {
  const owners = await askForCode(visitor, newAddress());
  const strangers = await askForCode(visitor, owners.email);
  for (let tries = 0; tries < 5; tries += 1) {
    await expect(signInWith(visitor, wrong(strangers))).rejects.toMatchObject({ reason: 'wrong-code' });
  }
  await expect(signInWith(visitor, strangers)).rejects.toMatchObject({ reason: 'code-expired' });
  expect((await signInWith(visitor, owners)).email).toBe(owners.email);
});

test('a code works for ten minutes, and only for the address it was sent to', async () => {
  const proof = await askForCode(visitor, newAddress());
  await expect(signInWith(visitor, { ...proof, email: newAddress() })).rejects.toMatchObject({ reason: 'wrong-code' });

  const stored = await admin.db.doc(`signInCodes/${proof.requestId}`).get();
  expect((stored.get('expiresAt').seconds - stored.createTime.seconds) / 60).toBeCloseTo(10, 0);
  await stored.ref.update({ expiresAt: new Date(Date.now() - 1) });
  await expect(signInWith(visitor, proof)).rejects.toMatchObject({ reason: 'code-expired' });
});

test('the answer does not tell whether an address has an account', async () => {
  for (const email of [(await seed.member()).email, newAddress()]) {
    expect(await visitor.call('account-requestCode', { email }))
      .toEqual({ requestId: expect.stringMatching(/^\w{20}$/) });
  }
});

test('one caller gets five codes an hour for an address, and all callers together 25 a day', async () => {
  const email = newAddress();
  const statuses = [];
  for (let request = 0; request < 6; request += 1) {
    statuses.push(await askFrom(visitor, `forged-${request}, one-caller`, email));
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);

  for (let caller = 0; caller < 20; caller += 1) {
    expect(await askFrom(visitor, `caller-${caller}`, email)).toBe(200);
  }
  expect(await askFrom(visitor, 'one-more-caller', email)).toBe(429);
});

test('one caller gets 60 codes an hour over all addresses', async () => {
  for (let request = 0; request < 60; request += 1) {
    expect(await askFrom(visitor, 'busy-caller', newAddress())).toBe(200);
  }
  expect(await askFrom(visitor, 'busy-caller', newAddress())).toBe(429);
});

test('someone who signed up with a password keeps it on proving their address', async () => {
  const login = { email: newAddress(), password: 'my own password' };
  const { user } = await createUserWithEmailAndPassword(visitor.auth, login.email, login.password);

  expect(await signInWith(visitor, await askForCode(visitor, login.email)))
    .toMatchObject({ uid: user.uid, emailVerified: true });
  expect((await connectAs(login)).auth.currentUser.uid).toBe(user.uid);
});

test('a squatter on an address loses the credential when its owner proves it', async () => {
  const login = { email: newAddress(), password: 'the squatter knows this' };
  const squatter = await connectAs(null);
  const { user } = await createUserWithEmailAndPassword(squatter.auth, login.email, login.password);

  const owner = await signInWith(visitor, await askForCode(visitor, login.email));

  expect(owner.uid).not.toBe(user.uid);
  await expect(connectAs(login)).rejects.toMatchObject({ code: 'auth/invalid-credential' });
  await expect(squatter.call('account-createProfile', { birthDate: '1990-01-01', utcOffset: 0, handle: 'squatter' }))
    .rejects.toMatchObject({ reason: 'unverified' });
});

test('a code can set a new password, and the old one stops working', async () => {
  const member = await seed.member();
  await signInWith(visitor, { ...await askForCode(visitor, member.email), newPassword: 'a better password' });

  expect((await connectAs({ ...member, password: 'a better password' })).auth.currentUser.uid).toBe(member.uid);
  await expect(connectAs(member)).rejects.toMatchObject({ code: 'auth/invalid-credential' });
});
