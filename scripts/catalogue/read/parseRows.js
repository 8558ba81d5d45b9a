import { z } from 'zod';
import { faultAt } from '../faults.js';
import { plainId } from '../spreadsheetIds.js';
import { hasRealTitle, titleKey } from '../titles.js';
import { readAirDates } from './airDates.js';
import { FIELDS, problemWith } from './fields.js';

// A column formatted with decimals saves 3 as "3.0" or "3,00". Three zeros could be thousands.
const WHOLE_NUMBER = /^\d+([.,]00?)?$/;

const OVERFLOWS = 'The row has more cells than the header. Put quotes around a cell that holds the delimiter.';
const NAMELESS_SPECIAL = 'A special with no title yet needs an episode id, or its real title would get another room.';

const toNumber = (cell) => (WHOLE_NUMBER.test(cell) ? Number.parseInt(cell, 10) : cell || null);

const cellsSchema = z.object({
  show: FIELDS.text.min(1),
  year: z.preprocess(toNumber, FIELDS.year.nullable()),
  season: z.preprocess(toNumber, FIELDS.season),
  episode: z.preprocess(toNumber, FIELDS.number.nullable()),
  title: FIELDS.text.min(1),
  network: FIELDS.text,
  'show id': FIELDS.text,
  'episode id': FIELDS.text,
});

const isNamelessSpecial = ({ episode, title, 'episode id': id }) => !episode && !id && !hasRealTitle({ title });

const parseRow = ({ cells, overflows }, { airDate, problem: dateProblem }) => {
  if (overflows) {
    return { problems: [OVERFLOWS] };
  }
  const { data, error } = cellsSchema.safeParse(cells, { reportInput: true });
  const problems = [
    ...(error?.issues ?? []).map((issue) => problemWith(issue.path[0], issue)),
    dateProblem,
    isNamelessSpecial(cells) && NAMELESS_SPECIAL,
  ];
  return { values: { ...data, airDate }, problems: problems.filter(Boolean) };
};

// Gives each row its `faults`, the `values` of its cells where it has none, and the two keys that its show is known by.
const parseRows = (rows, dateOrder) => {
  const dates = readAirDates(rows.map(({ cells }) => cells['air date']), dateOrder);
  return rows.map((row) => {
    const { values, problems } = parseRow(row, dates.get(row.cells['air date']));
    const { place, cells, overflows } = row;
    const faults = problems.map((problem) => faultAt(place, problem));
    const [showTitle, givenId] = [titleKey(cells.show), plainId(cells['show id'])];
    return { place, cells, overflows, values, faults, showTitle, givenId };
  });
};

export default parseRows;
