import paths from '../../domain/paths.js';
import { isRoomOpen } from '../../src/stores/tracker/trackShow.js';
import admin from '../support/admin.js';
import { awaitNotices, markedIds } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { seedRoom } from '../support/seed.js';

let member;
let place;
let app;
let room;

const everythingKept = () => JSON.stringify(
  [app.platform.storage.dump(), ...[room.timeline, room.quotes, room.composer, ...Object.values(app.stores())]
    .map((store) => store.getState())],
  (_, value) => (value instanceof Map ? [...value] : value),
);

beforeEach(async () => {
  ({ members: [member], ...place } = await seedRoom(1));
  const [question] = await seed.messages(place.episode, [{ author: member, text: 'Is it a SPOILER?' }]);
  await seed.messages(place.episode, [{ author: await seed.member(), text: 'A SPOILER', replyToId: question.id }]);
  await awaitNotices(member, 1);
  app = await launchApp(member);
  await eventually(() => expect(app.state('replies').replies).toHaveLength(1));
  room = await app.enter(place);
  room.composer.getState().write('A draft SPOILER');
  expect(app.platform.storage.dump().match(/SPOILER/g)).toHaveLength(3);
});

test('an unmark made offline closes the room at once and leaves none of its text', () => {
  app.setOnline(false);
  app.state('tracker').unmark(place.showId, place.episodeId);

  expect(room.health.getState().closed).toBe(true);
  expect(everythingKept()).not.toContain('SPOILER');
});

test('an unmark on another device closes the room here and leaves none of its text', async () => {
  (await launchApp(member)).state('tracker').unmark(place.showId, place.episodeId);

  await eventually(() => expect(room.health.getState().closed).toBe(true));
  expect(everythingKept()).not.toContain('SPOILER');
});

test('an unmark made elsewhere while the app was closed is acted on at the next launch', async () => {
  await app.kill();
  const elsewhere = await launchApp(member);
  elsewhere.state('tracker').unmark(place.showId, place.episodeId);
  await elsewhere.synced();

  app = await app.relaunch();

  await eventually(() => expect(app.platform.storage.dump()).not.toContain('SPOILER'));
});

test("the server's refusal closes a room even while progress still lists it", async () => {
  await admin.db.doc(paths.mark(member.uid, place.episodeId)).delete();
  await seed.messages(place.episode, [{ author: member, text: 'A later SPOILER' }]);

  await eventually(() => expect(isRoomOpen(app.state('tracker'), place)).toBe(false));
  expect(everythingKept()).not.toContain('SPOILER');
});

test('100 quick rounds of unmarking and marking leave the app working', async () => {
  const { mark, unmark } = app.state('tracker');

  for (let round = 0; round < 100; round += 1) {
    unmark(place.showId, place.episodeId);
    expect(everythingKept()).not.toContain('SPOILER');
    mark(place.showId, [place.episodeId]);
    await app.synced();
    // Every other round leaves before the server's first page, with the listeners still starting.
    room = round % 2 === 0 ? app.state('rooms').enter(place) : await app.enter(place);
  }

  await room.say('Still here');
  await eventually(() => expect(room.texts()).toContain('Still here'));
  expect(await markedIds(member)).toEqual([place.episodeId]);
});
