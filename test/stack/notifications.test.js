import { HOUR } from '../../domain/durations.js';
import paths from '../../domain/paths.js';
import { unreadIn } from '../../src/stores/rooms/createActivityStore.js';
import createFaultProxy from '../support/createFaultProxy.js';
import createTestPlatform from '../support/createTestPlatform.js';
import { awaitNotices, awaitRoomCount, changeMessage, read, readAll } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import { closeLater } from '../support/opened.js';
import seed, { seedChatter, seedRoom, times } from '../support/seed.js';

let member;
let other;
let place;
let question;
let platform;

const devices = () => readAll('devices', 'userId', member.uid);
const tray = () => platform.pushChannel.system.getState().tray;
const reply = async (author = other) => (
  (await seed.messages(place.episode, [{ author, text: 'An answer', replyToId: question.id }]))[0]
);

beforeEach(async () => {
  ({ members: [member, other], ...place } = await seedRoom(2));
  [question] = await seedChatter(place.episode, member, 1);
  await awaitRoomCount(place.episodeId, 1);
  platform = createTestPlatform();
  platform.pushChannel.system.setState({ permission: 'granted' });
});

test('signing out removes the device and clears what was shown', async () => {
  const app = await launchApp(member, { platform });
  await eventually(async () => expect(await devices()).toHaveLength(1));
  await reply();
  await eventually(() => expect(tray()).toHaveLength(1));

  await app.state('account').signOut();

  expect(await devices()).toEqual([]);
  await eventually(() => expect(tray()).toEqual([]));
});

test("after a sign-out while offline, the last account's pushes still arrive and are never shown", async () => {
  const line = await createFaultProxy('firestore');
  const app = await launchApp(member, { platform, ports: line.ports });
  await eventually(async () => expect(await devices()).toHaveLength(1));
  line.cut();
  await app.state('account').signOut();
  const arrived = jest.fn();
  closeLater(platform.pushChannel.onMessage(arrived));

  // The app polls on its own beat, so a second push's arrival here shows that it has had the first.
  for (const count of [1, 2]) {
    await reply();
    await eventually(() => expect(arrived).toHaveBeenCalledTimes(count));
  }

  expect(tray()).toEqual([]);
});

test('a reply that is hidden, from someone blocked or in a room since unmarked is not listed', async () => {
  const third = await seed.member();
  const [toHide] = [await reply(), await reply(third), await reply()];
  await awaitNotices(member, 3);
  const app = await launchApp(member);
  const expectListed = (count) => eventually(() => expect(app.state('replies').replies).toHaveLength(count));
  await expectListed(3);

  await changeMessage(toHide, { hidden: true, text: '' });
  await expectListed(2);
  app.state('blocks').block(third.uid, third.handle);
  await expectListed(1);
  app.state('tracker').unmark(place.showId, place.episodeId);
  await expectListed(0);
});

test('a visit to Replies clears the dot, even with more unread than it lists', async () => {
  await seed.messages(place.episode, times(55, () => ({ author: other, text: 'An answer', replyToId: question.id })));
  const unread = async () => (await readAll('notices', 'userId', member.uid)).filter((notice) => !notice.read);
  await awaitNotices(member, 55);
  const app = await launchApp(member);

  app.state('replies').listLatest();
  await eventually(() => expect(app.state('replies').replies).toHaveLength(50));
  await eventually(async () => expect(await unread()).toHaveLength(5));
  app.state('replies').listUnread();

  await eventually(async () => expect(await unread()).toEqual([]));
});

test('settings and blocks changed offline survive a restart and then reach the server', async () => {
  const first = await launchApp(member);
  await first.synced();
  first.setOnline(false);
  first.state('settings').pause(HOUR);
  first.state('settings').setMuted(place, true);
  first.state('blocks').block(other.uid, other.handle);

  const app = await first.relaunch();
  expect(app.state('account').countUnsynced()).toBe(3);
  app.setOnline(true);
  await app.synced();

  const stored = await read(paths.settings(member.uid));
  expect(stored.pauseUntil.toMillis()).toBe(app.state('settings').values.pauseUntil);
  expect(stored.mutedRooms).toHaveLength(1);
  expect(await read(paths.block(member.uid, other.uid))).toBeDefined();
});

test('a room counts as having new messages only past where the viewer has read', async () => {
  const app = await launchApp(member);
  const unread = () => unreadIn(app.state('activity'), place.episodeId);
  app.state('activity').watch(place.episodeId);
  app.state('activity').markRead(place.episodeId, [{ createdAt: question.createdAt.toMillis() }]);
  await eventually(() => expect(app.state('activity').stats[place.episodeId]?.messageCount).toBe(1));
  expect(unread()).toBe(0);

  await seedChatter(place.episode, other, 3);

  await eventually(() => expect(unread()).toBe(3));
});

test('messages read live in a room are not counted as new afterwards', async () => {
  const app = await launchApp(member);
  const room = await app.enter(place);
  await seedChatter(place.episode, other, 4);
  await eventually(() => expect(room.texts()).toHaveLength(5));
  app.state('activity').markRead(place.episodeId, room.timeline.getState().messages);
  room.leave();

  await seedChatter(place.episode, other, 2);
  await awaitRoomCount(place.episodeId, 7);
  app.state('activity').watch(place.episodeId);

  await eventually(() => expect(app.state('activity').stats[place.episodeId].messageCount).toBe(7));
  await eventually(() => expect(unreadIn(app.state('activity'), place.episodeId)).toBe(2));
});
