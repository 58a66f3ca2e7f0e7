import {
  createIntervalReading,
  getChordSemitones,
  getFretMidi,
  formatNoteName,
  getPitchClass,
  MUTED_FRET,
  type NeckMarker,
  rankChordNames,
  type ResolvedShape,
  resolveShape,
  STANDARD_TUNING,
} from '@fretside/core';

import type { NeckPosition } from '../diagrams/neckGeometry';
import type { Answer, TaughtQuality } from './answers';
import { getPositionMidi, type Question } from './questions';

const OCTAVE_SEMITONES = 12;
/** Long enough to sing the note back. */
const NOTE_SECONDS = 0.85;

type LabelledPosition = NeckPosition & Pick<NeckMarker, 'noteName' | 'degree' | 'isRoot'>;

function listFrets(positions: readonly NeckPosition[]): number[] {
  const frets = STANDARD_TUNING.map(() => MUTED_FRET);
  for (const { stringIndex, fret } of positions) frets[stringIndex] = fret;
  return frets;
}

/** Lays out notes that sound one after another. Unlike a chord's, they can share a string. */
function createSequence(name: string, notes: readonly LabelledPosition[]): ResolvedShape {
  const frets = notes.map(({ fret }) => fret);
  const degrees = notes.flatMap(({ degree }) => degree ?? []);
  return {
    kind: 'neck',
    type: 'shape',
    name,
    frets: listFrets(notes),
    markers: notes.map((note) => ({
      ...note,
      midi: getPositionMidi(note),
      finger: null,
      isDimmed: false,
    })),
    barres: [],
    mutedStringIndexes: [],
    fretRange: { firstFret: Math.min(...frets), lastFret: Math.max(...frets) },
    noteNames: notes.map(({ noteName }) => noteName),
    degrees,
    labelModes: degrees.length > 0 ? ['notes', 'degrees'] : ['notes'],
    playback: {
      style: 'sequence',
      markerIndexes: notes.map((_, index) => index),
      noteSeconds: NOTE_SECONDS,
    },
  };
}

/** Returns the position of `midi` that is the fewest frets from `origin`. */
function findNearestPosition(midi: number, origin: NeckPosition): NeckPosition {
  const getDistance = ({ fret }: NeckPosition) => Math.abs(fret - origin.fret);
  return STANDARD_TUNING.map((openMidi, stringIndex) => ({ stringIndex, fret: midi - openMidi }))
    .filter(({ fret }) => fret > 0)
    .reduce((nearest, position) =>
      getDistance(position) < getDistance(nearest) ? position : nearest,
    );
}

function resolveInterval(origin: NeckPosition, signedSemitones: number, preferFlats: boolean) {
  const originMidi = getPositionMidi(origin);
  const positions = [origin, findNearestPosition(originMidi + signedSemitones, origin)];
  const { name, tones } = createIntervalReading(positions.map(getPositionMidi), { preferFlats });
  const notes = positions.map((position) => {
    const pitchClass = getPitchClass(getPositionMidi(position));
    const { noteName, degree } = tones.find((tone) => tone.pitchClass === pitchClass)!;
    return { ...position, noteName, degree, isRoot: degree === '1' };
  });
  return createSequence(name, notes);
}

function resolveNoteOnString(origin: NeckPosition, fret: number, preferFlats: boolean) {
  const notes = [origin, { ...origin, fret }].map((position) => ({
    ...position,
    noteName: formatNoteName(getPositionMidi(position), preferFlats),
    degree: null,
    isRoot: position.fret === 0,
  }));
  return createSequence(notes[1]!.noteName, notes);
}

/**
 * Voices every quality alike, as the A and D barre shapes do: root, fifth, seventh or octave, third.
 * Library shapes differ in their number of strings, which would identify a quality by its fullness.
 */
function resolveChord(origin: NeckPosition, quality: TaughtQuality, preferFlats: boolean) {
  const [, third, fifth, seventh = OCTAVE_SEMITONES] = getChordSemitones(quality);
  const rootMidi = getPositionMidi(origin);
  const frets = listFrets(
    [0, fifth!, seventh, third! + OCTAVE_SEMITONES].map((semitones, voiceIndex) => {
      const stringIndex = origin.stringIndex + voiceIndex;
      return { stringIndex, fret: rootMidi + semitones - getFretMidi(stringIndex, 0) };
    }),
  );
  const reading = rankChordNames(frets, { preferFlats }).find(
    (candidate) => candidate.root === getPitchClass(rootMidi) && candidate.quality === quality,
  );
  return resolveShape(frets, reading ?? null, { preferFlats })!;
}

/** Returns how `choice` looks and sounds from the question's first note. */
export function resolveChoice(
  { origin, isDescending }: Question,
  choice: Answer,
  preferFlats: boolean,
): ResolvedShape {
  switch (choice.type) {
    case 'interval':
      return resolveInterval(origin, (isDescending ? -1 : 1) * choice.semitones, preferFlats);
    case 'chord_quality':
      return resolveChord(origin, choice.quality, preferFlats);
    case 'note_on_string':
      return resolveNoteOnString(origin, choice.fret, preferFlats);
  }
}

export interface ResolvedChoice {
  choice: Answer;
  diagram: ResolvedShape;
}

/** Resolves all choices over one fret range, so that the neck holds still during a comparison. */
export function resolveChoices(question: Question, preferFlats: boolean): ResolvedChoice[] {
  const diagrams = question.choices.map((choice) => resolveChoice(question, choice, preferFlats));
  const fretRange = {
    firstFret: Math.min(...diagrams.map((diagram) => diagram.fretRange.firstFret)),
    lastFret: Math.max(...diagrams.map((diagram) => diagram.fretRange.lastFret)),
  };
  return question.choices.map((choice, index) => ({
    choice,
    diagram: { ...diagrams[index]!, fretRange },
  }));
}
