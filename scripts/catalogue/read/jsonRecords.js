import countOf from '../../../domain/countOf.js';
import { caughtFaults, Fault } from '../faults.js';
import { MAX_SHOWS_PER_JSON_FILE } from '../limits.js';
import parseJson from './parseJson.js';

// A whole object on the first line, followed by something that no single JSON value could go on with.
const ONE_A_LINE = /^\s*\{[^\n]*\}[ \t]*\n\s*[^\s,\]}]/;
const LINES_ENDING = /\.(jsonl|ndjson)$/i;
const ARRAY_OR_INDENTED = /^\s*(\[|\{ *\n)/;

const withinLimit = (entries, file) => {
  if (entries.length > MAX_SHOWS_PER_JSON_FILE) {
    throw new Fault(file, `The file is over the limit of ${countOf(MAX_SHOWS_PER_JSON_FILE, 'show')}.`);
  }
  return entries;
};

const recordsByLine = (text, file) => withinLimit(text.trimEnd().split('\n'), file).flatMap((line, index) => {
  try {
    return line.trim() === '' ? [] : [{ place: `${file}:${index + 1}`, value: parseJson(line, file, index + 1) }];
  } catch (error) {
    return [{ faults: caughtFaults(error) }];
  }
});

// The values in a file of one value, an array of them, or one a line. Each is `{ place, value }` or `{ faults }`.
const jsonRecords = (text, file) => {
  if (text.trim() === '') {
    return [];
  }
  if (ONE_A_LINE.test(text) || (LINES_ENDING.test(file) && !ARRAY_OR_INDENTED.test(text))) {
    return recordsByLine(text, file);
  }
  const whole = parseJson(text, file);
  return Array.isArray(whole)
    ? withinLimit(whole, file).map((value, index) => ({ place: `${file}, show ${index + 1}`, value }))
    : [{ place: file, value: whole }];
};

export default jsonRecords;
