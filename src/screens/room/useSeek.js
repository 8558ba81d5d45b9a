import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

const STEP_MS = 80;

// Scrolls the list to the message in `sought`, once its surroundings have loaded.
// Rows differ in height, so a far one is reached by scrolling towards it until the list has measured it.
const useSeek = (list, timeline, rows, sought) => {
  const loading = useStore(timeline, (state) => state.heard && (state.loadingOlder || state.loadingNewer));
  const [found, setFound] = useState(null);
  const [misses, setMisses] = useState(0);
  const missed = useRef(false);

  const seeking = sought !== found;
  const index = seeking && !loading ? rows.findIndex(({ id }) => id === sought.id) : null;

  useEffect(() => {
    if (index === null) {
      return undefined;
    }
    let timer = setTimeout(() => {
      missed.current = false;
      if (index >= 0) {
        list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      }
      timer = setTimeout(() => (missed.current ? setMisses(misses + 1) : setFound(sought)), STEP_MS);
    }, STEP_MS);
    return () => clearTimeout(timer);
  }, [list, index, misses, sought]);

  const onScrollToIndexFailed = ({ averageItemLength }) => {
    missed.current = true;
    list.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
  };

  return { seeking, onScrollToIndexFailed };
};

export default useSeek;
