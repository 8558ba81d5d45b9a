import { collection, doc, getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { watchRecord, watchRecords } from './records.js';
import { answerOf, callFunction } from './requests.js';

const createModerationService = ({ auth, db, functions }) => {
  const carriesRole = async (refresh) => (
    (await answerOf(auth.currentUser.getIdTokenResult(refresh))).claims.role === 'moderator'
  );

  return {
    fileReport: (report) => callFunction(functions, 'safety-fileReport', report),

    // Fetches a new token if the one at hand is from before the role was granted.
    hasModeratorClaim: async () => {
      await auth.authStateReady();
      return await carriesRole(false) || carriesRole(true);
    },

    watchQueue: (most, listener, onFailure) => watchRecords(
      query(collection(db, 'cases'), orderBy('priority', 'desc'), orderBy('openedAt'), limit(most)),
      listener,
      onFailure,
    ),

    countCases: async () => (await answerOf(getCountFromServer(collection(db, 'cases')))).data().count,

    watchCase: (caseId, listener, onFailure) => watchRecord(doc(db, paths.case(caseId)), listener, onFailure),

    watchReports: ({ caseId, most }, listener, onFailure) => watchRecords(
      query(
        collection(db, 'reports'),
        where('caseId', '==', caseId),
        where('state', '==', 'open'),
        orderBy('priority', 'desc'),
        orderBy('createdAt'),
        limit(most),
      ),
      listener,
      onFailure,
    ),

    watchStanding: (standingId, listener, onFailure) => (
      watchRecord(doc(db, paths.standing(standingId)), listener, onFailure)
    ),

    // One account's decisions, or everyone's where `standingId` is null. Newest first.
    watchDecisions: ({ standingId, most }, listener, onFailure) => watchRecords(
      query(
        collection(db, 'decisions'),
        ...(standingId ? [where('standingId', '==', standingId)] : []),
        orderBy('reviewedAt', 'desc'),
        limit(most),
      ),
      listener,
      onFailure,
    ),

    decide: (verdict) => callFunction(functions, 'safety-decideCase', verdict),
    reverse: (reversal) => callFunction(functions, 'safety-reverseDecision', reversal),
  };
};

export default createModerationService;
