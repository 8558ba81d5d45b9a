import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';
import { quoted } from '../../operator/terminal.js';
import { MAX_TITLE_LENGTH } from '../limits.js';

// Joiners stay, because emoji and Persian need them.
const INVISIBLE = /(?![\t-\r])[\p{Cc}\p{Bidi_Control}\u00AD\u200B\u2060\uFEFF]/gu;

export const tidyText = (text) => stripVTControlCharacters(text)
  .replace(INVISIBLE, '')
  .replace(/\s+/g, ' ')
  .trim()
  .toWellFormed()
  .normalize();

const wholeNumber = (min, max) => {
  const error = `should be a whole number from ${min} to ${max}`;
  return z.int({ error, abort: true }).min(min, error).max(max, error);
};

// The rules for a value, whichever format it came in.
export const FIELDS = {
  text: z.string().max(MAX_TITLE_LENGTH, `should have at most ${MAX_TITLE_LENGTH} characters`),
  year: wholeNumber(1900, 2200),
  season: wholeNumber(0, 9999),
  number: wholeNumber(0, 99_999),
};

// Words a zod issue from a parse with `reportInput`: 'The season should be a whole number from 0 to 9999, not "one".'
export const problemWith = (field, { message, input }) => {
  if ((input ?? '') === '') {
    return `The ${field} is missing.`;
  }
  if (typeof input === 'object') {
    return `The ${field} ${message}.`;
  }
  return `The ${field} ${message}, not ${typeof input === 'string' ? quoted(input) : input}.`;
};

// Season 0 is all specials, however the source numbers them.
export const positionOf = (season, number) => ({ season, number: season === 0 ? null : number });
