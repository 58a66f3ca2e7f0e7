import { memo } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import { getPositionKey } from '@/lib/diagrams/neckGeometry';

import { AnimatedMarker } from './AnimatedMarker';
import { NeckSurface } from './NeckSurface';
import { Markers } from './Markers';
import { StringMarks, type StringMarksProps } from './StringMarks';

/** Covers any scale position. Each animated marker costs about six native views. */
const MAX_ANIMATED_MARKER_COUNT = 20;

interface NeckPictureProps extends StringMarksProps {
  markers: readonly DrawnMarker[];
  isAnimated: boolean;
}

/** Everything on the neck that does not change during playback. */
export const NeckPicture = memo(function NeckPicture({
  markers,
  isAnimated,
  ...markProps
}: NeckPictureProps) {
  const { geometry } = markProps;
  const visibleMarkers = markers.filter(({ fret }) => geometry.isFretVisible(fret));
  const brightMarkers = visibleMarkers.filter(({ isDimmed }) => !isDimmed);
  const animatedMarkers =
    isAnimated && brightMarkers.length <= MAX_ANIMATED_MARKER_COUNT ? brightMarkers : [];
  const staticMarkers = visibleMarkers.filter((marker) => !animatedMarkers.includes(marker));

  return (
    <>
      <Svg width={Math.ceil(geometry.width)} height={Math.ceil(geometry.height)}>
        <NeckSurface geometry={geometry} />
        <StringMarks {...markProps} />
        <Markers geometry={geometry} markers={staticMarkers} />
      </Svg>
      <LayoutAnimationConfig skipEntering>
        {animatedMarkers.map((marker) => (
          <AnimatedMarker key={getPositionKey(marker)} geometry={geometry} marker={marker} />
        ))}
      </LayoutAnimationConfig>
    </>
  );
});
