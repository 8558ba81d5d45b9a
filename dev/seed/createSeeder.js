import { FieldValue } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import commitInBatches from '../../functions/shared/commitInBatches.js';
import randomId from '../../src/utils/randomId.js';
import seedShow from './seedShow.js';

// Writes invented data straight into the emulators, in the shapes that the app and the server write.
// Whatever a caller leaves out gets a fresh value, so tests never meet each other's data.
const createSeeder = ({ auth, db }) => ({
  member: async ({
    handle = `viewer_${randomId().slice(0, 8)}`,
    email = `${handle.toLowerCase()}@example.com`,
    password = 'a long test password',
    role = 'viewer',
    ...profile
  } = {}) => {
    const { uid } = await auth.createUser({ email, password, emailVerified: true });
    if (role === 'moderator') {
      await auth.setCustomUserClaims(uid, { role });
    }
    await db.batch()
      .set(db.doc(paths.handle(handle)), { userId: uid })
      .set(db.doc(paths.user(uid)), {
        handle,
        role,
        birthDate: '1990-04-12',
        status: 'active',
        suspendedUntil: null,
        createdAt: FieldValue.serverTimestamp(),
        ...profile,
      })
      .commit();
    return { uid, handle, email, password };
  },

  show: (show) => seedShow(db, show),

  // Follows the show and marks the episodes, beside any marked before.
  marks: async ({ uid: userId }, { id: showId }, episodes, at = FieldValue.serverTimestamp()) => {
    const ids = episodes.map(({ id }) => id);
    const watchedIds = ids.length > 0 && FieldValue.arrayUnion(...ids);
    await commitInBatches(db, ids, (batch, episodeId) => (
      batch.set(db.doc(paths.mark(userId, episodeId)), { userId, showId, episodeId, watchedAt: at })
    ));
    const batch = db.batch().set(db.doc(paths.follow(userId, showId)), { userId, showId, createdAt: at });
    if (watchedIds) {
      batch.set(db.doc(paths.progress(userId, showId)), { userId, showId, watchedIds, updatedAt: at }, { merge: true });
    }
    await batch.commit();
  },

  // Each post is `{ author, text }` and any other field of a message. Returns them with their ids, oldest first.
  messages: async ({ id: episodeId }, posts) => {
    const start = Date.now() - posts.length;
    const messages = posts.map(({ author, ...fields }, index) => ({
      id: randomId(),
      episodeId,
      authorId: author.uid,
      authorHandle: author.handle,
      authorAhead: false,
      replyToId: null,
      slot: '0',
      hidden: false,
      flagged: false,
      createdAt: new Date(start + index),
      ...fields,
    }));
    await commitInBatches(db, messages, (batch, { id, ...message }) => (
      batch.set(db.doc(paths.message(episodeId, id)), message)
    ));
    return messages;
  },

  // Each reaction is `{ member, message, emoji }`.
  reactions: (reactions) => commitInBatches(db, reactions, (batch, { member, message, emoji }) => {
    const reaction = { messageId: message.id, userId: member.uid, emoji };
    batch.set(
      db.doc(paths.reaction(message.episodeId, reaction)),
      { ...reaction, messageCreatedAt: message.createdAt, slot: '0' },
    );
  }),
});

export default createSeeder;
