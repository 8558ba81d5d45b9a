export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

// A longer query is looked up by its start, and the rest is checked on the phone.
const KEY_LENGTH = 24;
const ARTICLES = ['the', 'a', 'an'];

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_SPELLING = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };

const wordsOf = (text, ampersand = ' and ') => text
  .replace(/['’‘ʼ`´]/g, '')
  .normalize('NFKD')
  .toLowerCase()
  .replace(/\p{M}/gu, '')
  .replace(/./g, (letter) => PLAIN_SPELLING[letter] ?? letter)
  .replace(/&/g, ampersand)
  .match(/[\p{L}\p{N}]+/gu) ?? [];

// People type "&" as "and" or leave it out.
const spellingsOf = (title) => [wordsOf(title), wordsOf(title, ' ')];

// Words run together, so "black-ish", "black ish" and "blackish" are one phrase. The year may follow the title.
const phrasesOf = ({ title, year }) => spellingsOf(title).flatMap(
  (words) => words.map((_, start) => words.slice(start).join('') + (year ?? '')),
);

const exactKeysOf = ({ title, year }) => spellingsOf(title)
  .flatMap((words) => (ARTICLES.includes(words[0]) ? [words, words.slice(1)] : [words]))
  .flatMap((words) => [`=${words.join('')}`, `=${words.join('')}${year ?? ''}`]);

const startsOf = (phrase) => {
  const letters = [...phrase].slice(0, KEY_LENGTH);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
};

const keyFor = (phrase) => startsOf(phrase).at(-1) ?? '';

// What a show is stored with, so that Firestore can find it with `array-contains`.
export const searchKeysOf = (show) => [...new Set([...exactKeysOf(show), ...phrasesOf(show).flatMap(startsOf)])];

export const parseQuery = (text) => {
  const words = wordsOf(text);
  const phrase = words.join('');
  const [longestWord = ''] = [...words].sort((a, b) => b.length - a.length);
  return { words, phrase, exactKey: `=${phrase}`, phraseKey: keyFor(phrase), wordKey: keyFor(longestWord) };
};

// The phone ranks its whole saved catalogue on each keystroke, so a show's forms are worked out once.
const knownForms = new WeakMap();

const formsOf = (show) => {
  if (!knownForms.has(show)) {
    const titles = spellingsOf(show.title).map((words) => words.join(''));
    knownForms.set(show, { titles, exactKeys: exactKeysOf(show), phrases: phrasesOf(show) });
  }
  return knownForms.get(show);
};

// From the best kind of match to the weakest.
const MATCHES = [
  ({ titles }, query) => titles.includes(query.phrase),
  ({ exactKeys }, query) => exactKeys.includes(query.exactKey),
  ({ phrases }, query) => phrases.some((phrase) => phrase.startsWith(query.phrase)),
  ({ phrases }, query) => query.words.every((word) => phrases.some((phrase) => phrase.startsWith(word))),
];

export const byPopularity = (a, b) => b.rank - a.rank || a.title.localeCompare(b.title);

// The shows that match, an exact title first and then the popular ones.
export const rankMatches = (shows, query) => (query.phrase === '' ? [] : shows)
  .map((show) => ({ show, match: MATCHES.findIndex((matches) => matches(formsOf(show), query)) }))
  .filter(({ match }) => match >= 0)
  .sort((a, b) => a.match - b.match || byPopularity(a.show, b.show))
  .map(({ show }) => show);
