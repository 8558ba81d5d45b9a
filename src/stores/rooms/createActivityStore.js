import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import log from '../../utils/log.js';

const MOST_POSITIONS = 1000;
const NO_MESSAGES = { messageCount: 0, lastMessageAt: 0 };

// How far the viewer has read in a room: the time of the last message seen, and how many the room had by then.
const POSITIONS = z.array(z.tuple([z.string(), z.object({ at: z.number(), count: z.number() })]));

// A room that the viewer has never entered has nothing "new", or marking a season would flag every room in it.
export const unreadIn = ({ stats, positions }, episodeId) => {
  const position = positions.get(episodeId);
  const { lastMessageAt, messageCount } = stats[episodeId] ?? {};
  return lastMessageAt > position?.at ? Math.max(1, messageCount - position.count) : 0;
};

// Live message counts for the rooms that something on screen asks about, and the viewer's read positions.
const createActivityStore = ({ services, saved, onClose }) => {
  const listeners = new Set();

  const savePosition = (episodeId, position) => {
    const others = [...store.getState().positions].filter(([id]) => id !== episodeId);
    const entries = [...others, [episodeId, position]].slice(-MOST_POSITIONS);
    saved.write('readPositions', entries);
    store.setState({ positions: new Map(entries) });
  };

  const hearStats = (episodeId, roomStats) => {
    const { stats, positions } = store.getState();
    const position = positions.get(episodeId);
    store.setState({ stats: { ...stats, [episodeId]: roomStats } });
    // The count trails the messages, so it can arrive after they were read.
    if (roomStats?.lastMessageAt <= position?.at && roomStats.messageCount !== position.count) {
      savePosition(episodeId, { ...position, count: roomStats.messageCount });
    }
  };

  const store = createStore((_, get) => ({
    stats: {},
    positions: new Map(saved.read('readPositions', POSITIONS)),

    // Firestore shares one listener among all who watch the same room.
    watch: (episodeId) => {
      const stop = services.rooms.watchStats(
        episodeId,
        (roomStats) => hearStats(episodeId, roomStats ?? NO_MESSAGES),
        () => hearStats(episodeId, undefined),
      );
      listeners.add(stop);
      return () => {
        listeners.delete(stop);
        stop();
      };
    },

    // Inside a room the count is read once. Listening to it there would double the reads of every arriving message.
    check: (episodeId) => services.rooms.readStats(episodeId).then(
      (roomStats) => hearStats(episodeId, roomStats ?? NO_MESSAGES),
      () => log.warn("A room's count stays as it was last heard."),
    ),

    // `messages` end at the room's newest. Those later than the known count are added to it.
    markRead: (episodeId, messages) => {
      const at = messages.at(-1)?.createdAt ?? 0;
      const { messageCount, lastMessageAt } = get().stats[episodeId] ?? NO_MESSAGES;
      if (!(get().positions.get(episodeId)?.at >= at)) {
        const uncounted = messages.filter(({ createdAt }) => createdAt > lastMessageAt);
        savePosition(episodeId, { at, count: messageCount + uncounted.length });
      }
    },
  }));

  onClose(() => listeners.forEach((stop) => stop()));
  return store;
};

export default createActivityStore;
