import { z } from 'zod';

// Kept in storage because pushes are relayed outside the app's stores.
export const saveRoomOnScreen = (saved, episodeId) => saved.write('roomOnScreen', episodeId);

export const readRoomOnScreen = (saved) => saved.read('roomOnScreen', z.string().nullable());
