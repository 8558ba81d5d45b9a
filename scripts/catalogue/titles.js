const PLACEHOLDERS = ['tba', 'tbc', 'tbd', 'tobeannounced', 'untitled', 'unknown'];

export const UNTITLED = 'TBA';

// Case, spacing and punctuation do not make another title. Spreadsheet ids are made from this, so it must not change.
export const titleKey = (title) => title.normalize('NFKC').toLowerCase().replace(/[\p{P}\s]/gu, '') || title;

// A title that only holds the place of the real one says nothing about which episode this is.
export const hasRealTitle = ({ title, number }) => ![...PLACEHOLDERS, `episode${number}`].includes(titleKey(title));
