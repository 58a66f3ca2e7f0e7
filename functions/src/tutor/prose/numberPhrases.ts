const CARDINALS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen twenty'
).split(' ');
const ORDINALS = (
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth ' +
  'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');
const ROMAN_NUMERALS =
  ' I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX'.split(' ');

const NUMBER_WORD = new RegExp(
  `\\b(twenty[ -])?(${[...CARDINALS, ...ORDINALS].join('|')})\\b`,
  'g',
);
/** "The first one" holds one number, not two. */
const ORDINAL_PRONOUN = new RegExp(`\\b(${ORDINALS.join('|')}) one\\b`, 'g');
const ROMAN_FRET =
  /(?<=\b(?:[Pp]osition|[Cc]apo) )[IVX]{2,}\b|(?<=\b(?:[Ff]ret|(?:[Bb]arre|[Cc]apo) (?:at|on)) )(?:[IVX]{2,}|[VX])\b|\b[IVX]+(?=(?:th)? (?:fret|position)\b)(?<!\bI)/g;
/** The tutor replies in the student's language: Spanish, Portuguese, French, German and Italian. */
const TRANSLATED_FRET = /\b(?:trastes?|frettes?|bund|tast[oi])\b/g;

/** A number that is not part of a word such as "A7", "sus4" or "♭3", nor of a decimal. */
const NUMBER = String.raw`(?<![\w#♯♭]|\d\.)\d+(?:st|nd|rd|th)?(?!\w|\.\d)`;
const NUMBER_SEPARATOR = String.raw`(?: ?[-,/&] ?| |,? (?:and|or|to|through|then|and then) |(?<=st|nd|rd|th),? (?:and|or|to|through|then) the )`;
const NUMBER_RUN = new RegExp(`${NUMBER}(?:${NUMBER_SEPARATOR}${NUMBER})*`, 'g');

/** One number, or several that share a noun: "5", "5th and 7th", "2-5-1", "5 to 10". */
export interface NumberPhrase {
  text: string;
  values: number[];
  isOrdinal: boolean;
  /** The sentence before and after the phrase. */
  prefix: string;
  suffix: string;
}

function convertNumberWord(_match: string, tens: string | undefined, word: string): string {
  const offset = tens ? 20 : 0;
  return CARDINALS.includes(word)
    ? `${offset + CARDINALS.indexOf(word)}`
    : `${offset + ORDINALS.indexOf(word)}th`;
}

/** Lower-cases a sentence and writes every number in digits: "Fret Nine" becomes "fret 9". */
export function normalizeNumbers(sentence: string): string {
  return sentence
    .normalize('NFKC')
    .replace(/[\p{Cf}*_`"“”]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/×/g, 'x')
    .replace(/\s+/g, ' ')
    .replace(ROMAN_FRET, (numeral) => `${Math.abs(ROMAN_NUMERALS.indexOf(numeral))}th`)
    .toLowerCase()
    .replace(/\bstartingfret\b/g, 'starting fret')
    .replace(TRANSLATED_FRET, 'fret')
    .replace(ORDINAL_PRONOUN, '$1 item')
    .replace(NUMBER_WORD, convertNumberWord)
    .replace(/\b(frets?|fr|capo)\.? ?(?:#|no\.? ?|numbers? )?(?=\d)/g, '$1 ')
    .replace(/(\d(?:st|nd|rd|th)?)(?=fr(?:ets?)?\b)/g, '$1 ')
    .trim();
}

/** Finds the number phrases of a sentence that `normalizeNumbers` returned. */
export function findNumberPhrases(sentence: string): NumberPhrase[] {
  return [...sentence.matchAll(NUMBER_RUN)].map(({ 0: text, index }) => ({
    text,
    values: (text.match(/\d+/g) ?? []).map(Number),
    isOrdinal: /\d(?:st|nd|rd|th)/.test(text),
    prefix: sentence.slice(0, index),
    suffix: sentence.slice(index + text.length),
  }));
}
