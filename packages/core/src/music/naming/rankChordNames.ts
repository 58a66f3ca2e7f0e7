import { createShapeLayout } from '../diagrams/layout';
import type { ResolvedShape } from '../diagrams/types';
import type { ChordQuality } from '../theory/chordQualities';
import { spellChord } from '../theory/chords';
import { assertValidFrets, listSoundingMidis } from '../theory/fretboard';
import { formatNoteName, getPitchClass, type SpellingOptions } from '../theory/notes';
import { spellRoot, spellTone, type SpelledTone } from '../theory/spelling';
import { matchChords, type ChordCandidate } from './matchChords';

/** One way to name a shape. */
export interface ChordReading {
  kind: 'chord' | 'interval';
  /** "Am7", "C6/A", "Major 3rd". */
  name: string;
  /** Pitch class; for an interval, its lower note. */
  root: number;
  /** Null for an interval. */
  quality: ChordQuality | null;
  slashBass: number | null;
  /** Chord tones that the shape leaves out: ["5"]. */
  omittedDegrees: string[];
  /** The label of each sounding pitch class under this reading, in degree order. */
  tones: SpelledTone[];
}

export interface ShapeIdentification {
  status: 'named' | 'too_few_notes' | 'no_match';
  readings: ChordReading[];
}

const MAX_READING_COUNT = 6;

/** By semitones above the lower note. */
const INTERVALS = [
  ['1P', 'Octave'],
  ['2m', 'Minor 2nd'],
  ['2M', 'Major 2nd'],
  ['3m', 'Minor 3rd'],
  ['3M', 'Major 3rd'],
  ['4P', 'Perfect 4th'],
  ['5d', 'Tritone'],
  ['5P', 'Perfect 5th'],
  ['6m', 'Minor 6th'],
  ['6M', 'Major 6th'],
  ['7m', 'Minor 7th'],
  ['7M', 'Major 7th'],
] as const;

function createChordReading(
  match: Omit<ChordCandidate, 'cost'>,
  options: SpellingOptions,
): ChordReading {
  const { root, quality, slashBass, omittedDegrees } = match;
  const { name, tones } = spellChord(match, options);
  const soundingTones = tones.filter(({ degree }) => !omittedDegrees.includes(degree ?? ''));
  return { kind: 'chord', name, root, quality, slashBass, omittedDegrees, tones: soundingTones };
}

/** Names and spells two pitch classes, from the lowest of `midis`. */
export function createIntervalReading(
  midis: readonly number[],
  options: SpellingOptions,
): ChordReading {
  const root = getPitchClass(Math.min(...midis));
  const semitones = Math.max(...midis.map((midi) => getPitchClass(midi - root)));
  const [interval, intervalName] = INTERVALS[semitones]!;
  const intervals = [...new Set(['1P', interval])];
  const rootName = spellRoot(root, intervals, options);
  return {
    kind: 'interval',
    name: new Set(midis).size === 1 ? 'Unison' : intervalName,
    root,
    quality: null,
    slashBass: null,
    omittedDegrees: [],
    tones: intervals.map((toneInterval) => spellTone(rootName, toneInterval)),
  };
}

/** Returns the major or minor triad, without its fifth, that two notes a third or sixth apart imply. */
function listImpliedTriads(pitchClasses: readonly number[], bass: number) {
  return pitchClasses.flatMap((root) =>
    (['minor', 'major'] as const)
      .filter((quality) =>
        pitchClasses.includes(getPitchClass(root + (quality === 'minor' ? 3 : 4))),
      )
      .map((quality) => ({
        root,
        quality,
        slashBass: root === bass ? null : bass,
        omittedDegrees: ['5'],
      })),
  );
}

/** Returns the names of a shape, best first; none for fewer than two notes or for no match. */
export function rankChordNames(
  frets: readonly number[],
  options: SpellingOptions = {},
): ChordReading[] {
  assertValidFrets(frets);
  const midis = listSoundingMidis(frets);
  if (midis.length < 2) return [];
  const bass = getPitchClass(Math.min(...midis));
  const pitchClasses = [...new Set(midis.map(getPitchClass))];
  const readings = matchChords(pitchClasses, bass)
    .slice(0, MAX_READING_COUNT)
    .map((match) => createChordReading(match, options));
  if (pitchClasses.length > 2) return readings;
  return [
    ...readings,
    createIntervalReading(midis, options),
    ...listImpliedTriads(pitchClasses, bass).map((match) => createChordReading(match, options)),
  ];
}

/** Like `rankChordNames`, and tells "Add more notes" from "No match". */
export function identifyShape(
  frets: readonly number[],
  options: SpellingOptions = {},
): ShapeIdentification {
  const readings = rankChordNames(frets, options);
  if (readings.length > 0) return { status: 'named', readings };
  return { status: listSoundingMidis(frets).length < 2 ? 'too_few_notes' : 'no_match', readings };
}

/**
 * Returns the neck diagram of any frets, labelled by one of their readings, or by plain note names
 * when `reading` is null. Returns null when every string is muted.
 */
export function resolveShape(
  frets: readonly number[],
  reading: ChordReading | null,
  { preferFlats = false }: SpellingOptions = {},
): ResolvedShape | null {
  assertValidFrets(frets);
  const pitchClasses = [...new Set(listSoundingMidis(frets).map(getPitchClass))];
  if (pitchClasses.length === 0) return null;
  const tones =
    reading?.tones ??
    pitchClasses.map((pitchClass) => ({
      pitchClass,
      noteName: formatNoteName(pitchClass, preferFlats),
      degree: null,
    }));
  return { ...createShapeLayout(frets, null, tones), type: 'shape', name: reading?.name ?? null };
}
