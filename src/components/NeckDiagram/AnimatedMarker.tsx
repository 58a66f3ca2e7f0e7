import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';

import { Markers, SOUNDING_RADIUS_FACTOR } from './Markers';

// Reanimated skips both when the system reduces motion.
const MARKER_ENTERING = ZoomIn.springify(200).dampingRatio(0.65);
const SOUNDING_ENTERING = ZoomIn.duration(80);

interface AnimatedMarkerProps {
  geometry: NeckGeometry;
  marker: DrawnMarker;
  isSounding?: boolean;
}

/** A marker in a view of its own, because any change inside an SVG rasterizes all of it again. */
export function AnimatedMarker({ geometry, marker, isSounding = false }: AnimatedMarkerProps) {
  // react-native-svg truncates a fractional size, which would clip the marker.
  const size = 2 * Math.ceil(geometry.markerRadius * SOUNDING_RADIUS_FACTOR);
  const left = geometry.getFretX(marker.fret) - size / 2;
  const top = geometry.getStringY(marker.stringIndex) - size / 2;

  return (
    <Animated.View
      testID={isSounding ? 'sounding-marker' : 'animated-marker'}
      entering={isSounding ? SOUNDING_ENTERING : MARKER_ENTERING}
      style={[styles.marker, { left, top }]}
    >
      <Svg width={size} height={size} viewBox={`${left} ${top} ${size} ${size}`}>
        <Markers geometry={geometry} markers={[marker]} isSounding={isSounding} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
});
