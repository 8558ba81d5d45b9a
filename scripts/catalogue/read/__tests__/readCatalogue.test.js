import { truncateSync } from 'node:fs';
import path from 'node:path';
import folderWith from '../../../../test/operator/support/folderWith.js';
import readFiles from '../../../../test/operator/support/readFiles.js';
import tvmazeShow from '../../../../test/operator/support/tvmazeShow.js';
import { closeOpened } from '../../../../test/support/opened.js';
import readCatalogue from '../readCatalogue.js';

// The real limit would take a test too long to reach.
jest.mock('../../limits.js', () => ({ ...jest.requireActual('../../limits.js'), MAX_EPISODES_PER_RUN: 100 }));

const HARBOUR = tvmazeShow();
const NIGHT_DESK = tvmazeShow({ id: 8, name: 'Night Desk' });
const SHEET = 'show,year,season,episode,title\nCafé Noir,2021,1,1,Opening';

afterAll(closeOpened);

test('a folder is read with its subfolders, without hidden files or other kinds', () => {
  const files = { 'tv/a.json': HARBOUR, 'tv/more/b.csv': SHEET, 'tv/._a.json': '\0', 'tv/~$b.csv': '', 'tv/a.png': '' };

  expect(readFiles(files, { names: ['tv'] })).toMatchObject({ titles: ['Harbour Lights', 'Café Noir'], faults: [] });
});

test.each([
  ['gone.json', {}, 'There is no such file or folder.'],
  ['notes', { 'notes/todo.md': '' }, 'The folder has no file that ends in .json, .jsonl, .ndjson, .csv or .tsv.'],
  ['list.xlsx', { 'list.xlsx': 'PK' }, 'The import reads only files that end in .json'],
  ['empty.json', { 'empty.json': '' }, 'The file holds no shows.'],
  ['latin.csv', { 'latin.csv': Buffer.from(SHEET, 'latin1') }, 'This is not UTF-8 text.'],
  ['wide.csv', { 'wide.csv': Buffer.from(`\uFEFF${SHEET}`, 'utf16le') }, 'This is not UTF-8 text.'],
])('%s is a fault, and the next file is still read', (name, files, problem) => {
  expect(readFiles({ ...files, 'a.json': HARBOUR }, { names: [name, 'a.json'] })).toMatchObject(
    { titles: ['Harbour Lights'], faults: [expect.stringContaining(`${name}: ${problem}`)] },
  );
});

test('a file over the size limit is refused', () => {
  const from = folderWith({ 'huge.json': '' });
  truncateSync(path.join(from, 'huge.json'), 100_000_001);

  expect(readCatalogue(['huge.json'], { from }).faulty).toEqual(
    [{ faults: [expect.stringContaining('huge.json: The file is over the limit of 100 MB.')] }],
  );
});

test('a run over the limit of episodes is refused whole', () => {
  const files = { 'a.json': tvmazeShow({ seasons: [95] }), 'b.json': NIGHT_DESK };

  expect(() => readFiles(files)).toThrow('b.json takes this run over the limit of 100 episodes');
});

test.each([
  ['long.csv', SHEET + '\nCafé Noir'.repeat(100), ': The file is over the limit of 100 episodes a run.'],
  ['long.json', tvmazeShow({ seasons: [101] }), ': The file is over the limit of 100 episodes a run.'],
  ['wide.csv', SHEET + ','.repeat(50_000), ':2: The row is over the limit of 50,000 characters.'],
  ['many.json', Array(100_001).fill(0), ': The file is over the limit of 100,000 shows.'],
  ['many.jsonl', '0\n'.repeat(100_001), ': The file is over the limit of 100,000 shows.'],
])('%s is past a limit, and is refused with one fault', (name, content, fault) => {
  expect(readFiles({ [name]: content }).faults).toEqual([name + fault]);
});

describe('a show that comes twice', () => {
  test('counts once if the copies agree', () => {
    expect(readFiles({ 'a.json': HARBOUR, 'b.json': HARBOUR })).toMatchObject(
      { titles: ['Harbour Lights'], faults: [] },
    );
  });

  test('stops if they differ', () => {
    expect(readFiles({ 'a.json': HARBOUR, 'b.json': tvmazeShow({ seasons: [7] }) })).toMatchObject(
      { shows: [], faults: ['b.json: This differs from its copy at a.json. Import only one.'] },
    );
  });

  test('stops if either has a fault', () => {
    expect(readFiles({ 'a.json': HARBOUR, 'b.json': tvmazeShow({ premiered: 'soon' }) }).shows).toEqual([]);
  });
});

test('two shows that claim one episode id both stop', () => {
  const rival = tvmazeShow({ id: 9, name: 'The Envoy', episodes: [{ id: 700_002 }] });

  expect(readFiles({ 'a.json': HARBOUR, 'b.json': rival, 'c.json': NIGHT_DESK })).toMatchObject({
    titles: ['Night Desk'],
    faults: [
      'a.json, episode 700002: The id is also at b.json, episode 700002, and shows cannot share a room.',
      'b.json, episode 700002: The id is also at a.json, episode 700002, and shows cannot share a room.',
    ],
  });
});
