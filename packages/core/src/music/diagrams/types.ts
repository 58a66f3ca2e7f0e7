import type {
  CagedShape,
  DiagramSpec,
  KeyMode,
  PowerChordString,
  ScaleId,
  TriadInversion,
  TriadQuality,
  TriadStringSet,
} from '../../contracts/diagramSpec';
import type { Progression, ProgressionMode, StrumTiming } from '../progressions/types';
import type { ChordQuality } from '../theory/chordQualities';
import type { Barre, Voicing } from '../voicings/types';

// Every note, chord and degree name in this file is a display name, with ♯ and ♭.

export interface NeckMarker {
  /** 0 is the low E string. */
  stringIndex: number;
  /** Absolute; 0 is the open string. */
  fret: number;
  midi: number;
  noteName: string;
  /** "1", "♭3", "♯9"; null where there is no root. */
  degree: string | null;
  /** 1-4; null on open strings and in diagrams without a fingering. */
  finger: number | null;
  isRoot: boolean;
  /** True outside the selected scale position. */
  isDimmed: boolean;
}

export type MarkerLabelMode = 'fingers' | 'notes' | 'degrees';

/** Inclusive. */
export interface FretRange {
  firstFret: number;
  lastFret: number;
}

export interface NeckPlayback {
  style: 'strum' | 'sequence';
  /** Indexes into `markers`, in playing order. A strum runs from the lowest string. */
  markerIndexes: number[];
  /** Replaces the default length of each note of a sequence. */
  noteSeconds?: number;
}

/** All that is needed to draw and play a neck. */
export interface NeckLayout {
  kind: 'neck';
  markers: NeckMarker[];
  barres: readonly Barre[];
  mutedStringIndexes: number[];
  /**
   * The frets to bring into view. For a shape these are its fretted notes, extended to fret 0 in
   * open position; a shape higher up can still have open-string markers outside the range.
   */
  fretRange: FretRange;
  /** The distinct notes, in degree order. */
  noteNames: string[];
  /** Parallel to `noteNames`; empty where there is no root. */
  degrees: string[];
  /** The labels that make sense here, the default first. */
  labelModes: MarkerLabelMode[];
  playback: NeckPlayback;
}

interface ChordLayout extends NeckLayout {
  /** The chord symbol: "C♯m7". */
  name: string;
  rootName: string;
  /** From the low E string; -1 is muted. */
  frets: readonly number[];
}

export interface ResolvedChord extends ChordLayout {
  type: 'chord_voicing';
  quality: ChordQuality;
  voicing: Voicing;
}

export interface ResolvedScale extends NeckLayout {
  type: 'scale';
  rootName: string;
  scale: ScaleId;
  /** 1-5, or null for the whole neck. Markers always cover frets 0-24. */
  position: number | null;
  /** The frets of positions 1-5. */
  positionRanges: FretRange[];
}

export interface ResolvedNoteMap extends NeckLayout {
  type: 'note_map';
}

export interface ResolvedTriad extends ChordLayout {
  type: 'triad';
  quality: TriadQuality;
  stringSet: TriadStringSet;
  inversion: TriadInversion;
}

export interface ResolvedCaged extends ChordLayout {
  type: 'caged';
  quality: KeyMode;
  shape: CagedShape;
  /** The fret that stands in for the open shape's nut; 0 for the open chord itself. */
  positionFret: number;
}

export interface ResolvedPowerChord extends ChordLayout {
  type: 'power_chord';
  rootString: PowerChordString;
  rootFret: number;
}

/** Frets that the user entered. It has no spec, so it is never stored. */
export interface ResolvedShape extends NeckLayout {
  type: 'shape';
  /** The chosen reading's name, or null. */
  name: string | null;
  frets: readonly number[];
}

export type ResolvedNeckDiagram =
  | ResolvedChord
  | ResolvedScale
  | ResolvedNoteMap
  | ResolvedTriad
  | ResolvedCaged
  | ResolvedPowerChord
  | ResolvedShape;

/** A chord spelled for its key. It is a neck diagram too. */
export interface KeyChord extends ResolvedChord {
  /** "I", "vi", "♭VII", "V7", "vii°". */
  numeral: string;
}

export interface TimedChord extends KeyChord {
  /** Counts the time signature's denominator. */
  beats: number;
  /** Start and length in tempo units: multiply by 60 / bpm for seconds. */
  offset: number;
  duration: number;
}

export interface ResolvedProgression extends StrumTiming {
  kind: 'progression';
  type: 'progression';
  /** The catalogue entry, or null for a key with degrees. */
  progression: Progression | null;
  tonicName: string;
  tonicPitchClass: number;
  mode: ProgressionMode;
  bpm: number;
  chords: TimedChord[];
  /** Length of all chords, in tempo units. */
  totalDuration: number;
  soloScale: Extract<DiagramSpec, { type: 'scale' }>;
}

export interface ResolvedStrum extends StrumTiming {
  kind: 'strum';
  type: 'strum';
  bpm: number;
  /** The chord that the pattern is demonstrated on. */
  chord: ResolvedChord;
}

export interface CircleKey {
  /** ASCII roots for a `circle_of_fifths` spec. */
  majorRoot: string;
  minorRoot: string;
  majorName: string;
  /** The tonic alone, without "m". */
  minorName: string;
  /** Positive counts sharps, negative counts flats. */
  accidentalCount: number;
}

export interface ResolvedCircle {
  kind: 'circle';
  type: 'circle_of_fifths';
  /** Clockwise from C at the top. */
  keys: CircleKey[];
  selectedIndex: number;
  tonicName: string;
  mode: KeyMode;
  /** Positive counts sharps, negative counts flats. */
  accidentalCount: number;
  /** The altered notes in signature order: "F♯", "C♯". */
  signature: string[];
  relativeKey: { root: string; tonicName: string; mode: KeyMode };
  noteNames: string[];
  /** The seven diatonic triads. */
  chords: KeyChord[];
}

/** Switch on `kind` to draw or play, and on `type` to write a caption. */
export type ResolvedDiagram =
  | ResolvedNeckDiagram
  | ResolvedProgression
  | ResolvedStrum
  | ResolvedCircle;

/** The result of resolving a spec of the given type. */
export type ResolvedDiagramOf<Type extends ResolvedDiagram['type']> = Extract<
  ResolvedDiagram,
  { type: Type }
>;
