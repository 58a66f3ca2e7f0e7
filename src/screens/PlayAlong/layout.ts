import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageSize } from '@/hooks/usePageSize';
import { clamp } from '@/lib/clamp';
import { listChartBars, listChartRows } from '@/lib/playAlong/chart';
import { sizes, spacing } from '@/themes/tokens';

import { usePlayAlong } from './playAlongContext';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const CARD_BORDER_WIDTH = 1;
const MIN_CHART_CELL_WIDTH = 56;
const CHART_ROW_HEIGHT = sizes.touchTarget + spacing.tiny;
const MAX_NECK_HEIGHT = 220;

/** `reservedHeight` is all that should show without scrolling, except the neck and the chart. */
const REGULAR_SIZES = {
  coverSize: 60,
  strumHeight: 52,
  playButtonSize: 60,
  thumbnailSize: 56,
  minNeckHeight: 156,
  reservedHeight: 543,
};
const SHORT_SIZES = {
  coverSize: 44,
  strumHeight: 46,
  playButtonSize: 52,
  thumbnailSize: 44,
  minNeckHeight: 122,
  reservedHeight: 465,
};

export function usePlayAlongLayout() {
  const { width, height } = usePageSize();
  const contentWidth = width - 2 * spacing.gutter;
  const isShort = height < MIN_REGULAR_HEIGHT;
  return {
    ...(isShort ? SHORT_SIZES : REGULAR_SIZES),
    isShort,
    isNarrow: width < MIN_REGULAR_WIDTH,
    windowWidth: width,
    windowHeight: height,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (spacing.card + CARD_BORDER_WIDTH),
  };
}

export function useChartRows() {
  const { contentWidth } = usePlayAlongLayout();
  const resolved = usePlayAlong((state) => state.resolved);
  return listChartRows(listChartBars(resolved), Math.floor(contentWidth / MIN_CHART_CELL_WIDTH));
}

/** The neck takes the height that the chart leaves. */
export function useNeckHeight(): number {
  const { windowHeight, reservedHeight, minNeckHeight } = usePlayAlongLayout();
  const { top, bottom } = useSafeAreaInsets();
  const chartHeight = useChartRows().length * CHART_ROW_HEIGHT;
  const freeHeight = windowHeight - top - bottom - reservedHeight - chartHeight;
  return clamp(freeHeight, minNeckHeight, MAX_NECK_HEIGHT);
}
