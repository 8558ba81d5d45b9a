import { createStore } from 'zustand/vanilla';
import { isRoomOpen } from '../tracker/trackShow.js';
import createComposer from './createComposer.js';
import createSavedRooms from './createSavedRooms.js';
import openRoom from './openRoom.js';
import { saveRoomOnScreen } from './roomOnScreen.js';

// The gate on the phone. The server does not end an idle listener when its mark goes, so whenever an episode
// leaves the viewer's open rooms, its room is closed here and all that was kept of it is removed.
const createRoomsStore = (context) => {
  const { saved, tracker, blocks, toasts, onClose } = context;
  const savedRooms = createSavedRooms(saved);
  const entered = new Set();
  const writtenIn = new Map();

  const isLocked = (room) => !isRoomOpen(tracker.getState(), room);

  const noteOnScreen = () => {
    const onScreen = [...entered].at(-1)?.episodeId ?? null;
    saveRoomOnScreen(saved, onScreen);
    store.setState({ onScreen });
  };

  // A composer outlives the visit, so a post that is still on its way when the viewer leaves is seen through.
  const composerFor = (room) => {
    if (!writtenIn.has(room.episodeId)) {
      const composer = createComposer(context, room, {
        unsent: savedRooms.readUnsent(room),
        save: (unsent) => isLocked(room) || savedRooms.writeUnsent(room, unsent),
        onFailed: () => store.getState().onScreen === room.episodeId
          || toasts.getState().show("Your message wasn't sent. It is waiting in its room."),
      });
      writtenIn.set(room.episodeId, { ...room, composer });
    }
    return writtenIn.get(room.episodeId).composer;
  };

  const leave = (room) => {
    if (entered.delete(room)) {
      room.close();
      noteOnScreen();
    }
  };

  const closeLocked = () => {
    [...entered].filter(isLocked).forEach(leave);
    for (const { episodeId, composer } of [...writtenIn.values()].filter(isLocked)) {
      composer.getState().clear();
      writtenIn.delete(episodeId);
    }
    if (tracker.getState().loaded) {
      savedRooms.purge(isLocked);
    }
  };

  const store = createStore(() => ({
    onScreen: null,
    leave,

    // Null for a room that the server has not confirmed as open.
    enter: ({ showId, episodeId }) => {
      const place = { showId, episodeId };
      if (isLocked(place)) {
        return null;
      }
      const room = openRoom(context, place, { savedRooms, composer: composerFor(place) });
      entered.add(room);
      noteOnScreen();
      return room;
    },
  }));

  noteOnScreen();
  closeLocked();
  onClose(tracker.subscribe(closeLocked));
  onClose(blocks.subscribe(({ blocked }, before) => {
    if ([...blocked.keys()].some((id) => !before.blocked.has(id))) {
      savedRooms.removeAuthors(blocked);
    }
  }));
  onClose(() => [...entered].forEach(leave));
  return store;
};

export default createRoomsStore;
