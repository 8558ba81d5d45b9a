import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, RADII, SPACE, TYPE } from '../styles/theme.js';
import { MAX_FONT_SCALE } from './AppText.js';

const RING = 2;

// A text box. `as` swaps the input itself, and `before` and `after` sit inside the box with it.
const Input = ({ as: Box = TextInput, before, after, invalid = false, style, inputStyle, ...props }) => {
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {before}
      <Box
        aria-invalid={invalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.accentRing}
        cursorColor={COLORS.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, inputStyle]}
        {...props}
      />
      {after}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACE.inset,
    borderWidth: RING,
    borderColor: COLORS.clear,
    borderRadius: RADII.field,
    backgroundColor: COLORS.sunken,
  },
  focused: { borderColor: COLORS.accentRing },
  invalid: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SPACE.control - 2 * RING,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: COLORS.text,
  },
});

export default Input;
