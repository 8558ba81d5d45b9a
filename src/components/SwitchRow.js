import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { COLORS, RADII, TIMING } from '../styles/theme.js';
import Row from './Row.js';

const THUMB = 22;
const TRAVEL = 20;
const SLIDING = { transitionProperty: 'transform', transitionDuration: TIMING.fade };
const OFF = { backgroundColor: COLORS.muted, transform: [{ translateX: 0 }] };
const ON = { backgroundColor: COLORS.onAccent, transform: [{ translateX: TRAVEL }] };

// The whole row is the switch, so it is one large target and one stop for a screen reader.
const SwitchRow = ({ value, onChange, ...props }) => {
  const slides = !useReducedMotion();

  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.lit]}>
        <Animated.View style={[styles.thumb, slides && SLIDING, value ? ON : OFF]} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { padding: 3, paddingRight: 3 + TRAVEL, borderRadius: RADII.round, backgroundColor: COLORS.top },
  lit: { backgroundColor: COLORS.accent },
  thumb: { width: THUMB, height: THUMB, borderRadius: RADII.round },
});

export default SwitchRow;
