import {
  getNotePitchClass,
  getPitchClass,
  TRIAD_INVERSIONS,
  type ResolvedDiagram,
} from '@fretside/core';
import * as z from 'zod';

/** The fields of a case's `expectedSubject` that a card can be checked against. */
export const subjectSchema = z.object({
  root: z.string().optional(),
  notes: z.array(z.string()).optional(),
  bass: z.string().optional(),
  position: z.int().optional(),
  shape: z.string().optional(),
  inversion: z.int().optional(),
  rootString: z.int().optional(),
  genre: z.string().optional(),
  chords: z.array(z.string()).optional(),
  timeSig: z.string().optional(),
  relativeMinor: z.string().optional(),
});
type Subject = z.infer<typeof subjectSchema>;

const STRING_NUMBERS = { sixth: 6, fifth: 5 };

/** Returns the pitch class that an ASCII or display name starts with: "F♯m7" gives 6. */
function getRootPitchClass(name: string): number {
  const asciiName = name.replace(/♯/g, '#').replace(/♭/g, 'b');
  return getNotePitchClass(/^[A-G](?:#+|b+)?/.exec(asciiName)?.[0] ?? asciiName);
}

function isSameNote(expectedName: string | undefined, actualName: string | undefined): boolean {
  if (expectedName === undefined || actualName === undefined) return true;
  return getRootPitchClass(expectedName) === getRootPitchClass(actualName);
}

function isEqualIfExpected<Value>(expected: Value | undefined, actual: Value): boolean {
  return expected === undefined || expected === actual;
}

/** A card may omit one expected note: a voicing's fifth, or the blue note of a blues scale. */
function hasExpectedNotes(expectedNames: string[], noteNames: string[]): boolean {
  const expected = new Set(expectedNames.map(getRootPitchClass));
  const actual = new Set(noteNames.map(getRootPitchClass));
  const omittedCount = expected.size > 3 ? 1 : 0;
  return (
    [...actual].every((note) => expected.has(note)) && actual.size >= expected.size - omittedCount
  );
}

function matchesForm(diagram: ResolvedDiagram, subject: Subject): boolean {
  switch (diagram.type) {
    case 'chord_voicing': {
      const lowestMidi = Math.min(...diagram.markers.map(({ midi }) => midi));
      return (
        subject.bass === undefined || getPitchClass(lowestMidi) === getRootPitchClass(subject.bass)
      );
    }
    case 'scale':
      return isEqualIfExpected(subject.position, diagram.position);
    case 'triad':
      return isEqualIfExpected(subject.inversion, TRIAD_INVERSIONS.indexOf(diagram.inversion));
    case 'caged':
      return isEqualIfExpected<string>(subject.shape, diagram.shape);
    case 'power_chord':
      return isEqualIfExpected(subject.rootString, STRING_NUMBERS[diagram.rootString]);
    case 'progression':
      return (
        isSameNote(subject.root, diagram.tonicName) &&
        isEqualIfExpected<string | undefined>(subject.genre, diagram.progression?.genre) &&
        (subject.chords ?? []).every((name, index) => isSameNote(name, diagram.chords[index]?.name))
      );
    case 'strum':
      return isEqualIfExpected<string>(subject.timeSig, diagram.timeSig);
    case 'circle_of_fifths':
      return diagram.mode === 'major'
        ? isSameNote(subject.root, diagram.tonicName)
        : subject.relativeMinor !== undefined &&
            isSameNote(subject.relativeMinor, diagram.tonicName);
    default:
      return true;
  }
}

export function matchesSubject(diagram: ResolvedDiagram, subject: Subject): boolean {
  const hasRoot = !('rootName' in diagram) || isSameNote(subject.root, diagram.rootName);
  const hasNotes =
    diagram.kind !== 'neck' || !subject.notes || hasExpectedNotes(subject.notes, diagram.noteNames);
  return hasRoot && hasNotes && matchesForm(diagram, subject);
}
