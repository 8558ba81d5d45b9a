import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';

// A small line of text behind an icon.
const Note = ({ icon, text, tone = 'muted', iconTone = tone, lines, style, ...props }) => (
  <View style={[styles.note, style]} {...props}>
    <Icon name={icon} size={16} tone={iconTone} />
    <AppText variant="detail" tone={tone} numberOfLines={lines} style={styles.text}>{text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

export default Note;
