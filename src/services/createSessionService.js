import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { watchRecord, watchSnapshots } from './records.js';

const toUser = (user) => user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified };

const createSessionService = ({ auth, db }) => ({
  watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(toUser(user))),

  currentUser: () => toUser(auth.currentUser),

  watchProfile: (uid, listener) => watchRecord(doc(db, paths.user(uid)), listener),

  // Shares the profile's listener, which is the one that every signed-in person always has.
  watchSync: (uid, listener) => watchSnapshots(doc(db, paths.user(uid)), ({ metadata }) => {
    listener(!metadata.fromCache);
  }),

  signOut: () => signOut(auth),
});

export default createSessionService;
