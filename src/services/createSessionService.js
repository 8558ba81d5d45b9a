import { onIdTokenChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { watchRecord, watchSnapshots } from './records.js';

const toUser = (user) => user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified };

const createSessionService = ({ auth, db }) => ({
  // Unlike `onAuthStateChanged`, this also speaks when the same user confirms their address.
  watchUser: (listener) => onIdTokenChanged(auth, (user) => listener(toUser(user))),

  watchProfile: (uid, listener) => watchRecord(doc(db, paths.user(uid)), listener),

  // Shares the profile's listener, which is the one that every signed-in person always has.
  watchSync: (uid, listener) => watchSnapshots(doc(db, paths.user(uid)), ({ metadata }) => {
    listener(!metadata.fromCache);
  }),

  signOut: () => signOut(auth),
});

export default createSessionService;
