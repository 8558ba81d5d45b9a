import fc from 'fast-check';
import { EMOJI } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { readAll, textsIn } from '../support/database.js';
import eventually from '../support/eventually.js';
import { closeOpened } from '../support/opened.js';
import { seedRoom } from '../support/seed.js';
import launchActor from './launchActor.js';

const VIEWERS = 3;
const ROOMS = 2;

const STEP = fc.record({
  viewer: fc.nat(VIEWERS - 1),
  room: fc.nat(ROOMS - 1),
  action: fc.constantFrom(...Array(4).fill('post'), 'react', 'react', 'mark', 'mark', 'unmark', 'flicker', 'drop'),
  emoji: fc.constantFrom(...EMOJI),
});

const expectExactCounts = async (episodeId) => {
  const messages = await readAll(paths.messages(episodeId));
  const reactions = await readAll(paths.reactions(episodeId));
  const counted = messages.flatMap(({ id, reactionCounts = {} }) => Object.entries(reactionCounts)
    .flatMap(([emoji, count]) => Array(count).fill(id + emoji)));
  expect(counted.sort()).toEqual(reactions.map(({ messageId, emoji }) => messageId + emoji).sort());
};

const play = async (steps) => {
  const { show, members } = await seedRoom(VIEWERS, { watched: ROOMS });
  const places = show.episodes.slice(0, ROOMS).map(({ id }) => ({ showId: show.id, episodeId: id }));
  const actors = await Promise.all(members.map((member) => launchActor(member, places)));
  const accepted = places.map(() => []);

  for (const [index, { viewer, room, action, emoji }] of steps.entries()) {
    const text = `Said in ${places[room].episodeId}, step ${index}`;
    if (await actors[viewer][action](places[room], { text, emoji }) === 'accepted') {
      accepted[room].push(text);
    }
    expect((await Promise.all(actors.map((actor) => actor.leaks()))).flat()).toEqual([]);
  }

  for (const [index, place] of places.entries()) {
    expect(await textsIn(place.episodeId)).toEqual(accepted[index]);
    for (const actor of actors) {
      const room = await actor.arriveIn(place);
      await eventually(() => expect(room.texts()).toEqual(accepted[index]));
    }
    await eventually(() => expectExactCounts(place.episodeId));
  }
  return accepted.flat().length;
};

test("nobody gets a room's text without its mark, and every accepted post arrives once and in one order", async () => {
  let posts = 0;
  const property = fc.asyncProperty(fc.array(STEP, { minLength: 45, maxLength: 45 }), async (steps) => {
    posts += await play(steps);
  });

  await fc.assert(property.afterEach(closeOpened), { seed: 20270108, numRuns: 4, endOnFailure: true, unbiased: true });

  expect(posts).toBeGreaterThan(20);
});
