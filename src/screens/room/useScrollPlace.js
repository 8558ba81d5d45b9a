import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

// The list is inverted, so offset 0 is the newest message, at the bottom.
export const NEAR_NEWEST = 80;

const SEEK_STEP_MS = 80;

// Keeps the list at the newest message while the viewer follows the room, and scrolls to the message in `sought`.
// Returns the props that give the FlatList its part in that.
const useScrollPlace = ({ timeline }, rows, sought) => {
  const list = useRef(null);
  const following = useStore(timeline, (state) => state.following);
  const loading = useStore(timeline, (state) => state.loadingOlder || state.loadingNewer);
  const [found, setFound] = useState(null);
  const [misses, setMisses] = useState(0);
  const missed = useRef(false);

  const seeking = sought !== found;
  const newestId = rows[0]?.id;
  useEffect(() => {
    if (following && !seeking) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [following, seeking, newestId]);

  // Rows differ in height, so a far one is reached by scrolling towards it until the list has measured it.
  const index = seeking && !loading ? rows.findIndex(({ id }) => id === sought.id) : null;
  useEffect(() => {
    if (index === null) {
      return undefined;
    }
    let timer = setTimeout(() => {
      missed.current = false;
      if (index >= 0) {
        list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      }
      timer = setTimeout(() => (missed.current ? setMisses(misses + 1) : setFound(sought)), SEEK_STEP_MS);
    }, SEEK_STEP_MS);
    return () => clearTimeout(timer);
  }, [index, misses, sought]);

  return {
    ref: list,
    onScroll: ({ nativeEvent }) => {
      const { hasNewer, loadingNewer, setFollowing } = timeline.getState();
      if (!loadingNewer) {
        setFollowing(nativeEvent.contentOffset.y < NEAR_NEWEST && !hasNewer);
      }
    },
    onScrollToIndexFailed: ({ averageItemLength }) => {
      missed.current = true;
      list.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
    },
    onStartReached: () => seeking || timeline.getState().loadNewer(),
    onEndReached: () => seeking || timeline.getState().loadOlder(),
  };
};

export default useScrollPlace;
