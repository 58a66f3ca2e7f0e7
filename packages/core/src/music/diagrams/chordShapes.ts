import type {
  CagedShape,
  KeyMode,
  PowerChordString,
  TriadInversion,
  TriadQuality,
  TriadStringSet,
} from '../../contracts/diagramSpec';
import { getChordSemitones, listChordIntervals, type ChordQuality } from '../theory/chordQualities';
import { spellChord, spellChordFromRoot, type SpelledChord } from '../theory/chords';
import { getFretMidi, getLowestFret, MUTED_FRET, STANDARD_TUNING } from '../theory/fretboard';
import { getNotePitchClass, getPitchClass, type SpellingOptions } from '../theory/notes';
import { avoidDoubleAccidentals } from '../theory/spelling';
import { assignTriadFingers } from '../voicings/fingering';
import type { Voicing } from '../voicings/types';
import { createShapeLayout } from './layout';
import type { ResolvedCaged, ResolvedChord, ResolvedPowerChord, ResolvedTriad } from './types';

/** Frets at the nut, fingers at the nut, and fingers higher up; one character per string. */
type MovableShape = readonly [frets: string, openFingers: string, movedFingers: string];

const CAGED_TEMPLATES: Record<KeyMode, Record<CagedShape, MovableShape>> = {
  major: {
    C: ['x32010', '032010', '043121'],
    A: ['x02220', '001230', '012341'],
    G: ['320003', '210003', '321114'],
    E: ['022100', '023100', '134211'],
    D: ['xx0232', '000132', '001243'],
  },
  // The minor C and G shapes leave out the top strings, which no hand reaches once they move.
  minor: {
    C: ['x3101x', '031020', '042130'],
    A: ['x02210', '002310', '013421'],
    G: ['3100xx', '310000', '421100'],
    E: ['022000', '023000', '134111'],
    D: ['xx0231', '000231', '001342'],
  },
};

const POWER_CHORD_TEMPLATES: Record<PowerChordString, { root: string; shape: MovableShape }> = {
  sixth: { root: 'E', shape: ['022xxx', '012000', '134000'] },
  fifth: { root: 'A', shape: ['x022xx', '001200', '013400'] },
};

const TRIAD_CHORD_QUALITIES: Record<TriadQuality, ChordQuality> = {
  major: 'major',
  minor: 'minor',
  diminished: 'dim',
  augmented: 'aug',
};
const LOWEST_STRING_INDEXES: Record<TriadStringSet, number> = { EAD: 0, ADG: 1, DGB: 2, GBE: 3 };
const BASS_TONE_INDEXES: Record<TriadInversion, number> = { root: 0, first: 1, second: 2 };

function createChordLayout(
  frets: readonly number[],
  fingers: readonly number[],
  { name, rootName, tones }: SpelledChord,
) {
  return { ...createShapeLayout(frets, fingers, tones), name, rootName };
}

function spellSpecChord(root: string, quality: ChordQuality): SpelledChord {
  const rootName = avoidDoubleAccidentals(root, listChordIntervals(quality));
  return spellChordFromRoot(rootName, { quality, slashBass: null });
}

function moveShape([frets, openFingers, movedFingers]: MovableShape, from: string, to: string) {
  const offset = getPitchClass(getNotePitchClass(to) - getNotePitchClass(from));
  return {
    offset,
    frets: frets.split('').map((fret) => (fret === 'x' ? MUTED_FRET : Number(fret) + offset)),
    fingers: (offset === 0 ? openFingers : movedFingers).split('').map(Number),
  };
}

export function createChordDiagram(voicing: Voicing, spelling: SpelledChord): ResolvedChord {
  const layout = createChordLayout(voicing.frets, voicing.fingers, spelling);
  return { ...layout, type: 'chord_voicing', quality: voicing.quality, voicing };
}

export function resolveVoicing(voicing: Voicing, options: SpellingOptions = {}): ResolvedChord {
  return createChordDiagram(voicing, spellChord(voicing, options));
}

export function resolveCaged(root: string, quality: KeyMode, shape: CagedShape): ResolvedCaged {
  const { offset, frets, fingers } = moveShape(CAGED_TEMPLATES[quality][shape], shape, root);
  const layout = createChordLayout(frets, fingers, spellSpecChord(root, quality));
  return { ...layout, type: 'caged', quality, shape, positionFret: offset };
}

export function resolvePowerChord(root: string, rootString: PowerChordString): ResolvedPowerChord {
  const template = POWER_CHORD_TEMPLATES[rootString];
  const { offset, frets, fingers } = moveShape(template.shape, template.root, root);
  const layout = createChordLayout(frets, fingers, spellSpecChord(root, '5'));
  return { ...layout, type: 'power_chord', rootString, rootFret: offset };
}

/** Resolves the close-voiced triad at its lowest position on the string set. */
export function resolveTriad(
  root: string,
  quality: TriadQuality,
  stringSet: TriadStringSet,
  inversion: TriadInversion,
): ResolvedTriad {
  const chordQuality = TRIAD_CHORD_QUALITIES[quality];
  const semitones = getChordSemitones(chordQuality);
  const lowestStringIndex = LOWEST_STRING_INDEXES[stringSet];
  const bassToneIndex = BASS_TONE_INDEXES[inversion];
  const bassSemitones = semitones[bassToneIndex]!;
  const bassFret = getLowestFret(lowestStringIndex, getNotePitchClass(root) + bassSemitones);

  const triadFrets = semitones.map((_, voiceIndex) => {
    const aboveBass = getPitchClass(semitones[(bassToneIndex + voiceIndex) % 3]! - bassSemitones);
    const midi = getFretMidi(lowestStringIndex, bassFret) + aboveBass;
    return midi - getFretMidi(lowestStringIndex + voiceIndex, 0);
  });
  const octaveOffset = Math.min(...triadFrets) < 0 ? 12 : 0;
  const frets = STANDARD_TUNING.map((_, stringIndex) => {
    const fret = triadFrets[stringIndex - lowestStringIndex];
    return fret === undefined ? MUTED_FRET : fret + octaveOffset;
  });
  const spelling = spellSpecChord(root, chordQuality);
  const layout = createChordLayout(frets, assignTriadFingers(frets), spelling);
  return { ...layout, type: 'triad', quality, stringSet, inversion };
}
