import type { CircleSector } from './circleSectors';
import { createSectorPath, getPolarPoint } from './svgPaths';

/** As fractions of the circle's radius. */
const RINGS = {
  major: { inner: 0.712, outer: 1 },
  minor: { inner: 0.4, outer: 0.7 },
};
const SECTOR_GAP = 0.012;
const KEY_COUNT = 12;

/** The smallest diameter at which every sector is a 44-point touch target. */
export const MIN_TOUCHABLE_CIRCLE_SIZE = 308;

type SectorPosition = Pick<CircleSector, 'keyIndex' | 'mode'>;

/** Returns the rotated rectangle that approximates a sector. `x` and `y` are its centre's offset from the circle's. */
export function getSectorBox({ keyIndex, mode }: SectorPosition, radius: number) {
  const { inner, outer } = RINGS[mode];
  const centerRadius = (radius * (inner + outer)) / 2;
  return {
    ...getPolarPoint(centerRadius, keyIndex / KEY_COUNT),
    width: (2 * Math.PI * centerRadius) / KEY_COUNT,
    height: radius * (outer - inner),
    rotationDegrees: (360 * keyIndex) / KEY_COUNT,
  };
}

export function createKeySectorPath({ keyIndex, mode }: SectorPosition, radius: number): string {
  const { inner, outer } = RINGS[mode];
  const halfGapTurns = SECTOR_GAP / (2 * Math.PI * (inner + outer));
  const startTurns = (keyIndex - 0.5) / KEY_COUNT + halfGapTurns;
  const endTurns = (keyIndex + 0.5) / KEY_COUNT - halfGapTurns;
  return createSectorPath(radius * inner, radius * outer, startTurns, endTurns);
}
