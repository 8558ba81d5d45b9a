import { episodeCode, episodesUpTo, hasSeenFurther, joinGuidePages, progressThrough } from '../episodes.js';

const GUIDE = [
  { id: 'reunion', season: 0, number: null, airDate: '2020-01-01' },
  { id: 'promo', season: 1, number: null, airDate: '2010-01-01' },
  { id: '1.1', season: 1, number: 1, airDate: '2010-02-01' },
  { id: 'pulled', season: 1, number: 2, retired: true },
  { id: '1.2', season: 1, number: 2, airDate: null },
  { id: 'christmas', season: 2, number: null, airDate: '2010-12-25' },
  { id: '2.1', season: 2, number: 1, airDate: '2011-02-01' },
];

const episode = (id) => GUIDE.find((each) => each.id === id);
const nextAfter = (...ids) => progressThrough(GUIDE, new Set(ids)).next?.id;

test('Next passes over specials and retired episodes, and not over an empty date', () => {
  expect([nextAfter(), nextAfter('promo'), nextAfter('1.1'), nextAfter('1.2')]).toEqual(['1.1', '1.1', '1.2', '2.1']);
});

test('a finished show stays up to date whatever is marked or missing behind its last episode', () => {
  expect(progressThrough(GUIDE, new Set(['2.1', '1.1', 'reunion'])))
    .toEqual({ furthest: episode('2.1'), next: null, watchedCount: 2, total: 3 });
});

test('"this and earlier" covers regular episodes only, and a special stands alone', () => {
  expect(episodesUpTo(GUIDE, episode('2.1')).map(({ id }) => id)).toEqual(['1.1', '1.2', '2.1']);
  expect(episodesUpTo(GUIDE, episode('christmas'))).toEqual([episode('christmas')]);
});

test.each([
  ['a later episode', '2.1', '1.1', true],
  ['an earlier episode', '1.1', '2.1', false],
  ['a later special', 'christmas', '1.2', true],
  ['a season 0 special that aired later', 'reunion', '2.1', true],
  ['an episode that aired before this season 0 special', '2.1', 'reunion', false],
])('whether having watched %s is seeing further', (_, watched, here, further) => {
  expect(hasSeenFurther(GUIDE, new Set([watched, here]), here)).toBe(further);
});

test('codes name seasons by their own number', () => {
  expect([{ season: 2005, number: 1 }, episode('christmas'), episode('reunion')].map(episodeCode))
    .toEqual(['S2005E1', 'S2 Special', 'Special']);
});

test('guide pages join by number, not by the order of their names', () => {
  expect(joinGuidePages([{ id: '10', episodes: ['later'] }, { id: '2', episodes: ['sooner'] }]))
    .toEqual(['sooner', 'later']);
});
