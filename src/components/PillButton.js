import { StyleSheet } from 'react-native';
import { SPACE } from '../styles/theme.js';
import Pill from './Pill.js';
import Touchable from './Touchable.js';

// The pill is smaller than a thumb, so it sits in a full-size touch target.
// With `chosen` set to true or false, it is one option among several.
const PillButton = ({ label, kind, icon, dot, large = true, chosen, style, ...props }) => (
  <Touchable
    aria-label={label}
    {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
    style={[styles.target, style]}
    {...props}
  >
    <Pill label={label} kind={chosen ? 'chosen' : kind} icon={icon} dot={dot} large={large} />
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minWidth: SPACE.touch, minHeight: SPACE.touch, maxWidth: '100%', justifyContent: 'center' },
});

export default PillButton;
