import { createStore } from 'zustand/vanilla';
import { failureText } from '../../utils/failures.js';
import createLifetime from '../createLifetime.js';
import createChime from './createChime.js';
import createQuotes from './createQuotes.js';
import createReactions from './createReactions.js';
import createTimeline, { PAGE } from './createTimeline.js';

// Scrolling, loading and taps change these stores too, and none of that is saved.
const SAVED_FIELDS = ['messages', 'parents', 'reactors', 'knownFrom'];

// The newest page, with the messages that it quotes and the reactions that its counts depend on.
const copyOf = ({ timeline, quotes, reactions }) => {
  const { messages: loaded } = timeline.getState();
  const { reactors, userIds, knownFrom } = reactions.getState();
  const messages = loaded.slice(-PAGE);
  const quoted = new Set(messages.map(({ replyToId }) => replyToId));
  const parents = [...quotes.getState().parents.values(), ...loaded.slice(0, -PAGE)]
    .filter(({ id }) => quoted.has(id));
  return { messages, parents, reactions: { reactors, userIds, knownFrom } };
};

// The live stores of one room that the viewer is in. Closing it stops its listeners and empties it of text.
const openRoom = (member, room, { savedRooms, composer }) => {
  const { services, connection, tracker, blocks } = member;
  const { onClose, close } = createLifetime();
  const copy = savedRooms.readCopy(room);
  const health = createStore(() => ({ failure: null, closed: false }));

  const onFailure = (failure) => {
    if (failure.reason === 'permission-denied') {
      tracker.getState().noteLocked(room);
    } else {
      health.setState({ failure: failureText(failure) });
    }
  };

  const context = { ...member, episodeId: room.episodeId, composer, onFailure, onClose };
  const timeline = createTimeline({ ...context, savedMessages: copy.messages, onArrival: createChime(member) });
  const quotes = createQuotes({ ...context, timeline, savedParents: copy.parents });
  const reactions = createReactions({ ...context, timeline, savedReactions: copy.reactions });
  const stores = { timeline, quotes, reactions };

  const saveCopy = (now, before) => {
    const { heard, hasNewer } = timeline.getState();
    if (heard && !hasNewer && SAVED_FIELDS.some((field) => now[field] !== before[field])) {
      savedRooms.writeCopy(room, copyOf(stores), blocks.getState().blocked);
    }
  };

  // A page made only of blocked messages adds no rows, so no scroll would ever ask for the one before it.
  const skipBlockedPage = () => {
    const { messages, loadOlder } = timeline.getState();
    if (messages.slice(0, PAGE).every(({ authorId }) => blocks.getState().blocked.has(authorId))) {
      loadOlder();
    }
  };

  member.activity.getState().check(room.episodeId);
  composer.getState().dropAccepted();
  [timeline, blocks].forEach((store) => onClose(store.subscribe(skipBlockedPage)));
  Object.values(stores).forEach((store) => onClose(store.subscribe(saveCopy)));
  onClose(timeline.subscribe(({ messages }) => composer.getState().settle(messages)));
  onClose(() => health.setState({ closed: true }));

  return {
    ...room,
    ...stores,
    composer,
    health,
    close,
    erase: services.posting.erase,

    // Brings a message into the timeline, however far back it lies.
    reach: async (messageId) => {
      const { heard, messages } = timeline.getState();
      // The saved copy counts only offline, since the server's first page is about to replace it.
      const isLoaded = (heard || !connection.getState().connected) && messages.some(({ id }) => id === messageId);
      const message = !isLoaded && await services.rooms.readMessage({ ...room, messageId });
      if (message && !health.getState().closed) {
        timeline.getState().goTo(message);
      }
    },
  };
};

export default openRoom;
