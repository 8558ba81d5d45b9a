import { DarkTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { COLORS, FONTS } from './theme.js';

// Naming Paper's dark theme here would keep its Babel plugin from leaving the rest of Paper out of the bundle.
export const PAPER_THEME = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.accent,
    onPrimary: COLORS.onAccent,
    background: COLORS.page,
    surface: COLORS.card,
    surfaceVariant: COLORS.raised,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.muted,
    error: COLORS.danger,
  },
};

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.accent, background: COLORS.page, card: COLORS.page },
};
