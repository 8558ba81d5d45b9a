const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const MATCHES = { '==': 'ASCENDING', in: 'ASCENDING', 'array-contains': 'CONTAINS' };

const modeOf = ({ order, arrayConfig }) => order ?? arrayConfig;

// What Firestore wants of an index for this query: the matched fields in any order, then the sorted ones in theirs.
const needsOf = ({ clauses }) => {
  const matched = clauses.filter(({ operator }) => operator in MATCHES);
  const sorted = clauses.filter(({ direction }) => direction);
  const ranged = clauses.filter(({ field, operator }) => (
    operator && !(operator in MATCHES) && !sorted.some((order) => order.field === field)
  ));
  return {
    matched: matched.map(({ field, operator }) => `${field} ${MATCHES[operator]}`).sort(),
    sorted: [...new Set([...sorted, ...ranged].map(({ field, direction = 'asc' }) => `${field} ${ORDERS[direction]}`))],
  };
};

export const usesIndex = (shape, { collectionGroup, queryScope, fields }) => {
  const { matched, sorted } = needsOf(shape);
  const offered = fields.map((field) => `${field.fieldPath} ${modeOf(field)}`);
  return collectionGroup === shape.collection
    && queryScope === shape.scope
    && String(offered.slice(0, matched.length).sort()) === String(matched)
    && String(offered.slice(matched.length)) === String(sorted);
};

// A field has every one-field index within its collection, unless an override says which it has.
const hasOwnIndex = ({ collection, scope }, need, fieldOverrides) => {
  const [field, mode] = need.split(' ');
  const override = fieldOverrides.find((each) => each.collectionGroup === collection && each.fieldPath === field);
  return override
    ? override.indexes.some((index) => index.queryScope === scope && modeOf(index) === mode)
    : scope === 'COLLECTION';
};

// Firestore merges one-field indexes for matches alone. A sort or range beside another field takes a composite.
const isServed = (shape, { indexes, fieldOverrides }) => {
  const { matched, sorted } = needsOf(shape);
  const needs = [...matched, ...sorted];
  return sorted.length === 0 || needs.length === 1
    ? needs.every((need) => hasOwnIndex(shape, need, fieldOverrides))
    : indexes.some((index) => usesIndex(shape, index));
};

export default isServed;
