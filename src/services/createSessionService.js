import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { toFailure } from './requests.js';
import toRecord from './toRecord.js';

const createSessionService = ({ auth, db }) => ({
  watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),

  // Only the server can say that a profile is missing, so answers from the empty cache are passed over.
  watchProfile: (uid, listener, onError) => onSnapshot(
    doc(db, paths.user(uid)),
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache || listener(toRecord(snapshot)),
    (error) => onError(toFailure(error)),
  ),

  signOut: () => signOut(auth),
});

export default createSessionService;
