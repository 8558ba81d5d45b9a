import createFaultProxy from '../support/createFaultProxy.js';
import { markedIds, textsIn } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import { seedChatter, seedRoom } from '../support/seed.js';

let member;
let place;
let ids;
let firestore;
let functions;
let app;
let room;

const composer = () => room.composer.getState();
const expectConnected = (connected) => eventually(() => expect(app.state('connection').connected).toBe(connected));
const expectMarked = (count) => eventually(async () => expect(await markedIds(member)).toEqual(ids.slice(0, count)));

beforeEach(async () => {
  ({ members: [member], ...place } = await seedRoom(1));
  ids = place.show.episodes.map(({ id }) => id);
  [firestore, functions] = await Promise.all(['firestore', 'functions'].map(createFaultProxy));
  app = await launchApp(member, { ports: { ...firestore.ports, ...functions.ports } });
  room = await app.enter(place);
  await app.synced();
});

test('cut before a post: the text is kept, nothing is posted later by itself, and Retry posts it once', async () => {
  firestore.cut();
  await room.say('Hello');
  expect(composer().draft).toMatchObject({ text: 'Hello', failed: { failure: expect.stringMatching("Can't reach") } });
  await expectConnected(false);

  firestore.mend();
  await expectConnected(true);
  expect(await textsIn(place.episodeId)).toEqual([]);
  await composer().send();

  expect(await textsIn(place.episodeId)).toEqual(['Hello']);
});

test('cut after the commit and before the answer: Retry does not post twice', async () => {
  firestore.loseAnswers();
  const sent = room.say('Hello');
  await eventually(async () => expect(await textsIn(place.episodeId)).toEqual(['Hello']));
  firestore.cut();
  await sent;
  room.leave();
  await expectConnected(false);
  firestore.mend();
  await expectConnected(true);
  expect(composer().draft.text).toBe('Hello');

  await composer().send();

  expect(composer().draft).toMatchObject({ text: '', failed: null });
  expect(await textsIn(place.episodeId)).toEqual(['Hello']);
});

test('killed after the commit: the post is found in the room and leaves the composer', async () => {
  firestore.loseAnswers();
  room.say('Hello');
  await eventually(async () => expect(await textsIn(place.episodeId)).toEqual(['Hello']));
  await app.kill();
  firestore.mend();

  room = await (await app.relaunch()).enter(place);

  expect(room.texts()).toEqual(['Hello']);
  expect(composer()).toMatchObject({ draft: { text: '' }, outgoing: [] });
});

test('a connection that hangs: the send gives up, the app says so, and it recovers by itself', async () => {
  firestore.hang();
  await room.say('Hello');
  expect(composer().draft.text).toBe('Hello');
  await expectConnected(false);

  await seedChatter(place.episode, member, 1);
  firestore.mend();

  await eventually(() => expect(room.texts()).toEqual(['Message 0']));
  await expectConnected(true);
});

test('Functions down: rooms and single marks work, and a batch waits for them', async () => {
  functions.cut();
  app.state('tracker').mark(place.showId, [ids[1]]);
  app.state('tracker').mark(place.showId, ids.slice(0, 4));
  const next = await app.enter({ ...place, episodeId: ids[1] });
  await next.say('Still talking');
  await eventually(() => expect(next.texts()).toEqual(['Still talking']));
  await expectMarked(2);

  functions.mend();

  await expectMarked(4);
});

test("a batch's answer is lost and it is sent again: Undo removes exactly what it added", async () => {
  functions.loseAnswers();
  const undo = app.state('tracker').mark(place.showId, ids.slice(0, 5));
  await expectMarked(5);
  functions.mend();
  await app.synced();

  undo();
  await app.synced();

  await expectMarked(1);
});

test("a single mark's answer is lost and it is sent again: Undo still removes it", async () => {
  // The change is saved as adding once the mark has been read and just before it is written.
  const stop = app.stores().tracker.subscribe(() => {
    if (app.platform.storage.dump().includes('"adds":true')) {
      firestore.loseAnswers();
      stop();
    }
  });
  const undo = app.state('tracker').mark(place.showId, [ids[1]]);
  await expectMarked(2);
  expect(app.state('tracker').unsynced).toBe(1);
  firestore.mend();
  await app.synced();

  undo();
  await app.synced();

  await expectMarked(1);
});

test('killed with marks queued: they are sent after the next launch', async () => {
  firestore.cut();
  app.state('tracker').mark(place.showId, [ids[1]]);
  app.state('tracker').mark(place.showId, ids.slice(0, 4));
  await app.kill();
  firestore.mend();

  await (await app.relaunch()).synced();

  await expectMarked(4);
});

test.each([
  ['cut short', (text) => text.slice(0, -5)],
  ['of another shape', () => '{"format":1,"value":[{"kind":7}]}'],
  ['empty', () => ''],
])('saved data that is %s is left out, and the server fills the gap', async (_, damage) => {
  await room.say('Hello');
  await app.synced();
  await app.kill();
  const { storage } = app.platform;
  storage.keys().forEach((key) => storage.set(key, damage(storage.get(key))));

  app = await app.relaunch();

  expect((await app.enter(place)).texts()).toEqual(['Hello']);
  await eventually(() => expect(app.state('catalogue').episodesOf(place.showId)).toHaveLength(6));
});
