import { Text } from 'react-native';
import { COLORS, TYPE } from '../styles/theme.js';

const USUAL_TONES = { body: 'body', detail: 'muted', label: 'muted' };

// Twice the usual size is what WCAG asks for, and the most that the layouts are made to hold.
export const MAX_FONT_SCALE = 2;

// `variant` is a type role and `tone` a colour, both by their names in the theme.
const AppText = ({ variant = 'body', tone = USUAL_TONES[variant] ?? 'text', style, ...props }) => (
  <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[TYPE[variant], { color: COLORS[tone] }, style]} {...props} />
);

export default AppText;
