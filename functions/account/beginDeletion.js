import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import { isSuspended } from '../../domain/sanctions.js';
import { standingRef, statusFields, statusIn } from '../safety/standings.js';
import { auth, db } from '../shared/admin.js';

// One commit ends the account: with no profile its token can do nothing. The record it leaves starts the clean-up.
const beginDeletion = async ({ hashKey }, uid, { erasePosts }) => {
  const { email } = await auth.getUser(uid);

  await db.runTransaction(async (transaction) => {
    const [profile, standing] = await transaction.getAll(db.doc(paths.user(uid)), standingRef(hashKey, email));
    if (!profile.exists) {
      return;
    }
    const status = statusIn(profile);
    const keepsStanding = isSuspended(status, Date.now()) || standing.get('openReports') > 0;
    if (keepsStanding) {
      transaction.set(standing.ref, { userId: null, ...statusFields(status) }, { merge: true });
    } else {
      transaction.delete(standing.ref);
    }
    transaction.set(db.doc(paths.handle(profile.get('handle'))), { userId: null });
    transaction.delete(profile.ref);
    transaction.create(db.doc(paths.deletion(uid)), {
      alias: randomUUID(),
      erasePosts,
      droppedStandingId: keepsStanding ? null : standing.id,
      startedAt: FieldValue.serverTimestamp(),
    });
  });
};

export default beginDeletion;
