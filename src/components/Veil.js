import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '../styles/theme.js';
import Note from './Note.js';
import Touchable from './Touchable.js';

// While there is a `reason`, its children are not drawn, or spoken, until the viewer asks.
const Veil = ({ reason, onLift, children }) => {
  const [lifted, setLifted] = useState(false);
  if (!reason || lifted) {
    return children;
  }
  const text = `${reason} Tap to read.`;

  return (
    <Touchable wide aria-label={text} onPress={onLift ?? (() => setLifted(true))} style={styles.veil}>
      <Note icon="eye-off-outline" text={text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  veil: {
    justifyContent: 'center',
    minHeight: SPACE.touch,
    marginVertical: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.cover,
    backgroundColor: COLORS.sunken,
  },
});

export default Veil;
