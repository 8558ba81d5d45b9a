import { ERASED } from '../../domain/messages.js';
import admin from '../support/admin.js';
import { changeMessage } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { seedChatter, seedRoom, times } from '../support/seed.js';

let place;
let author;
let reader;

const numbered = (from, to) => times(to - from, (index) => `Message ${from + index}`);
const post = (from, to) => seedChatter(place.episode, author, to - from, from);
const expectTexts = (room, texts) => eventually(() => expect(room.texts()).toEqual(texts));

const loadAll = (room, direction) => eventually(() => {
  room.timeline.getState()[`load${direction}`]();
  expect(room.timeline.getState()[`has${direction}`]).toBe(false);
});

// These rooms hold hundreds of messages and need no counts.
beforeAll(() => admin.switchTriggers(false));
afterAll(() => admin.switchTriggers(true));

beforeEach(async () => {
  ({ members: [author, reader], ...place } = await seedRoom(2));
});

test('a room opens on its newest 50, and older pages join exactly, even within one instant', async () => {
  const createdAt = new Date();
  const posts = numbered(0, 130).map((text, index) => ({ id: `m${1000 + index}`, author, text, createdAt }));
  await seed.messages(place.episode, posts);
  const room = await (await launchApp(reader)).enter(place);
  expect(room.texts()).toEqual(numbered(80, 130));

  await loadAll(room, 'Older');

  expect(room.texts()).toEqual(numbered(0, 130));
});

test('messages that are far behind the newest still follow hiding, erasing and reactions', async () => {
  const messages = await post(0, 60);
  const app = await launchApp(reader);
  const room = await app.enter(place);
  await loadAll(room, 'Older');
  for (let from = 60; from < 300; from += 20) {
    await post(from, from + 20);
    await expectTexts(room, numbered(0, from + 20));
    await app.listening();
  }

  await changeMessage(messages[0], { hidden: true, text: '' });
  await changeMessage(messages[10], ERASED);
  await changeMessage(messages[59], { reactionCounts: { '🔥': 2 } });

  await eventually(() => {
    expect({ ...room.timeline.getState().messages })
      .toMatchObject({ 0: { hidden: true, text: '' }, 10: ERASED, 59: { reactionCounts: { '🔥': 2 } } });
  });
});

test('after a long disconnect a viewer at the bottom gets the newest page, and can scroll back', async () => {
  await post(0, 10);
  const app = await launchApp(reader);
  const room = await app.enter(place);
  app.setOnline(false);
  await post(10, 400);

  app.setOnline(true);

  await expectTexts(room, numbered(350, 400));
  await loadAll(room, 'Older');
  expect(room.texts()).toEqual(numbered(0, 400));
});

test('a viewer reading further up the saved copy keeps it, and can read on to the end', async () => {
  await post(0, 30);
  const first = await launchApp(reader);
  await first.enter(place);
  first.setOnline(false);
  await post(30, 320);
  const app = await first.relaunch();
  const room = await app.enter(place);
  expect(room.texts()).toEqual(numbered(0, 30));
  room.timeline.getState().setFollowing(false);

  app.setOnline(true);

  await expectTexts(room, numbered(0, 200));
  await loadAll(room, 'Newer');
  await post(320, 321);
  await expectTexts(room, numbered(0, 321));
});

test('a quoted message far back is looked up live, and a jump loads only what is around it', async () => {
  const messages = await post(0, 300);
  await seed.messages(place.episode, [{ author, text: 'Message 300', replyToId: messages[100].id }]);
  const room = await (await launchApp(reader)).enter(place);
  await changeMessage(messages[100], { veiled: true });
  await eventually(() => expect(room.quotes.getState().parents.get(messages[100].id)?.veiled).toBe(true));

  await room.reach(messages[100].id);
  await expectTexts(room, numbered(50, 150));

  room.timeline.getState().goToNewest();
  await expectTexts(room, numbered(251, 301));
});

test('a page made only of blocked messages loads the next', async () => {
  const pest = await seed.member();
  await post(0, 3);
  await seedChatter(place.episode, pest, 120, 3);
  await seed.blocks(reader, [pest]);

  const room = await (await launchApp(reader)).enter(place);

  await expectTexts(room, numbered(0, 123));
});
