import { useColorScheme } from 'react-native';

import { type ColorPalette, themeColors } from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: ColorPalette;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: themeColors.light };
const DARK_THEME: Theme = { scheme: 'dark', colors: themeColors.dark };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
