import { useEffect } from 'react';
import { useStore } from 'zustand';
import { unreadIn } from '../stores/rooms/createActivityStore.js';
import useStores from './useStores.js';

// An open room's message count (undefined until known) and how many are new. It is live while `listening`.
const useRoomActivity = (episodeId, listening) => {
  const { activity } = useStores();
  const count = useStore(activity, (state) => state.stats[episodeId]?.messageCount);
  const unread = useStore(activity, (state) => unreadIn(state, episodeId));

  useEffect(
    () => (episodeId && listening ? activity.getState().watch(episodeId) : undefined),
    [activity, episodeId, listening],
  );

  return { count, unread };
};

export default useRoomActivity;
