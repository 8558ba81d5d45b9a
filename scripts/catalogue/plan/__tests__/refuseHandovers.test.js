import fc from 'fast-check';
import planImports from '../../../../test/operator/support/planImports.js';
import { closeOpened } from '../../../../test/support/opened.js';

// Each entry is a title, or a title and an episode id, numbered by its place in the list.
const sheet = (entries, show = 'Harbour Lights,2021,North One,hl') => [
  'show,year,network,show id,season,episode,title,episode id',
  ...entries.map((entry, index) => `${show},1,${index + 1},${entry}`),
].join('\n');

const planOf = (...sheets) => planImports('list.csv', sheets, { allowRemovals: true });

const roomsOf = ({ episodes }) => Object.fromEntries(episodes.map(({ id, title }) => [id, title]));

afterAll(closeOpened);

describe('a title that moves to another number', () => {
  test('stops the show, even where removals are allowed, and says how to keep its room', () => {
    expect(() => planOf(sheet(['Tide', 'Salt']), sheet(['Tide', 'Fog', 'Salt']))).toThrow(
      'list.csv:4: "Salt" was S1E2 and is now S1E3, so its room would change hands. '
      + 'To keep the room with it, give it the episode id S1E2.',
    );
  });

  test('takes its room along once it has that id', () => {
    const plan = planOf(sheet(['Tide', 'Salt']), sheet(['Tide', 'Fog,fog', 'Salt,S1E2']));

    expect(roomsOf(plan)).toEqual({ 'csv-hl-S1E1': 'Tide', 'csv-hl-fog': 'Fog', 'csv-hl-S1E2': 'Salt' });
  });

  test.each([
    ['is spelled a little differently', [['Tide', "Keeper's Rest"], ['Tide', 'Fog', 'KEEPER’S REST.']]],
    ['was retired in between', [['Tide', 'Salt'], ['Tide'], ['Tide', 'Fog', 'Salt']]],
    ['gets a new id and leaves its room to the next episode', [['Tide', 'Salt'], ['Tide', 'Fog', 'Salt,9']]],
    ['names another episode number', [['Episode 1', 'Episode 2'], ['Fog', 'Episode 1', 'Episode 2']]],
  ])('is noticed when it %s', (_, versions) => {
    expect(() => planOf(...versions.map((entries) => sheet(entries)))).toThrow('its room would change hands');
  });

  test('is noticed in any reordering without ids, and keeps its room in any with them', () => {
    const titles = ['Tide', 'Salt', 'Fog', 'Gull', 'Rope'];
    const withIds = (entries) => sheet(entries.map((title) => `${title},${titles.indexOf(title)}`));
    const reorderings = fc.shuffledSubarray(titles).filter((order) => order.some((title, at) => title !== titles[at]));

    fc.assert(fc.property(reorderings, (order) => {
      expect(() => planOf(sheet(titles), sheet(order))).toThrow('its room would change hands');
      expect(roomsOf(planOf(withIds(titles), withIds(order)))).toEqual(roomsOf(planOf(withIds(titles))));
    }), { seed: 1, numRuns: 40 });
  });
});

test.each([
  ['a corrected title', ['Tide', 'Slat'], ['Tide', 'Salt']],
  ['"TBA" moving on as titles are announced', ['Tide', 'TBA'], ['Tide', 'Salt', 'TBA']],
  ['a title that the show uses again', ['Tide', 'Salt'], ['Tide', 'Salt', 'Tide']],
  ['one of two equal titles being corrected', ['Tide', 'Tide'], ['Tide', 'Salt']],
])('%s is not a move', (_, before, after) => {
  expect(roomsOf(planOf(sheet(before), sheet(after)))).toMatchObject({ 'csv-hl-S1E1': 'Tide', 'csv-hl-S1E2': 'Salt' });
});

test('a new episode does not inherit the room of a retired one by taking its number', () => {
  const retired = [sheet(['Tide', 'Salt']), sheet(['Tide'])];

  expect(() => planOf(...retired, sheet(['Tide', 'Fog']))).toThrow('would take over the room of the retired "Salt"');
  expect(planOf(...retired, sheet(['Tide', 'Salt'])).tally).toMatchObject({ added: 0, changed: 1 });
});

test('an episode whose id changes stops the show, unless removals are allowed', () => {
  const sheets = [sheet(['Tide', 'Salt']), sheet(['Tide', 'Salt,102'])];

  expect(() => planImports('list.csv', sheets)).toThrow(/^list.csv:3: S1E2 has a new episode id.*Give it the id S1E2/);
  expect(planOf(...sheets).tally).toMatchObject({ added: 1, retired: 1 });
});

describe('a stored show', () => {
  test.each([
    ['show id', 'Harbour Lights,2021,,1', 'Night Desk,2021,,1'],
    ['title and year', 'The Envoy,2023,North One,', 'The Envoy,2023,Metro,'],
  ])('does not pass its rooms to another show with the same %s', (_, first, second) => {
    expect(() => planOf(sheet(['Pilot', 'Tide'], first), sheet(['Pilot', 'Ink'], second))).toThrow(
      'list.csv:2: This looks like another show',
    );
  });

  test('with no real episode titles to go by can change one of its title, year and network in a run', () => {
    const [first, renamed, other] = ['Harbour Lights,2021,,1', 'Night Desk,2021,,1', 'Night Desk,1998,,1']
      .map((show) => sheet(['Episode 1', 'Episode 2'], show));

    expect(() => planOf(first, other)).toThrow('This looks like another show');
    expect(planOf(first, renamed, other).fields).toMatchObject({ title: 'Night Desk', year: 1998 });
  });

  test('can change its title and network while it keeps its episodes', () => {
    const plan = planOf(sheet(['Tide', 'TBA']), sheet(['Tide', 'Salt'], 'Harbour Nights,2021,Metro,hl'));

    expect(plan).toMatchObject({ id: 'csv-hl', fields: { title: 'Harbour Nights', network: 'Metro' } });
  });
});
