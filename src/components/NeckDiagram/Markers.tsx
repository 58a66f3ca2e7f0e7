import { G, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import { getLabelFontSize, listMarkerGroups } from '@/lib/diagrams/markerShapes';
import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const DIMMED_OPACITY = 0.22;
/** The lowest opacity that keeps a contrast of 4.5 on a dimmed marker. */
const DIMMED_LABEL_OPACITY = 0.66;
/** A sounding marker covers the one beneath, and differs from it by more than colour. */
export const SOUNDING_RADIUS_FACTOR = 1.1;

interface MarkersProps {
  geometry: NeckGeometry;
  markers: readonly DrawnMarker[];
  isSounding?: boolean;
}

export function Markers({ geometry, markers, isSounding = false }: MarkersProps) {
  const { colors } = useTheme();
  const { getFretX, getStringY, outlineWidth } = geometry;
  const radius = geometry.markerRadius * (isSounding ? SOUNDING_RADIUS_FACTOR : 1);

  return (
    <>
      {listMarkerGroups(markers, geometry, radius).map(({ key, sample, path }) => {
        if (isSounding) return <Path key={key} d={path} fill={accentColors.sounding} />;
        const color = sample.isRoot ? accentColors.root : accentColors.tone;
        if (sample.isHollow) {
          const stroke = sample.isRoot ? color : colors.text;
          return <Path key={key} d={path} fill="none" stroke={stroke} strokeWidth={outlineWidth} />;
        }
        if (!sample.isDimmed) return <Path key={key} d={path} fill={color} />;
        return (
          <G key={key}>
            <Path d={path} fill={colors.neck} />
            <Path d={path} fill={color} fillOpacity={DIMMED_OPACITY} />
          </G>
        );
      })}
      {markers.map(({ stringIndex, fret, label, isDimmed }, markerIndex) => {
        const fontSize = label ? getLabelFontSize(label, radius) : null;
        if (!label || fontSize === null) return null;
        return (
          <SvgLabel
            // Keyed by index, so that the next diagram reuses the native views.
            key={markerIndex}
            text={label}
            x={getFretX(fret)}
            y={getStringY(stringIndex)}
            fontSize={fontSize}
            color={isDimmed ? colors.text : accentColors.label}
            opacity={isDimmed ? DIMMED_LABEL_OPACITY : 1}
            weight={isDimmed ? 'regular' : 'bold'}
          />
        );
      })}
    </>
  );
}
