import { doc, runTransaction, Timestamp } from 'firebase/firestore/lite';
import { timestampParts } from './records.js';
import { answerOf } from './requests.js';

export const writtenTime = (ms) => new Timestamp(...timestampParts(ms));

// Every write is a transaction with one attempt. A plain write would wait out an outage and land whenever that ended.
// It goes through Firestore Lite, because the full SDK commits on the one queue that also serves its listeners:
// there, a commit that hangs would freeze every room and could not be cancelled.
const commit = (writer, write) => answerOf(runTransaction(writer, async (transaction) => write({
  read: async (path) => (await transaction.get(doc(writer, path))).data(),
  set: (path, fields) => transaction.set(doc(writer, path), fields),
  merge: (path, fields) => transaction.set(doc(writer, path), fields, { merge: true }),
  update: (path, fields) => transaction.update(doc(writer, path), fields),
  remove: (path) => transaction.delete(doc(writer, path)),
}), { maxAttempts: 1 }));

export default commit;
