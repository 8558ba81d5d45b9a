import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Dot from '../../components/Dot.js';
import Note from '../../components/Note.js';
import StarAvatar from '../../components/StarAvatar.js';
import Touchable from '../../components/Touchable.js';
import useRoomName from '../../hooks/useRoomName.js';
import useViewer from '../../hooks/useViewer.js';
import { ageOf } from '../../utils/dates.js';
import messageVeil from '../../utils/messageVeil.js';
import { authorName, spoken } from '../../utils/wording.js';

const ReplyCard = ({ notice, message, now }) => {
  const navigation = useNavigation();
  const { name } = useRoomName(notice);
  const veil = messageVeil(message, useViewer());
  // Listing a reply marks it read, but its dot stays for this visit.
  const [wasUnread] = useState(!notice.read);

  const { showId, episodeId, messageId } = notice;
  const open = () => navigation.navigate('Room', { showId, episodeId, messageId });

  return (
    <Card onPress={open} style={styles.card}>
      <StarAvatar message={message} />
      <Touchable
        wide
        aria-label={spoken(wasUnread && 'New', `${authorName(message)} in ${name}`, veil ?? message.text)}
        onPress={open}
        style={styles.words}
      >
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={1} style={styles.handle}>{authorName(message)}</AppText>
          {wasUnread && <Dot />}
          <AppText variant="detail">{ageOf(message.createdAt, now)}</AppText>
        </View>
        {veil ? <Note icon="eye-off-outline" text={veil} /> : <AppText numberOfLines={3}>{message.text}</AppText>}
        <AppText variant="detail" numberOfLines={2}>{name}</AppText>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  handle: { flex: 1 },
});

export default ReplyCard;
