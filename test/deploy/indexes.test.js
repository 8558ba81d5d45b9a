import { readdirSync, readFileSync } from 'node:fs';
import { Firestore, Query } from 'firebase-admin/firestore';
import isServed, { usesIndex } from './isServed.js';
import makeEveryQuery from './makeEveryQuery.js';
import { begin, clause, extend, finishedShapes, seenCallSites } from './queryShapes.js';

// The emulator answers any query, so the queries are recorded as they are built and held against the index file.
jest.mock('firebase/firestore', () => {
  const real = jest.requireActual('firebase/firestore');
  const recorder = jest.requireActual('./queryShapes.js');
  const tagged = (constraint, ...clauseOf) => Object.assign(constraint, { clauses: recorder.clause(...clauseOf) });
  return {
    ...real,
    where: (field, operator, value) => tagged(real.where(field, operator, value), field, { operator }),
    orderBy: (field, direction = 'asc') => tagged(real.orderBy(field, direction), field, { direction }),
    query: (base, ...constraints) => (
      recorder.extend(base, real.query(base, ...constraints), constraints.flatMap(({ clauses = [] }) => clauses))
    ),
  };
});

const CONFIG = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const record = (prototype, method, note) => {
  const real = prototype[method];
  jest.spyOn(prototype, method).mockImplementation(function (...args) {
    return note(this, real.apply(this, args), args);
  });
};

const callSitesIn = (folder) => readdirSync(folder, { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
  .flatMap((file) => readFileSync(`${folder}/${file}`, 'utf8').split('\n').flatMap(
    (line, index) => (/\b(where|orderBy)\(/.test(line) ? [`${folder}/${file}:${index + 1}`] : []),
  ));

beforeAll(async () => {
  const CLAUSES = {
    where: (field, operator) => clause(field, { operator }),
    orderBy: (field, direction = 'asc') => clause(field, { direction }),
    select: () => [],
    limit: () => [],
  };
  for (const [method, clausesOf] of Object.entries(CLAUSES)) {
    record(Query.prototype, method, (base, query, args) => extend(base, query, clausesOf(...args)));
  }
  record(Firestore.prototype, 'collectionGroup', (_, query, [name]) => begin(query, name, 'COLLECTION_GROUP'));
  await makeEveryQuery();
});

test('every filter and sort in the app, the Functions and the scripts was recorded', () => {
  const written = ['src/services', 'functions', 'scripts'].flatMap(callSitesIn);
  expect(written.length).toBeGreaterThan(20);
  expect(written.filter((site) => !seenCallSites().has(site))).toEqual([]);
});

test('production has an index for every query', () => {
  expect(finishedShapes().filter((shape) => !isServed(shape, CONFIG))).toEqual([]);
});

test('every composite index is needed by a query', () => {
  expect(CONFIG.indexes.filter((index) => !finishedShapes().some((shape) => usesIndex(shape, index)))).toEqual([]);
});

test('a collection-group query is not served without its own index', () => {
  const unserved = finishedShapes().filter((shape) => !isServed(shape, { ...CONFIG, fieldOverrides: [] }));
  expect(new Set(unserved.map(({ collection }) => collection))).toEqual(new Set(['messages', 'reactions']));
});

test('whatever is kept for a time has a TTL policy', () => {
  const expiring = CONFIG.fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');
  expect(expiring.map(({ collectionGroup }) => collectionGroup))
    .toEqual(['crashes', 'erasedTexts', 'markBatches', 'notices', 'rateLimits', 'signInCodes']);
});
