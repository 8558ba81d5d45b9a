import { collection, doc, query, where } from 'firebase/firestore';
import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore/lite';
import paths from '../../domain/paths.js';
import commit, { readAndCommit } from './commit.js';
import { readRecord, watchRecords } from './records.js';
import { callFunction } from './requests.js';

// Every write here can be sent twice with the result of sending it once.
const createTrackerService = ({ db, writer, functions }, userId) => {
  const mine = (name) => query(collection(db, name), where('userId', '==', userId));
  const markPath = (episodeId) => paths.mark(userId, episodeId);
  const progressWith = (showId, watchedIds) => ({ userId, showId, watchedIds, updatedAt: serverTimestamp() });

  return {
    watchFollows: (listener) => watchRecords(mine('follows'), listener),
    watchProgress: (listener) => watchRecords(mine('progress'), listener),

    readFollow: (showId) => readRecord(doc(db, paths.follow(userId, showId))),
    readProgress: (showId) => readRecord(doc(db, paths.progress(userId, showId))),
    readMark: (episodeId) => readRecord(doc(db, markPath(episodeId))),

    follow: (showId) => commit(writer, ({ set }) => (
      set(paths.follow(userId, showId), { userId, showId, createdAt: serverTimestamp() })
    )),

    unfollow: (showId) => commit(writer, ({ remove }) => remove(paths.follow(userId, showId))),

    // `onAdding` runs once the mark is known to be new and before it is written, so a lost answer cannot hide that.
    mark: ({ showId, episodeId }, onAdding) => readAndCommit(writer, markPath(episodeId), (stored, { set, merge }) => {
      if (!stored) {
        onAdding();
        set(markPath(episodeId), { userId, showId, episodeId, watchedAt: serverTimestamp() });
        merge(paths.progress(userId, showId), progressWith(showId, arrayUnion(episodeId)));
      }
    }),

    unmark: ({ showId, episodeId }) => readAndCommit(writer, markPath(episodeId), (stored, { remove, merge }) => {
      if (stored) {
        remove(markPath(episodeId));
        merge(paths.progress(userId, showId), progressWith(showId, arrayRemove(episodeId)));
      }
    }),

    markThrough: (batch) => callFunction(functions, 'tracker-markThrough', batch),
    undoBatch: (batch) => callFunction(functions, 'tracker-undoBatch', batch),
  };
};

export default createTrackerService;
