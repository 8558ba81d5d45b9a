import { collection, doc, documentId, limit, orderBy, query, startAfter, startAt, where } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { readRecord, toTimestamp, watchRecord, watchRecords } from './records.js';

// The id settles the order of messages posted in the same instant.
const inOrder = (direction) => [orderBy('createdAt', direction), orderBy(documentId(), direction)];

const placeOf = ({ createdAt, id }) => [toTimestamp(createdAt), id];

// Reading a room. Every page of messages is given oldest first.
const createRoomService = ({ db }) => {
  const messages = (episodeId, ...constraints) => query(collection(db, paths.messages(episodeId)), ...constraints);

  return {
    // The `size` messages before `before`, or the room's newest where that is null.
    watchBack: ({ episodeId, before, size }, listener, onFailure) => watchRecords(
      messages(episodeId, ...inOrder('desc'), ...(before ? [startAfter(...placeOf(before))] : []), limit(size)),
      (page) => listener(page.reverse()),
      onFailure,
    ),

    watchForward: ({ episodeId, from, size }, listener, onFailure) => watchRecords(
      messages(episodeId, ...inOrder('asc'), startAt(...placeOf(from)), limit(size)),
      listener,
      onFailure,
    ),

    watchById: ({ episodeId, messageIds }, listener, onFailure) => (
      watchRecords(messages(episodeId, where(documentId(), 'in', messageIds)), listener, onFailure)
    ),

    watchMessage: ({ episodeId, messageId }, listener, onFailure) => (
      watchRecord(doc(db, paths.message(episodeId, messageId)), listener, onFailure)
    ),

    readMessage: ({ episodeId, messageId }) => readRecord(doc(db, paths.message(episodeId, messageId))),

    watchReactions: ({ episodeId, userIds, from }, listener, onFailure) => watchRecords(
      query(
        collection(db, paths.reactions(episodeId)),
        where('userId', 'in', userIds),
        where('messageCreatedAt', '>=', toTimestamp(from)),
      ),
      listener,
      onFailure,
    ),

    readStats: (episodeId) => readRecord(doc(db, paths.roomStats(episodeId))),

    // One document at a time: a grouped query would run out of rule look-ups in production.
    watchStats: (episodeId, listener, onFailure) => (
      watchRecord(doc(db, paths.roomStats(episodeId)), listener, onFailure)
    ),
  };
};

export default createRoomService;
