import { distance, transpose } from '@tonaljs/pitch-distance';

import type { KeyMode, ScaleId } from '../../contracts/diagramSpec';
import { UnresolvableDiagramError } from '../diagrams/errors';
import type { KeyChord, ResolvedProgression } from '../diagrams/types';
import { parseChordQuery } from '../search/chordQuery';
import { listModeIntervals, spellTonic } from '../theory/keys';
import {
  formatAccidentals,
  getNotePitchClass,
  getPitchClass,
  type SpellingOptions,
} from '../theory/notes';
import { avoidDoubleAccidentals } from '../theory/spelling';
import { resolveKeyChords, type KeyChordRequest } from './keyChords';
import { formatNumeral, parseNumeral } from './numerals';
import { convertBeatsToTempoUnits, getStrumTiming } from './strumTiming';
import type { Progression, ProgressionMode, Rhythm } from './types';

export interface ProgressionOptions extends SpellingOptions {
  /** Transposes to this tonic; unset keeps the catalogue's key. */
  tonicPitchClass?: number;
}

/** The shapes that an entry's `teachingFocus` describes, where they are not the usual ones. */
const PREFERRED_VOICING_IDS: Record<string, readonly string[]> = {
  'overpass-heat-shimmer': ['G_3-2-0-0-3-3'],
  'postcards-in-the-stairwell': ['Fmaj7_1-x-2-2-1-x'],
  'static-on-the-ferry-deck': ['D_x-5-7-7-7-5', 'A_5-7-7-6-5-5'],
  'brass-key-third-floor': ['Dm7_x-5-7-5-6-5', 'G7_3-5-3-4-3-3', 'Cmaj7_x-3-5-4-5-3'],
  'corduroy-elevator': ['Em7_x-7-9-7-8-7'],
  'tin-roof-tide-table': ['A_x-x-7-6-5-5', 'Bm_x-x-9-7-7-7', 'C#m_x-x-11-9-9-9'],
  'apricot-streetlamps': ['Fmaj9_x-8-7-9-8-x', 'Em7_x-7-9-7-8-7'],
  'hot-pavement-strut': ['A13_5-x-5-6-7-x'],
  'uptown-coat-check': [
    'Bb7_6-x-6-7-x-x',
    'Eb7_x-6-5-6-x-x',
    'Fm7_x-8-6-8-x-x',
    'Edim7_x-7-8-6-8-x',
    'G7_3-x-3-4-x-x',
    'Cm7_8-x-8-8-x-x',
    'F7_x-8-7-8-x-x',
  ],
};

const DEGREES_RHYTHM: Rhythm = {
  timeSig: '4/4',
  tempoUnit: 'quarter',
  feel: 'straight',
  strumPattern: 'D-DU-UDU',
};
const DEGREES_BPM = 96;
const DEGREES_BEATS_PER_CHORD = 4;

function scheduleChords(keyChords: readonly KeyChord[], beats: readonly number[], rhythm: Rhythm) {
  let elapsedBeats = 0;
  const chords = keyChords.map((chord, chordIndex) => {
    const chordBeats = beats[chordIndex]!;
    const offset = convertBeatsToTempoUnits(elapsedBeats, rhythm);
    elapsedBeats += chordBeats;
    const duration = convertBeatsToTempoUnits(chordBeats, rhythm);
    return { ...chord, beats: chordBeats, offset, duration };
  });
  const totalDuration = convertBeatsToTempoUnits(elapsedBeats, rhythm);
  return { ...getStrumTiming(rhythm), chords, totalDuration };
}

function describeKey(tonicName: string, mode: ProgressionMode, scale: ScaleId) {
  return {
    kind: 'progression',
    type: 'progression',
    tonicName: formatAccidentals(tonicName),
    tonicPitchClass: getNotePitchClass(tonicName),
    mode,
    soloScale: { type: 'scale', params: { root: tonicName, scale } },
  } as const;
}

/** Resolves a catalogue entry, in its own key or transposed. */
export function resolveProgression(
  progression: Progression,
  options: ProgressionOptions = {},
): ResolvedProgression {
  // A test checks that every key is "<tonic> <mode>" and every solo scale "<tonic> <scale>".
  const [sourceTonic, mode] = progression.key.split(' ') as [string, ProgressionMode];
  const scale = progression.soloScale.split(' ').slice(1).join('_') as ScaleId;
  const sourcePitchClass = getNotePitchClass(sourceTonic);
  const { tonicPitchClass = sourcePitchClass } = options;
  const semitones = getPitchClass(tonicPitchClass - sourcePitchClass);
  const tonicName = semitones === 0 ? sourceTonic : spellTonic(tonicPitchClass, mode, options);

  const symbols = [...new Set(progression.bars.map(({ chord }) => chord))];
  const requests = symbols.map((symbol): KeyChordRequest => {
    const chord = parseChordQuery(symbol);
    if (!chord?.quality) throw new UnresolvableDiagramError(`unknown chord symbol "${symbol}"`);
    const interval = distance(sourceTonic, chord.rootName);
    const { quality, bassPitchClass } = chord;
    return {
      rootName: transpose(tonicName, interval),
      quality,
      slashBass: bassPitchClass === null ? null : getPitchClass(bassPitchClass + semitones),
      numeral: formatNumeral(interval, quality, mode),
    };
  });
  const preferredIds = semitones === 0 ? PREFERRED_VOICING_IDS[progression.id] : undefined;
  const keyChords = resolveKeyChords(requests, preferredIds);

  return {
    ...describeKey(tonicName, mode, scale),
    ...scheduleChords(
      progression.bars.map(({ chord }) => keyChords[symbols.indexOf(chord)]!),
      progression.bars.map(({ beats }) => beats),
      progression,
    ),
    progression,
    bpm: progression.bpmDefault,
  };
}

/** Resolves Roman numerals in a key, one bar of 4/4 each. */
export function resolveDegrees(
  root: string,
  mode: KeyMode,
  degrees: readonly string[],
): ResolvedProgression {
  if (degrees.length === 0) throw new UnresolvableDiagramError('degrees must not be empty');
  const tonicName = avoidDoubleAccidentals(root, listModeIntervals(mode));
  const requests = degrees.map((degree): KeyChordRequest => {
    const numeral = degree.trim();
    const chord = parseNumeral(numeral, tonicName, mode);
    if (!chord) throw new UnresolvableDiagramError(`degree "${degree}" is not a Roman numeral`);
    return { ...chord, slashBass: null, numeral: formatAccidentals(numeral) };
  });
  const beats = degrees.map(() => DEGREES_BEATS_PER_CHORD);
  return {
    ...describeKey(tonicName, mode, `${mode}_pentatonic`),
    ...scheduleChords(resolveKeyChords(requests), beats, DEGREES_RHYTHM),
    progression: null,
    bpm: DEGREES_BPM,
  };
}
