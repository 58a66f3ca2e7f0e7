import { listChordTones } from '../../packages/core/src/music/theory/chordQualities';
import type { Chord } from '../../packages/core/src/music/theory/chords';
import { listSoundingMidis } from '../../packages/core/src/music/theory/fretboard';
import { getPitchClass } from '../../packages/core/src/music/theory/notes';
import { findBarres, getFrettedRange } from '../../packages/core/src/music/voicings/fingering';

export interface Fingering {
  frets: readonly number[];
  fingers: readonly number[];
}

/** The largest distance between the lowest and highest fretted note that a hand reaches. */
const MAX_FRET_SPAN = 4;

export function listNoteFaults({ root, quality, slashBass, frets }: Chord & Fingering): string[] {
  const midis = listSoundingMidis(frets);
  const semitones = midis.map((midi) => getPitchClass(midi - root));
  const tones = listChordTones(quality);
  const allowedSemitones = tones.map((tone) => tone.semitones);
  if (slashBass !== null) allowedSemitones.push(getPitchClass(slashBass - root));

  const faults = tones
    .filter((tone) => !tone.isOptional && !semitones.includes(tone.semitones))
    .map(({ interval }) => `missing_tone_${interval}`);
  if (semitones.some((value) => !allowedSemitones.includes(value))) faults.push('foreign_note');
  if (slashBass !== null && getPitchClass(Math.min(...midis)) !== slashBass) {
    faults.push('wrong_bass');
  }
  return faults;
}

export function listFingeringFaults({ frets, fingers }: Fingering): string[] {
  const notes = frets.map((fret, stringIndex) => ({ fret, finger: fingers[stringIndex]! }));
  const frettedNotes = notes.filter(({ fret }) => fret > 0);
  const pairs = frettedNotes.flatMap((left) => frettedNotes.map((right) => [left, right] as const));
  const { firstFret, lastFret } = getFrettedRange(frets);
  const checks = {
    finger_on_open_or_muted: notes.some(({ fret, finger }) => fret <= 0 && finger !== 0),
    fretted_without_finger: frettedNotes.some(({ finger }) => finger < 1 || finger > 4),
    finger_on_two_frets: pairs.some(
      ([left, right]) => left.finger === right.finger && left.fret !== right.fret,
    ),
    finger_order_reversed: pairs.some(
      ([left, right]) => left.finger < right.finger && left.fret > right.fret,
    ),
    barre_over_lower_note: findBarres(frets, fingers).some((barre) =>
      frets
        .slice(barre.fromStringIndex, barre.toStringIndex)
        .some((fret) => fret >= 0 && fret < barre.fret),
    ),
    span_too_wide: lastFret - firstFret > MAX_FRET_SPAN,
  };
  return Object.entries(checks).flatMap(([fault, isPresent]) => (isPresent ? [fault] : []));
}
