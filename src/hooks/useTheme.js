import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme.js';

/** Returns the theme that matches the system color scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
