import type { ChordQuality } from '../theory/chordQualities';
import { spellChordFromRoot } from '../theory/chords';
import { formatAccidentals, getNotePitchClass } from '../theory/notes';
import { findChordQuality, parseChordSuffix } from './chordSuffix';

export interface ChordQuery {
  rootPitchClass: number;
  /** Ascending semitones above the root, with 0 and without a slash bass. */
  intervals: number[];
  bassPitchClass: number | null;
  /** ASCII, spelled as typed. */
  rootName: string;
  /** Null for a real chord that the library has no quality for, such as C7♭9♭13. */
  quality: ChordQuality | null;
  /** The display name. */
  name: string;
}

/** No chord name is longer, even spelled out in words. */
export const MAX_CHORD_QUERY_LENGTH = 80;

/** Spoken forms, with the homophones that dictation produces. */
const WORD_REPLACEMENTS = new Map(
  Object.entries({
    a: 'ay eh',
    b: 'be bee',
    c: 'see sea cee',
    d: 'dee',
    e: 'ee',
    f: 'ef eff',
    g: 'gee jee',
    '2': 'two second to too',
    '3': 'three third',
    '4': 'four fourth forth for',
    '5': 'five fifth',
    '6': 'six sixth',
    '7': 'seven seventh',
    '9': 'nine ninth',
    '11': 'eleven eleventh',
    '13': 'thirteen thirteenth',
    '#': 'sharpened sharped raised',
    flat: 'flattened flatted lowered',
    '+': 'plus',
    '/': 'over slash on',
    bass: 'base',
    sus: 'suss',
    '': 'chord chords cord triad natural guitar barre bar open shape and',
  }).flatMap(([replacement, words]) =>
    words.split(' ').map((word) => [word, replacement] as const),
  ),
);

const TEXT_RULES: readonly (readonly [RegExp, string])[] = [
  [/\uFE0F|[♮"'“”‘’]|[.!?]+$/g, ''],
  [/[‐-―−]/g, '-'],
  [/(\d)(?:nd|rd|th)\b/g, '$1'],
  // A hyphen joins words in "B-flat", and means minor in "A-7" and "C-maj7".
  [/-(?=[a-z])(?!maj\d|add)/g, ' '],
  [/(?:♯|sharp(?!e))/g, '#'],
  [/\\/g, '/'],
  [/(?<=\w)chord/g, ' chord'],
];

const NOTE = '([a-g])(?:\\s*([#b♭]))?';
/** "with a G in the bass", "over G bass", ", G bass", "(G bass)". */
const BASS_PHRASE = new RegExp(
  `(?:(?:with |/ ?)(?:an? |the )?|[ (])${NOTE} ?(?:(?:in|/|as|at) )?(?:the )?(?:bass|bottom)(?: note)?\\)?$`,
);
const SLASH_BASS = new RegExp(`/\\s*${NOTE}$`);
const ROOT = new RegExp(`^${NOTE}`);
/** A capital "A" is a root before a lower-case "b": "A b" is A flat. */
const ARTICLE = /^(?:an?|An|A(?! b)|[Tt]he)\s+/;
const REQUEST_PREFIX = /^(?:how (?:do i|do you|to) play|show me|what is|what['’]s|play)\s+/i;

function normalizeChordText(text: string): string {
  const lowerCaseText = text
    .normalize('NFKC')
    .trim()
    // Case matters only for a lone "M": M7 is a major seventh, m7 a minor one.
    .replace(/(?<!DI|DO)M(?=$|[^A-Za-z]|add|sus)/g, 'maj')
    .toLowerCase();
  return TEXT_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    lowerCaseText,
  )
    .replace(/[a-z]+/g, (word) => WORD_REPLACEMENTS.get(word) ?? word)
    .replace(/flat/g, '♭')
    .replace(/\s+/g, ' ')
    .trim();
}

function readNoteName([, letter = '', accidental = '']: RegExpExecArray): string {
  return letter.toUpperCase() + accidental.replace('♭', 'b');
}

function parseChordText(text: string): ChordQuery | null {
  const normalizedText = normalizeChordText(text);
  const rootMatch = ROOT.exec(normalizedText);
  if (!rootMatch) return null;
  const remainder = normalizedText.slice(rootMatch[0].length);
  const bassMatch = BASS_PHRASE.exec(remainder) ?? SLASH_BASS.exec(remainder);
  const suffix = remainder.slice(0, bassMatch?.index).replace(/\bwith(?: an?\b)?/g, '');
  const intervals = /\/\s*$/.test(suffix) ? null : parseChordSuffix(suffix);
  if (!intervals) return null;

  const rootName = readNoteName(rootMatch);
  const rootPitchClass = getNotePitchClass(rootName);
  const bassName = bassMatch ? readNoteName(bassMatch) : rootName;
  const typedBass = getNotePitchClass(bassName);
  const bassPitchClass = typedBass === rootPitchClass ? null : typedBass;
  const quality = findChordQuality(intervals);
  const chordName = quality
    ? spellChordFromRoot(rootName, { quality, slashBass: null }).name
    : formatAccidentals(rootName) + formatAccidentals(suffix.replace(/\s/g, ''));
  const name = bassPitchClass === null ? chordName : `${chordName}/${formatAccidentals(bassName)}`;
  return { rootPitchClass, intervals, bassPitchClass, rootName, quality, name };
}

/** Parses a chord name as players type or dictate it. Returns null when the text is not a chord. */
export function parseChordQuery(query: string): ChordQuery | null {
  const text = query.trim().replace(REQUEST_PREFIX, '');
  if (text.length > MAX_CHORD_QUERY_LENGTH) return null;
  // "a B minor" starts with an article, and "a minor" with a root.
  const withoutArticle = ARTICLE.test(text) ? parseChordText(text.replace(ARTICLE, '')) : null;
  return withoutArticle ?? parseChordText(text);
}

/** Parses a quality without a root: "m7", "minor seventh", "half diminished". */
export function parseChordQuality(text: string): ChordQuality | null {
  if (text.length > MAX_CHORD_QUERY_LENGTH) return null;
  const semitones = parseChordSuffix(normalizeChordText(text.replace(/_/g, ' ')));
  return semitones && findChordQuality(semitones);
}
