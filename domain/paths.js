import { joinIds } from './ids.js';

// Where documents are kept, for the app, the Functions and the operator's commands alike.
const paths = {
  user: (userId) => `users/${userId}`,
  handle: (handle) => `handles/${handle.toLowerCase()}`,
  show: (showId) => `shows/${showId}`,
  guide: (showId) => `shows/${showId}/guide`,
  episode: (episodeId) => `episodes/${episodeId}`,
  follow: (userId, showId) => `follows/${joinIds(userId, showId)}`,
  mark: (userId, episodeId) => `watchMarks/${joinIds(userId, episodeId)}`,
  progress: (userId, showId) => `progress/${joinIds(userId, showId)}`,
  messages: (episodeId) => `episodes/${episodeId}/messages`,
  message: (episodeId, messageId) => `episodes/${episodeId}/messages/${messageId}`,
  reactions: (episodeId) => `episodes/${episodeId}/reactions`,
  reaction: (episodeId, { messageId, userId, emoji }) => (
    `episodes/${episodeId}/reactions/${joinIds(messageId, userId, emoji)}`
  ),
  roomStats: (episodeId) => `roomStats/${episodeId}`,
  postSlots: (userId) => `users/${userId}/postSlots`,
  reactionSlots: (userId) => `users/${userId}/reactionSlots`,
  block: (blockerId, blockedId) => `blocks/${joinIds(blockerId, blockedId)}`,
  settings: (userId) => `settings/${userId}`,
  device: (userId, installationId) => `devices/${joinIds(userId, installationId)}`,
  notice: (noticeId) => `notices/${noticeId}`,
  case: (caseId) => `cases/${caseId}`,
  decision: (decisionId) => `decisions/${decisionId}`,
  standing: (standingId) => `standings/${standingId}`,
  erasedText: (episodeId, messageId) => `erasedTexts/${joinIds(episodeId, messageId)}`,
  markBatches: (userId) => `users/${userId}/markBatches`,
  deletion: (userId) => `deletions/${userId}`,
};

export default paths;
