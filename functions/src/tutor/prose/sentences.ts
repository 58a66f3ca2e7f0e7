/** A line break, or end punctuation that is followed by a space, with the whitespace after it. */
const SENTENCE_END = /[.!?…]+["'’”)\]]*(?:\s+|$)|\n\s*/g;

/** Text whose final period ends an abbreviation or a list marker, and not a sentence. */
const ABBREVIATION = /(?:\b(?:e\.g|i\.e|vs|approx|fr|pos|str|cf)|^\s*\d{1,2})$/i;

/** Splits `text` into sentences that keep their trailing whitespace, so that joining restores it. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const { 0: boundary, index } of text.matchAll(SENTENCE_END)) {
    const sentence = text.slice(startIndex, index);
    const endIndex = index + boundary.length;
    const isNumberSign = /\bno$/i.test(sentence) && /\d/.test(text.charAt(endIndex));
    if (/^\. +$/.test(boundary) && (ABBREVIATION.test(sentence) || isNumberSign)) continue;
    sentences.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return startIndex < text.length ? [...sentences, text.slice(startIndex)] : sentences;
}
