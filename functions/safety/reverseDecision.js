import { FieldValue } from 'firebase-admin/firestore';
import paths from '../../domain/paths.js';
import { afterSanction, GOOD_STANDING } from '../../domain/sanctions.js';
import { db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import { readAccused, TALLIES } from './standings.js';

// Text that its author has erased since stays erased.
const restoreMessage = (transaction, decision, { message }) => transaction.update(message.ref, {
  hidden: false,
  flagged: false,
  text: message.get('erased') ? '' : decision.get('text'),
  ...(message.get('veiled') && { veiled: false }),
});

// The account's status is worked out again from the sanctions that still stand.
const liftSanction = async (transaction, decision, { standing, setStatus }) => {
  const history = await transaction.get(
    db.collection('decisions').where('standingId', '==', standing.id).orderBy('reviewedAt', 'desc'),
  );
  const status = history.docs
    .filter((other) => other.id !== decision.id && !other.get('reversals.sanction'))
    .reduceRight(
      (soFar, other) => afterSanction(soFar, other.get('sanction'), other.get('reviewedAt').toMillis()),
      GOOD_STANDING,
    );
  setStatus(status);
  transaction.set(standing.ref, { [TALLIES[decision.get('sanction')]]: FieldValue.increment(-1) }, { merge: true });
};

const PARTS = {
  hide: { wasDone: ({ hide }) => hide, reverse: restoreMessage },
  sanction: { wasDone: ({ sanction }) => sanction in TALLIES, reverse: liftSanction },
};

const reverseDecision = (moderator, { decisionId, part }) => db.runTransaction(async (transaction) => {
  const decision = await transaction.get(db.doc(paths.decision(decisionId)));
  if (!decision.exists || !PARTS[part].wasDone(decision.data())) {
    throw refusal('not-found', 'There is nothing of that kind to reverse.');
  }
  const accused = await readAccused(transaction, decision.data(), moderator.uid);
  if (decision.get(`reversals.${part}`)) {
    return;
  }
  await PARTS[part].reverse(transaction, decision, accused);
  transaction.update(decision.ref, {
    [`reversals.${part}`]: { by: moderator.uid, handle: moderator.profile.handle, at: FieldValue.serverTimestamp() },
  });
});

export default reverseDecision;
