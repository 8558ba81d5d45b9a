import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import { isDismissal, mainReason } from '../../domain/reports.js';
import { afterSanction } from '../../domain/sanctions.js';
import newNotice from '../notifications/newNotice.js';
import { db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import { readAccused, TALLIES } from './standings.js';

// A veil outlasts a verdict that upholds the reports without hiding the message: lifting it would show the spoiler.
const messageChanges = (verdict, { reasons }) => {
  if (verdict.hide) {
    return { hidden: true, text: '' };
  }
  return isDismissal(verdict) ? { flagged: false, ...(reasons.spoiler && { veiled: false }) } : null;
};

// A case names its one decision in advance. Of two moderators who act at once, the second finds it already made.
const decideCase = (moderator, { caseId, decisionId, ...verdict }) => db.runTransaction(async (transaction) => {
  const [openCase, earlier] = await transaction.getAll(db.doc(paths.case(caseId)), db.doc(paths.decision(decisionId)));
  const repeated = Object.entries({ ...verdict, reviewedBy: moderator.uid })
    .every(([field, value]) => earlier.get(field) === value);
  if (repeated) {
    return;
  }
  if (openCase.get('decisionId') !== decisionId) {
    const judge = earlier.get('reviewerHandle') ?? 'Another moderator';
    throw refusal('aborted', `${judge} has already decided this case.`, 'already-decided');
  }

  const subject = openCase.data();
  const { standing, message, userId, status, setStatus } = await readAccused(transaction, subject, moderator.uid);
  const reports = await transaction.get(
    db.collection('reports').where('caseId', '==', caseId).where('state', '==', 'open').select(),
  );
  const review = { reviewedBy: moderator.uid, reviewedAt: Timestamp.now() };
  const state = isDismissal(verdict) ? 'dismissed' : 'actioned';
  const changes = messageChanges(verdict, subject);
  const tally = TALLIES[verdict.sanction];

  reports.forEach(({ ref }) => transaction.update(ref, { state, ...review }));
  transaction.delete(openCase.ref);
  transaction.create(earlier.ref, { ...subject, ...verdict, ...review, reviewerHandle: moderator.profile.handle });
  transaction.set(standing.ref, {
    openReports: FieldValue.increment(-reports.size),
    ...(tally && { [tally]: FieldValue.increment(1) }),
  }, { merge: true });
  if (changes) {
    transaction.update(message.ref, changes);
  }
  if (tally) {
    setStatus(afterSanction(status, verdict.sanction, review.reviewedAt.toMillis()));
  }
  if (verdict.sanction === 'warn' && userId) {
    const warning = { userId, reason: mainReason(subject.reasons), roomName: subject.roomName };
    transaction.create(db.doc(paths.notice(decisionId)), newNotice('warning', warning));
  }
});

export default decideCase;
