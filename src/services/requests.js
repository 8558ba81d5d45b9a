import { httpsCallable } from 'firebase/functions';
import { SECOND } from '../../domain/durations.js';
import { Outage, Refusal } from '../utils/failures.js';
import withDeadline from '../utils/withDeadline.js';

// Long enough for a Function's cold start.
const CALL_DEADLINE_MS = 20 * SECOND;
const FIRESTORE_REFUSALS = new Set(['permission-denied', 'not-found', 'already-exists', 'invalid-argument']);

export const toFailure = (error) => {
  if (error.name !== 'FirebaseError') {
    return error;
  }
  return FIRESTORE_REFUSALS.has(error.code) ? new Refusal(error.code, "That isn't allowed.") : new Outage(error);
};

// Awaits one Firestore read or write, which fails only as an Outage or a Refusal and never hangs.
export const answerOf = (request) => withDeadline(request).catch((error) => {
  throw toFailure(error);
});

// Our Functions give every refusal a reason, so an error without one came from the way there.
// So does `unauthenticated`: when the SDK cannot refresh the token, it sends the call without one.
export const callFunction = async (functions, name, data = {}, timeout = CALL_DEADLINE_MS) => {
  try {
    const answer = await withDeadline(httpsCallable(functions, name, { timeout })(data), timeout);
    return answer.data;
  } catch (error) {
    const { reason, message } = error.details ?? {};
    throw reason && reason !== 'unauthenticated' ? new Refusal(reason, message) : new Outage(error);
  }
};
