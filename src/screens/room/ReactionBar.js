import { StyleSheet, View } from 'react-native';
import { EMOJI, EMOJI_NAMES } from '../../../domain/messages.js';
import AppText from '../../components/AppText.js';
import Touchable from '../../components/Touchable.js';
import { COLORS, COLUMN, RADII, SPACE } from '../../styles/theme.js';
import { authorName } from '../../utils/wording.js';

// Acts on `row`, which the list shows as selected.
const ReactionBar = ({ row: { message, tallies }, disabled, onReact }) => (
  <View style={[styles.bar, disabled && styles.disabled]}>
    {EMOJI.map((emoji) => (
      <Touchable
        key={emoji}
        aria-label={`React with ${EMOJI_NAMES[emoji]} to ${authorName(message)}`}
        disabled={disabled}
        onPress={() => onReact(message, emoji)}
        style={styles.target}
      >
        <View style={[styles.key, tallies.some((tally) => tally.emoji === emoji && tally.mine) && styles.mine]}>
          <AppText variant="emoji" allowFontScaling={false}>{emoji}</AppText>
        </View>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', paddingHorizontal: SPACE.gutter - 4, paddingTop: 4 },
  disabled: { opacity: 0.4 },
  target: { flex: 1, height: SPACE.touch, paddingHorizontal: 4 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
  mine: { backgroundColor: COLORS.accentWash },
});

export default ReactionBar;
