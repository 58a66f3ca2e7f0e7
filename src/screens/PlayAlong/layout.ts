import { useWindowDimensions } from 'react-native';

import { spacing } from '@/themes/tokens';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const CARD_BORDER_WIDTH = 1;

const REGULAR_SIZES = {
  coverSize: 68,
  neckHeight: 164,
  strumHeight: 52,
  playButtonSize: 64,
  thumbnailSize: 56,
};
const COMPACT_SIZES = {
  coverSize: 44,
  neckHeight: 126,
  strumHeight: 46,
  playButtonSize: 52,
  thumbnailSize: 44,
};

export function usePlayAlongLayout() {
  const { width, height } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.gutter;
  const isShort = height < MIN_REGULAR_HEIGHT;
  return {
    ...(isShort ? COMPACT_SIZES : REGULAR_SIZES),
    isShort,
    isNarrow: width < MIN_REGULAR_WIDTH,
    windowWidth: width,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (spacing.card + CARD_BORDER_WIDTH),
  };
}
