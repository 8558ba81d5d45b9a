import fc from 'fast-check';
import { parseQuery, rankMatches, searchKeysOf } from '../search.js';

const SHOWS = [
  ['Plum-ish', 2014], ['S*H*E*D', 1972], ["Wren's Atlas", 2005], ['Cafémon', 1997], ['Маяк', 2024],
  ['Feast of Crowns', 2011], ['Salt & Ember', 1990], ['Ærø Post', 2019], ['Qing Tides', 2001], ['The Quay', 2010],
  ['44 Doors', 2003], ['Q', 1984], ['QI', 1994], ['44', 2001], ['Q', 2009],
].map(([title, year], index) => ({ title, year, rank: 100 - index }));

// Ranks only what the stored keys would fetch, as the app does.
const search = (text) => {
  const query = parseQuery(text);
  const keys = [query.exactKey, query.phraseKey, query.wordKey];
  return rankMatches(SHOWS.filter((show) => searchKeysOf(show).some((key) => keys.includes(key))), query);
};

test.each([
  ['Plum-ish', ['plum-ish', 'plum ish', 'PLUMISH']],
  ['S*H*E*D', ['shed', 's.h.e.d']],
  ["Wren's Atlas", ['wrens atlas', 'wren’s', 'atl']],
  ['Cafémon', ['cafemon', 'Cafe\u0301mon']],
  ['Маяк', ['маяк']],
  ['Feast of Crowns', ['crowns', 'of cr', 'crowns feast']],
  ['Salt & Ember', ['salt and ember', 'salt ember', 'salt&ember']],
  ['Ærø Post', ['aero']],
])('%s is found however it is typed', (title, queries) => {
  expect(queries.map((text) => search(text)[0]?.title)).toEqual(queries.map(() => title));
});

test('an exact title comes first, and then the popular ones', () => {
  expect(search('qi').map(({ title }) => title)).toEqual(['QI', 'Qing Tides']);
  expect(search('44').map(({ title }) => title)).toEqual(['44', '44 Doors']);
  expect(search('q 2009')).toMatchObject([{ title: 'Q', year: 2009 }]);
});

test('the middle of a word, and punctuation alone, match nothing', () => {
  expect([search('rowns'), search('?!')]).toEqual([[], []]);
});

test('any title with a letter in it is stored under the keys that typing it looks up', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (rest) => {
    const title = `x${rest}`;
    const { exactKey, phraseKey } = parseQuery(title);
    expect(searchKeysOf({ title, year: 2020 })).toEqual(expect.arrayContaining([exactKey, phraseKey]));
  }), { seed: 7, numRuns: 200 });
});
