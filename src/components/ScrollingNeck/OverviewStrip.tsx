import { useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { NeckDiagram } from '@/components/NeckDiagram';
import type { DrawnMarker } from '@/components/NeckDiagram/types';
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
  const brightMarkers = useMemo(
    () => markers.map((marker) => ({ ...marker, isDimmed: false })),
    [markers],
  );
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(Math.max(scrollOffset.get(), 0), maxOffset) * scale }],
  }));

  function centerOnTouch({ nativeEvent }: GestureResponderEvent): void {
    const offset = nativeEvent.locationX / scale - viewportWidth / 2;
    onScrollRequest(Math.min(Math.max(offset, 0), maxOffset));
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={centerOnTouch}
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
