import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageSize } from '@/hooks/usePageSize';
import { clamp } from '@/lib/clamp';
import { spacing } from '@/themes/tokens';

const MIN_NECK_HEIGHT = 210;
const MAX_NECK_HEIGHT = 320;
const NECK_HEIGHT_FRACTION = 0.285;

/** The padding and border on both sides of a `Card`. */
export const CARD_INSET = 2 * (spacing.card + 1);

export function useToolDimensions() {
  const { width, height } = usePageSize();
  const insets = useSafeAreaInsets();
  const pageWidth = width - insets.left - insets.right;
  return {
    pageWidth,
    contentWidth: pageWidth - 2 * spacing.gutter,
    neckHeight: clamp(height * NECK_HEIGHT_FRACTION, MIN_NECK_HEIGHT, MAX_NECK_HEIGHT),
  };
}
