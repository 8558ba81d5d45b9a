import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { progressThrough } from '../../domain/episodes.js';
import { UNTRACKED } from '../stores/tracker/trackShow.js';
import useStores from './useStores.js';

// A show, its episodes and the viewer's place in them. `progress` is null until the episodes are on the phone.
// With `recheck`, the server is asked for changes even if they are.
const useShow = (showId, { recheck = false } = {}) => {
  const { catalogue, tracker, connection } = useStores();
  const show = useStore(catalogue, (state) => state.shows[showId]);
  const episodes = useStore(catalogue, (state) => state.episodesOf(showId));
  const failure = useStore(catalogue, (state) => state.failures[showId]);
  const refresh = useStore(catalogue, (state) => state.refresh);
  const tracked = useStore(tracker, (state) => state.shows[showId] ?? UNTRACKED);
  const connected = useStore(connection, (state) => state.connected);

  // The catalogue store sees to followed shows by itself.
  const wanted = recheck || (!(show && episodes) && !tracked.following);
  useEffect(() => {
    if (wanted && connected) {
      refresh([showId]);
    }
  }, [wanted, connected, refresh, showId]);

  const progress = useMemo(
    () => (show && episodes ? progressThrough(episodes, tracked.watched) : null),
    [show, episodes, tracked],
  );

  return { show, episodes, tracked, progress, failure, retry: () => refresh([showId]) };
};

export default useShow;
