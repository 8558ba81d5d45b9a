import { useState } from 'react';
import { useStore } from 'zustand';
import useStores from '../../hooks/useStores.js';
import { isRoomOpen } from '../../stores/tracker/trackShow.js';

// Moderators watch shows too. Returns the props of a Veil over whatever came out of `room`, lifted all together.
const useUnwatchedVeil = (room) => {
  const watched = useStore(useStores().tracker, (state) => isRoomOpen(state, room));
  const [lifted, setLifted] = useState(false);

  return { reason: watched || lifted ? null : "You haven't watched this.", onLift: () => setLifted(true) };
};

export default useUnwatchedVeil;
