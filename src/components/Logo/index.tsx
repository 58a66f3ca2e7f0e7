import { Image } from 'expo-image';

import { useTheme } from '@/themes/useTheme';

const LOGO_SOURCES: Record<'light' | 'dark', number> = {
  light: require('../../../assets/icons/splash-light.png'),
  dark: require('../../../assets/icons/splash-dark.png'),
};

/** The transparent border of the image, as a fraction of its size. */
const BORDER_FRACTION = 0.148;

export function Logo({ size }: { size: number }) {
  const { scheme } = useTheme();
  const imageSize = size / (1 - 2 * BORDER_FRACTION);
  return (
    <Image
      source={LOGO_SOURCES[scheme]}
      style={{ width: imageSize, height: imageSize, margin: -imageSize * BORDER_FRACTION }}
    />
  );
}
