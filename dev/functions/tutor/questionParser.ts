import { getAsciiNoteName, parseChordQuery, SCALE_IDS, type ScaleId } from '@fretside/core';

const MAX_CHORD_WORD_COUNT = 6;

export interface PlannedCall {
  name: string;
  toolArguments: Record<string, unknown>;
}

export interface NamedChord {
  root: string;
  quality: string;
  bass?: string;
}

/** A card, read back from the one-line summary that the model receives. */
export interface CardSummary {
  type: string;
  /** The first detail: "Am7", "A dorian", "D-DU-UDU". */
  name: string;
  details: string[];
}

export function parseCardSummary(summary: string): CardSummary {
  const [type = '', description = ''] = summary.trim().split(': ');
  const [name = '', ...details] = description.split(', ');
  return { type, name, details };
}

/** Returns the value of a detail such as "notes C E G", given "notes". */
export function getDetail({ details }: CardSummary, label: string): string | undefined {
  return details.find((detail) => detail.startsWith(`${label} `))?.slice(label.length + 1);
}

const DICTATED_NOTES: Record<string, string> = { bee: 'B', see: 'C', sea: 'C', dee: 'D', gee: 'G' };

/** Replaces the homophones that dictation produces: "see major" becomes "C major". */
export function correctDictation(message: string): string {
  return message
    .replace(/\bminer\b/gi, 'minor')
    .replace(/\bmix an? lydian/gi, 'mixolydian')
    .replace(
      /\b(?:bee|see|sea|dee|gee)(?= (?:major|minor|sharp|flat|seven|\w+ian)\b(?! (?:chords|scales|pentatonic|triads)))/gi,
      (word) => DICTATED_NOTES[word.toLowerCase()]!,
    );
}

/** A lower-case letter counts as a note only where it cannot be an ordinary word. */
function canStartChord(word: string, nextWord = '', isFirstWord: boolean): boolean {
  if (/^(?:shape|string|form)/i.test(nextWord) || !/^[a-g]/i.test(word)) return false;
  const isQualified = /^(?:m(?:aj|in)or|sharp|flat|seven|\w+ian)\b/i.test(nextWord);
  const isArticle = isFirstWord && word === 'A' && !/^(?:power|chord|triad|and|to)/.test(nextWord);
  if (word === 'a' || word === 'am' || isArticle) return nextWord === '' || isQualified;
  if (word === 'Am') return nextWord !== 'I';
  return /^[A-G]|^[a-g][#b]?(?:$|m$|m?(?:aj)?\d|sus|dim|aug|add|\/)/.test(word);
}

/** Finds the chords and keys that a question names, longest reading first. */
export function findChords(text: string): NamedChord[] {
  const words = text.split(/[\s,.?!;:"]+/).filter(Boolean);
  const chords: NamedChord[] = [];
  for (let start = 0; start < words.length; start++) {
    if (!canStartChord(words[start]!, words[start + 1], start === 0)) continue;
    for (let count = Math.min(MAX_CHORD_WORD_COUNT, words.length - start); count > 0; count--) {
      const phrase = words.slice(start, start + count).join(' ');
      // The parser reads dictated "G to" as G2.
      const query = / (?:to|for)\b/.test(phrase) ? null : parseChordQuery(phrase);
      if (!query?.quality) continue;
      const { rootName: root, quality, bassPitchClass } = query;
      const bass = bassPitchClass === null ? undefined : getAsciiNoteName(bassPitchClass, false);
      chords.push({ root, quality, bass });
      start += count - 1;
      break;
    }
  }
  return chords;
}

export function findScale(text: string): ScaleId | undefined {
  const words = text.toLowerCase().replace(/_/g, ' ');
  const longestFirst = [...SCALE_IDS].sort((left, right) => right.length - left.length);
  const namedScale = longestFirst.find(
    (scale) => scale !== 'major' && words.includes(scale.replace('_', ' ')),
  );
  return namedScale ?? (words.includes('pentatonic') ? 'minor_pentatonic' : undefined);
}

const NUMBER_WORDS = [
  'one|first',
  'two|second',
  'three|third',
  'four|fourth',
  'five|fifth',
  'six|sixth',
  'seven|seventh',
];

/** Lower-cases `text` and writes the numbers 1-7 as digits. */
export function simplifyText(text: string): string {
  return NUMBER_WORDS.reduce(
    (result, words, index) => result.replace(new RegExp(`\\b(?:${words})\\b`, 'g'), `${index + 1}`),
    text
      .toLowerCase()
      .replace(/’/g, "'")
      .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1'),
  );
}
