import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../styles/theme.js';
import Gradient from './Gradient.js';

const ProgressLine = ({ progress: { watchedCount, total }, style }) => (
  <View
    accessible
    role="progressbar"
    aria-label="Episodes watched"
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={watchedCount}
    style={[styles.track, style]}
  >
    <View style={{ width: `${(watchedCount / Math.max(total, 1)) * 100}%` }}>
      <Gradient from={COLORS.accentEnd} to={COLORS.accent} radius={RADII.round} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 5, borderRadius: RADII.round, backgroundColor: COLORS.sunken },
});

export default ProgressLine;
