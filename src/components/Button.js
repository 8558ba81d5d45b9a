import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, GLOW, RADII, SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

// A screen has one `primary` button, the one that glows.
const KINDS = {
  primary: { tone: 'onAccent', look: { backgroundColor: COLORS.accent, ...GLOW } },
  secondary: { tone: 'accent', look: { backgroundColor: COLORS.raised } },
  danger: { tone: 'danger', look: { backgroundColor: COLORS.dangerWash } },
  quiet: { tone: 'muted', look: { minHeight: SPACE.touch } },
  disabled: { tone: 'muted', look: { backgroundColor: COLORS.raised } },
};

const Button = ({ label, kind = 'primary', icon, busy = false, disabled = false, style, ...props }) => {
  const shown = disabled ? 'disabled' : kind;
  const { tone, look } = KINDS[shown];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, look, style]}
      {...props}
    >
      {shown === 'primary' && <Gradient from={COLORS.accent} to={COLORS.accentEnd} radius={RADII.round} />}
      {busy && <ActivityIndicator size={18} color={COLORS[tone]} aria-label="Working" />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="strong" tone={tone} style={styles.label}>{label}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SPACE.control,
    paddingHorizontal: SPACE.inset,
    paddingVertical: 8,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
