import fc from 'fast-check';
import { episodeCode, episodesUpTo, progressThrough } from '../../../../domain/episodes.js';
import planImports from '../../../../test/operator/support/planImports.js';
import tvmazeShow, { withEpisodes } from '../../../../test/operator/support/tvmazeShow.js';
import { closeOpened } from '../../../../test/support/opened.js';

const HARBOUR = tvmazeShow({ seasons: [9, 1] });

const planOf = (...versions) => planImports('show.json', versions);

const planWithRemovals = (...versions) => planImports('show.json', versions, { allowRemovals: true });

const guideOf = (episodes) => planOf(tvmazeShow({ episodes })).episodes;

const nextIn = (guide, watched = []) => episodeCode(progressThrough(guide, new Set(watched.map(({ id }) => id))).next);

const firstOf = (count) => withEpisodes(HARBOUR, (episodes) => episodes.slice(0, count));

afterAll(closeOpened);

describe('the guide', () => {
  test('lists specials in their season by air date, after an episode of the same day, and undated ones last', () => {
    const guide = guideOf([
      { name: 'undated', season: 1, number: null, airdate: '' },
      { name: 'tenth', season: 1, number: 10, airdate: '2021-05-01' },
      { name: 'return', season: 2, number: 1, airdate: '2023-01-01' },
      { name: 'aftershow', season: 1, number: null, airdate: '2021-03-01' },
      { name: 'second', season: 1, number: 2, airdate: '2021-03-01' },
      { name: 'bridge', season: 2, number: null, airdate: '2022-01-01' },
    ]);

    expect(guide.map(({ title }) => title)).toEqual(['second', 'aftershow', 'tenth', 'undated', 'bridge', 'return']);
  });

  test('keeps a promotional special out of Next and "this and earlier"', () => {
    const guide = guideOf([{ number: null }, { number: 1 }, { number: null }, { season: 2, number: 1 }]);

    expect(nextIn(guide)).toBe('S1E1');
    expect(episodesUpTo(guide, guide.at(-1)).map(episodeCode)).toEqual(['S1E1', 'S2E1']);
  });

  test('orders episodes by number, whether they aired out of order or never', () => {
    const guide = guideOf([{ airdate: '2022-01-01' }, { airdate: '' }, { airdate: '2021-01-01' }]);

    expect(nextIn(guide, guide.slice(0, 1))).toBe('S1E2');
  });

  test('counts seasons that are numbered by year', () => {
    const { fields, episodes } = planOf(tvmazeShow({ episodes: [{ season: 2005 }, { season: 2014 }, { season: 0 }] }));

    expect([fields.seasonCount, nextIn(episodes)]).toEqual([2, 'S2005E1']);
  });

  test('refuses a page that Firestore could not store', () => {
    const episodes = Array(2000).fill({ name: '灯'.repeat(200) });

    expect(() => guideOf(episodes)).toThrow('show.json: The show is over the limit of 1 MB for each 2,000 episodes.');
  });
});

describe('an episode that vanishes', () => {
  test('is retired in place, and its season no longer counts', () => {
    const plan = planOf(HARBOUR, withEpisodes(HARBOUR, (episodes) => episodes.slice(0, -1).toSpliced(1, 1)));

    expect(plan.episodes.flatMap(({ retired }, index) => (retired ? [index] : []))).toEqual([1, 9]);
    expect(plan).toMatchObject({ fields: { seasonCount: 1 }, tally: { retired: 2, unchanged: 8 } });
  });

  test('gets its room back when it returns', () => {
    expect(planOf(HARBOUR, firstOf(9), HARBOUR)).toMatchObject(
      { episodes: planOf(HARBOUR).episodes, tally: { added: 0, changed: 1 } },
    );
  });

  test('stops the show if over a fifth of it goes, unless removals are allowed', () => {
    expect(() => planOf(HARBOUR, firstOf(7))).toThrow(/a fifth of the show: 3 episodes, from S1E8.*--allow-removals/);
    expect(planWithRemovals(HARBOUR, firstOf(7)).tally.retired).toBe(3);
  });

  test('does not count towards the next import\'s fifth', () => {
    expect(planOf(HARBOUR, firstOf(8), firstOf(7)).tally).toEqual({ added: 0, changed: 0, retired: 1, unchanged: 9 });
  });

  test('still counts towards the limit of a show', () => {
    const full = tvmazeShow({ seasons: [10_000] });
    const replaced = withEpisodes(full, (episodes) => episodes.with(0, { ...episodes[0], id: 1 }));

    expect(() => planOf(full, replaced)).toThrow('With its retired episodes, the show would be over the limit');
  });
});

test('"TBA" and then the real title are one episode', () => {
  const plan = planOf(tvmazeShow({ episodes: [{ name: 'TBA' }] }), tvmazeShow({ episodes: [{ name: 'Salt' }] }));

  expect(plan).toMatchObject({ episodes: [{ id: 'tvmaze-700001', title: 'Salt' }], tally: { changed: 1 } });
});

test.each([
  { name: 'Harbour Nights' }, { premiered: '2020-01-01' }, { weight: 81 }, { network: null }, { seasons: [9, 2] },
])('%j changes the revision', (change) => {
  const plan = planOf(HARBOUR, tvmazeShow({ seasons: [9, 1], ...change }));

  expect(plan.status).toBe('changed');
  expect(plan.fields.revision).not.toBe(planOf(HARBOUR).fields.revision);
});

test('after any history no episode is lost, and importing the last file again changes nothing', () => {
  const episode = fc.record({
    id: fc.nat(12),
    season: fc.nat(2),
    number: fc.option(fc.nat(3), { freq: 2 }),
    airdate: fc.constantFrom('', '2021-01-01', '2021-06-01', '2022-01-01'),
  });
  const clash = (a, b) => a.id === b.id || (a.number !== null && a.season === b.season && a.number === b.number);
  const histories = fc.array(fc.uniqueArray(episode, { comparator: clash }), { minLength: 1, maxLength: 3 });
  const idsOf = (episodes) => new Set(episodes.map(({ id }) => String(id).replace('tvmaze-', '')));

  fc.assert(fc.property(histories, (history) => {
    const versions = history.map((episodes) => tvmazeShow({ episodes }));
    const { status, episodes } = planWithRemovals(...versions, versions.at(-1));

    expect(status).toBe('unchanged');
    expect(idsOf(episodes)).toEqual(idsOf(history.flat()));
    expect(idsOf(episodes.filter(({ retired }) => !retired))).toEqual(idsOf(history.at(-1)));
  }), { seed: 1, numRuns: 100 });
});
