import { hasStringStateList, hasTab, isFretList } from './prose/fretLists';
import { isImpliedFret, isNamedFret } from './prose/fretNumbers';
import { findNumberPhrases, normalizeNumbers, type NumberPhrase } from './prose/numberPhrases';
import { splitSentences } from './prose/sentences';
import { mentionsStringOrFinger } from './prose/vocabulary';

function hasFretClaim(rawSentence: string, allowedFrets: readonly number[]): boolean {
  const sentence = normalizeNumbers(rawSentence);
  if (hasTab(sentence) || hasStringStateList(sentence)) return true;

  const phrases = findNumberPhrases(sentence);
  const fretPhrases = phrases.filter(
    (phrase) => isNamedFret(phrase) || isImpliedFret(phrase, sentence),
  );
  const otherPhrases = phrases.filter((phrase) => !fretPhrases.includes(phrase));
  if (otherPhrases.some((phrase) => isFretList(phrase, sentence))) return true;
  if (fretPhrases.length === 0) return false;

  const isCardPosition = ({ text, values }: NumberPhrase) =>
    values.every((fret) => allowedFrets.includes(fret)) &&
    new Set(values).size === values.length &&
    !/-|\d \d/.test(text);
  const isFingering =
    mentionsStringOrFinger(sentence) || /\b(?:capo|hammer|pull|bend)/.test(sentence);
  return isFingering || !fretPhrases.every(isCardPosition);
}

/**
 * Removes each sentence that holds tab, a fret list or a fret number. A fret in `allowedFrets`,
 * the starting frets of the reply's cards, may stand as a position, but not with a string or finger.
 */
export function removeFretClaims(replyText: string, allowedFrets: number[]): string {
  return splitSentences(replyText)
    .filter((sentence) => !hasFretClaim(sentence, allowedFrets))
    .join('')
    .trim();
}
