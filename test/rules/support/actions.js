import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore';
import { joinIds } from '../../../domain/ids.js';
import paths from '../../../domain/paths.js';
import { ADA, BEN } from './people.js';
import { merge, remove, set, together, update } from './requests.js';
import { ADAS_POST, messageBy, OPEN, PAST, SHOW } from './world.js';

// Ada's writes, in the shapes that the app sends them.

export const newMark = (episodeId, showId = SHOW) => ({ userId: ADA, episodeId, showId, watchedAt: serverTimestamp() });

export const newProgress = (watchedIds, showId = SHOW) => (
  { userId: ADA, showId, watchedIds, updatedAt: serverTimestamp() }
);

export const setMark = (episodeId, showId) => set(paths.mark(ADA, episodeId), newMark(episodeId, showId));

export const setProgress = (watchedIds, showId = SHOW) => (
  merge(paths.progress(ADA, showId), newProgress(watchedIds, showId))
);

export const mark = (episodeId, showId) => (
  together(setMark(episodeId, showId), setProgress(arrayUnion(episodeId), showId))
);

export const unmark = (episodeId) => together(remove(paths.mark(ADA, episodeId)), setProgress(arrayRemove(episodeId)));

export const newStamp = (itemId, episodeId = OPEN) => ({ at: serverTimestamp(), episodeId, itemId });

export const newMessage = (changes) => ({ ...messageBy(ADA, OPEN), createdAt: serverTimestamp(), ...changes });

export const post = ({ room = OPEN, id = 'new', slot = '0', data = newMessage({ episodeId: room, slot }) } = {}) => (
  together(set(paths.message(room, id), data), set(`${paths.postSlots(ADA)}/${slot}`, newStamp(id, room)))
);

export const ERASED = { text: '', erased: true };

export const erase = (room = OPEN) => update(paths.message(room, ADAS_POST), ERASED);

export const newReaction = (changes) => (
  { messageId: ADAS_POST, userId: ADA, emoji: '🔥', messageCreatedAt: PAST, slot: '0', ...changes }
);

export const reactionId = ({ messageId, emoji }) => joinIds(messageId, ADA, emoji);

export const react = ({ room = OPEN, slot = '0', data = newReaction({ slot }), id = reactionId(data) } = {}) => (
  together(set(`${paths.reactions(room)}/${id}`, data), set(`${paths.reactionSlots(ADA)}/${slot}`, newStamp(id, room)))
);

export const NEW_BLOCK = { blockerId: ADA, blockedId: BEN, blockedHandle: 'ben_tv', createdAt: serverTimestamp() };

export const block = (data = NEW_BLOCK) => set(paths.block(ADA, data.blockedId), data);
