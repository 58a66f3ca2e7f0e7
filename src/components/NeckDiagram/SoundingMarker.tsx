import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { accentColors } from '@/themes/tokens';

import { createMarkerPath, getLabelFontSize } from './markerShapes';
import type { DrawnMarker } from './types';

/** Larger than the marker beneath, so that the sounding note differs by more than colour. */
const RADIUS_FACTOR = 1.1;
const ENTERING = ZoomIn.duration(80);

interface SoundingMarkerProps {
  geometry: NeckGeometry;
  marker: DrawnMarker;
}

/** A view of its own, because a change inside an SVG makes the phone rasterize all of it again. */
export function SoundingMarker({ geometry, marker }: SoundingMarkerProps) {
  const radius = geometry.markerRadius * RADIUS_FACTOR;
  const { label } = marker;
  const fontSize = label ? getLabelFontSize(label, radius) : null;
  const left = geometry.getFretX(marker.fret) - radius;
  const top = geometry.getStringY(marker.stringIndex) - radius;

  return (
    <Animated.View
      testID="sounding-marker"
      entering={ENTERING}
      style={[styles.marker, { left, top }]}
    >
      <Svg width={2 * radius} height={2 * radius}>
        <Path
          d={createMarkerPath(marker, radius, radius, marker.isHollow ? radius * 1.2 : radius)}
          fill={accentColors.sounding}
        />
        {label && fontSize !== null ? (
          <SvgLabel
            text={label}
            x={radius}
            y={radius}
            fontSize={fontSize}
            color={accentColors.label}
          />
        ) : null}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
});
