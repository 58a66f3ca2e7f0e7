import { type FretRange, MAX_FRET } from '@fretside/core';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { NeckDiagram } from '@/components/NeckDiagram';
import type { NeckDiagramProps } from '@/components/NeckDiagram/types';
import { useNeckGeometry } from '@/components/NeckDiagram/useNeckGeometry';
import { getScrollOffset, WHOLE_NECK } from '@/lib/diagrams/neckGeometry';
import { spacing } from '@/themes/tokens';

import { OverviewStrip } from './OverviewStrip';

const MIN_FRET_WIDTH = 48;
const FRET_WIDTH_PER_HEIGHT = 0.19;
const CONTENT_PADDING = spacing.small;

interface ScrollingNeckProps extends Omit<
  NeckDiagramProps,
  'fretRange' | 'hasOpenColumn' | 'isAnimated'
> {
  /** Scrolled into view whenever it changes. */
  focusRange: FretRange;
  /** Adds the overview strip below `height`. */
  hasOverview?: boolean;
}

/** Frets 0-24 in a viewport of `width`. It follows a sounding note that is out of view. */
export function ScrollingNeck({
  width,
  focusRange,
  hasOverview,
  ...neckProps
}: ScrollingNeckProps) {
  const { height, markers, soundingMarkers } = neckProps;
  const neckWidth = (MAX_FRET + 1) * Math.max(MIN_FRET_WIDTH, height * FRET_WIDTH_PER_HEIGHT);
  const geometry = useNeckGeometry({ width: neckWidth, height, fretRange: WHOLE_NECK });
  const viewportWidth = width - 2 * CONTENT_PADDING;
  const focusOffset = getScrollOffset(geometry, focusRange, viewportWidth);
  const soundingFret = soundingMarkers?.length === 1 ? soundingMarkers[0]?.fret : undefined;

  const isScrollAnimated = !useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(focusOffset);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
  });
  const jumpToOffset = (x: number) => scrollRef.current?.scrollTo({ x, animated: false });

  // Mounting and resizing jump, since an animation would race with `onContentSizeChange`.
  const previousSize = useRef({ width: 0, height: 0 });
  useEffect(() => {
    const isResized =
      previousSize.current.width !== width || previousSize.current.height !== height;
    previousSize.current = { width, height };
    scrollRef.current?.scrollTo({ x: focusOffset, animated: isScrollAnimated && !isResized });
  }, [focusOffset, width, height, isScrollAnimated, scrollRef]);

  useEffect(() => {
    if (soundingFret === undefined) return;
    const distance = geometry.getFretX(soundingFret) - scrollOffset.get() - viewportWidth / 2;
    if (Math.abs(distance) < viewportWidth / 2 - geometry.markerRadius) return;
    const range = { firstFret: soundingFret, lastFret: soundingFret };
    const x = getScrollOffset(geometry, range, viewportWidth);
    scrollRef.current?.scrollTo({ x, animated: isScrollAnimated });
  }, [soundingFret, geometry, viewportWidth, isScrollAnimated, scrollOffset, scrollRef]);

  return (
    <View style={[styles.container, { width }]}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        onContentSizeChange={() => jumpToOffset(focusOffset)}
        contentContainerStyle={styles.content}
      >
        <NeckDiagram {...neckProps} width={neckWidth} fretRange={WHOLE_NECK} isAnimated />
      </Animated.ScrollView>
      {hasOverview && (
        <OverviewStrip
          markers={markers}
          viewportWidth={width}
          contentWidth={neckWidth + 2 * CONTENT_PADDING}
          scrollOffset={scrollOffset}
          onScrollRequest={jumpToOffset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  content: { paddingHorizontal: CONTENT_PADDING, paddingTop: 2 },
});
