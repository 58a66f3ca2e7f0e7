import { STRING_COUNT } from '@fretside/core';

import { sizes } from '@/themes/tokens';

const MAX_PEG_SIZE = 56;
const MIN_PEG_GAP = 6;
const PEGS_PER_SIDE = STRING_COUNT / 2;

export type HeadstockLayout = ReturnType<typeof computeHeadstockLayout>;

/**
 * Lays out a three-a-side headstock seen from the front, with the neck at the bottom. Each x is an
 * offset from the centre line, and a left-handed guitar mirrors it.
 */
export function computeHeadstockLayout(height: number, isLeftHanded: boolean) {
  const nutY = 0.86 * height;
  const rowHeight = Math.max(0.27 * nutY, sizes.touchTarget + MIN_PEG_GAP);
  const pegSize = Math.min(MAX_PEG_SIZE, rowHeight - MIN_PEG_GAP);
  const halfWidth = Math.min(70, 0.16 * height + 22);
  const nutHalfWidth = 0.58 * halfWidth;
  const pegX = halfWidth + 0.9 * pegSize + 4;
  const direction = isLeftHanded ? -1 : 1;

  const strings = Array.from({ length: STRING_COUNT }, (_, stringIndex) => {
    const isBassSide = stringIndex < PEGS_PER_SIDE;
    const side = isBassSide ? -direction : direction;
    // The outer strings take the pegs nearest the nut.
    const rowIndex = isBassSide ? PEGS_PER_SIDE - 1 - stringIndex : stringIndex - PEGS_PER_SIDE;
    return {
      y: 0.22 * nutY - 7 + rowIndex * rowHeight,
      pegX: side * pegX,
      postX: side * (0.56 + 0.03 * rowIndex) * halfWidth,
      nutX: direction * (stringIndex - (STRING_COUNT - 1) / 2) * 0.31 * nutHalfWidth,
      thickness: 3.2 - 0.42 * stringIndex,
    };
  });
  return { width: 2 * pegX + pegSize + 8, height, nutY, halfWidth, nutHalfWidth, pegSize, strings };
}
