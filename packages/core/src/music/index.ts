export type * from './diagrams/types';
export * from './progressions/catalog';
export * from './progressions/types';
export type { ChordQuality } from './theory/chordQualities';
export {
  getFretMidi,
  listSoundingMidis,
  MAX_FRET,
  MUTED_FRET,
  STANDARD_TUNING,
  STRING_COUNT,
} from './theory/fretboard';
export * from './theory/notes';
export * from './voicings/types';
