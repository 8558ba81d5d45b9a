import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Note from '../../components/Note.js';
import RoundButton from '../../components/RoundButton.js';
import useViewer from '../../hooks/useViewer.js';
import { quoteLine } from './arrangeRows.js';

const ReplyingTo = ({ room, messageId }) => {
  const loaded = useStore(room.timeline, (state) => state.messages.findLast(({ id }) => id === messageId));
  const lookedUp = useStore(room.quotes, (state) => state.parents.get(messageId));
  const quote = quoteLine(loaded ?? lookedUp, useViewer());
  const cancel = () => room.composer.getState().replyTo(null);

  return (
    <View style={styles.line}>
      <Note icon="reply" text={`Replying to ${quote ?? 'a message'}`} lines={1} style={styles.quote} />
      <RoundButton icon="close" label="Cancel reply" tone="muted" surface="clear" onPress={cancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  quote: { flex: 1 },
});

export default ReplyingTo;
