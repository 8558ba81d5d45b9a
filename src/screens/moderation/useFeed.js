import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

// Listens to the feed that `createFeed(id)` makes for as long as the caller is shown.
const useFeed = (createFeed, id = null) => {
  const feed = useMemo(() => createFeed(id), [createFeed, id]);

  useEffect(() => {
    feed.getState().start();
    return feed.getState().stop;
  }, [feed]);

  return useStore(feed);
};

export default useFeed;
