import path from 'node:path';

// A query's shape is `{ collection, scope, clauses }`, and a clause is `{ field, operator }` or `{ field, direction }`.
const shapes = new Map();
const callSites = new Set();

const OUR_FRAME = /((?:src\/services|functions|scripts)\/[\w/]+\.js:\d+)/;

export const clause = (field, how) => {
  const caller = new Error().stack.split('\n').find((line) => OUR_FRAME.test(line) && !line.includes('node_modules'));
  callSites.add(caller?.match(OUR_FRAME)[1]);
  // Every index ends in the document's name, so a clause on that needs nothing of its own.
  return typeof field === 'string' ? [{ field, ...how }] : [];
};

export const begin = (query, collectionPath, scope = 'COLLECTION') => {
  shapes.set(query, { collection: path.basename(collectionPath), scope, clauses: [] });
  return query;
};

export const extend = (base, query, clauses) => {
  const shape = shapes.get(base) ?? shapes.get(begin(base, base.path));
  shape.extended = true;
  shapes.set(query, { ...shape, extended: false, clauses: [...shape.clauses, ...clauses] });
  return query;
};

export const finishedShapes = () => [...shapes.values()].filter(({ extended }) => !extended);

export const seenCallSites = () => callSites;
