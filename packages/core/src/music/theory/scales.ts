import type { ScaleId } from '../../contracts/diagramSpec';

// A test compares these with tonal's dictionary, which is too slow to load at start-up.
const SCALE_INTERVALS: Record<ScaleId, string> = {
  major: '1P 2M 3M 4P 5P 6M 7M',
  natural_minor: '1P 2M 3m 4P 5P 6m 7m',
  major_pentatonic: '1P 2M 3M 5P 6M',
  minor_pentatonic: '1P 3m 4P 5P 7m',
  blues: '1P 3m 4P 5d 5P 7m',
  ionian: '1P 2M 3M 4P 5P 6M 7M',
  dorian: '1P 2M 3m 4P 5P 6M 7m',
  phrygian: '1P 2m 3m 4P 5P 6m 7m',
  lydian: '1P 2M 3M 4A 5P 6M 7M',
  mixolydian: '1P 2M 3M 4P 5P 6M 7m',
  aeolian: '1P 2M 3m 4P 5P 6m 7m',
  locrian: '1P 2m 3m 4P 5d 6m 7m',
  harmonic_minor: '1P 2M 3m 4P 5P 6m 7M',
  melodic_minor: '1P 2M 3m 4P 5P 6M 7M',
};

export function listScaleIntervals(scale: ScaleId): string[] {
  return SCALE_INTERVALS[scale].split(' ');
}
