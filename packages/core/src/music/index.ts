export { resolveVoicing } from './diagrams/chordShapes';
export { UnresolvableDiagramError } from './diagrams/errors';
export { resolveDiagram, tryResolveDiagram } from './diagrams/resolveDiagram';
export type * from './diagrams/types';
export * from './naming/rankChordNames';
export * from './progressions/catalog';
export { resolveProgression } from './progressions/resolveProgression';
export { getStrumTiming, SWING_OFF_BEAT } from './progressions/strumTiming';
export * from './progressions/types';
export * from './search/chordQuery';
export * from './search/searchVoicings';
export {
  CHORD_QUALITIES,
  getChordSemitones,
  getChordSuffix,
  type ChordQuality,
} from './theory/chordQualities';
export { getChordName, type Chord } from './theory/chords';
export {
  getFretMidi,
  listSoundingMidis,
  MAX_FRET,
  MUTED_FRET,
  STANDARD_TUNING,
  STRING_COUNT,
} from './theory/fretboard';
export { spellTonic } from './theory/keys';
export * from './theory/notes';
export { getVoicing, listChordVoicings, listVoicings } from './voicings/library';
export * from './voicings/selectVoicings';
export * from './voicings/types';
