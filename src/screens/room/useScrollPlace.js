import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import useSeek from './useSeek.js';

// The list is inverted, so offset 0 is its bottom, where the newest message is.
const AT_BOTTOM = 80;
const SCREENS_AHEAD = 1.5;
const ROWS_A_STEP = 5;
const STEP_MS = 50;

const KEEP_PLACE = { minIndexForVisible: 0 };
const KEEP_TO_BOTTOM = { ...KEEP_PLACE, autoscrollToTopThreshold: AT_BOTTOM };

// Keeps the viewer's place: at the newest message while they follow the room, and still while they read further up.
// There, newer rows are held out of the list and let in a few at a time as the viewer nears them,
// since a whole page at once would push the rows on screen out of what the list has drawn.
const useScrollPlace = ({ timeline }, rows, sought) => {
  const list = useRef(null);
  const offset = useRef(0);
  const following = useStore(timeline, (state) => state.following);
  const { seeking, onScrollToIndexFailed } = useSeek(list, timeline, rows, sought);
  const canLoadOlder = useStore(timeline, (state) => state.hasOlder && !state.loadingOlder);
  const [nearBottom, setNearBottom] = useState(true);
  const [nearedTopAt, setNearedTopAt] = useState(null);
  const [lastListedId, setLastListedId] = useState(null);

  const held = following || seeking ? 0 : Math.max(0, rows.findIndex(({ id }) => id === lastListedId));
  const newestId = rows[0].id;
  if (held === 0 && lastListedId !== newestId) {
    setLastListedId(newestId);
  }

  useEffect(() => {
    if (following && !seeking) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [following, seeking, newestId]);

  // The list reports its top only once for the same rows, and that may be while the room is offline or busy.
  const oldestId = rows.at(-1).id;
  const readingBack = nearedTopAt === oldestId && canLoadOlder && !seeking;
  useEffect(() => {
    if (readingBack) {
      timeline.getState().loadOlder();
    }
  }, [timeline, readingBack]);

  const nextId = rows[Math.max(0, held - ROWS_A_STEP)].id;
  const readingOn = nearBottom && !following && !seeking;
  useEffect(() => {
    const timer = readingOn && setTimeout(() => {
      // At exactly 0 a scroller holds on to its edge, and not to what is on screen.
      if (offset.current < 1) {
        list.current.scrollToOffset({ offset: 1, animated: false });
      }
      setLastListedId(nextId);
      if (nextId === newestId) {
        timeline.getState().loadNewer();
      }
    }, STEP_MS);
    return () => clearTimeout(timer);
  }, [timeline, readingOn, nextId, newestId]);

  return {
    ref: list,
    data: useMemo(() => rows.slice(held), [rows, held]),
    maintainVisibleContentPosition: following ? KEEP_TO_BOTTOM : KEEP_PLACE,
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      const { heard, hasNewer, loadingNewer, setFollowing } = timeline.getState();
      offset.current = contentOffset.y;
      setNearBottom(contentOffset.y < layoutMeasurement.height * SCREENS_AHEAD);
      if (!heard || !loadingNewer) {
        setFollowing(contentOffset.y < AT_BOTTOM && !hasNewer && held === 0);
      }
    },
    onScrollToIndexFailed,
    onEndReached: () => setNearedTopAt(oldestId),
    onEndReachedThreshold: SCREENS_AHEAD,
  };
};

export default useScrollPlace;
