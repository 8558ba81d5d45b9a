import paths from '../../domain/paths.js';
import connectAs from '../support/connectAs.js';
import { markedIds, read } from '../support/database.js';
import seed from '../support/seed.js';

const setUp = async (showFields) => {
  const [member, show] = await Promise.all([seed.member(), seed.show(showFields)]);
  const { call } = await connectAs(member);
  const batch = { showId: show.id, requestId: 'request-1' };
  const positionsOf = (ids) => show.episodes.flatMap(({ id }, position) => (ids.includes(id) ? [position] : []));

  return {
    member,
    show,
    markThrough: (position) => call('tracker-markThrough', { ...batch, episodeId: show.episodes.at(position).id }),
    undo: () => call('tracker-undoBatch', batch),
    watchedPositions: async () => {
      const marked = await markedIds(member);
      expect(((await read(paths.progress(member.uid, show.id)))?.watchedIds ?? []).sort()).toEqual(marked);
      return positionsOf(marked);
    },
  };
};

test('"this and earlier" marks the regular episodes up to the chosen one, and leaves specials locked', async () => {
  const { markThrough, watchedPositions } = await setUp({
    episodes: [
      { season: 0, number: null },
      { season: 1, number: 1 },
      { season: 1, number: 2, retired: true },
      { season: 1, number: 2 },
      { season: 2, number: null },
      { season: 2, number: 1 },
      { season: 2, number: 2 },
    ],
  });
  await markThrough(5);
  expect(await watchedPositions()).toEqual([1, 3, 5]);
  await expect(markThrough(2)).rejects.toThrow('That episode is no longer in the catalogue.');
});

test('undo removes exactly what the batch added, even if it was sent twice, and a late copy adds nothing', async () => {
  const { member, show, markThrough, undo, watchedPositions } = await setUp();
  await seed.marks(member, show, [show.episodes[1]]);

  await markThrough(4);
  await markThrough(4);
  expect(await watchedPositions()).toEqual([0, 1, 2, 3, 4]);

  await undo();
  await markThrough(4);
  await undo();
  expect(await watchedPositions()).toEqual([1]);
});

test('every mark of a show with 34 seasons lands', async () => {
  const { markThrough, watchedPositions } = await setUp({ seasons: Array(34).fill(52) });
  await markThrough(-1);
  expect(await watchedPositions()).toHaveLength(1768);
});
