import { CHORD_QUALITIES, listOmittedTones, type ChordQuality } from '../theory/chordQualities';
import { getIntervalPitchClass } from '../theory/spelling';

/** Reduces the spellings of one symbol to one token; "M" is major and "m" is minor. */
const SYMBOL_RULES: readonly (readonly [RegExp, string])[] = [
  [/[\s(),./]/g, ''],
  [/♭/g, 'b'],
  [/major|maj|ma(?!dd|ug|lt)|j(?=\d)/g, 'M'],
  [/[δ∆△^](?=\d)/g, 'M'],
  [/[δ∆△^]/g, 'M7'],
  [/half(?:diminished|dim)|[ø∅]/g, 'ø'],
  [/full?y?(?:diminished|dim)7?/g, 'dim7'],
  [/diminished|°|^o(?=\d|M|$)/g, 'dim'],
  [/(?:dominant|dom)(?=\d)/g, ''],
  [/dominant|dom/g, '7'],
  [/omit/g, 'no'],
  [/(?:minor|miner|min|mi)(?:-(?=M))?|^-/g, 'm'],
  [/augmented|\+(?!5|9|11)|^\+(?=9|11)/g, 'aug'],
  [/\+|aug(?=5)/g, '#'],
  [/-(?=\d)|(?<=\d)dim(?=5)/g, 'b'],
  [/suspended/g, 'sus'],
  [/added|ad(?=\d)/g, 'add'],
  [/altered/g, 'alt'],
  [/5?power5?/g, '5'],
];

const SUFFIX_PATTERN = /^(m|dim|aug|ø)?(M)?(13|11|[245679])?(.*)$/;
const MODIFIER_PATTERN = /sus(?:24|[24])?|no[35]|aug|alt|M7|(?:add)?[#b]?(?:13|11|[245679])/g;

const TRIAD_INTERVALS: Record<string, readonly string[]> = {
  '': ['3M', '5P'],
  m: ['3m', '5P'],
  dim: ['3m', '5d'],
  aug: ['3M', '5A'],
  ø: ['3m', '5d', '7m'],
};

/** The tones above the seventh. A 13 chord has a ninth and no eleventh. */
const EXTENSION_INTERVALS: Record<string, readonly string[]> = {
  '7': [],
  '9': ['9M'],
  '11': ['9M', '11P'],
  '13': ['9M', '13M'],
};

interface Modifier {
  add: readonly string[];
  remove?: readonly string[];
}

const THIRDS = ['3M', '3m'];
const MODIFIERS: Record<string, Modifier> = {
  sus: { add: ['4P'], remove: THIRDS },
  sus4: { add: ['4P'], remove: THIRDS },
  sus2: { add: ['2M'], remove: THIRDS },
  sus24: { add: ['2M', '4P'], remove: THIRDS },
  no3: { add: [], remove: THIRDS },
  no5: { add: [], remove: ['5P'] },
  aug: { add: ['5A'], remove: ['5P'] },
  alt: { add: ['5A', '7m', '9A'], remove: ['5P'] },
  M7: { add: ['7M'] },
  '2': { add: ['9M'] },
  '4': { add: ['11P'] },
  '6': { add: ['6M'] },
  '7': { add: ['7m'] },
  '9': { add: ['9M'] },
  '11': { add: ['11P'] },
  '13': { add: ['13M'] },
  b5: { add: ['5d'], remove: ['5P'] },
  '#5': { add: ['5A'], remove: ['5P'] },
  b6: { add: ['6m'] },
  '#7': { add: ['7M'] },
  b9: { add: ['9m'], remove: ['9M'] },
  '#9': { add: ['9A'], remove: ['9M'] },
  '#4': { add: ['11A'] },
  '#11': { add: ['11A'], remove: ['11P'] },
  b13: { add: ['13m'], remove: ['13M'] },
};

function listBaseIntervals(triad: string, isMajor: boolean, number: string): string[] | null {
  const triadIntervals = [...TRIAD_INTERVALS[triad]!];
  const extensionIntervals = EXTENSION_INTERVALS[number];
  if (extensionIntervals) {
    const seventh = isMajor ? '7M' : triad === 'dim' ? '7d' : '7m';
    return [...triadIntervals, seventh, ...extensionIntervals];
  }
  // "minor major" names the major seventh without its number.
  if (isMajor && triad !== '') return number === '' ? [...triadIntervals, '7M'] : null;
  if (number === '5') return triad === '' && !isMajor ? ['5P'] : null;
  if (number === '4' && triad === '') return ['4P', '5P'];
  return [...triadIntervals, ...(MODIFIERS[number]?.add ?? [])];
}

/** Returns the ascending semitones, 0 included, of the normalized text after a chord's root. */
export function parseChordSuffix(suffix: string): number[] | null {
  const tokens = SYMBOL_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    suffix,
  )
    // "sus7" and "sus9" are 7sus4 and 9sus4.
    .replace(/^sus(7|9|13)/, '$1sus');
  const [, triad = '', major, number = '', modifierText = ''] = SUFFIX_PATTERN.exec(tokens) ?? [];
  const baseIntervals = listBaseIntervals(triad, major !== undefined, number);
  const modifierNames = modifierText.match(MODIFIER_PATTERN) ?? [];
  if (!baseIntervals || modifierNames.join('') !== modifierText) return null;

  const intervals = new Set(['1P', ...baseIntervals]);
  for (const modifierName of modifierNames) {
    const modifier = MODIFIERS[modifierName.replace('add', '')];
    // A modifier that adds only what is there, as in "C77", is a typing error.
    if (!modifier || (!modifier.remove && modifier.add.every((tone) => intervals.has(tone)))) {
      return null;
    }
    modifier.remove?.forEach((interval) => intervals.delete(interval));
    modifier.add.forEach((interval) => intervals.add(interval));
  }
  return [...new Set([...intervals].map(getIntervalPitchClass))].sort(
    (left, right) => left - right,
  );
}

/**
 * Returns the quality with exactly these distinct semitones above the root, or else one that adds
 * only optional tones, as 9♯11 does to 7♯11.
 */
export function findChordQuality(semitones: readonly number[]): ChordQuality | null {
  const exactQuality = CHORD_QUALITIES.find(
    (quality) => listOmittedTones(quality, semitones)?.length === 0,
  );
  return (
    exactQuality ?? CHORD_QUALITIES.find((quality) => listOmittedTones(quality, semitones)) ?? null
  );
}
