import { doc, serverTimestamp } from 'firebase/firestore';
import { ERASED, POSTS_PER_MINUTE, REACTIONS_PER_MINUTE } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { isSuspended } from '../../domain/sanctions.js';
import { Refusal } from '../utils/failures.js';
import createSlots from './createSlots.js';
import { readRecord, toTimestamp } from './records.js';
import { commit } from './requests.js';

// Another device can take the free slot between our look and our write, though hardly this often in a row.
const ATTEMPTS = 4;

const nullIfDenied = (failure) => {
  if (failure.reason !== 'permission-denied') {
    throw failure;
  }
  return null;
};

const createPostingService = ({ db }, userId) => {
  const postSlots = createSlots(db, paths.postSlots(userId), POSTS_PER_MINUTE);
  const reactionSlots = createSlots(db, paths.reactionSlots(userId), REACTIONS_PER_MINUTE);

  // Rules only ever say "permission denied", so the reason is worked out from what they looked at.
  // Resolves to true if the item is there from an earlier attempt, and to false if another slot is worth a try.
  const explainDenial = async ({ episodeId, ref, slots, triedSlot }) => {
    const [item, mark, profile, hasOlderSlot] = await Promise.all([
      readRecord(ref).catch(nullIfDenied),
      readRecord(doc(db, paths.mark(userId, episodeId))),
      readRecord(doc(db, paths.user(userId))),
      slots.findOlderThan(triedSlot),
    ]);
    if (item) {
      return true;
    }
    if (!mark) {
      throw new Refusal('locked', 'This room is locked.');
    }
    if (isSuspended(profile, Date.now())) {
      throw new Refusal('suspended', 'Your posting is suspended.');
    }
    if (!hasOlderSlot) {
      throw new Refusal('rate-limited', 'Slow down a moment.');
    }
    return false;
  };

  const createWithSlot = async ({ episodeId, ref, slots }, fields) => {
    for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
      let slot;
      const written = await commit(db, (transaction) => {
        slot = slots.stamp(transaction, { episodeId, itemId: ref.id });
        return transaction.set(ref, { ...fields, slot });
      }).catch(nullIfDenied);
      if (written || await explainDenial({ episodeId, ref, slots, triedSlot: slot })) {
        return;
      }
    }
    throw new Refusal('refused', "That couldn't be sent.");
  };

  const reactionRef = ({ episodeId, id: messageId }, emoji) => (
    doc(db, paths.reaction(episodeId, { messageId, userId, emoji }))
  );

  return {
    // The phone makes the id, so posting the same message again cannot post it twice.
    post: ({ id, episodeId, text, replyToId, authorHandle, authorAhead }) => createWithSlot(
      { episodeId, ref: doc(db, paths.message(episodeId, id)), slots: postSlots },
      {
        episodeId,
        authorId: userId,
        authorHandle,
        authorAhead,
        text,
        replyToId,
        createdAt: serverTimestamp(),
        hidden: false,
        flagged: false,
      },
    ),

    erase: ({ episodeId, id }) => commit(db, (transaction) => (
      transaction.update(doc(db, paths.message(episodeId, id)), ERASED)
    )),

    addReaction: (message, emoji) => createWithSlot(
      { episodeId: message.episodeId, ref: reactionRef(message, emoji), slots: reactionSlots },
      { messageId: message.id, userId, emoji, messageCreatedAt: toTimestamp(message.createdAt) },
    ),

    removeReaction: (message, emoji) => commit(db, (transaction) => transaction.delete(reactionRef(message, emoji))),
  };
};

export default createPostingService;
