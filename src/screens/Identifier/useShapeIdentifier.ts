import {
  identifyShape,
  MUTED_FRET,
  type ResolvedShape,
  resolveShape,
  STANDARD_TUNING,
} from '@fretside/core';
import { useCallback, useMemo, useState } from 'react';

import type { NeckPosition } from '@/lib/diagrams/neckGeometry';
import { playHaptic } from '@/services/haptics';
import { usePreference } from '@/stores/preferencesStore';

export const ALL_MUTED: readonly number[] = STANDARD_TUNING.map(() => MUTED_FRET);

/** What the neck draws before the first tap. */
const EMPTY_SHAPE: ResolvedShape = {
  kind: 'neck',
  type: 'shape',
  name: null,
  frets: ALL_MUTED,
  markers: [],
  barres: [],
  mutedStringIndexes: ALL_MUTED.map((_, stringIndex) => stringIndex),
  fretRange: { firstFret: 0, lastFret: 0 },
  noteNames: [],
  degrees: [],
  labelModes: ['notes'],
  playback: { style: 'strum', markerIndexes: [] },
};

export function useShapeIdentifier() {
  const preferFlats = usePreference('preferFlats');
  const [{ frets, readingIndex }, setState] = useState({ frets: ALL_MUTED, readingIndex: 0 });
  const { status, readings } = useMemo(
    () => identifyShape(frets, { preferFlats }),
    [frets, preferFlats],
  );
  const reading = readings[readingIndex] ?? null;
  const shape = useMemo(
    () => resolveShape(frets, reading, { preferFlats }) ?? EMPTY_SHAPE,
    [frets, reading, preferFlats],
  );

  /** Sets a string to `fret`, or mutes it if it is there already. */
  const togglePosition = useCallback(({ stringIndex, fret }: NeckPosition) => {
    playHaptic('selection');
    setState((state) => ({
      frets: state.frets.map((currentFret, index) => {
        if (index !== stringIndex) return currentFret;
        return currentFret === fret ? MUTED_FRET : fret;
      }),
      readingIndex: 0,
    }));
  }, []);

  return {
    shape,
    status,
    readings,
    reading,
    togglePosition,
    setFrets: (nextFrets: readonly number[]) => setState({ frets: nextFrets, readingIndex: 0 }),
    selectReading: (index: number) => setState({ frets, readingIndex: index }),
  };
}
