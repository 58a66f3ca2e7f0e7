import { useMemo, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { NeckDiagram } from '@/components/NeckDiagram';
import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import { WHOLE_NECK } from '@/lib/diagrams/neckGeometry';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const FRAME_INSET = 3;

interface OverviewStripProps {
  markers: readonly DrawnMarker[];
  viewportWidth: number;
  contentWidth: number;
  scrollOffset: SharedValue<number>;
  onScrollRequest: (offset: number) => void;
}

/** The whole neck in small, with a frame around the part in view. A tap or drag moves the frame. */
export function OverviewStrip({
  markers,
  viewportWidth,
  contentWidth,
  scrollOffset,
  onScrollRequest,
}: OverviewStripProps) {
  const { colors } = useTheme();
  const width = viewportWidth - 2 * spacing.gutter;
  const scale = width / contentWidth;
  const maxOffset = contentWidth - viewportWidth;
  const stripPageX = useRef(0);
  const brightMarkers = useMemo(
    () => markers.map((marker) => ({ ...marker, isDimmed: false })),
    [markers],
  );
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollOffset.get(), 0, maxOffset) * scale }],
  }));

  function centerOnTouch({ nativeEvent }: GestureResponderEvent): void {
    // During a move, Android's `locationX` is relative to whichever view is under the finger.
    const offset = (nativeEvent.pageX - stripPageX.current) / scale - viewportWidth / 2;
    onScrollRequest(clamp(offset, 0, maxOffset));
  }

  /** Returns true, which keeps Android's enclosing scroll view from taking over the drag. */
  function startDrag(event: GestureResponderEvent): boolean {
    stripPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    centerOnTouch(event);
    return true;
  }

  return (
    <View
      testID="neck-overview"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderTerminationRequest={() => false}
      onResponderMove={centerOnTouch}
      style={[styles.strip, { width }]}
    >
      <NeckDiagram
        width={width}
        height={sizes.touchTarget - 2 * FRAME_INSET - 4}
        fretRange={WHOLE_NECK}
        markers={brightMarkers}
        hasFretNumbers={false}
      />
      <Animated.View
        style={[
          styles.frame,
          { width: viewportWidth * scale + 2 * FRAME_INSET, borderColor: colors.text },
          frameStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -FRAME_INSET,
    borderWidth: 2,
    borderRadius: 9,
  },
});
