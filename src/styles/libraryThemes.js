import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { COLORS, FONTS } from './theme.js';

export const PAPER_THEME = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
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
