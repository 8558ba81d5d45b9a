import { Timestamp } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import { GOOD_STANDING } from '../../domain/sanctions.js';
import { db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import keyedHash from '../shared/keyedHash.js';

// Which of a standing's tallies each sanction adds to.
export const TALLIES = { warn: 'warnings', suspendWeek: 'suspensions', suspendForever: 'suspensions' };

// A standing is an account's moderation record. It is kept by address, so that deleting the account does not shed it.
export const standingRef = (hashKey, email) => db.doc(paths.standing(keyedHash(hashKey, 'standing', email)));

export const statusIn = (snapshot) => ({
  status: snapshot.get('status') ?? GOOD_STANDING.status,
  suspendedUntil: snapshot.get('suspendedUntil')?.toMillis() ?? null,
});

export const statusFields = ({ status, suspendedUntil }) => (
  { status, suspendedUntil: suspendedUntil && Timestamp.fromMillis(suspendedUntil) }
);

// Reads what a verdict on `subject`, a case or a decision, may change. The status is kept on the standing as well
// as the profile, so it holds however the account ends, even if its credential is deleted behind the app's back.
export const readAccused = async (transaction, subject, moderatorId) => {
  const [standing, message] = await transaction.getAll(
    db.doc(paths.standing(subject.standingId)),
    db.doc(paths.message(subject.episodeId, subject.messageId)),
  );
  const userId = standing.get('userId');
  if ([userId, subject.reportedUserId].includes(moderatorId)) {
    throw refusal('permission-denied', 'Another moderator has to judge a case about you.', 'own-case');
  }
  const profile = userId && await transaction.get(db.doc(paths.user(userId)));
  const holders = profile?.exists ? [profile, standing] : [standing];

  return {
    standing,
    message,
    userId: profile?.exists ? userId : null,
    status: statusIn(holders[0]),
    setStatus: (status) => holders.forEach(({ ref }) => transaction.set(ref, statusFields(status), { merge: true })),
  };
};
