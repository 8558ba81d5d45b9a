import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACE } from '../styles/theme.js';

// A tap anywhere on a card is a shortcut for fingers. Screen readers and keyboards use the buttons inside it.
export const FINGERS_ONLY = { accessible: false, focusable: false, tabIndex: -1 };

// With `rows` it is padded for Row children, which bring their own height.
const Card = ({ onPress, rows = false, style, children }) => {
  const look = [styles.card, rows && styles.rows, style];
  if (!onPress) {
    return <View style={look}>{children}</View>;
  }
  return (
    <Pressable {...FINGERS_ONLY} onPress={onPress} style={({ pressed }) => [look, pressed && styles.held]}>
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.cards, padding: 14, borderRadius: RADII.card, backgroundColor: COLORS.card },
  rows: { paddingHorizontal: SPACE.inset, paddingVertical: 6 },
  held: { opacity: 0.8 },
});

export default Card;
