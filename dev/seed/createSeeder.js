import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import commitInBatches from '../../functions/shared/commitInBatches.js';
import randomId from '../../src/utils/randomId.js';
import seedShow from './seedShow.js';

const atMicrosecond = (time) => new Timestamp(Math.floor(time / 1e6), (time % 1e6) * 1000);

const newHandle = () => `viewer_${randomId().slice(0, 8)}`;

// Someone who can sign in, and has no profile.
const seedCredential = async (auth, { email = `${randomId()}@example.com`, password = randomId(), ...fields } = {}) => {
  const { uid } = await auth.createUser({ email, password, emailVerified: true, ...fields });
  return { uid, email, password };
};

// Writes invented data straight into the emulators, in the shapes that the app and the server write.
// Whatever a caller leaves out gets a fresh value, so tests never meet each other's data.
const createSeeder = ({ auth, db }) => ({
  credential: (fields) => seedCredential(auth, fields),

  member: async ({ handle = newHandle(), email, password, role = 'viewer', ...profile } = {}) => {
    const { uid, ...login } = await seedCredential(auth, { email, password });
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
    return { ...login, uid, handle };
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
    // A microsecond apart, so that even a long list is later than all before it and earlier than all after.
    const start = Date.now() * 1000;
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
      createdAt: atMicrosecond(start + index),
      ...fields,
    }));
    await commitInBatches(db, messages, (batch, { id, ...message }) => (
      batch.set(db.doc(paths.message(episodeId, id)), message)
    ));
    return messages;
  },

  blocks: ({ uid: blockerId }, people) => commitInBatches(db, people, (batch, { uid, handle }) => batch.set(
    db.doc(paths.block(blockerId, uid)),
    { blockerId, blockedId: uid, blockedHandle: handle, createdAt: FieldValue.serverTimestamp() },
  )),

  settings: ({ uid: userId }, fields) => db.doc(paths.settings(userId)).set({ userId, ...fields }, { merge: true }),

  device: ({ uid: userId }, installationId = randomId()) => db.doc(paths.device(userId, installationId))
    .set({ userId, installationId, pushToken: `local-${installationId}`, platform: 'android' }),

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
