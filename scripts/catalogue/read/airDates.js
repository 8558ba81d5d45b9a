import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import { quoted } from '../../operator/terminal.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

const NUMERIC_FORMATS = { 'day-first': 'd M', 'month-first': 'M d' };
const NUMERIC = /^\d\d? \d\d? (\d\d|\d{4})$/;

// The shape of a date once its separators are spaces, and its date-fns format.
const SPELLINGS = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]{3,} \d\d?$/, 'yyyy MMMM d'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/, 'd MMMM yy'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]{3,} \d\d? \d\d$/, 'MMMM d yy'],
];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME = /[t ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?(z|utc|gmt))?( ?[+-]\d\d(:?\d\d)?)?$/;

// Two-digit years fall within 50 years of this one: 1940 to 2039.
const CENTURY_ANCHOR = new Date(1990, 0, 1);
const EARLIEST_YEAR = 1900;

// An air date is the day as written. A time of day or a zone never moves it.
const bareDate = (text) => text.toLowerCase()
  .replace(TIME, '')
  .replace(WEEKDAY, '')
  .replace(/(\d)(st|nd|rd|th)\b/, '$1')
  .replace(/\bsept\b/, 'sep')
  .replace(/[\s,./-]+/g, ' ')
  .trim();

const formatOf = (bare, order) => (
  NUMERIC.test(bare)
    ? `${NUMERIC_FORMATS[order]} ${/\d{4}$/.test(bare) ? 'yyyy' : 'yy'}`
    : SPELLINGS.find(([shape]) => shape.test(bare))?.[1]
);

const dayOf = (bare, order) => {
  const format = formatOf(bare, order);
  const date = format && parse(bare, format, CENTURY_ANCHOR);
  return date?.getFullYear() >= EARLIEST_YEAR ? formatISO(date, { representation: 'date' }) : null;
};

const readingsOf = (text) => DATE_ORDERS
  .map((order) => ({ order, airDate: dayOf(bareDate(text), order) }))
  .filter(({ airDate }) => airDate);

// A date such as 25/03/2021 settles the order of its whole column, unless another date contradicts it.
const orderProvedBy = (column) => {
  const proved = new Set(column.filter((readings) => readings.length === 1).map(([{ order }]) => order));
  return proved.size === 1 ? [...proved][0] : undefined;
};

// Maps each text in a column of dates to `{ airDate }` or `{ problem }`.
export const readAirDates = (texts, givenOrder) => {
  const column = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const order = givenOrder ?? orderProvedBy([...column.values()]);

  const settle = (text, readings) => {
    const days = readings.filter((reading) => !order || reading.order === order).map(({ airDate }) => airDate);
    const [airDate = null, otherDate] = new Set(days);
    if (otherDate) {
      return {
        problem: `The air date ${quoted(text)} could be day-first (${airDate}) or month-first (${otherDate}). `
          + 'Say which with --dates day-first or --dates month-first.',
      };
    }
    if (text && !airDate) {
      const kind = readings.length > 0 ? `a ${order} date` : 'a real date in a known spelling';
      return { problem: `The air date ${quoted(text)} is not ${kind}. Write it as YYYY-MM-DD, or leave it empty.` };
    }
    return { airDate };
  };

  return new Map([...column].map(([text, readings]) => [text, settle(text, readings)]));
};
