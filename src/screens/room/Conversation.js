import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Waiting from '../../components/Waiting.js';
import useRowsOnScreen from '../../hooks/useRowsOnScreen.js';
import useStores from '../../hooks/useStores.js';
import useViewer from '../../hooks/useViewer.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { takesReactions } from './arrangeRows.js';
import Composer from './Composer.js';
import MessageList from './MessageList.js';
import MessageMenu from './MessageMenu.js';
import ReactionBar from './ReactionBar.js';
import RetryLine from './RetryLine.js';
import RoomHeader from './RoomHeader.js';
import useCanPost from './useCanPost.js';
import useMessageActions from './useMessageActions.js';
import useRoomRows from './useRoomRows.js';

const NOBODY_YET = (
  <EmptyState icon="star-four-points-outline" title="It's quiet in here" text="Be the first to say what you thought." />
);

const Conversation = ({ room, episode, openAtId, onReopen }) => {
  const viewer = useViewer();
  const blocksKnown = useStore(useStores().blocks, (state) => state.ready);
  const isWhole = useStore(room.timeline, (state) => state.heard && !state.hasOlder);
  const failure = useStore(room.health, (state) => state.failure);
  const { canPost } = useCanPost();
  const { rows, unread } = useRoomRows(room, viewer);
  const { actions, selectedId, setSelectedId, menuFor, sought } = useMessageActions(room, blocksKnown && openAtId);
  const [onScreen, reportRows] = useRowsOnScreen();
  const typing = useKeyboardState((state) => state.isVisible);

  const showsRows = blocksKnown && rows.length > 0;
  const reactable = showsRows ? rows.filter(takesReactions) : [];
  const target = reactable.find(({ id }) => id === selectedId) ?? reactable[0];
  const authorIds = rows.filter(({ id }) => onScreen.has(id)).map(({ message }) => message.authorId);

  return (
    <>
      <RoomHeader place={room} state="open" authorIds={authorIds} />
      <OfflineBanner text="Reconnecting…" style={styles.banner} />
      {showsRows && failure && <View style={COLUMN}><RetryLine text={failure} onRetry={onReopen} /></View>}
      {showsRows ? (
        <MessageList
          room={room}
          rows={rows}
          unread={unread}
          viewer={viewer}
          selectedId={target?.id}
          sought={sought}
          actions={actions}
          reportRows={reportRows}
        />
      ) : (
        <View style={styles.empty}>
          {blocksKnown && isWhole
            ? NOBODY_YET
            : <Waiting what="this room" failure={failure} onRetry={onReopen} rowHeight={64} />}
        </View>
      )}
      {target && !typing && <ReactionBar row={target} disabled={!canPost} onReact={actions.react} />}
      <Composer room={room} episode={episode} />
      {menuFor && (
        <MessageMenu
          room={room}
          message={menuFor}
          own={menuFor.authorId === viewer.uid}
          onSelect={() => setSelectedId(menuFor.id)}
          onClose={() => actions.openMenu(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginTop: SPACE.cards },
  empty: { ...COLUMN, flex: 1, overflow: 'hidden', paddingTop: SPACE.cards },
});

export default Conversation;
