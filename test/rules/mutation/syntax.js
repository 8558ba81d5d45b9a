// Just enough reading of the rules language to find conditions. A span is `{ start, end }`, as offsets in the source.

const COMMENT_OR_STRING = /\/\/.*|\/\*[^]*?\*\/|'(?:\\.|[^'\\])*'|"(?:\\.|[^"\\])*"/g;
const DEPTH_STEP = { '(': 1, '[': 1, '{': 1, ')': -1, ']': -1, '}': -1 };

export const textOf = (text, { start, end }) => text.slice(start, end);

// Blanks comments and strings but keeps every offset, so that nothing in them is taken for an operator or a bracket.
export const toCode = (source) => (
  source.replace(COMMENT_OR_STRING, (found) => (found.startsWith('/') ? ' ' : "'").repeat(found.length))
);

// Blanks whatever is inside brackets, and stops at a closing bracket that was opened before `code`.
export const topLevelOf = (code) => {
  let depth = 0;
  let top = '';
  for (const character of code) {
    const next = depth + (DEPTH_STEP[character] ?? 0);
    if (next < 0) {
      break;
    }
    top += Math.min(depth, next) === 0 ? character : ' ';
    depth = next;
  }
  return top;
};

// The spans of the first group of each match of `pattern`, which needs the `d` flag, outside any brackets.
export const findAtTopLevel = (code, span, pattern) => (
  [...topLevelOf(textOf(code, span)).matchAll(pattern)]
    .map(({ indices: [, [start, end]] }) => ({ start: span.start + start, end: span.start + end }))
);

// The bodies of the blocks that `header` opens, each with the name in its first group.
export const findBlocks = (code, header) => [...code.matchAll(header)].map(({ 0: opening, 1: name, index }) => {
  const start = index + opening.length;
  return { name, start, end: start + topLevelOf(code.slice(start)).length };
});
