import {
  collection, collectionGroup, doc, getCountFromServer, getDocFromServer, getDocsFromServer, query, runTransaction,
} from 'firebase/firestore';

// A request is `send(db)` with the paths that it reads or writes, so that one request can be tried as many people.
const reading = (path, send) => ({ reads: [path], writes: [], send });

export const get = (path) => reading(path, (db) => getDocFromServer(doc(db, path)));

export const list = (path, ...filters) => (
  reading(path, (db) => getDocsFromServer(query(collection(db, path), ...filters)))
);

export const listGroup = (name, ...filters) => (
  reading(name, (db) => getDocsFromServer(query(collectionGroup(db, name), ...filters)))
);

export const count = (path) => reading(path, (db) => getCountFromServer(collection(db, path)));

// A transaction is one call to the server, where a batch would have to reopen its stream after every refusal.
const writing = (writes, addTo) => ({
  reads: [],
  writes,
  addTo,
  send: (db) => runTransaction(db, async (transaction) => addTo(transaction, db), { maxAttempts: 1 }),
});

export const set = (path, data) => writing([path], (transaction, db) => transaction.set(doc(db, path), data));

export const merge = (path, data) => (
  writing([path], (transaction, db) => transaction.set(doc(db, path), data, { merge: true }))
);

export const update = (path, data) => writing([path], (transaction, db) => transaction.update(doc(db, path), data));

export const remove = (path) => writing([path], (transaction, db) => transaction.delete(doc(db, path)));

export const together = (...parts) => writing(
  parts.flatMap(({ writes }) => writes),
  (transaction, db) => parts.forEach(({ addTo }) => addTo(transaction, db)),
);
