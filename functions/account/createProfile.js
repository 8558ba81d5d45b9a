import { FieldValue } from 'firebase-admin/firestore';
import { isAdult, TOO_YOUNG } from '../../domain/age.js';
import paths from '../../domain/paths.js';
import { standingRef, statusIn, statusFields } from '../safety/standings.js';
import { auth, db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import findCredential from '../shared/findCredential.js';

// Comes without a handle when the phone has already refused the age, so that the credential is deleted all the same.
const createProfile = async ({ hashKey }, uid, { birthDate, utcOffset, handle }) => {
  const profileRef = db.doc(paths.user(uid));
  const [credential, earlier] = await Promise.all([findCredential(auth.getUser(uid)), profileRef.get()]);
  if (earlier.exists) {
    return;
  }
  if (!isAdult(birthDate, Date.now(), utcOffset)) {
    await findCredential(auth.deleteUser(uid));
    throw refusal('permission-denied', TOO_YOUNG, 'too-young');
  }
  if (!credential?.emailVerified) {
    throw refusal('failed-precondition', 'Confirm your e-mail address first.', 'unverified');
  }
  if (!handle) {
    throw refusal('invalid-argument', 'handle: Choose a handle.');
  }

  await db.runTransaction(async (transaction) => {
    const [profile, claim, standing, deletion] = await transaction.getAll(
      profileRef,
      db.doc(paths.handle(handle)),
      standingRef(hashKey, credential.email),
      db.doc(paths.deletion(uid)),
    );
    if (profile.exists) {
      return;
    }
    if (deletion.exists) {
      throw refusal('failed-precondition', 'This account is being deleted.', 'deleted');
    }
    if (claim.exists) {
      throw refusal('already-exists', 'That handle is taken. Try another.', 'handle-taken');
    }
    transaction.create(claim.ref, { userId: uid });
    // A suspension or an open case from an earlier account at this address carries over.
    transaction.create(profileRef, {
      handle,
      birthDate,
      role: 'viewer',
      ...statusFields(statusIn(standing)),
      createdAt: FieldValue.serverTimestamp(),
    });
    if (standing.exists) {
      transaction.update(standing.ref, { userId: uid });
    }
  });
};

export default createProfile;
