import { STANDARD_TUNING } from '@fretside/core';
import { memo } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { clamp } from '@/lib/clamp';
import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { createCirclePath } from '@/lib/diagrams/svgPaths';
import { useTheme } from '@/themes/useTheme';

/** By fret within the octave; an inlay lies between two strings. */
const INLAY_STRING_OFFSETS: Partial<Record<number, number[]>> = {
  0: [1.5, 3.5],
  3: [2.5],
  5: [2.5],
  7: [2.5],
  9: [2.5],
};
/** The string spacing at which lines have their nominal width. */
const NOMINAL_STRING_SPACING = 30;

/** The neck without markers: board, inlays, frets, strings, nut and fret numbers. */
export const NeckSurface = memo(function NeckSurface({ geometry }: { geometry: NeckGeometry }) {
  const { colors } = useTheme();
  const { frets, firstFret, lastFret, boardTop, boardHeight, getWireX, getFretX } = geometry;
  const lineScale = clamp(geometry.stringSpacing / NOMINAL_STRING_SPACING, 0.5, 1.3);
  const startX = getWireX(firstFret - 1);
  const endX = getWireX(lastFret);
  const nutWidth = 5 * lineScale;

  const wirePath = [firstFret - 1, ...frets]
    .map((fret) => `M${getWireX(fret)} ${boardTop}v${boardHeight}`)
    .join('');
  const inlayPath = frets
    .flatMap((fret) =>
      (INLAY_STRING_OFFSETS[fret % 12] ?? []).map((offset) =>
        createCirclePath(getFretX(fret), geometry.getStringY(offset), geometry.markerRadius * 0.3),
      ),
    )
    .join('');

  return (
    <>
      <Rect
        x={Math.min(startX, endX)}
        y={boardTop}
        width={Math.abs(endX - startX)}
        height={boardHeight}
        fill={colors.neck}
      />
      {inlayPath !== '' && <Path d={inlayPath} fill={colors.fret} />}
      <Path d={wirePath} stroke={colors.fret} strokeWidth={1.8 * lineScale} />
      {STANDARD_TUNING.map((_, stringIndex) => (
        <Line
          key={stringIndex}
          x1={startX}
          x2={endX}
          y1={geometry.getStringY(stringIndex)}
          y2={geometry.getStringY(stringIndex)}
          stroke={colors.string}
          strokeWidth={(2.4 - stringIndex * 0.28) * lineScale}
        />
      ))}
      {firstFret === 1 && (
        <Rect
          x={startX - nutWidth / 2}
          y={boardTop}
          width={nutWidth}
          height={boardHeight}
          rx={nutWidth / 2}
          fill={colors.text}
        />
      )}
      {geometry.numberRowHeight > 0 &&
        frets.map((fret, columnIndex) => (
          <SvgLabel
            key={columnIndex}
            text={String(fret)}
            x={getFretX(fret)}
            y={geometry.height - geometry.numberRowHeight * 0.42}
            fontSize={clamp(geometry.numberRowHeight * 0.6, 11, 15)}
            color={colors.secondaryText}
            weight="semibold"
          />
        ))}
    </>
  );
});
