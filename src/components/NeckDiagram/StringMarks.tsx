import type { Barre } from '@fretside/core';
import { Line, Path } from 'react-native-svg';

import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { createCrossPath } from '@/lib/diagrams/svgPaths';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export interface StringMarksProps {
  geometry: NeckGeometry;
  barres: readonly Barre[];
  mutedStringIndexes: readonly number[];
}

/** The barres, and the crosses of the muted strings. */
export function StringMarks({ geometry, barres, mutedStringIndexes }: StringMarksProps) {
  const { colors } = useTheme();
  const { markerRadius, getFretX, getStringY } = geometry;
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
          strokeWidth={geometry.outlineWidth}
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
          strokeWidth={geometry.barreWidth}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}
