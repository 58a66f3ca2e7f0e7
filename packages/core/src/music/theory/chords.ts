import { transpose } from '@tonaljs/pitch-distance';

import {
  getChordSuffix,
  listChordIntervals,
  listChordTones,
  type ChordQuality,
} from './chordQualities';
import { formatAccidentals, getNotePitchClass, getPitchClass, type SpellingOptions } from './notes';
import { formatDegree, simplifyNoteName, spellRoot, spellTone, type SpelledTone } from './spelling';

/** A chord without a spelling or a shape. `root` and `slashBass` are pitch classes. */
export interface Chord {
  root: number;
  quality: ChordQuality;
  slashBass: number | null;
}

export interface SpelledChord {
  name: string;
  rootName: string;
  /** The chord tones in degree order, then a bass note from outside the chord. */
  tones: SpelledTone[];
}

/** How a bass note from outside the chord relates to the root, by semitones. */
const BASS_INTERVALS = ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'];

/** Spells a chord by degree from an ASCII root name. */
export function spellChordFromRoot(
  rootName: string,
  { quality, slashBass }: Omit<Chord, 'root'>,
): SpelledChord {
  const tones = listChordTones(quality).map(({ interval }) => spellTone(rootName, interval));
  const displayRootName = formatAccidentals(rootName);
  const name = displayRootName + formatAccidentals(getChordSuffix(quality));
  if (slashBass === null) return { name, rootName: displayRootName, tones };

  let bassTone = tones.find(({ pitchClass }) => pitchClass === slashBass);
  if (!bassTone) {
    const interval = BASS_INTERVALS[getPitchClass(slashBass - getNotePitchClass(rootName))]!;
    bassTone = {
      pitchClass: slashBass,
      noteName: formatAccidentals(simplifyNoteName(transpose(rootName, interval))),
      degree: formatDegree(interval),
    };
    tones.push(bassTone);
  }
  return { name: `${name}/${bassTone.noteName}`, rootName: displayRootName, tones };
}

export function spellChord(chord: Chord, options: SpellingOptions = {}): SpelledChord {
  const rootName = spellRoot(chord.root, listChordIntervals(chord.quality), options);
  return spellChordFromRoot(rootName, chord);
}

/** Returns the display name of a chord or voicing under a sharps or flats preference. */
export function getChordName(chord: Chord, options: SpellingOptions = {}): string {
  return spellChord(chord, options).name;
}
