import { episodeCode } from '../../domain/episodes.js';
import { searchKeysOf } from '../../domain/search.js';
import emptyProject from './support/emptyProject.js';
import importInto from './support/importInto.js';
import tvmazeShow, { withEpisodes } from './support/tvmazeShow.js';

const HARBOUR = tvmazeShow();

let project;

beforeEach(async () => {
  project = await emptyProject();
});

test('a new show is stored as the show, its guide and its episodes', async () => {
  await importInto(project, tvmazeShow({ episodes: [{ name: 'Low Tide' }, { number: null, airdate: '' }] }));

  const contents = await project.contents();
  const { revision } = contents['shows/tvmaze-7'];
  const first = { season: 1, number: 1, title: 'Low Tide', airDate: '2021-03-14', retired: false };
  const special = { season: 1, number: null, title: 'Chapter 2', airDate: null, retired: false };
  expect(contents).toEqual({
    'shows/tvmaze-7': {
      title: 'Harbour Lights',
      year: 2021,
      network: 'North One',
      rank: 80,
      seasonCount: 1,
      searchKeys: searchKeysOf({ title: 'Harbour Lights', year: 2021 }),
      revision: expect.any(String),
    },
    'shows/tvmaze-7/guide/0': {
      revision,
      episodes: [{ id: 'tvmaze-700001', ...first }, { id: 'tvmaze-700002', ...special }],
    },
    'episodes/tvmaze-700001': { showId: 'tvmaze-7', ...first },
    'episodes/tvmaze-700002': { showId: 'tvmaze-7', ...special },
  });
});

test('an unchanged show causes no write, also when it has a retired episode', async () => {
  const shorter = withEpisodes(HARBOUR, (episodes) => episodes.slice(1));
  await importInto(project, HARBOUR);
  await importInto(project, shorter);
  const batch = jest.spyOn(project.database.db, 'batch');

  expect(await importInto(project, shorter)).toMatchObject([{ status: 'unchanged', tally: { unchanged: 6 } }]);
  expect(batch).not.toHaveBeenCalled();
});

test('a renumbered episode keeps its id, and the episode that takes its number gets another', async () => {
  await importInto(project, tvmazeShow({ episodes: [{ id: 11, season: 2026, number: 11 }] }));

  await importInto(project, tvmazeShow({
    episodes: [{ id: 11, season: 2026, number: 10 }, { id: 12, season: 2026, number: 11 }],
  }));

  const guide = await project.guideOf('tvmaze-7');
  expect(guide.map((episode) => [episode.id, episodeCode(episode)])).toEqual(
    [['tvmaze-11', 'S2026E10'], ['tvmaze-12', 'S2026E11']],
  );
  expect(await project.contents()).toMatchObject({ 'episodes/tvmaze-11': { number: 10 } });
});

test('an episode that vanishes is retired under a new revision, and its room keeps its posts', async () => {
  await importInto(project, HARBOUR);
  const before = await project.contents();
  const post = project.database.db.doc('episodes/tvmaze-700003/messages/first');
  await post.set({ text: 'That ending!' });

  await importInto(project, withEpisodes(HARBOUR, (episodes) => episodes.toSpliced(2, 1)));

  const after = await project.contents();
  expect(after['episodes/tvmaze-700003']).toEqual({ ...before['episodes/tvmaze-700003'], retired: true });
  expect(after['shows/tvmaze-7/guide/0'].episodes[2]).toMatchObject({ id: 'tvmaze-700003', retired: true });
  expect(after['shows/tvmaze-7'].revision).not.toBe(before['shows/tvmaze-7'].revision);
  expect((await post.get()).exists).toBe(true);
});

test('a show whose own document was deleted by hand is made whole again', async () => {
  await importInto(project, HARBOUR);
  const before = await project.contents();
  await project.database.db.doc('shows/tvmaze-7').delete();

  await importInto(project, HARBOUR);

  expect(await project.contents()).toEqual(before);
});

test('a long show and all its guide pages land in one commit, with no episode after it', async () => {
  await importInto(project, tvmazeShow({ seasons: [2001] }));

  const [contents, times] = await Promise.all([project.contents(), project.updateTimes()]);
  const pages = ['shows/tvmaze-7/guide/0', 'shows/tvmaze-7/guide/1'];
  const latest = Object.values(times).sort().at(-1);
  expect(pages.map((page) => contents[page].episodes.length)).toEqual([2000, 1]);
  expect(['shows/tvmaze-7', ...pages].map((path) => times[path])).toEqual([latest, latest, latest]);
  expect(Object.keys(contents)).toHaveLength(2001 + 3);
});

test.each([3, 600])('a show of %i episodes that claims a stored room stops, with nothing written', async (length) => {
  await importInto(project, HARBOUR);
  const before = await project.updateTimes();
  const rival = withEpisodes(tvmazeShow({ id: 8, seasons: [length] }), (episodes) => (
    episodes.with(-1, { ...episodes.at(-1), id: 700_002 })
  ));

  const [{ faults }] = await importInto(project, rival);

  expect(faults).toEqual([
    expect.stringContaining(`shows.json, S1E${length}: The episode tvmaze-700002 belongs to the show tvmaze-7`),
  ]);
  expect(await project.updateTimes()).toEqual(before);
});

test('a show that stops does not take down those that shared its commit', async () => {
  await importInto(project, HARBOUR);
  const rival = tvmazeShow({ id: 9, episodes: [{ id: 700_002 }] });

  const outcomes = await importInto(project, [tvmazeShow({ id: 8 }), rival, tvmazeShow({ id: 10, episodes: [] })]);

  expect(outcomes.map(({ status }) => status)).toEqual(['added', 'stopped', 'added']);
  expect(Object.keys(await project.contents()).filter((path) => /^shows\/[^/]+$/.test(path))).toEqual(
    ['shows/tvmaze-10', 'shows/tvmaze-7', 'shows/tvmaze-8'],
  );
});
