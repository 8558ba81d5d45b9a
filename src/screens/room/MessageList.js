import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText.js';
import PillButton from '../../components/PillButton.js';
import useNow from '../../hooks/useNow.js';
import useStores from '../../hooks/useStores.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { dayName } from '../../utils/dates.js';
import MessageRow from './MessageRow.js';
import useScrollPlace from './useScrollPlace.js';

const MessageList = ({ room, rows, unread, viewer, selectedId, sought, actions, reportRows }) => {
  const connected = useStore(useStores().connection, (state) => state.connected);
  const following = useStore(room.timeline, (state) => state.following);
  const hasOlder = useStore(room.timeline, (state) => state.hasOlder);
  const hasNewer = useStore(room.timeline, (state) => state.hasNewer);
  const goToNewest = useStore(room.timeline, (state) => state.goToNewest);
  const now = useNow();

  const renderRow = ({ item: { startsDay, ...row } }) => (
    <MessageRow
      {...row}
      day={startsDay && dayName(row.message.createdAt, now)}
      own={row.message.authorId === viewer.uid}
      selected={row.id === selectedId}
      actions={actions}
    />
  );

  return (
    <View style={styles.frame}>
      <FlatList
        inverted
        role="log"
        aria-label="Messages"
        renderItem={renderRow}
        ListFooterComponent={hasOlder && (
          <AppText variant="detail" style={styles.older}>
            {connected ? 'Loading earlier messages…' : "Earlier messages load once you're connected."}
          </AppText>
        )}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        scrollEventThrottle={32}
        initialNumToRender={14}
        windowSize={7}
        {...useScrollPlace(room, rows, sought)}
        {...reportRows}
      />
      {!following && (
        <PillButton
          kind={unread > 0 ? 'chosen' : 'accent'}
          icon="arrow-down"
          label={unread > 0 ? `${unread}${hasNewer ? '+' : ''} new` : 'Newest'}
          onPress={goToNewest}
          style={styles.toNewest}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { ...COLUMN, paddingTop: 4, paddingBottom: SPACE.cards },
  older: { padding: SPACE.inset, textAlign: 'center' },
  toNewest: { position: 'absolute', bottom: 4, alignSelf: 'center' },
});

export default MessageList;
