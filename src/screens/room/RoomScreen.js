import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import useRoomName from '../../hooks/useRoomName.js';
import useStores from '../../hooks/useStores.js';
import { roomState, UNTRACKED } from '../../stores/tracker/trackShow.js';
import ClosedRoom from './ClosedRoom.js';
import Conversation from './Conversation.js';
import RoomHeader from './RoomHeader.js';

const BOTTOM_EDGE = ['bottom'];

// One stay in an open room, from entering to leaving.
const Visit = ({ showId, episodeId, ...props }) => {
  const { enter, leave } = useStores().rooms.getState();
  const [room, setRoom] = useState(null);

  useLayoutEffect(() => {
    const entered = enter({ showId, episodeId });
    setRoom(entered);
    return () => leave(entered);
  }, [enter, leave, showId, episodeId]);

  return room && <Conversation room={room} {...props} />;
};

const RoomScreen = ({ route: { params: place } }) => {
  const { showId, episodeId, messageId } = place;
  const state = useStore(useStores().tracker, ({ shows }) => roomState(shows[showId] ?? UNTRACKED, episodeId));
  const { episode } = useRoomName(place);
  const [visits, setVisits] = useState(0);

  return (
    <SafeAreaView edges={BOTTOM_EDGE} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {state === 'open' ? (
          <Visit
            key={`${episodeId}/${visits}`}
            showId={showId}
            episodeId={episodeId}
            episode={episode}
            openAtId={messageId}
            onReopen={() => setVisits(visits + 1)}
          />
        ) : (
          <>
            <RoomHeader place={place} state={state} />
            <ClosedRoom showId={showId} episode={episode} locked={state === 'locked'} />
          </>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default RoomScreen;
