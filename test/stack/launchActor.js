import { collection } from 'firebase/firestore';
import paths from '../../domain/paths.js';
import { readRecords } from '../../src/services/records.js';
import { isRoomOpen } from '../../src/stores/tracker/trackShow.js';
import { markedIds } from '../support/database.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';

// One viewer in the property test. It stays in every room that is open to it, and does only what the screens allow.
const launchActor = async (member, places) => {
  const app = await launchApp(member);
  await app.synced();
  const visits = [];

  const isOnline = app.platform.connectivity.current;
  const isOpen = (place) => isRoomOpen(app.state('tracker'), place);

  const roomAt = async (place) => {
    const current = visits.find((room) => room.episodeId === place.episodeId && !room.health.getState().closed);
    return current ?? visits[visits.push(await app.enter(place)) - 1];
  };

  const catchUp = async () => {
    await (isOnline() && app.synced());
    for (const place of places.filter(isOpen)) {
      await roomAt(place);
    }
  };

  const reconnect = async () => {
    app.setOnline(true);
    await eventually(() => expect(app.state('connection').connected).toBe(true));
    await catchUp();
  };

  const mark = ({ showId, episodeId }) => {
    app.state('tracker').mark(showId, [episodeId]);
    return catchUp();
  };

  await catchUp();
  return {
    mark,
    unmark: ({ showId, episodeId }) => {
      app.state('tracker').unmark(showId, episodeId);
      return catchUp();
    },
    drop: () => (isOnline() ? app.setOnline(false) : reconnect()),
    flicker: () => {
      app.setOnline(false);
      return reconnect();
    },

    post: async (place, { text }) => {
      if (!isOnline() || !isOpen(place)) {
        return 'not offered';
      }
      const room = await roomAt(place);
      await room.say(text);
      return room.composer.getState().draft.text === text ? 'refused' : 'accepted';
    },

    react: async (place, { emoji }) => {
      const room = isOnline() && isOpen(place) && await roomAt(place);
      const newest = room && room.timeline.getState().messages.at(-1);
      return newest && room.reactions.getState().toggle(newest, emoji);
    },

    arriveIn: async (place) => {
      await reconnect();
      await mark(place);
      return roomAt(place);
    },

    // The rooms, of those the server holds no mark for, whose text this viewer has or can get by asking directly.
    leaks: async () => {
      const marked = await markedIds(member);
      const locked = places.map(({ episodeId }) => episodeId).filter((id) => !marked.includes(id));
      const asked = await Promise.allSettled(
        locked.map((id) => readRecords(collection(app.firebase.db, paths.messages(id)))),
      );
      const held = JSON.stringify([app.platform.storage.dump(), visits.map((room) => room.texts()), asked]);
      return locked.filter((id) => held.includes(`Said in ${id},`));
    },
  };
};

export default launchActor;
