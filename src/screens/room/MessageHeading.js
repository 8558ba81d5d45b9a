import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Pill from '../../components/Pill.js';
import { clockTime } from '../../utils/dates.js';
import { authorName } from '../../utils/wording.js';

const timeOrState = (message, posted) => {
  if (posted || message.accepted) {
    return clockTime(message.createdAt);
  }
  return message.failure ? 'Not sent' : 'Sending…';
};

const MessageHeading = ({ message, posted, own }) => (
  <View accessible style={styles.heading}>
    <AppText variant="strong" tone={own ? 'accent' : 'text'} numberOfLines={1} style={styles.handle}>
      {authorName(message)}
    </AppText>
    <AppText variant="detail">{timeOrState(message, posted)}</AppText>
    {message.authorAhead && <Pill label="Seen further" />}
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, marginRight: 32 },
  handle: { flexShrink: 1 },
});

export default MessageHeading;
