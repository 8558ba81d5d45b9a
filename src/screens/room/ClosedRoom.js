import { useState } from 'react';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState.js';
import MarkSheet from '../../components/MarkSheet.js';
import useDelayed from '../../hooks/useDelayed.js';
import useStores from '../../hooks/useStores.js';
import { TIMING } from '../../styles/theme.js';

// A room that is locked, or whose mark the server has yet to confirm.
const ClosedRoom = ({ showId, episode, locked }) => {
  const connected = useStore(useStores().connection, (state) => state.connected);
  const noticeable = useDelayed(true, TIMING.placeholderDelay);
  const [marking, setMarking] = useState(false);

  if (!locked) {
    return noticeable && (
      <EmptyState
        icon="clock-outline"
        title={connected ? 'Opening the room…' : 'Waiting to sync'}
        text="Your mark is saved on this phone. The room opens as soon as the server confirms it."
      />
    );
  }
  return (
    <EmptyState
      icon="lock-outline"
      title="This room is locked"
      text="It opens when you mark the episode watched."
      action={episode && !episode.retired && { label: 'Mark it watched', onPress: () => setMarking(true) }}
    >
      {marking && <MarkSheet showId={showId} episode={episode} onClose={() => setMarking(false)} />}
    </EmptyState>
  );
};

export default ClosedRoom;
