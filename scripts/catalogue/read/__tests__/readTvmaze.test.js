import fc from 'fast-check';
import readFiles from '../../../../test/operator/support/readFiles.js';
import tvmazeShow from '../../../../test/operator/support/tvmazeShow.js';
import { closeOpened } from '../../../../test/support/opened.js';
import readTvmaze from '../readTvmaze.js';

const HARBOUR = tvmazeShow({ seasons: [2] });
const NIGHT_DESK = tvmazeShow({ id: 8, name: 'Night Desk' });

const readShow = (fields) => readFiles({ 'show.json': tvmazeShow(fields) }).shows[0];

const oneALine = (...shows) => shows.map((show) => JSON.stringify(show)).join('\n');

afterAll(closeOpened);

test('a show and its episodes keep their TVmaze ids', () => {
  expect(readShow({ seasons: [1] })).toMatchObject({
    id: 'tvmaze-7',
    title: 'Harbour Lights',
    year: 2021,
    network: 'North One',
    rank: 80,
    episodes: [{ id: 'tvmaze-700001', season: 1, number: 1, title: 'Chapter 1', airDate: '2021-03-14' }],
  });
});

test.each([
  ['an array', 'all.json', [HARBOUR, NIGHT_DESK]],
  ['an indented array with a byte order mark', 'all.jsonl', `\uFEFF${JSON.stringify([HARBOUR, NIGHT_DESK], null, 2)}`],
  ['one a line', 'all.ndjson', oneALine(HARBOUR, NIGHT_DESK)],
  ['spaced lines under the ending .JSON', 'ALL.JSON', oneALine(HARBOUR, NIGHT_DESK).replace('\n', '\r\n\r\n')],
])('shows can come as %s', (_, name, content) => {
  expect(readFiles({ [name]: content })).toMatchObject({ titles: ['Harbour Lights', 'Night Desk'], faults: [] });
});

test('a streaming service stands in for a network', () => {
  expect(readShow({ network: null, webChannel: { name: 'Brook' } }).network).toBe('Brook');
});

test('a show that is only announced has no year, network, titles or dates', () => {
  const episodes = [{ name: null, airdate: '' }];

  expect(readShow({ premiered: null, network: null, weight: undefined, episodes })).toMatchObject(
    { year: null, network: null, rank: 0, episodes: [{ title: 'TBA', airDate: null }] },
  );
});

test('the air date is the local one, not the day of the UTC stamp', () => {
  const episodes = [{ airdate: '2013-09-29', airstamp: '2013-09-30T01:00:00+00:00' }];

  expect(readShow({ episodes }).episodes[0].airDate).toBe('2013-09-29');
});

test.each([{ number: null }, { season: 0 }, { type: 'significant_special' }])('%j is a special', (episode) => {
  expect(readShow({ episodes: [episode] }).episodes[0].number).toBeNull();
});

test('a title loses control characters and keeps its joiners', () => {
  const name = '\u200B\u001B[31mRed\u001B[0m\u0007\r\n\u202Esky 👩\u200D🚀 ';

  expect(readShow({ name }).title).toBe('Red sky 👩\u200D🚀');
});

test.each([
  [{ episodes: [{ season: '1' }] }, ', episode 700001: The season should be a whole number from 0 to 9999, not "1".'],
  [{ episodes: [{ number: undefined }] }, ', episode 700001: The number is missing.'],
  [{ episodes: [{ airdate: '2021-02-30' }] }, ', episode 700001: The airdate should be a real date'],
  [{ episodes: [{}, { id: null }] }, ', entry 2 of the episodes: The id is missing.'],
  [{ episodes: [{}, { number: 1 }] }, ', episode 700002: S1E1 is listed twice'],
  [{ episodes: [{}, { id: 700_001 }] }, ', episode 700001: "Chapter 2" would share a room'],
  [{ name: ' ' }, ": The show's name is missing."],
  [{ id: '../users/7', episodes: [] }, ": The show's id should be a whole number"],
  [{ seasons: [10_001] }, ': The show is over the limit of 10,000 episodes.'],
])('%j stops its show and no other', (fields, fault) => {
  expect(readFiles({ 'all.json': [NIGHT_DESK, tvmazeShow(fields)] })).toMatchObject(
    { titles: ['Night Desk'], faults: [expect.stringContaining(`all.json, show 2${fault}`)] },
  );
});

test('a show saved without its episodes is refused, not emptied', () => {
  expect(readFiles({ 'show.json': { ...HARBOUR, _embedded: undefined } }).faults).toEqual(
    ['show.json: Expected a TVmaze show with its episodes in _embedded.episodes.'],
  );
});

test('a broken line is named, and the other lines are read', () => {
  expect(readFiles({ 'all.jsonl': `{"id": 7, "na\n${oneALine(NIGHT_DESK)}` })).toMatchObject(
    { titles: ['Night Desk'], faults: [expect.stringContaining('all.jsonl:1: The JSON is broken or cut short')] },
  );
});

test.each(['"weight": 80 90,\n"id": 7}', '"weight": NaN,\n"id": 7}', '"weight":\n'])('%j is named by line', (end) => {
  expect(readFiles({ 'show.json': `{\n"name": "Harbour Lights",\n${end}` }).faults).toEqual(
    [expect.stringContaining('show.json:3: The JSON is broken')],
  );
});

test('nesting past the limit is refused, and brackets in a title are not nesting', () => {
  const name = `\\"${'['.repeat(40)}\\`;

  expect(readFiles({ 'deep.json': '['.repeat(100_000), 'show.json': tvmazeShow({ name }) })).toMatchObject(
    { titles: [name], faults: ['deep.json:1: The JSON is nested past the limit of 32 levels.'] },
  );
});

test('any value in any field gives a show or a fault that names the file', () => {
  const changes = fc.dictionary(
    fc.constantFrom('id', 'name', 'premiered', 'network', 'weight', 'season', 'number', 'type', 'airdate'),
    fc.jsonValue({ maxDepth: 2 }),
    { maxKeys: 2 },
  );
  const episodes = fc.oneof(changes.map((change) => ({ ...HARBOUR._embedded.episodes[0], ...change })), fc.jsonValue());

  fc.assert(fc.property(changes, episodes, (change, episode) => {
    const text = JSON.stringify({ ...HARBOUR, ...change, _embedded: { episodes: [episode] } });
    const [{ id, faults }] = readTvmaze(text, { file: 'show.json' });

    expect(faults[0] ?? id).toMatch(/^(show\.json[:,] |tvmaze-\d+$)/);
  }), { seed: 1, numRuns: 300 });
});
