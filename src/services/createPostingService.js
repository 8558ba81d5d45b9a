import { serverTimestamp } from 'firebase/firestore/lite';
import { ERASED, POSTS_PER_MINUTE, REACTIONS_PER_MINUTE } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { isSuspended } from '../../domain/sanctions.js';
import { Refusal } from '../utils/failures.js';
import commit, { writtenTime } from './commit.js';
import createSlots from './createSlots.js';
import { fetchRecord } from './records.js';

// Another device can take the free slot between our look and our write, though hardly this often in a row.
const ATTEMPTS = 4;

const nullIfDenied = (failure) => {
  if (failure.reason !== 'permission-denied') {
    throw failure;
  }
  return null;
};

const createPostingService = ({ writer }, userId) => {
  const postSlots = createSlots(writer, paths.postSlots(userId), POSTS_PER_MINUTE);
  const reactionSlots = createSlots(writer, paths.reactionSlots(userId), REACTIONS_PER_MINUTE);

  // Rules only ever say "permission denied", so the reason is worked out from what they looked at.
  // Resolves to true if the item is there from an earlier attempt, and to false if another slot is worth a try.
  const explainDenial = async ({ episodeId, path, slots, triedSlot }) => {
    const [item, mark, profile, hasOlderSlot] = await Promise.all([
      fetchRecord(writer, path).catch(nullIfDenied),
      fetchRecord(writer, paths.mark(userId, episodeId)),
      fetchRecord(writer, paths.user(userId)),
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

  const createWithSlot = async ({ episodeId, path, slots }, fields) => {
    for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
      let slot;
      const written = await commit(writer, ({ set }) => {
        slot = slots.stamp(set, { episodeId, itemId: path.split('/').at(-1) });
        set(path, { ...fields, slot });
      }).then(() => true, nullIfDenied);
      if (written || await explainDenial({ episodeId, path, slots, triedSlot: slot })) {
        return;
      }
    }
    throw new Refusal('refused', "That couldn't be sent.");
  };

  const reactionPath = ({ episodeId, id }, emoji) => paths.reaction(episodeId, { messageId: id, userId, emoji });

  return {
    // The phone makes the id, so posting the same message again cannot post it twice.
    post: ({ id, episodeId, text, replyToId, authorHandle, authorAhead }) => createWithSlot(
      { episodeId, path: paths.message(episodeId, id), slots: postSlots },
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

    erase: ({ episodeId, id }) => commit(writer, ({ update }) => update(paths.message(episodeId, id), ERASED)),

    addReaction: (message, emoji) => createWithSlot(
      { episodeId: message.episodeId, path: reactionPath(message, emoji), slots: reactionSlots },
      { messageId: message.id, userId, emoji, messageCreatedAt: writtenTime(message.createdAt) },
    ),

    removeReaction: (message, emoji) => commit(writer, ({ remove }) => remove(reactionPath(message, emoji))),
  };
};

export default createPostingService;
