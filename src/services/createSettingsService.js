import { arrayRemove, arrayUnion, collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { readRecord, toTimestamp, watchRecords } from './records.js';
import { commit } from './requests.js';

// Each write names only the fields it changes, so two devices do not undo each other's choices.
const createSettingsService = ({ db }, userId) => {
  const ref = doc(db, paths.settings(userId));
  const merge = (transaction, fields) => transaction.set(ref, { userId, ...fields }, { merge: true });

  return {
    // A query, because the SDK would answer `read` from a listener on the document itself without asking the server.
    watch: (listener) => watchRecords(query(collection(db, 'settings'), where('userId', '==', userId)), listener),

    read: () => readRecord(ref),

    change: ({ fields }) => commit(db, (transaction) => (
      merge(transaction, { ...fields, ...(fields.pauseUntil && { pauseUntil: toTimestamp(fields.pauseUntil) }) })
    )),

    mute: ({ key }) => commit(db, (transaction) => merge(transaction, { mutedRooms: arrayUnion(key) })),

    unmute: ({ key }) => commit(db, (transaction) => merge(transaction, { mutedRooms: arrayRemove(key) })),

    firstPost: () => commit(db, async (transaction) => {
      const firstPostAt = (await transaction.get(ref)).get('firstPostAt') ?? serverTimestamp();
      merge(transaction, { firstPostAt, askedPushPermission: true });
    }),
  };
};

export default createSettingsService;
