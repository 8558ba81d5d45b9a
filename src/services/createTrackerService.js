import { arrayRemove, arrayUnion, collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { readRecord, watchRecords } from './records.js';
import { callFunction, commit } from './requests.js';

// Every write here can be sent twice with the result of sending it once.
const createTrackerService = ({ db, functions }, userId) => {
  const followRef = (showId) => doc(db, paths.follow(userId, showId));
  const progressRef = (showId) => doc(db, paths.progress(userId, showId));
  const markRef = (episodeId) => doc(db, paths.mark(userId, episodeId));
  const mine = (name) => query(collection(db, name), where('userId', '==', userId));

  const changeProgress = (transaction, showId, watchedIds) => transaction.set(
    progressRef(showId),
    { userId, showId, watchedIds, updatedAt: serverTimestamp() },
    { merge: true },
  );

  return {
    watchFollows: (listener) => watchRecords(mine('follows'), listener),
    watchProgress: (listener) => watchRecords(mine('progress'), listener),

    readFollow: (showId) => readRecord(followRef(showId)),
    readProgress: (showId) => readRecord(progressRef(showId)),
    readMark: (episodeId) => readRecord(markRef(episodeId)),

    follow: (showId) => commit(db, (transaction) => (
      transaction.set(followRef(showId), { userId, showId, createdAt: serverTimestamp() })
    )),

    unfollow: (showId) => commit(db, (transaction) => transaction.delete(followRef(showId))),

    // `onAdding` runs once the mark is known to be new and before it is written, so a lost answer cannot hide that.
    mark: ({ showId, episodeId }, onAdding) => commit(db, async (transaction) => {
      if (!(await transaction.get(markRef(episodeId))).exists()) {
        onAdding();
        transaction.set(markRef(episodeId), { userId, showId, episodeId, watchedAt: serverTimestamp() });
        changeProgress(transaction, showId, arrayUnion(episodeId));
      }
    }),

    unmark: ({ showId, episodeId }) => commit(db, async (transaction) => {
      if ((await transaction.get(markRef(episodeId))).exists()) {
        transaction.delete(markRef(episodeId));
        changeProgress(transaction, showId, arrayRemove(episodeId));
      }
    }),

    markThrough: (batch) => callFunction(functions, 'tracker-markThrough', batch),
    undoBatch: (batch) => callFunction(functions, 'tracker-undoBatch', batch),
  };
};

export default createTrackerService;
