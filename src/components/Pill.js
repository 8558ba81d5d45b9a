import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../styles/theme.js';
import AppText from './AppText.js';
import Dot from './Dot.js';
import Icon from './Icon.js';

const KINDS = {
  plain: { tone: 'body', backgroundColor: COLORS.raised },
  accent: { tone: 'accent', backgroundColor: COLORS.raised },
  mine: { tone: 'accent', backgroundColor: COLORS.accentWash },
  chosen: { tone: 'onAccent', backgroundColor: COLORS.accent },
  danger: { tone: 'danger', backgroundColor: COLORS.dangerWash },
};

// A small round tag. PillButton makes one tappable.
const Pill = ({ label, kind = 'plain', icon, dot = false, large = false }) => {
  const { tone, backgroundColor } = KINDS[kind];

  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {dot && <Dot />}
      {icon && <Icon name={icon} size={15} tone={tone} />}
      {Boolean(label) && (
        <AppText variant={large ? 'action' : 'detail'} tone={tone} style={styles.label}>{label}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.round,
  },
  large: { minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});

export default Pill;
