import { MINUTE } from '../../domain/durations.js';
import { episodeCode } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { auth, db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import findCredential from '../shared/findCredential.js';
import { standingRef } from './standings.js';

const readErasedText = async (episodeId, message) => {
  const kept = await db.doc(paths.erasedText(episodeId, message.id)).get();
  if (kept.exists && kept.get('expiresAt').toMillis() > Date.now()) {
    return kept.get('text');
  }
  // The trigger that keeps the text may still be on its way.
  throw !kept.exists && message.updateTime.toMillis() > Date.now() - MINUTE
    ? refusal('unavailable', 'This message was erased just now. Send the report again in a moment.', 'just-erased')
    : refusal('not-found', 'This message was erased too long ago to be reported.');
};

// What a case records of a message, if `reporterId` may report it.
const gatherEvidence = async ({ hashKey }, reporterId, { episodeId, messageId }) => {
  const [mark, message, episode] = await db.getAll(
    db.doc(paths.mark(reporterId, episodeId)),
    db.doc(paths.message(episodeId, messageId)),
    db.doc(paths.episode(episodeId)),
  );
  // The mark comes first, so that nothing about a locked room can be learnt from the refusal.
  if (!mark.exists) {
    throw refusal('permission-denied', 'Mark this episode watched before reporting in its room.', 'locked');
  }
  if (!message.exists || message.get('hidden')) {
    throw refusal('not-found', 'This message has already been removed.');
  }
  const { authorId, authorHandle = null, text, erased } = message.data();
  if (authorId === reporterId) {
    throw refusal('failed-precondition', "You can't report your own message.", 'own-message');
  }

  const [show, author] = await Promise.all([
    db.doc(paths.show(episode.get('showId'))).get(),
    findCredential(auth.getUser(authorId)),
  ]);
  return {
    episodeId,
    messageId,
    showId: show.id,
    roomName: `${show.get('title')} ${episodeCode(episode.data())}`,
    text: erased ? await readErasedText(episodeId, message) : text,
    reportedUserId: authorId,
    authorHandle,
    standingId: author ? standingRef(hashKey, author.email).id : authorId,
  };
};

export default gatherEvidence;
