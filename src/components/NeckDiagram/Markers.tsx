import type { Barre } from '@fretside/core';
import { G, Line, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { createCrossPath } from '@/lib/diagrams/svgPaths';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { createMarkerPath, getLabelFontSize } from './markerShapes';
import type { DrawnMarker } from './types';

const DIMMED_OPACITY = 0.22;
/** The faintest label that keeps a contrast of 4.5 on a dimmed marker. */
const DIMMED_LABEL_OPACITY = 0.66;

interface MarkersProps {
  geometry: NeckGeometry;
  markers: readonly DrawnMarker[];
  barres: readonly Barre[];
  mutedStringIndexes: readonly number[];
}

/** Joins the markers of each look into one path. */
function listMarkerGroups(markers: readonly DrawnMarker[], geometry: NeckGeometry) {
  const groups = new Map<string, { key: string; sample: DrawnMarker; path: string }>();
  for (const marker of markers) {
    const key = [marker.color, marker.isRoot, marker.isDimmed, marker.isHollow].join();
    const group = groups.get(key) ?? { key, sample: marker, path: '' };
    const x = geometry.getFretX(marker.fret);
    const y = geometry.getStringY(marker.stringIndex);
    group.path += createMarkerPath(marker, x, y, geometry.markerRadius);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function Markers({ geometry, markers, barres, mutedStringIndexes }: MarkersProps) {
  const { colors } = useTheme();
  const { markerRadius, getFretX, getStringY, isFretVisible } = geometry;
  const visibleMarkers = markers.filter(({ fret }) => isFretVisible(fret));
  const outlineWidth = Math.max(1.3, markerRadius * 0.15);
  const mutedPath = mutedStringIndexes
    .map((stringIndex) =>
      createCrossPath(getFretX(0), getStringY(stringIndex), markerRadius * 0.42),
    )
    .join('');

  return (
    <>
      {geometry.hasOpenColumn && mutedPath !== '' && (
        <Path
          d={mutedPath}
          stroke={colors.secondaryText}
          strokeWidth={outlineWidth}
          strokeLinecap="round"
        />
      )}
      {barres.map(({ fret, fromStringIndex, toStringIndex }) => (
        <Line
          key={`${fret}.${fromStringIndex}`}
          x1={getFretX(fret)}
          x2={getFretX(fret)}
          y1={getStringY(fromStringIndex)}
          y2={getStringY(toStringIndex)}
          stroke={accentColors.tone}
          strokeWidth={markerRadius * 1.45}
          strokeLinecap="round"
        />
      ))}
      {listMarkerGroups(visibleMarkers, geometry).map(({ key, sample, path }) => {
        const color = sample.color ?? (sample.isRoot ? accentColors.root : accentColors.tone);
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
      {visibleMarkers.map(({ stringIndex, fret, label, isDimmed }) => {
        const fontSize = label ? getLabelFontSize(label, markerRadius) : null;
        if (!label || fontSize === null) return null;
        return (
          <SvgLabel
            key={`${stringIndex}.${fret}`}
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
