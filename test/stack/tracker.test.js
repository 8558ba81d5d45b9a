import paths from '../../domain/paths.js';
import { roomState } from '../../src/stores/tracker/trackShow.js';
import admin from '../support/admin.js';
import { markedIds, read } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { seedRoom } from '../support/seed.js';

// A member who has watched the first of six episodes.
let member;
let show;
let ids;
let app;
const stateOf = (position) => roomState(app.state('tracker').shows[show.id], ids[position]);

beforeEach(async () => {
  ({ show, members: [member] } = await seedRoom(1));
  ids = show.episodes.map(({ id }) => id);
  app = await launchApp(member);
  await app.synced();
});

test('marking follows the show, and its undo takes back both', async () => {
  const other = await seed.show();
  const undo = app.state('tracker').mark(other.id, [other.episodes[0].id]);
  await app.synced();
  expect(await read(paths.follow(member.uid, other.id))).toBeDefined();
  expect(await markedIds(member)).toContain(other.episodes[0].id);

  undo();
  await app.synced();

  expect(await read(paths.follow(member.uid, other.id))).toBeUndefined();
  expect(await markedIds(member)).toEqual([ids[0]]);
});

test('unfollowing keeps the marks', async () => {
  app.state('tracker').unfollow(show.id);
  await app.synced();

  expect(app.state('tracker').shows[show.id].following).toBe(false);
  expect(await markedIds(member)).toEqual([ids[0]]);
});

test('a mark made offline survives a restart, waits without flipping back, and opens once confirmed', async () => {
  await eventually(() => expect(app.state('catalogue').episodesOf(show.id)).not.toBeNull());
  app.setOnline(false);
  app.state('tracker').mark(show.id, [ids[1]]);

  app = await app.relaunch();
  expect(app.state('catalogue').episodesOf(show.id)).toHaveLength(6);
  expect(app.state('rooms').enter({ showId: show.id, episodeId: ids[1] })).toBeNull();
  const states = [stateOf(1)];
  app.stores().tracker.subscribe(() => states.at(-1) === stateOf(1) || states.push(stateOf(1)));
  app.setOnline(true);
  await app.synced();

  expect(states).toEqual(['waiting', 'open']);
});

test('marks, batches and unmarks made offline sync in order', async () => {
  const { mark, unmark } = app.state('tracker');
  app.setOnline(false);
  mark(show.id, [ids[2]]);
  mark(show.id, ids.slice(0, 5));
  unmark(show.id, ids[2]);
  unmark(show.id, ids[0]);
  expect([0, 1, 2, 3, 4].map(stateOf)).toEqual(['locked', 'waiting', 'locked', 'waiting', 'waiting']);

  app.setOnline(true);
  await app.synced();

  expect(await markedIds(member)).toEqual([ids[1], ids[3], ids[4]]);
});

test('a change cancels an opposite that was never sent', () => {
  const { mark, unmark } = app.state('tracker');
  app.setOnline(false);

  mark(show.id, [ids[1]]);
  unmark(show.id, ids[1]);
  unmark(show.id, ids[0]);
  mark(show.id, [ids[0]]);
  const undoBatch = mark(show.id, ids);
  undoBatch();

  expect(app.state('tracker').unsynced).toBe(0);
  expect([0, 1].map(stateOf)).toEqual(['open', 'locked']);
});

test.each([['before', true], ['after', false]])(
  "undo %s the sync leaves another device's mark of the same episode alone",
  async (_, undoesFirst) => {
    app.setOnline(false);
    await seed.marks(member, show, [show.episodes[1]]);
    const undo = app.state('tracker').mark(show.id, [ids[1]]);

    app.setOnline(true);
    await (undoesFirst || app.synced());
    undo();
    await app.synced();

    expect(await markedIds(member)).toEqual(ids.slice(0, 2));
  },
);

test('a refused mark rolls back with a message, and the changes behind it go on', async () => {
  app.setOnline(false);
  app.state('tracker').mark(show.id, [ids[1]]);
  app.state('tracker').mark(show.id, [ids[2]]);
  await admin.db.doc(paths.episode(ids[1])).update({ retired: true });

  app.setOnline(true);
  await app.synced();

  expect([1, 2].map(stateOf)).toEqual(['locked', 'open']);
  expect(app.state('toasts').latest.text).toMatch("couldn't be marked");
});

test('a renumbered show is picked up by its revision, and the mark stays with its episode', async () => {
  await eventually(() => expect(app.state('catalogue').episodesOf(show.id)).toHaveLength(6));
  const episodes = [{ id: `${show.id}-new`, season: 1, number: 1 }, { id: ids[0], season: 1, number: 2 }];
  await seed.show({ id: show.id, episodes });

  app = await app.relaunch();

  await eventually(() => expect(app.state('catalogue').episodesOf(show.id)).toMatchObject(episodes));
  expect([...app.state('tracker').shows[show.id].open]).toEqual([ids[0]]);
});
