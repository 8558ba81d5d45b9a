import digestOf from './digestOf.js';
import { titleKey } from './titles.js';

// Marks and rooms hang on these ids, so the way they are made must not change.
const PREFIX = 'csv-';
const SLUG_LENGTH = 26;

// With the prefix and a hyphen these come to 64 characters. An episode's part has no hyphen, so that no other show's
// id and part can add up to the same episode id.
const SHOW_PART = /^[A-Za-z0-9-]{1,43}$/;
const EPISODE_PART = /^[A-Za-z0-9]{1,16}$/;

const FORMATTED_NUMBER = /^(\d+|\d{1,3}(?:[,. ']\d{3})+)(?:[.,]00?)?$/;

const slugOf = (text) => text.normalize('NFKD').replace(/[^A-Za-z0-9]/g, '').slice(0, SLUG_LENGTH) || 'show';

// A spreadsheet may save the id 01204 as 1204, 1,204 or 1204.00.
export const plainId = (givenId) => givenId.match(FORMATTED_NUMBER)?.[1].replace(/\D|^0+(?=\d)/g, '') ?? givenId;

export const isSpreadsheetId = (id) => id.startsWith(PREFIX);

// What to write in the `episode id` column to mean this stored episode.
export const episodePartOf = (id) => id.split('-').at(-1);

export const showIdFor = ({ givenId, title, year }) => {
  if (!givenId) {
    return `${PREFIX}${slugOf(titleKey(title))}-${digestOf([titleKey(title), year])}`;
  }
  const part = isSpreadsheetId(givenId) ? givenId.slice(PREFIX.length) : plainId(givenId);
  return PREFIX + (SHOW_PART.test(part) ? part : `${slugOf(part)}-${digestOf(part)}`);
};

// With no id of its own, an episode is known by its code, and a special by its season and title.
export const episodeIdFor = (showId, { givenId, season, number, title }) => {
  const name = plainId(givenId) || (number === null ? `${season} ${titleKey(title)}` : `S${season}E${number}`);
  return `${showId}-${EPISODE_PART.test(name) ? name : digestOf(name)}`;
};
