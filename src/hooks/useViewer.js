import { useMemo } from 'react';
import { useStore } from 'zustand';
import useStores from './useStores.js';

// What decides how a message looks to this viewer.
const useViewer = () => {
  const { session, blocks, settings } = useStores();
  const uid = useStore(session, (state) => state.user?.uid);
  const blocked = useStore(blocks, (state) => state.blocked);
  const foldSeenFurther = useStore(settings, (state) => state.values.foldSeenFurther);

  return useMemo(() => ({ uid, blocked, foldSeenFurther }), [uid, blocked, foldSeenFurther]);
};

export default useViewer;
