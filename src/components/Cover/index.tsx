import { Image } from 'expo-image';

import { useTheme } from '@/themes/useTheme';

import { getCover } from './covers';

interface CoverProps {
  progressionId: string;
  size: number;
  radius: number;
}

/** Decorative: the control or text beside it names the progression. */
export function Cover({ progressionId, size, radius }: CoverProps) {
  const { colors } = useTheme();
  return (
    <Image
      source={getCover(progressionId).source}
      recyclingKey={progressionId}
      alt=""
      accessible={false}
      accessibilityIgnoresInvertColors
      style={{ width: size, height: size, borderRadius: radius, backgroundColor: colors.fill }}
    />
  );
}
