import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '../styles/theme.js';
import Dot from './Dot.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const RoundButton = ({ icon, label, tone = 'text', surface = 'raised', dot = false, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, { backgroundColor: COLORS[surface] }, style]} {...props}>
    <Icon name={icon} tone={tone} />
    {dot && <Dot style={styles.dot} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: SPACE.touch,
    height: SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  dot: { position: 'absolute', top: 2, right: 2, width: 10, height: 10 },
});

export default RoundButton;
