import { quoted } from '../../operator/terminal.js';
import { faultAt } from '../faults.js';
import { groupsOf } from '../groups.js';
import { plainId } from '../spreadsheetIds.js';
import { titleKey } from '../titles.js';

// The columns that describe the show, and so must agree across its rows.
export const SHOW_COLUMNS = ['show', 'year', 'network'];

const AGREE_OR_PART = 'Make them agree, or give each show its own show id.';

export const showTitleOf = (row) => row.showTitle;

export const givenIdOf = (row) => row.givenId;

export const rowsByShow = (rows) => (
  groupsOf(rows, (row) => JSON.stringify(givenIdOf(row) || [showTitleOf(row), row.values.year]))
);

const withFault = (row, problem) => ({ ...row, faults: [faultAt(row.place, problem)] });

const disagreeingOn = (column, rows, { keyOf = titleKey, advice = AGREE_OR_PART } = {}) => {
  const [first, ...rest] = rows.filter(({ values }) => values[column]);
  const keyIn = ({ values }) => keyOf(String(values[column]));
  const other = rest.find((row) => row.values[column] !== first.values[column] && keyIn(row) !== keyIn(first));
  if (!other) {
    return [];
  }
  const [here, there] = [other, first].map(({ cells }) => quoted(cells[column]));
  return [withFault(other, `The ${column} is ${here} here, but ${there} at ${first.place}. ${advice}`)];
};

const lacking = (column, rows) => {
  const filled = rows.find(({ values }) => values[column]);
  return rows
    .filter(({ values }) => filled && !values[column])
    .map((row) => withFault(row, `The ${column} is empty here, but not at ${filled.place}. Fill it in on every row.`));
};

// A namesake or a remake starts its numbering again, so rows that never repeat a number are one show.
const areOneShow = (rows) => {
  const numbered = rows.filter(({ values }) => values.episode !== null);
  return groupsOf(numbered, ({ values }) => `${values.season} ${values.episode}`).length === numbered.length;
};

const splittingAShow = (namesakes) => {
  const withoutIds = namesakes.filter((row) => !givenIdOf(row));
  return [
    ...lacking('show id', namesakes),
    ...lacking('year', withoutIds),
    ...areOneShow(withoutIds) ? disagreeingOn('year', withoutIds) : [],
    ...groupsOf(namesakes, ({ values }) => `${values.year} ${values.network}`).filter(areOneShow)
      .flatMap((rows) => disagreeingOn('show id', rows, { keyOf: plainId, advice: 'Give all its rows one id.' })),
  ];
};

// Rows that are sound by themselves, but would split one show in two or make one of two. Each comes with its fault.
export const conflictingRows = (rows) => [
  ...groupsOf(rows, showTitleOf).flatMap(splittingAShow),
  ...rowsByShow(rows).flatMap((own) => SHOW_COLUMNS.flatMap((column) => disagreeingOn(column, own))),
];
