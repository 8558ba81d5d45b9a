import readFiles from '../../../../test/operator/support/readFiles.js';
import { closeOpened } from '../../../../test/support/opened.js';

const HEADER = 'show,year,season,episode,title,air date,network,show id,episode id';
const OTHER_SHOW = 'Night Desk,1998,1,1,First Edition';
const TABLE = [
  ['show', 'year', 'season', 'episode', 'title', 'air date', 'network'],
  ['Harbour Lights', '2021', '1', '1', 'Low Tide', '2021-03-14', 'North One'],
  ['Harbour Lights', '2021', '1', '2', 'Café Society', '', 'North One'],
  ['Harbour Lights', '2021', '1', '', 'Midwinter', '2021-12-25', 'North One'],
];

const saved = (table, delimiter = ',', newline = '\n') => table.map((row) => row.join(delimiter)).join(newline);

const withCells = (change) => saved(TABLE.map((row) => row.map(change)));

const readRows = (...rows) => readFiles({ 'list.csv': [HEADER, ...rows].join('\n') });

const contentOf = (text) => {
  const { shows, faults } = readFiles({ 'list.csv': text });
  return JSON.stringify({ shows, faults }, (key, value) => (key === 'place' ? undefined : value), 2);
};

afterAll(closeOpened);

test('a row is an episode, and an empty episode is a special', () => {
  expect(readFiles({ 'list.csv': saved(TABLE) }).shows).toMatchObject([{
    title: 'Harbour Lights',
    year: 2021,
    network: 'North One',
    episodes: [
      { season: 1, number: 1, title: 'Low Tide', airDate: '2021-03-14' },
      { season: 1, number: 2, title: 'Café Society', airDate: null },
      { season: 1, number: null, title: 'Midwinter', airDate: '2021-12-25' },
    ],
  }]);
});

test.each(Object.entries({
  semicolons: saved(TABLE, ';'),
  tabs: saved(TABLE, '\t'),
  'Windows line ends and a byte order mark': `\uFEFF${saved(TABLE, ',', '\r\n')}\r\n`,
  'old Mac line ends': saved(TABLE, ',', '\r'),
  'other capitals in the header': saved(TABLE).replace('show', 'SHOW').replace('air date', 'Air_Date'),
  'the columns in another order': saved(TABLE.map((row) => row.toReversed())),
  'an extra column': saved(TABLE.map((row) => ['notes', ...row])),
  'a title above the header': `Spring list, as of March, 2021;;\n\n${saved(TABLE, ';')}`,
  'empty rows': saved(TABLE, ',', '\n\n,,,,,,\n'),
  'the header repeated': saved([...TABLE, TABLE[0]]),
  'quotes around every cell': withCells((cell) => `"${cell}"`),
  'padded cells': withCells((cell) => ` ${cell}\u00A0`),
  'decomposed accents': saved(TABLE).normalize('NFD'),
  'numbers with decimals': withCells((cell) => cell.replace(/^\d+$/, '$&.0')),
  'local dates': saved(TABLE).replace('2021-03-14', '14.03.2021').replace('2021-12-25', '25 Dec 2021'),
  'the network on one row': saved(TABLE).replace('North One', '').replace('North One', ''),
}))('a file with %s gives the same result', (_, text) => {
  expect(contentOf(text)).toBe(contentOf(saved(TABLE)));
});

