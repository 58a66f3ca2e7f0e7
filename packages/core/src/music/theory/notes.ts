import { note as getTonalNote } from '@tonaljs/pitch-note';

export interface SpellingOptions {
  /** Applies where no key fixes the spelling. Unset gives the conventional name: C♯m, E♭. */
  preferFlats?: boolean;
}

const SHARP_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;
const FLAT_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'] as const;
const A4_MIDI = 69;

/** Returns 0-11 for any integer, negative ones included. */
export function getPitchClass(midi: number): number {
  return ((midi % 12) + 12) % 12;
}

export function convertMidiToFrequency(midi: number, referenceHz = 440): number {
  return referenceHz * 2 ** ((midi - A4_MIDI) / 12);
}

/** Returns the 12 ASCII roots of a picker, indexed by pitch class, in the form that specs take. */
export function listRootNames(preferFlats: boolean): readonly string[] {
  return preferFlats ? FLAT_NAMES : SHARP_NAMES;
}

/** Returns the ASCII name of a MIDI number or pitch class: "C#", "Db". */
export function getAsciiNoteName(midi: number, preferFlats: boolean): string {
  const noteName = listRootNames(preferFlats)[getPitchClass(midi)];
  if (noteName === undefined) throw new RangeError(`midi must be an integer, got ${midi}`);
  return noteName;
}

/** Returns the display name of a MIDI number or pitch class: "C♯", "D♭". */
export function formatNoteName(midi: number, preferFlats: boolean): string {
  return formatAccidentals(getAsciiNoteName(midi, preferFlats));
}

/** Returns the scientific octave: 4 for MIDI 60-71. */
export function getOctave(midi: number): number {
  return Math.floor(midi / 12) - 1;
}

/** Returns the pitch class of an ASCII note name. */
export function getNotePitchClass(noteName: string): number {
  const note = getTonalNote(noteName);
  if (note.empty) throw new RangeError(`noteName must be an ASCII note name, got "${noteName}"`);
  return note.chroma;
}

/** Writes the accidentals of a note, chord, key or numeral as ♯ and ♭: "Bb blues" gives "B♭ blues". */
export function formatAccidentals(text: string): string {
  return text
    .replace(/#/g, '♯')
    .replace(
      /\b([A-G])(b+)(?=$|[^a-z]|m|sus|dim|aug|add)/g,
      (_, letter: string, flats: string) => letter + '♭'.repeat(flats.length),
    )
    .replace(/b+(?=\d|[IV]|[iv]+(?![a-z]))/g, (flats) => '♭'.repeat(flats.length));
}

/** Parses a typed note ("c#", "C♯", "c sharp", "B-flat") into the ASCII form that specs take. */
export function parseNoteName(text: string): string | null {
  const match = /^([a-g])[\s-]*(?:(#|♯|sharp)|(b|♭|flat)|♮|natural)?\uFE0F?$/i.exec(
    text.normalize('NFKC').trim(),
  );
  if (!match) return null;
  const [, letter = '', sharp, flat] = match;
  return letter.toUpperCase() + (sharp ? '#' : '') + (flat ? 'b' : '');
}
