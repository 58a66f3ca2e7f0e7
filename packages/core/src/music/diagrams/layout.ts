import { getFretMidi, MAX_FRET, MUTED_FRET, STRING_COUNT } from '../theory/fretboard';
import { getPitchClass } from '../theory/notes';
import type { SpelledTone } from '../theory/spelling';
import { findBarres, getFrettedRange, OPEN_POSITION_LAST_FRET } from '../voicings/fingering';
import type { MarkerLabelMode, NeckLayout, NeckMarker } from './types';

function createMarker(stringIndex: number, fret: number, tone: SpelledTone): NeckMarker {
  return {
    stringIndex,
    fret,
    midi: getFretMidi(stringIndex, fret),
    noteName: tone.noteName,
    degree: tone.degree,
    finger: null,
    isRoot: tone.degree === '1',
    isDimmed: false,
  };
}

function findTone(tones: readonly SpelledTone[], stringIndex: number, fret: number) {
  const pitchClass = getPitchClass(getFretMidi(stringIndex, fret));
  return tones.find((tone) => tone.pitchClass === pitchClass);
}

export function describeTones(
  tones: readonly SpelledTone[],
): Pick<NeckLayout, 'noteNames' | 'degrees' | 'labelModes'> {
  const degrees = tones.flatMap(({ degree }) => degree ?? []);
  return {
    noteNames: tones.map(({ noteName }) => noteName),
    degrees,
    labelModes: degrees.length > 0 ? ['notes', 'degrees'] : ['notes'],
  };
}

/** Returns a marker for every occurrence of the tones on frets 0-24, string by string. */
export function createWholeNeckMarkers(tones: readonly SpelledTone[]): NeckMarker[] {
  const markers: NeckMarker[] = [];
  for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex++) {
    for (let fret = 0; fret <= MAX_FRET; fret++) {
      const tone = findTone(tones, stringIndex, fret);
      if (tone) markers.push(createMarker(stringIndex, fret, tone));
    }
  }
  return markers;
}

/** Lays out one note per string, strummed. `tones` must contain every sounding pitch class. */
export function createShapeLayout(
  frets: readonly number[],
  fingers: readonly number[] | null,
  tones: readonly SpelledTone[],
): NeckLayout & { frets: readonly number[] } {
  const markers = frets.flatMap((fret, stringIndex) => {
    if (fret === MUTED_FRET) return [];
    const tone = findTone(tones, stringIndex, fret);
    if (!tone) throw new RangeError(`tones lack fret ${fret} of stringIndex ${stringIndex}`);
    return [{ ...createMarker(stringIndex, fret, tone), finger: fingers?.[stringIndex] || null }];
  });
  const description = describeTones(
    tones.filter(({ pitchClass }) =>
      markers.some(({ midi }) => getPitchClass(midi) === pitchClass),
    ),
  );
  const fingerModes: MarkerLabelMode[] = fingers ? ['fingers'] : [];
  const { firstFret, lastFret } = getFrettedRange(frets);
  return {
    kind: 'neck',
    frets,
    markers,
    barres: fingers ? findBarres(frets, fingers) : [],
    mutedStringIndexes: frets.flatMap((fret, index) => (fret === MUTED_FRET ? [index] : [])),
    fretRange: { firstFret: lastFret <= OPEN_POSITION_LAST_FRET ? 0 : firstFret, lastFret },
    ...description,
    labelModes: [...fingerModes, ...description.labelModes],
    playback: { style: 'strum', markerIndexes: markers.map((_, index) => index) },
  };
}
