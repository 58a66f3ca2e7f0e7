import { STRING_COUNT } from '@fretside/core';

import type { NumberPhrase } from './numberPhrases';
import { BEATS_PER_BAR, HIGHEST_FRET, RHYTHM_MENTION, THEORY_MENTION } from './vocabulary';

const HIGHEST_SCALE_DEGREE = 7;

const FRET_SYMBOL = String.raw`(?:\d{1,2}|x|o|open|muted?)`;
const FRET_SYMBOL_LIST = new RegExp(
  String.raw`(?<![\w#♯♭])${FRET_SYMBOL}(?:(?: ?[-,./|;] ?| |,? (?:and|then) )${FRET_SYMBOL}(?!\w)){2,}`,
  'g',
);

const TAB_PATTERNS = [
  /\|[-\d]{2,}|-{2,}\d+-|\d-{3,}|-{3,}\d|\d--\d/, // e|--5--8--|
  /\b\d{1,2}(?:[hps\\~^]\d{1,2})+\b|\b\d{1,2}b\d{1,2}r/, // 5h7p5, 7b9r7
  /^(?=.*\bbend).*\b\d{1,2}b\d{1,2}\b/, // "bend 7b9", which is otherwise a chord quality
  /\b(?:[x\d]{6,12}|0\d{2,})\b|\b(?=[x\d]*\d{2})(?:x[x\d]{3,}|\d{2,}x{2,})\b/, // x32010, 355xx
  /\b(?=[xo\d]*\d)(?=[xo\d]*[xo])[xo\d]{6,12}\b|\bx+\(\d+\)/, // x32o1o, x(10)(12)(12)(12)(10)
  /(?:\b[eadgb] ?[:=-] ?(?:\d{1,2}|x)\b[,; ]*){2,}|^(?:(?:low|high) )?[eadgb](?: string)? ?[:=|-](?:[ ,-]*(?:\d{1,2}|x)\b)+\W*$/, // A: 3, D: 2
  /^(?!1,? 2\b)[^a-z]*\d[^a-z]*$/, // A line of numbers, as in a fret list with one string a line
];

export function hasTab(sentence: string): boolean {
  return TAB_PATTERNS.some((pattern) => pattern.test(sentence));
}

/** Detects "x-3-5-5-5-3" and "open, two, two": only frets are listed with muted or open strings. */
export function hasStringStateList(sentence: string): boolean {
  return (sentence.match(FRET_SYMBOL_LIST) ?? []).some(
    (list) =>
      /\d/.test(list) && /\b(?:0|x|o|open|muted?)\b/.test(list) && !/^\d+ x \d+$/.test(list),
  );
}

/** Tells a plain fret list ("3-5-5-4-3-3", "5-7-7") from a count, a formula or a progression. */
export function isFretList({ values, isOrdinal, prefix, suffix }: NumberPhrase, sentence: string) {
  if (isOrdinal || values.length < 3 || values.some((value) => value > HIGHEST_FRET)) return false;
  const isCount = values.every((value, index) => value === index + 1);
  const isChordFormula = values.every((value, index) => value === 2 * index + 1);
  const isLabelled =
    /\b(?:strings|fingers|beats|bars|boxes|positions|degrees|picking pattern(?: is)?) $/.test(
      prefix,
    ) || /^ (?:minutes|seconds|times|bars|beats|rhythm|feel)\b/.test(suffix);
  if (isCount || isChordFormula || isLabelled) return false;

  const hasRepeat = values.some((value, index) => value === values[index - 1]);
  const exceedsScale = values.some((value) => value > HIGHEST_SCALE_DEGREE);
  const hasOnePerString = values.length === STRING_COUNT;
  if (THEORY_MENTION.test(sentence)) return hasOnePerString && (hasRepeat || exceedsScale);
  const isRhythm = RHYTHM_MENTION.test(prefix) && values.every((value) => value <= BEATS_PER_BAR);
  return (
    hasOnePerString ||
    exceedsScale ||
    (hasRepeat && !isRhythm) ||
    /\b(?:riff|lick)\b/.test(sentence)
  );
}
