import { collection, doc, query, where } from 'firebase/firestore';
import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore/lite';
import paths from '../../domain/paths.js';
import commit, { readAndCommit } from './commit.js';
import { readRecord, watchRecords } from './records.js';

// Each write names only the fields it changes, so two devices do not undo each other's choices.
const createSettingsService = ({ db, writer }, userId) => {
  const path = paths.settings(userId);
  const save = (fields) => commit(writer, ({ merge }) => merge(path, { userId, ...fields }));

  return {
    // A query, because the SDK would answer `read` from a listener on the document itself without asking the server.
    watch: (listener) => watchRecords(query(collection(db, 'settings'), where('userId', '==', userId)), listener),

    read: () => readRecord(doc(db, path)),

    change: ({ fields }) => save(fields.pauseUntil ? { ...fields, pauseUntil: new Date(fields.pauseUntil) } : fields),
    mute: ({ key }) => save({ mutedRooms: arrayUnion(key) }),
    unmute: ({ key }) => save({ mutedRooms: arrayRemove(key) }),

    firstPost: () => readAndCommit(writer, path, (stored, { merge }) => {
      merge(path, { userId, firstPostAt: stored?.firstPostAt ?? serverTimestamp(), askedPushPermission: true });
    }),
  };
};

export default createSettingsService;
