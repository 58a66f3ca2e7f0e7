import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

const FONT_SOURCES: Record<string, number> = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter_700Bold.ttf'),
};

/** Returns true once text can be drawn: in Inter, or in the system font if loading failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
