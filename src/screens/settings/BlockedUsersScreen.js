import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { DELETED_AUTHOR } from '../../../domain/account.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import PillButton from '../../components/PillButton.js';
import Row from '../../components/Row.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Waiting from '../../components/Waiting.js';
import useStores from '../../hooks/useStores.js';

const NOBODY = (
  <EmptyState
    icon="account-heart-outline"
    title="Nobody is blocked"
    text="Block someone from a message's menu. They vanish from every room, and aren't told."
  />
);

const BlockedUsersScreen = () => {
  const { blocks } = useStores();
  const ready = useStore(blocks, (state) => state.ready);
  const blocked = useStore(blocks, (state) => state.blocked);
  const unblock = useStore(blocks, (state) => state.unblock);

  const people = [...blocked]
    .map(([id, handle]) => ({ id, name: handle ?? DELETED_AUTHOR }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <Screen title="Blocked users">
      <FlatList
        data={people}
        renderItem={({ item: { id, name } }) => (
          <Card rows>
            <Row icon="account-cancel-outline" label={name}>
              <PillButton kind="accent" label="Unblock" aria-label={`Unblock ${name}`} onPress={() => unblock(id)} />
            </Row>
          </Card>
        )}
        ListEmptyComponent={ready ? NOBODY : <Waiting what="your blocks" rowHeight={62} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
