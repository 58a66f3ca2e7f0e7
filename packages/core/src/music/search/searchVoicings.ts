import { getChordSuffix, type ChordQuality } from '../theory/chordQualities';
import { formatAccidentals } from '../theory/notes';
import { filterVoicings, listChordVoicings } from '../voicings/library';
import type { Voicing } from '../voicings/types';
import {
  MAX_CHORD_QUERY_LENGTH,
  parseChordQuality,
  parseChordQuery,
  type ChordQuery,
} from './chordQuery';

export interface VoicingSearch {
  query?: string;
  /** Pitch class. */
  root?: number | null;
  quality?: ChordQuality | null;
}

export type VoicingSearchResult =
  | {
      status: 'found';
      voicings: readonly Voicing[];
      /** Set when the typed root has an accidental, so that "Bbm" is not answered with A♯m. */
      preferFlats?: boolean;
    }
  | { status: 'not_a_chord' }
  | { status: 'no_shape'; name: string };

/** What an unfinished query may be on its way to, most likely first. */
const COMPLETIONS = [
  'major',
  'minor',
  'sharp',
  'flat',
  'sus4',
  'sus2',
  'suspended',
  'seventh',
  'sixth',
  'ninth',
  'add9',
  'add11',
  'add nine',
  'diminished',
  'dim7',
  'dominant',
  'augmented',
  'half diminished',
  'power chord',
  'chord',
  'eleventh',
  'thirteenth',
  'two',
  'second',
  'fourth',
  'five',
  'b5',
  'b9',
  '#5',
  '#9',
  '#11',
  '11',
  '13',
  '6/9',
  'flat five',
  'flat nine',
  'sharp five',
  'sharp nine',
  'in the bass',
];
/** The start of a bass clause, before its note is complete: "C/", "C ov", "F with a G". */
const UNFINISHED_BASS = /(?:\/|\s(?:ov?e?r?|sl?a?s?h?|wi?t?h?(?: an?)?(?: [a-g][#b]?)?))$/i;

function listCompletedQueries(text: string): ChordQuery[] {
  const lowerCaseText = text.toLowerCase();
  const completedTexts = COMPLETIONS.flatMap((completion) => {
    for (let length = completion.length - 1; length > 0; length--) {
      if (lowerCaseText.endsWith(completion.slice(0, length).trimEnd())) {
        return [text + completion.slice(completion.slice(0, length).trimEnd().length)];
      }
    }
    return [];
  });
  if (UNFINISHED_BASS.test(text)) completedTexts.push(text.replace(UNFINISHED_BASS, ''));
  return completedTexts.flatMap((completedText) => parseChordQuery(completedText) ?? []);
}

function listQueryVoicings({ rootPitchClass, quality, bassPitchClass }: ChordQuery) {
  if (quality === null) return [];
  return listChordVoicings({ root: rootPitchClass, quality, slashBass: bassPitchClass });
}

function searchChords(chords: readonly ChordQuery[]): VoicingSearchResult {
  const [firstChord] = chords;
  if (!firstChord) return { status: 'not_a_chord' };
  const voicings = [...new Set(chords.flatMap(listQueryVoicings))];
  if (voicings.length === 0) return { status: 'no_shape', name: firstChord.name };
  const accidental = firstChord.rootName[1];
  return accidental
    ? { status: 'found', voicings, preferFlats: accidental === 'b' }
    : { status: 'found', voicings };
}

/**
 * Searches the library. A typed chord overrides the filters, which supply only what the text leaves
 * out: a quality for "C", or a root for "m7". Unfinished text ("Csu") gives its completions.
 */
export function searchVoicings({
  query = '',
  root = null,
  quality = null,
}: VoicingSearch): VoicingSearchResult {
  const text = query.trim();
  if (text === '') return { status: 'found', voicings: filterVoicings(root, quality) };
  if (text.length > MAX_CHORD_QUERY_LENGTH) return { status: 'not_a_chord' };

  const chord = parseChordQuery(text);
  if (chord) {
    const isRootOnly = /^[a-g][#b♯♭]?$/i.test(text);
    if (!isRootOnly || quality === null) return searchChords([chord]);
    const name = chord.name + formatAccidentals(getChordSuffix(quality));
    return searchChords([{ ...chord, quality, name }]);
  }
  const typedQuality = root === null ? null : parseChordQuality(text);
  if (root !== null && typedQuality) {
    return { status: 'found', voicings: filterVoicings(root, typedQuality) };
  }
  return searchChords(listCompletedQueries(text));
}