test.each([
  ['Harbour Lights,2021,one,2,Salt', 'The season should be a whole number from 0 to 9999, not "one".'],
  ['Harbour Lights,2021,1,2.5,Salt', 'The episode should be a whole number'],
  ['Harbour Lights,21,1,2,Salt', 'The year should be a whole number from 1900'],
  ['Harbour Lights,2021,,2,Salt', 'The season is missing.'],
  ['Harbour Lights,2021,1,2,', 'The title is missing.'],
  [`Harbour Lights,2021,1,2,${'x'.repeat(201)}`, 'The title should have at most 200 characters'],
  ['Harbour Lights,2021,1,2,Salt,03/04/2021', 'The air date "03/04/2021" could be day-first'],
  ['Harbour Lights,2021,1,2,Salt,Sand,,,,9', 'The row has more cells than the header.'],
  ['Harbour Lights,2021,1,1,Salt', 'S1E1 is listed twice, also at list.csv:2.'],
  ['Harbour Lights,2021,1,2,Salt,,,,S1E1', '"Salt" would share a room with list.csv:2.'],
  ['Harbour Lights,2021,1,,TBA', 'A special with no title yet needs an episode id'],
  ['Harbour Lights,2021,1,2,Salt,,Metro', 'The network is "Metro" here, but "North One" at list.csv:2.'],
  ['Harbour Lights,2022,2,1,Salt', 'The year is "2022" here, but "2021" at list.csv:2.'],
  ['Harbour Lights,,1,2,Salt', 'The year is empty here, but not at list.csv:2.'],
])('the row %s stops its show and no other', (row, problem) => {
  const { titles, faults } = readRows('Harbour Lights,2021,1,1,Low Tide,,North One', row, OTHER_SHOW);

  expect(faults).toEqual([expect.stringContaining(`list.csv:3: ${problem}`)]);
  expect(titles).toEqual(['Night Desk']);
});

test.each([
  ['Harbour Lights,2021,1,2,Salt,,,', 'The show id is empty here'],
  ['Harbour Lights,2021,1,2,Salt,,,HL', 'The show id is "HL" here, but "hl"'],
  ['Harbor Lights,2021,1,2,Salt,,,hl', 'The show is "Harbor Lights" here'],
  ['Harbor Lights,2021,one,2,Salt,,,hl', 'The season should be'],
])('the row %s stops a show that has an id', (row, problem) => {
  const { titles, faults } = readRows('Harbour Lights,2021,1,1,Low Tide,,,hl', row, OTHER_SHOW);

  expect(faults).toContainEqual(expect.stringContaining(`list.csv:3: ${problem}`));
  expect(titles).toEqual(['Night Desk']);
});

test.each([
  [',2021,1,2,Salt', 'The show is missing.'],
  ['Salt, Sand,2021,1,2,Low Tide,,,,9', 'The row has more cells than the header.'],
  ['Harbour Lights,2021,1,2,"Salt', 'A quoted cell is not closed properly.'],
])('the row %s could belong to any show, and stops the file', (row, problem) => {
  expect(readRows(OTHER_SHOW, row, 'Night Desk,1998,1,2,Late Final')).toMatchObject(
    { shows: [], faults: [expect.stringContaining(`list.csv:3: ${problem}`)] },
  );
});

test.each([
  ['name,age\nAda,36', 'list.csv: Found no header with the columns show, year, season, episode, title.'],
  ['Spring list\nshow,season,episode,title', 'list.csv:2: The header has no column named year.'],
  [`${HEADER},Title`, 'list.csv:1: The header has two columns named title.'],
  [HEADER, 'list.csv: The file holds no shows.'],
])('the file %j is refused', (text, fault) => {
  expect(readFiles({ 'list.csv': text }).faults).toEqual([fault]);
});

test('a line number counts titles, empty rows and line breaks inside cells', () => {
  const text = `Spring list\r\n${HEADER}\r\n\r\nNight Desk,1998,1,1,"First\r\nEdition"\r\nNight Desk,1998,x,2,Late`;

  expect(readFiles({ 'list.csv': text }).faults).toEqual([expect.stringMatching(/^list\.csv:6: /)]);
});

test('a remake is told apart by its year, and a namesake by its show id', () => {
  const { shows, faults } = readRows(
    'Night Desk,1998,1,1,Pilot', 'Night Desk,2020,1,1,Pilot',
    'The Envoy,2023,1,1,Pilot,,,uk,1', 'The Envoy,2023,1,1,Pilot,,,us,1',
  );

  expect(faults).toEqual([]);
  expect(new Set(shows.map(({ episodes }) => episodes[0].id)).size).toBe(4);
});

test('season 0 is all specials, and episode 0 is not one', () => {
  const { shows } = readRows('Night Desk,1998,0,1,Outtakes', 'Night Desk,1998,1,0,Prologue');

  expect(shows[0].episodes).toMatchObject([{ season: 0, number: null }, { season: 1, number: 0 }]);
});
