import { doc, runTransaction, Timestamp, writeBatch } from 'firebase/firestore/lite';
import { timestampParts } from './records.js';
import { answerOf } from './requests.js';

// Every write goes through Firestore Lite, where it is one request that either lands now or fails.
// The full SDK would hold a plain write through an outage and send it whenever that ended. It also commits
// a transaction on the queue that serves its listeners, so one that hangs would freeze every room.

const byPath = (writer, writes) => ({
  set: (path, fields) => writes.set(doc(writer, path), fields),
  merge: (path, fields) => writes.set(doc(writer, path), fields, { merge: true }),
  update: (path, fields) => writes.update(doc(writer, path), fields),
  remove: (path) => writes.delete(doc(writer, path)),
});

export const writtenTime = (ms) => new Timestamp(...timestampParts(ms));

// Gives `write` what is stored at `path`, or undefined, and commits only if that has not changed meanwhile.
export const readAndCommit = (writer, path, write) => answerOf(runTransaction(writer, async (transaction) => {
  const stored = await transaction.get(doc(writer, path));
  write(stored.data(), byPath(writer, transaction));
}, { maxAttempts: 1 }));

const commit = async (writer, write) => {
  const batch = writeBatch(writer);
  write(byPath(writer, batch));
  return answerOf(batch.commit());
};

export default commit;
