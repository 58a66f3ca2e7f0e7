import type { CagedShape } from '../../contracts/diagramSpec';
import type { Chord } from '../theory/chords';
import { MUTED_FRET, STANDARD_TUNING } from '../theory/fretboard';
import { findBarres, getFrettedRange, OPEN_POSITION_LAST_FRET } from './fingering';
import { DIFFICULTIES, type Voicing, type VoicingTag } from './types';

/** One chord of data/voicings.json. */
export interface ChordRecord extends Chord {
  /** The ASCII name that starts each voicing id. */
  symbol: string;
  name: string;
  /** Comma-separated results of `encodeShape`, in teaching order. */
  shapes: string;
}

type Shape = Pick<Voicing, 'frets' | 'fingers' | 'difficulty' | 'cagedShape'>;

/** Returns frets, fingers, difficulty index and CAGED shape: "x-3-2-0-1-0 032010 0 C". */
export function encodeShape({ frets, fingers, difficulty, cagedShape }: Shape): string {
  const fretText = frets.map((fret) => (fret === MUTED_FRET ? 'x' : fret)).join('-');
  return [fretText, fingers.join(''), DIFFICULTIES.indexOf(difficulty), cagedShape ?? '']
    .join(' ')
    .trim();
}

function parseFret(text: string): number {
  return text === 'x' ? MUTED_FRET : Number(text);
}

export function decodeVoicing(record: ChordRecord, encodedShape: string): Voicing {
  const fields = encodedShape.split(' ');
  const frets = fields[0]!.split('-').map(parseFret);
  const fingers = fields[1]!.split('').map(Number);
  const barres = findBarres(frets, fingers);
  const { firstFret, lastFret } = getFrettedRange(frets);
  const isNearNut = lastFret <= OPEN_POSITION_LAST_FRET;
  const bass = getBassPitchClass(frets);

  const tags: VoicingTag[] = [];
  if (!frets.includes(0)) tags.push('movable');
  else if (isNearNut) tags.push('open');
  if (barres.some((barre) => barre.toStringIndex - barre.fromStringIndex >= 2)) tags.push('barre');
  if (bass !== (record.slashBass ?? record.root)) tags.push('inversion');

  return {
    id: `${record.symbol}_${fields[0]}`,
    name: record.name,
    root: record.root,
    quality: record.quality,
    bass,
    slashBass: record.slashBass,
    frets,
    fingers,
    baseFret: isNearNut ? 1 : firstFret,
    barres,
    difficulty: DIFFICULTIES[Number(fields[2])]!,
    cagedShape: (fields[3] as CagedShape | undefined) ?? null,
    tags,
  };
}

/** Returns the pitch class of the lowest note, which an open string above a high fret can be. */
export function getBassPitchClass(frets: readonly number[]): number {
  let lowestMidi = Infinity;
  for (let stringIndex = 0; stringIndex < frets.length; stringIndex++) {
    const fret = frets[stringIndex]!;
    const midi = STANDARD_TUNING[stringIndex]! + fret;
    if (fret !== MUTED_FRET && midi < lowestMidi) lowestMidi = midi;
  }
  return lowestMidi % 12;
}
