import { useMemo } from 'react';

import { createNeckGeometry } from '@/lib/diagrams/neckGeometry';
import { usePreference } from '@/stores/preferencesStore';

import type { NeckDiagramProps } from './types';

type FrameProps = Pick<
  NeckDiagramProps,
  'width' | 'height' | 'fretRange' | 'hasOpenColumn' | 'hasFretNumbers'
>;

/** Returns the neck's coordinates, mirrored for a left-handed player. */
export function useNeckGeometry({
  width,
  height,
  fretRange: { firstFret, lastFret },
  hasOpenColumn = firstFret === 0,
  hasFretNumbers = true,
}: FrameProps) {
  const isMirrored = usePreference('leftHanded');
  return useMemo(() => {
    const fretRange = { firstFret, lastFret };
    return createNeckGeometry({
      width,
      height,
      fretRange,
      hasOpenColumn,
      hasFretNumbers,
      isMirrored,
    });
  }, [width, height, firstFret, lastFret, hasOpenColumn, hasFretNumbers, isMirrored]);
}
