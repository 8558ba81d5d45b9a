import fc from 'fast-check';
import { episodeIdFor, episodePartOf, showIdFor } from '../spreadsheetIds.js';

const SEEDED = { seed: 1, numRuns: 300 };
const HARBOUR = { givenId: '', title: 'Harbour Lights', year: 2021 };
const FOG = { givenId: '', season: 1, number: null, title: 'Fog' };

const anyText = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80, size: 'max' }),
  fc.stringMatching(/^[a-z-]{1,60}$/, { size: 'max' }),
);

const roomOf = (showId, episodeId) => episodeIdFor(showIdFor({ givenId: showId }), { givenId: episodeId });

test('ids stay as they have always been made, because stored marks and rooms hang on them', () => {
  expect(showIdFor(HARBOUR)).toBe('csv-harbourlights-a1c7ee8818974100');
  expect(roomOf('hl', '101')).toBe('csv-hl-101');
  expect(episodeIdFor('csv-hl', { ...FOG, number: 5 })).toBe('csv-hl-S1E5');
  expect(episodeIdFor('csv-hl', FOG)).toBe('csv-hl-c0b29b2f81452fdb');
});

test('capitals, spacing and punctuation do not make another show', () => {
  expect(showIdFor({ ...HARBOUR, title: 'HARBOUR-LIGHTS!' })).toBe(showIdFor(HARBOUR));
});

test('titles with no Latin letters get ids of their own', () => {
  expect(showIdFor({ ...HARBOUR, title: 'Маяк' })).not.toBe(showIdFor({ ...HARBOUR, title: 'Гавань' }));
});

test.each(['01204', '1,204', '1.204', '1 204', '1204.00', '1,204.0'])('the id %s is the id 1204', (formatted) => {
  expect(roomOf(formatted, formatted)).toBe('csv-1204-1204');
});

test('a spreadsheet cannot name a TVmaze show or room', () => {
  expect([showIdFor({ givenId: 'tvmaze-7' }), roomOf('tvmaze', '7')]).toEqual(['csv-tvmaze-7', 'csv-tvmaze-7']);
});

test('two shows get two rooms, even where their ids and episode ids add up to the same text', () => {
  const word = fc.stringMatching(/^[ab-]{1,3}$/);

  fc.assert(fc.property(word, word, word, (a, b, c) => {
    expect(roomOf(a, `${b}-${c}`)).not.toBe(roomOf(`${a}-${b}`, c));
  }), SEEDED);
});

test('any text makes valid ids, which can be written back into the sheet to mean the same show and room', () => {
  const givenIds = fc.oneof(fc.constant(''), anyText);

  fc.assert(fc.property(givenIds, givenIds, anyText, (givenShowId, givenId, title) => {
    const showId = showIdFor({ givenId: givenShowId, title, year: null });
    const episodeId = episodeIdFor(showId, { givenId, season: 1, number: null, title });

    expect(episodeId).toMatch(/^[A-Za-z0-9-]{1,64}$/);
    expect(roomOf(showId, episodePartOf(episodeId))).toBe(episodeId);
  }), SEEDED);
});
