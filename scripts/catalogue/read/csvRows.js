import Papa from 'papaparse';
import countOf from '../../../domain/countOf.js';
import { Fault } from '../faults.js';
import { MAX_ROW_LENGTH } from '../limits.js';
import { tidyText } from './fields.js';
import refuseLongFile from './refuseLongFile.js';

const REQUIRED_COLUMNS = ['show', 'year', 'season', 'episode', 'title'];
const COLUMNS = [...REQUIRED_COLUMNS, 'air date', 'network', 'show id', 'episode id'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

const BROKEN_QUOTE = 'A quoted cell is not closed properly. Inside quotes, write a quotation mark twice.';

// "Air Date", "air_date" and "AIRDATE" are one column.
const headingKey = (heading) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const columnFor = (heading) => COLUMNS.find((column) => headingKey(column) === headingKey(heading));

// The header is the line that names the most columns. It also tells the delimiter, where a title above it would not.
const findHeader = (text, file) => {
  const lines = text.split('\n', HEADER_WITHIN_LINES);
  const [{ index, delimiter, columns, missing }] = lines
    .flatMap((line, lineIndex) => DELIMITERS.map((candidate) => {
      const named = (Papa.parse(line.slice(0, MAX_ROW_LENGTH), { delimiter: candidate }).data[0] ?? []).map(columnFor);
      const absent = REQUIRED_COLUMNS.filter((column) => !named.includes(column));
      return { index: lineIndex, delimiter: candidate, columns: named, missing: absent };
    }))
    .sort((a, b) => a.missing.length - b.missing.length);

  const line = index + 1;
  if (missing.length === REQUIRED_COLUMNS.length) {
    throw new Fault(file, `Found no header with the columns ${REQUIRED_COLUMNS.join(', ')}.`);
  }
  if (missing.length > 0) {
    throw new Fault(`${file}:${line}`, `The header has no column named ${missing.join(' or ')}.`);
  }
  const repeated = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (repeated) {
    throw new Fault(`${file}:${line}`, `The header has two columns named ${repeated}.`);
  }
  return { line, delimiter, columns, body: text.slice(lines.slice(0, line).join('\n').length + 1) };
};

// Sheets pasted one below another each bring their header.
const isHeader = (cells) => REQUIRED_COLUMNS.every((column) => headingKey(cells[column]) === column);

// Each row is `{ place, cells, overflows }`, with a cell for every known column, empty where the file has none.
const csvRows = (text, file) => {
  const { line: headerLine, delimiter, columns, body } = findHeader(text, file);
  const rows = [];
  let line = headerLine + 1;

  const addRow = ({ data, errors }) => {
    const place = `${file}:${line}`;
    const content = data.join(delimiter);
    // A stray quote swallows the rows after it, whichever shows they belong to.
    if (errors.length > 0) {
      throw new Fault(place, BROKEN_QUOTE);
    }
    if (content.length > MAX_ROW_LENGTH) {
      throw new Fault(place, `The row is over the limit of ${countOf(MAX_ROW_LENGTH, 'character')}.`);
    }
    line += content.split('\n').length;

    const values = data.map(tidyText);
    const cells = Object.fromEntries(COLUMNS.map((column) => [column, values[columns.indexOf(column)] ?? '']));
    if (values.some(Boolean) && !isHeader(cells)) {
      rows.push({ place, cells, overflows: values.slice(columns.length).some(Boolean) });
    }
    refuseLongFile(file, rows.length);
  };

  Papa.parse(body, { delimiter, newline: '\n', step: addRow });
  return rows;
};

export default csvRows;
