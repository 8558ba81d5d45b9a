import { serverTimestamp } from 'firebase/firestore/lite';
import { fetchRecords } from './records.js';

// The rules let each slot be stamped once a minute, and take a post or reaction only with a fresh stamp.
// Slots are used in turn and read only after a refusal, so the usual write needs no read and no trust in the clock.
const createSlots = (writer, path, count) => {
  const first = Math.floor(Math.random() * count);
  const longestUnusedFirst = Array.from({ length: count }, (_, index) => String((first + index) % count));

  return {
    stamp: (set, paidFor) => {
      const slot = longestUnusedFirst.shift();
      longestUnusedFirst.push(slot);
      set(`${path}/${slot}`, { ...paidFor, at: serverTimestamp() });
      return slot;
    },

    // Learns what the member's other devices have used. True if the next slot stands a better chance than `refused`.
    findOlderThan: async (refused) => {
      const stamps = await fetchRecords(writer, path);
      const stampedAt = (slot) => stamps.find(({ id }) => id === slot)?.at ?? 0;
      longestUnusedFirst.sort((a, b) => stampedAt(a) - stampedAt(b));
      const oldest = stampedAt(longestUnusedFirst[0]);
      return oldest === 0 || oldest < stampedAt(refused);
    },
  };
};

export default createSlots;
