import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { DAY } from '../../domain/durations.js';
import { episodesUpTo } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';
import { noProfile, refusal } from '../shared/callable.js';
import readGuide from '../shared/readGuide.js';

// How long a phone that lost the answer may stay offline and still have its retry and Undo recognised.
const RECEIPT_LIFETIME = 90 * DAY;

// Reads what a batch stands on. Reading the profile here keeps a batch from landing after its account is deleted.
const openBatch = async (transaction, userId, { showId, requestId }) => {
  const [profile, progress, receipt] = await transaction.getAll(
    db.doc(paths.user(userId)),
    db.doc(paths.progress(userId, showId)),
    db.collection(paths.markBatches(userId)).doc(requestId),
  );
  if (!profile.exists) {
    throw noProfile();
  }
  return {
    receipt,
    watched: new Set(progress.get('watchedIds')),
    saveProgress: (watchedIds) => (
      transaction.set(progress.ref, { userId, showId, watchedIds, updatedAt: FieldValue.serverTimestamp() })
    ),
  };
};

// Marks, progress and a receipt land in one commit. The same `requestId` sent again finds the receipt and adds nothing.
export const markThrough = async (userId, { showId, episodeId, requestId }) => {
  const episodes = await readGuide(showId);
  const last = episodes.find(({ id, retired }) => id === episodeId && !retired);
  if (!last) {
    throw refusal('not-found', 'That episode is no longer in the catalogue.');
  }

  await db.runTransaction(async (transaction) => {
    const { receipt, watched, saveProgress } = await openBatch(transaction, userId, { showId, requestId });
    if (receipt.exists) {
      return;
    }
    const addedIds = episodesUpTo(episodes, last).map(({ id }) => id).filter((id) => !watched.has(id));
    const watchedAt = Timestamp.now();
    for (const id of addedIds) {
      transaction.set(db.doc(paths.mark(userId, id)), { userId, showId, episodeId: id, watchedAt });
    }
    saveProgress([...watched, ...addedIds]);
    transaction.create(receipt.ref, { showId, addedIds, expiresAt: new Date(Date.now() + RECEIPT_LIFETIME) });
  });
};

// The emptied receipt stays, so that a late copy of the first request cannot mark again.
export const undoBatch = (userId, { showId, requestId }) => db.runTransaction(async (transaction) => {
  const { receipt, watched, saveProgress } = await openBatch(transaction, userId, { showId, requestId });
  if (receipt.get('showId') !== showId) {
    return;
  }
  for (const id of receipt.get('addedIds')) {
    transaction.delete(db.doc(paths.mark(userId, id)));
    watched.delete(id);
  }
  saveProgress([...watched]);
  transaction.update(receipt.ref, { addedIds: [] });
});
