import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '../../domain/durations.js';
import { joinIds } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import { PRIORITY_REASON, REPORTS_PER_DAY, SPOILER_REPORTS_TO_VEIL } from '../../domain/reports.js';
import { db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import { wins, writeIfUnchanged } from '../shared/conflicts.js';
import { spend } from '../shared/rateLimit.js';
import gatherEvidence from './gatherEvidence.js';

export const REPORT_LIMIT = 'reports';

const ONE_MORE = FieldValue.increment(1);
const UNREVIEWED = { state: 'open', reviewedBy: null, reviewedAt: null };

const refuseRepeat = async (reportRef) => {
  if ((await reportRef.get()).exists) {
    throw refusal('already-exists', 'You have already reported this message.', 'already-reported');
  }
};

// One commit with no locks, so a crowd can report at once. It fails whole if the report exists by now,
// or if the case was opened or closed since it was read.
const addToCase = async ({ reportRef, caseRef, evidence, reporterId, reason, note }) => {
  const { episodeId, messageId, reportedUserId, standingId, text } = evidence;
  const [openCase, standing] = await db.getAll(caseRef, db.doc(paths.standing(standingId)));
  const priority = reason === PRIORITY_REASON;
  const report = { episodeId, messageId, reporterId, reportedUserId, reason, note, text, priority };
  const now = FieldValue.serverTimestamp();

  const batch = db.batch()
    .create(reportRef, { ...report, ...UNREVIEWED, caseId: caseRef.id, createdAt: now })
    .update(db.doc(paths.message(episodeId, messageId)), { flagged: true })
    .set(standing.ref, { openReports: ONE_MORE, ...(!standing.exists && { userId: reportedUserId }) }, { merge: true });
  if (openCase.exists) {
    batch.update(caseRef, { reportCount: ONE_MORE, [`reasons.${reason}`]: ONE_MORE, ...(priority && { priority }) });
  } else {
    const { warnings = 0, suspensions = 0 } = standing.data() ?? {};
    const tallies = { reportCount: 1, reasons: { [reason]: 1 }, warnings, suspensions };
    batch.create(caseRef, { ...evidence, ...tallies, priority, decisionId: randomUUID(), openedAt: now });
  }
  return wins(batch.commit());
};

// A dismissal sets `veiled` to false, which no later reports overrule.
const veilIfDue = async (caseRef, { episodeId, messageId }) => {
  for (;;) {
    const [openCase, message] = await db.getAll(caseRef, db.doc(paths.message(episodeId, messageId)));
    const due = openCase.get('reasons.spoiler') >= SPOILER_REPORTS_TO_VEIL && message.get('veiled') === undefined;
    if (!due || await writeIfUnchanged(message, { veiled: true })) {
      return;
    }
  }
};

const fileReport = async (handedIn, reporterId, { episodeId, messageId, reason, note }) => {
  const caseRef = db.doc(paths.case(joinIds(episodeId, messageId)));
  const reportRef = db.collection('reports').doc(joinIds(caseRef.id, reporterId));
  const evidence = await gatherEvidence(handedIn, reporterId, { episodeId, messageId });
  await refuseRepeat(reportRef);
  if (reason !== PRIORITY_REASON) {
    await spend(
      [{ name: REPORT_LIMIT, subject: reporterId, most: REPORTS_PER_DAY, per: DAY }],
      `You can send ${REPORTS_PER_DAY} reports a day. Reports that involve a minor always go through.`,
    );
  }

  while (!await addToCase({ reportRef, caseRef, evidence, reporterId, reason, note })) {
    await refuseRepeat(reportRef);
  }
  if (reason === 'spoiler') {
    await veilIfDue(caseRef, evidence);
  }
};

export default fileReport;
