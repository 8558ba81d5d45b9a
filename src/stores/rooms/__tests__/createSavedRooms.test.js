import createMemoryStorage from '../../../../test/support/createMemoryStorage.js';
import createSavedData from '../../createSavedData.js';
import createSavedRooms from '../createSavedRooms.js';

const room = (number) => ({ showId: 'show', episodeId: `e${number}` });

test('the phone keeps the 20 rooms last visited, and a draft outlives the copy of its room', () => {
  jest.useFakeTimers();
  const saved = createSavedData(createMemoryStorage(), 'ann');
  const rooms = createSavedRooms(saved);
  rooms.writeUnsent(room(1), { draft: { text: 'Half a thought', replyToId: null, failed: null }, outgoing: [] });

  for (const number of [...Array(20).keys(), 0, 20]) {
    jest.advanceTimersByTime(1);
    rooms.writeCopy(room(number), rooms.readCopy(room(number)), new Map());
  }

  expect(saved.namesAfter('room/')).toHaveLength(20);
  expect(saved.namesAfter('room/')).toContain('show_e0');
  expect(saved.namesAfter('room/')).not.toContain('show_e1');
  expect(rooms.readUnsent(room(1)).draft.text).toBe('Half a thought');
});
