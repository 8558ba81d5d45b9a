import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../styles/theme.js';

// Says that something is new.
const Dot = ({ style }) => <View style={[styles.dot, style]} />;

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: COLORS.accent },
});

export default Dot;
