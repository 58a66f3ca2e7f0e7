import { transpose } from '@tonaljs/pitch-distance';

import type { KeyMode } from '../../contracts/diagramSpec';
import { resolveKeyChords } from '../progressions/keyChords';
import { formatNumeral } from '../progressions/numerals';
import type { ChordQuality } from '../theory/chordQualities';
import {
  getAccidentalCount,
  getRelativeTonic,
  listModeIntervals,
  listSignatureNotes,
  spellTonic,
} from '../theory/keys';
import { formatAccidentals, getPitchClass, type SpellingOptions } from '../theory/notes';
import { avoidDoubleAccidentals } from '../theory/spelling';
import type { CircleKey, ResolvedCircle } from './types';

const DIATONIC_QUALITIES: Record<KeyMode, readonly ChordQuality[]> = {
  major: ['major', 'minor', 'minor', 'major', 'major', 'minor', 'dim'],
  minor: ['minor', 'dim', 'major', 'minor', 'minor', 'major', 'major'],
};

function createCircleKey(majorRoot: string): CircleKey {
  const minorRoot = getRelativeTonic(majorRoot, 'major');
  return {
    majorRoot,
    minorRoot,
    majorName: formatAccidentals(majorRoot),
    minorName: formatAccidentals(minorRoot),
    accidentalCount: getAccidentalCount(majorRoot, 'major'),
  };
}

export function resolveCircle(
  root: string,
  mode: KeyMode,
  options: SpellingOptions,
): ResolvedCircle {
  const intervals = listModeIntervals(mode);
  const tonicName = avoidDoubleAccidentals(root, intervals);
  const relativeRoot = getRelativeTonic(tonicName, mode);
  const accidentalCount = getAccidentalCount(tonicName, mode);
  const selectedIndex = getPitchClass(accidentalCount);
  const selectedMajorRoot = mode === 'major' ? tonicName : relativeRoot;
  const noteNames = intervals.map((interval) => transpose(tonicName, interval));

  return {
    kind: 'circle',
    type: 'circle_of_fifths',
    keys: Array.from({ length: 12 }, (_, index) =>
      createCircleKey(
        index === selectedIndex ? selectedMajorRoot : spellTonic(index * 7, 'major', options),
      ),
    ),
    selectedIndex,
    tonicName: formatAccidentals(tonicName),
    mode,
    accidentalCount,
    signature: listSignatureNotes(accidentalCount).map(formatAccidentals),
    relativeKey: {
      root: relativeRoot,
      tonicName: formatAccidentals(relativeRoot),
      mode: mode === 'major' ? 'minor' : 'major',
    },
    noteNames: noteNames.map(formatAccidentals),
    chords: resolveKeyChords(
      DIATONIC_QUALITIES[mode].map((quality, degreeIndex) => ({
        rootName: noteNames[degreeIndex]!,
        quality,
        slashBass: null,
        numeral: formatNumeral(intervals[degreeIndex]!, quality, mode),
      })),
    ),
  };
}
