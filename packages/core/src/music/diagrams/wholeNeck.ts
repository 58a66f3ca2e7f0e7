import type { ScaleId } from '../../contracts/diagramSpec';
import { MAX_FRET } from '../theory/fretboard';
import {
  formatAccidentals,
  formatNoteName,
  getNotePitchClass,
  type SpellingOptions,
} from '../theory/notes';
import { listScaleIntervals } from '../theory/scales';
import { avoidDoubleAccidentals, spellTone, type SpelledTone } from '../theory/spelling';
import { UnresolvableDiagramError } from './errors';
import { createWholeNeckMarkers, describeTones } from './layout';
import { getBoxRange, listScaleBoxes } from './scaleBoxes';
import type { ResolvedNoteMap, ResolvedScale } from './types';

const WHOLE_NECK = { firstFret: 0, lastFret: MAX_FRET };

/** Plays from the lowest root to the highest root of the position; the whole neck plays position 1. */
export function resolveScale(root: string, scale: ScaleId, position: number | null): ResolvedScale {
  const intervals = listScaleIntervals(scale);
  const rootName = avoidDoubleAccidentals(root, intervals);
  const tones = intervals.map((interval) => spellTone(rootName, interval));
  const boxes = listScaleBoxes(tones.map(({ pitchClass }) => pitchClass));
  const box = boxes[(position ?? 1) - 1];
  if (!box) throw new UnresolvableDiagramError(`position must be 1-5, got ${position}`);

  const markers = createWholeNeckMarkers(tones);
  const boxIndexes: number[] = [];
  markers.forEach((marker, markerIndex) => {
    const isInBox = box[marker.stringIndex]!.includes(marker.fret);
    if (isInBox) boxIndexes.push(markerIndex);
    marker.isDimmed = position !== null && !isInBox;
  });
  const rootFlags = boxIndexes.map((markerIndex) => markers[markerIndex]!.isRoot);
  const markerIndexes = boxIndexes.slice(rootFlags.indexOf(true), rootFlags.lastIndexOf(true) + 1);

  return {
    kind: 'neck',
    type: 'scale',
    rootName: formatAccidentals(rootName),
    scale,
    position,
    positionRanges: boxes.map(getBoxRange),
    markers,
    barres: [],
    mutedStringIndexes: [],
    fretRange: position === null ? WHOLE_NECK : getBoxRange(box),
    ...describeTones(tones),
    playback: { style: 'sequence', markerIndexes },
  };
}

/** Plays each distinct pitch once, from low to high, at its lowest fret. */
export function resolveNoteMap(
  notes: readonly string[],
  { preferFlats }: SpellingOptions,
): ResolvedNoteMap {
  if (notes.length === 0) throw new UnresolvableDiagramError('notes must not be empty');
  const tonesByPitchClass = new Map<number, SpelledTone>();
  for (const note of notes) {
    const pitchClass = getNotePitchClass(note);
    const noteName =
      preferFlats === undefined ? formatAccidentals(note) : formatNoteName(pitchClass, preferFlats);
    tonesByPitchClass.set(pitchClass, { pitchClass, noteName, degree: null });
  }
  const tones = [...tonesByPitchClass.values()];
  const markers = createWholeNeckMarkers(tones);
  // Markers run from the low string, so the last entry of a pitch is the one at its lowest fret.
  const indexesByMidi = new Map(markers.map(({ midi }, markerIndex) => [midi, markerIndex]));
  const markerIndexes = [...indexesByMidi]
    .sort(([leftMidi], [rightMidi]) => leftMidi - rightMidi)
    .map(([, markerIndex]) => markerIndex);

  return {
    kind: 'neck',
    type: 'note_map',
    markers,
    barres: [],
    mutedStringIndexes: [],
    fretRange: WHOLE_NECK,
    ...describeTones(tones),
    playback: { style: 'sequence', markerIndexes },
  };
}
