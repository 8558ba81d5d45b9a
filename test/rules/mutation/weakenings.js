const NAME_LIST = /(?<=(?:Only\(|\bin )\[)[^\]]*/g;
const FIELD_LIST = /(?<=Only\(\[)[^\]]*/g;
const PATTERN = /(?<=\.matches\(')[^']*/g;

// Every text that `change` makes of `text` by replacing a single match.
const varyEach = (text, pattern, change) => [...text.matchAll(pattern)].flatMap(({ 0: found, index }) => (
  [change(found)].flat().map((changed) => text.slice(0, index) + changed + text.slice(index + found.length))
));

export const fieldsListedIn = (text) => (
  [...new Set((text.match(FIELD_LIST) ?? []).flatMap((list) => list.match(/\w+/g)))]
);

const looserLimits = (operand) => [
  ...varyEach(operand, /(?<=<=? )\d+/g, (most) => Number(most) + 1),
  ...varyEach(operand, /(?<=>=? )\d+/g, (least) => Number(least) - 1),
  // Tests run against a moving clock, so they cannot pin a wait to the second.
  ...varyEach(operand, /(?<=duration\.value\()\d+/g, (wait) => Math.floor(Number(wait) * 0.8)),
];

const longerLists = (operand, nearbyFields) => {
  const listed = fieldsListedIn(operand);
  const others = nearbyFields.filter((field) => !listed.includes(field));
  return [
    ...varyEach(operand, NAME_LIST, (list) => `'unlisted', ${list}`),
    ...varyEach(operand, FIELD_LIST, (list) => others.map((field) => `'${field}', ${list}`)),
  ];
};

const matchingMore = (pattern) => [
  ...varyEach(pattern, /\[[^\]]+\]/g, () => '.'),
  ...varyEach(pattern, /(?<=\{)[1-9]\d*(?=,)/g, (least) => Number(least) - 1),
  ...varyEach(pattern, /(?<=,)\d+(?=\})/g, (most) => Number(most) + 1),
];

const matchingLess = (pattern) => varyEach(pattern, /\\\\\w(?:\{\w+\})?/g, () => '');

// Every weaker form of one operand. `nearbyFields` are the fields that its collection's rules list anywhere.
export const weakeningsOf = (operand, nearbyFields) => [
  'true',
  ...looserLimits(operand),
  ...longerLists(operand, nearbyFields),
  ...varyEach(operand, PATTERN, operand.startsWith('!') ? matchingLess : matchingMore),
];
