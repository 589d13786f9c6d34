import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { FONTS } from '../constants/theme.js';
import { useTheme } from './useTheme.js';

// Each weight is its own font family, so a numeric weight would select a system fallback.
const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.raised,
      onSurface: colors.text,
      surfaceDisabled: colors.panel,
      onSurfaceDisabled: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      backdrop: colors.scrim,
      // Components set the theme's own shadows.
      shadow: 'transparent',
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.raised])),
    },
  };
}

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
    },
  };
}

/** Converts the app's theme to the formats of React Native Paper and React Navigation. */
export function useLibraryThemes() {
  const theme = useTheme();
  return useMemo(
    () => ({ paperTheme: createPaperTheme(theme), navigationTheme: createNavigationTheme(theme) }),
    [theme],
  );
}
