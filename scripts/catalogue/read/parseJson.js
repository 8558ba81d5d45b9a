import { Fault } from '../faults.js';
import { MAX_JSON_DEPTH } from '../limits.js';

// V8 gives either the position of a syntax error, or an excerpt that starts this far before it.
const EXCERPT_LEAD = 10;

const isEscaped = (text, index) => {
  let start = index;
  while (text[start - 1] === '\\') {
    start -= 1;
  }
  return (index - start) % 2 === 1;
};

const endOfString = (text, start) => {
  let end = start;
  do {
    end = text.indexOf('"', end + 1);
  } while (end >= 0 && isEscaped(text, end));
  return end < 0 ? text.length : end;
};

// `JSON.parse` has no limit of its own, and takes gigabytes for a file of opening brackets.
const indexPastDepthLimit = (text) => {
  let depth = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      index = endOfString(text, index);
    } else if (character === '{' || character === '[') {
      depth += 1;
    } else if (character === '}' || character === ']') {
      depth -= 1;
    }
    if (depth > MAX_JSON_DEPTH) {
      return index;
    }
  }
  return -1;
};

const indexOfSyntaxError = (text, message) => {
  const [, position] = message.match(/ at position (\d+)/) ?? [];
  const [, cut, excerpt] = message.match(/, (\.\.\.)?"(.*)"(?:\.\.\.)? is not valid JSON$/s) ?? [];
  if (excerpt) {
    return text.indexOf(excerpt) + (cut ? EXCERPT_LEAD : 0);
  }
  return Number(position ?? text.trimEnd().length);
};

// Throws a fault that names the line, for a `text` that starts at `firstLine` of its file.
const parseJson = (text, file, firstLine = 1) => {
  const placeOf = (index) => `${file}:${firstLine + text.slice(0, index).split('\n').length - 1}`;
  const tooDeepAt = indexPastDepthLimit(text);
  if (tooDeepAt >= 0) {
    throw new Fault(placeOf(tooDeepAt), `The JSON is nested past the limit of ${MAX_JSON_DEPTH} levels.`);
  }
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    const reason = message.replace(/\s+/g, ' ');
    throw new Fault(placeOf(indexOfSyntaxError(text, message)), `The JSON is broken or cut short (${reason}).`);
  }
};

export default parseJson;
