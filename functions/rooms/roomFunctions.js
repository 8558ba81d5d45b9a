import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import paths from '../../domain/paths.js';
import announceReply from '../notifications/announceReply.js';
import correctSeenFurther from './correctSeenFurther.js';
import countMessages from './countMessages.js';
import countReactions from './countReactions.js';
import keepErasedText from './keepErasedText.js';

const MESSAGE = paths.message('{episodeId}', '{messageId}');
const REACTION = `${paths.reactions('{episodeId}')}/{reactionId}`;

const roomFunctions = ({ pushSender, warmInstances }) => ({
  // One invocation per post does all three jobs, each of which is safe to repeat.
  afterPost: onDocumentCreated(
    { document: MESSAGE, retry: true, minInstances: warmInstances, secrets: pushSender?.secrets ?? [] },
    ({ params, data: message }) => Promise.all([
      countMessages(params.episodeId, message.get('createdAt')),
      correctSeenFurther(message),
      announceReply({ pushSender }, message),
    ]),
  ),

  countReactions: onDocumentWritten(
    { document: REACTION, retry: true, minInstances: warmInstances },
    ({ params, data: { before, after } }) => countReactions(params.episodeId, after.data() ?? before.data()),
  ),

  keepErasedText: onDocumentUpdated(
    { document: MESSAGE, retry: true },
    ({ params, data }) => keepErasedText(params, data),
  ),
});

export default roomFunctions;
