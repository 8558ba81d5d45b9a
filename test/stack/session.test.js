import paths from '../../domain/paths.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import createTestPlatform from '../support/createTestPlatform.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { seedChatter, seedRoom } from '../support/seed.js';

test('signing out leaves nothing on the phone', async () => {
  const { members: [member], ...place } = await seedRoom(1);
  await seedChatter(place.episode, member, 1);
  const app = await launchApp(member);
  const room = await app.enter(place);
  room.composer.getState().write('A draft');
  expect(app.platform.storage.dump()).toMatch(/Message 0.*A draft/s);

  await app.state('account').signOut();

  await eventually(() => expect(app.state('session').stage).toBe('signedOut'));
  expect(app.platform.storage.dump()).toBe('');
  expect(room.texts()).toEqual([]);
});

test("a sign-in that ended while the app was closed takes the account's data with it", async () => {
  const platform = createTestPlatform();
  await (await launchApp(await seed.member(), { platform })).kill();
  expect(platform.storage.dump()).not.toBe('');

  await launchApp(null, { platform });

  await eventually(() => expect(platform.storage.dump()).toBe(''));
});

test('deleting the account on one device signs the other out', async () => {
  const member = await seed.member();
  const app = await launchApp(member);

  await (await connectAs(member)).call('account-beginDeletion', { erasePosts: false });

  await eventually(() => {
    expect(app.state('session')).toMatchObject({ stage: 'signedOut', farewell: 'Your account has been deleted.' });
  });
});

test('a new moderator can read the queue without signing in again, and a demotion shows at once', async () => {
  const member = await seed.member();
  const app = await launchApp(member);
  const setRole = (role) => admin.db.doc(paths.user(member.uid)).update({ role });

  await setRole('moderator');
  await eventually(() => expect(app.state('moderation').isModerator).toBe(true));
  const queue = app.state('moderation').queueFeed();
  queue.getState().start();
  await eventually(() => expect(queue.getState()).toMatchObject({ value: expect.any(Array), failure: null }));

  await setRole('viewer');
  await eventually(() => expect(app.state('moderation').isModerator).toBe(false));
  await eventually(async () => expect((await admin.auth.getUser(member.uid)).customClaims?.role).toBeUndefined());
});
