// These can move the cursor, start a line of their own in a log, or reverse the text around them.
const STEERING = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const QUOTE_LENGTH = 60;

const spelledOut = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const printable = (text) => text.replace(STEERING, spelledOut);

export const quoted = (text) => `"${text.length > QUOTE_LENGTH ? `${text.slice(0, QUOTE_LENGTH)}…` : text}"`;

export const printLine = (line) => console.log(printable(line));

export const printProblem = (line) => console.error(printable(line));
