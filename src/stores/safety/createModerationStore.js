import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../domain/durations.js';
import createFeed from '../createFeed.js';

const QUEUE_PAGE = 30;
const DETAIL_PAGE = 20;
const CLAIM_RETRY_MS = 5 * SECOND;

const createModerationStore = ({ services: { moderation: service }, session, connection, uid, onClose }) => {
  let queue = null;

  const store = createStore(() => ({
    isModerator: false,

    countCases: service.countCases,
    decide: ({ id, decisionId }, verdict) => service.decide({ caseId: id, decisionId, ...verdict }),
    reverse: ({ id }, part) => service.reverse({ decisionId: id, part }),

    queueFeed: () => {
      queue = createFeed(service.watchQueue, QUEUE_PAGE);
      return queue;
    },
    // The most urgent other case that this moderator may judge.
    caseAfter: (caseId) => queue?.getState().value?.find((next) => next.id !== caseId && next.reportedUserId !== uid),

    caseFeed: (caseId) => createFeed((_, ...handlers) => service.watchCase(caseId, ...handlers)),
    standingFeed: (standingId) => createFeed((_, ...handlers) => service.watchStanding(standingId, ...handlers)),
    reportFeed: (caseId) => createFeed(
      (most, ...handlers) => service.watchReports({ caseId, most }, ...handlers),
      DETAIL_PAGE,
    ),
    decisionFeed: (standingId) => createFeed(
      (most, ...handlers) => service.watchDecisions({ standingId, most }, ...handlers),
      DETAIL_PAGE,
    ),
  }));

  const hasRole = () => session.getState().profile?.role === 'moderator';

  // A demotion shows at once. A promotion waits for a token that carries the claim, since the server wants both.
  const followRole = async () => {
    if (!hasRole()) {
      store.setState({ isModerator: false });
    } else if (await service.hasModeratorClaim().catch(() => false)) {
      store.setState({ isModerator: hasRole() });
    }
  };

  followRole();
  onClose(session.subscribe((now, before) => now.profile !== before.profile && followRole()));
  const retry = setInterval(
    () => hasRole() && !store.getState().isModerator && connection.getState().connected && followRole(),
    CLAIM_RETRY_MS,
  );
  onClose(() => clearInterval(retry));
  return store;
};

export default createModerationStore;
