import { StyleSheet } from 'react-native';
import { SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const TextLink = ({ label, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.target, style]} {...props}>
    <AppText variant="action" tone="accent" style={styles.label}>{label}</AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: SPACE.touch, minHeight: SPACE.touch },
  label: { textAlign: 'center' },
});

export default TextLink;
