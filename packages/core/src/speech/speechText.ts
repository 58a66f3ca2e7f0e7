const NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen'
).split(' ');
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii'];

const SYMBOL_WORDS: Record<string, string> = {
  '#': 'sharp',
  '♯': 'sharp',
  b: 'flat',
  '♭': 'flat',
  '♮': 'natural',
  '##': 'double sharp',
  '♯♯': 'double sharp',
  '𝄪': 'double sharp',
  bb: 'double flat',
  '♭♭': 'double flat',
  '𝄫': 'double flat',
  maj: 'major',
  Maj: 'major',
  M: 'major',
  Δ: 'major',
  min: 'minor',
  m: 'minor',
  dim: 'diminished',
  '°': 'diminished',
  ø: 'half diminished',
  aug: 'augmented',
  '+': 'augmented',
  alt: 'altered',
  sus: 'sus',
  add: 'add',
  no: 'no',
};

const FRACTION_WORDS: Record<string, string> = {
  '1/2': 'half',
  '1/4': 'quarter',
  '1/8': 'eighth',
  '1/16': 'sixteenth',
};

/** Words that a speech engine would mispronounce, and rarer spellings of chord symbols. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/(\d|\b)BPM\b/gi, '$1 beats per minute'],
  [/(\d) ?Hz\b/g, '$1 hertz'],
  [
    /(?<![\d–])(\d+)–(\d+)(?![\d–])(?= +(?:beats|minutes|seconds|times|bars|days|weeks)\b)/g,
    '$1 to $2',
  ],
  [/\bR(?=[-–][#♯b♭]?\d)/g, '1'],
  [/\b(major|minor|sharps?|flats?)\/(?=major|minor|sharp|flat)/g, '$1 or '],
  [/(?<=\S) \|+ (?=\S)/g, ', '],
  [/\bCAGED\b/g, 'caged'],
  [/\bDADGAD\b/g, 'dad gad'],
  [/\bEADGB[Ee]\b/g, 'E, A, D, G, B, E'],
  [/\be\.g\./g, 'for example'],
  [/\bi\.e\./g, 'that is'],
  [/\bvs\b\.?/g, 'versus'],
  [/ ?(?:→|->) ?/g, ' to '],
  [/\b([A-G][#♯b♭]?)-(?=(?:7|9|11)\b(?!-))/g, '$1m'],
  [/\b([A-G][#♯b♭]?)o7\b/g, '$1°7'],
  [/(?<=[\dm])\/(?=[A-G][#♯b♭]?[\dm])/g, ' to '],
  [/ ?& ?/g, ' and '],
];

const WORD_START = String.raw`(?<![\w'’#♯♭])`;
const WORD_END = String.raw`(?![\w#♯♭°ø])`;
const ACCIDENTAL = '(?:##|♯♯|bb|♭♭|𝄪|𝄫|[#♯b♭♮])';
const DEGREE = '(?:1[13]|[1-9])';
const QUALITY = '(?:[Mm]aj|min|dim|aug|alt|sus|add|no(?=\\d)|[mMΔ°ø+])';
const SUFFIX_PART = `(?:6/9|${QUALITY}|[#♯b♭]?${DEGREE})`;
// The repetitions are bounded because "111" has several parses, which backtrack exponentially.
const SUFFIX = String.raw`${SUFFIX_PART}{0,5}(?:\((?:${SUFFIX_PART},? ?){1,3}\)${SUFFIX_PART}?)?`;
const NOTE = `[A-G]${ACCIDENTAL}?`;
const CHORD = `${NOTE}${SUFFIX}(?:/${NOTE})?`;
const NUMERAL = `([#♯b♭]?)(VII|VI|V|IV|III|II|I|vii|vi|v|iv|iii|ii|i)(${SUFFIX})`;
const DASH = ' ?[-–—] ?';

const SYMBOL_TOKEN = new RegExp(`${QUALITY}|${ACCIDENTAL}|${DEGREE}`, 'g');
const CHORD_SYMBOL = new RegExp(
  `${WORD_START}([A-G])(${ACCIDENTAL}?${SUFFIX})(?:/([A-G])(${ACCIDENTAL}?))?${WORD_END}`,
  'g',
);
const CHORD_CHAIN = new RegExp(`${WORD_START}${CHORD}(?:${DASH}${CHORD}${WORD_END})+`, 'g');
const ROMAN_NUMERAL = new RegExp(`${WORD_START}${NUMERAL}${WORD_END}(?!['’]\\w)`, 'g');
const NUMERAL_CHAIN = new RegExp(
  `${WORD_START}${NUMERAL}(?:(?:${DASH}|/| (?!I [a-z]))${NUMERAL}${WORD_END}(?!['’]\\w))+`,
  'g',
);
/** A quality without a root, or an altered degree: "maj7", "m7♭5", "♭3". */
const LONE_SUFFIX = new RegExp(
  `${WORD_START}(?=(?:${QUALITY}+|\\d*[#♯b♭])\\d)(${SUFFIX_PART}{1,5})(?:st|nd|rd|th)?${WORD_END}`,
  'g',
);
const DEGREE_CHAIN = /(?<![\w-–])[#♯b♭]?\d(?:[-–][#♯b♭]?\d{1,2}){2,}(?![\w-–])/g;
const STRUM_PATTERN =
  /(?<![\w-])-?[DU]+(?:(?:-+| +| - |, (?=[DU]\b))[DU]+(?![\w#♯♭/]))*-*(?![\w#♯♭/])/g;
const STEP_PATTERN = /\b[WH](?:[-–, ]+[WH]\b){2,}/g;
const FRACTION = /(?<![\w/])(\d{1,2})\/(2|4|8|9|16)(?![\w/])/g;

function sayNumber(digits: string): string {
  return NUMBER_WORDS[Number(digits)] ?? digits;
}

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

/** Says the accidentals, qualities and degrees of a symbol: "♯m7" is "sharp minor seven". */
function saySymbols(symbols: string): string {
  const tokens = symbols.replace(/Δ(?!\d)/, 'Δ7').match(SYMBOL_TOKEN) ?? [];
  return joinWords(...tokens.map((token) => SYMBOL_WORDS[token] ?? sayNumber(token)));
}

function sayNumeral(accidental: string, numeral: string, suffix: string): string {
  const degree = ROMAN_NUMERALS.indexOf(numeral.toLowerCase()) + 1;
  return joinWords(saySymbols(accidental), sayNumber(`${degree}`), saySymbols(suffix));
}

function replaceStrumPatterns(text: string): string {
  return text.replace(STRUM_PATTERN, (pattern) => {
    const isStrum = pattern.includes('U') ? pattern !== 'U' : /DD|^(?:D-+){3}/.test(pattern);
    if (!isStrum) return pattern;
    const groups = pattern.match(/[DU]+/g) ?? [];
    return groups
      .map((group) => group.replace(/D/g, 'down ').replace(/U/g, 'up ').trim())
      .join(', ');
  });
}

/** A lone "I" is the pronoun unless its neighbors mark it as a chord. */
function isPronoun(prefix: string, suffix: string): boolean {
  if (/\bthe $/i.test(prefix) || /^[ -]chords?\b/.test(suffix)) return false;
  const numeral = String.raw`[#♯b♭]?(?:VII|VI|V|IV|III|II|vii|vi|v|iv|iii|ii)(?![a-z])`;
  const precedesNumeral = new RegExp(`^(?:,|,? (?:and|or|to|then)) (?:the )?${numeral}`);
  const followsNumeral = new RegExp(`\\b${numeral}\\S*(?: and| or| to| then| back to)? $`);
  const endsPhrase = /^(?:$|[,.;:!?)]| (?:and|or|in|is|to)\b)/.test(suffix);
  const isDestination = /\b(?:to|on) $/.test(prefix);
  return !(
    precedesNumeral.test(suffix) ||
    ((followsNumeral.test(prefix) || isDestination) && endsPhrase)
  );
}

function replaceRomanNumerals(text: string): string {
  const sayAll = (chain: string) =>
    chain
      .replace(ROMAN_NUMERAL, (_, accidental, numeral, suffix) =>
        sayNumeral(accidental, numeral, suffix),
      )
      .replace(new RegExp(DASH, 'g'), ' ')
      .replace(/\//g, ' of ');
  return text
    .replace(NUMERAL_CHAIN, (chain: string) => sayAll(chain))
    .replace(
      ROMAN_NUMERAL,
      (match: string, accidental, numeral, suffix, index: number, source: string) => {
        const isLoneI = match.toLowerCase() === 'i';
        // "vim" and "Im" are words, and a minor chord is already written in lower case.
        if (suffix === 'm' && !accidental && /^(?:I|i|vi)$/.test(numeral)) return match;
        if (isLoneI && isPronoun(source.slice(0, index), source.slice(index + 1))) return match;
        return sayNumeral(accidental, numeral, suffix);
      },
    );
}

function replaceChordSymbols(text: string): string {
  return text
    .replace(CHORD_CHAIN, (chain) => chain.replace(new RegExp(DASH, 'g'), ', '))
    .replace(
      CHORD_SYMBOL,
      (
        match: string,
        root: string,
        symbols: string,
        bass: string | undefined,
        bassAccidental: string | undefined,
        index: number,
        source: string,
      ) => {
        const startsSentence = /(?:^|[.!?:"“]\s*|\n)$/.test(source.slice(0, index));
        if (startsSentence && source.startsWith('Am I ', index)) return match;
        const bassWords = bass ? ['slash', bass, saySymbols(bassAccidental ?? '')] : [];
        return joinWords(root, saySymbols(symbols), ...bassWords);
      },
    )
    .replace(LONE_SUFFIX, (match: string, symbols: string) =>
      // An ordinal keeps its digits, which speech engines read correctly: "♭7th" is "flat 7th".
      match === symbols
        ? saySymbols(symbols)
        : joinWords(saySymbols(match.charAt(0)), match.slice(1)),
    );
}

function replaceNumberNotation(text: string): string {
  return text
    .replace(STEP_PATTERN, (pattern) =>
      (pattern.match(/[WH]/g) ?? []).map((step) => (step === 'W' ? 'whole' : 'half')).join(', '),
    )
    .replace(DEGREE_CHAIN, (chain) => saySymbols(chain))
    .replace(
      FRACTION,
      (match, upper: string, lower: string) =>
        FRACTION_WORDS[match] ?? joinWords(sayNumber(upper), sayNumber(lower)),
    );
}

/** Rewrites music notation as a teacher says it: "F♯m7" becomes "F sharp minor seven". */
export function toSpeechText(text: string): string {
  const respelledText = RESPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return [replaceStrumPatterns, replaceRomanNumerals, replaceNumberNotation, replaceChordSymbols]
    .reduce((result, replaceNotation) => replaceNotation(result), respelledText)
    .replace(/[♯♭♮]/g, (accidental) => ` ${saySymbols(accidental)} `)
    .replace(/([^\s.,;:!?])\s*\n/g, '$1. ')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,;:!?])(?= |$)/g, '$1')
    .trim();
}
