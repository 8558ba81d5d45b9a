import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { roomOfKey } from '../../../domain/ids.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import PillButton from '../../components/PillButton.js';
import Row from '../../components/Row.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Waiting from '../../components/Waiting.js';
import useRoomName from '../../hooks/useRoomName.js';
import useStores from '../../hooks/useStores.js';

const NONE = <EmptyState icon="bell-outline" title="No room is muted" text="To mute one, tap your star at its top." />;

const MutedRoom = ({ room }) => {
  const { settings } = useStores();
  const name = useRoomName(room).name || 'A room';
  const unmute = () => settings.getState().setMuted(room, false);

  return (
    <Card rows>
      <Row icon="bell-off-outline" label={name}>
        <PillButton kind="accent" label="Unmute" aria-label={`Unmute ${name}`} onPress={unmute} />
      </Row>
    </Card>
  );
};

const MutedRoomsScreen = () => {
  const { settings } = useStores();
  const loaded = useStore(settings, (state) => state.loaded);
  const keys = useStore(settings, (state) => state.values.mutedRooms);

  return (
    <Screen title="Muted rooms">
      <FlatList
        data={keys}
        keyExtractor={String}
        renderItem={({ item }) => <MutedRoom room={roomOfKey(item)} />}
        ListEmptyComponent={loaded ? NONE : <Waiting what="your muted rooms" rowHeight={62} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
};

export default MutedRoomsScreen;
