import { transpose } from '@tonaljs/pitch-distance';
import { interval as getTonalInterval } from '@tonaljs/pitch-interval';

import type { KeyMode } from '../../contracts/diagramSpec';
import { parseChordQuality } from '../search/chordQuery';
import { getChordSuffix, listChordIntervals, type ChordQuality } from '../theory/chordQualities';
import { listModeIntervals } from '../theory/keys';
import { formatAccidentals } from '../theory/notes';
import { formatAlteration } from '../theory/spelling';
import type { ProgressionMode } from './types';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const NUMERAL_PATTERN = /^([b♭#♯]?)(VII|VI|IV|V|III|II|I|vii|vi|iv|v|iii|ii|i)(.*)$/;
const SECONDARY_PATTERN = /^(.+)\/([b♭#♯]?[IViv]+)$/;
/** A suffix that states its own third, so that a lower-case numeral adds no "m". */
const EXPLICIT_THIRD = /^(?:[°oø+5-]|dim|aug|m(?!aj)|\d*sus)/;
const NUMERAL_SUFFIXES: Partial<Record<ChordQuality, string>> = {
  dim: '°',
  dim7: '°7',
  m7b5: 'ø7',
  aug: '+',
};
const LEADING_TONE_INDEX = 6;

/**
 * Parses "vi", "bVII", "V7", "vii°" or "V7/ii" into an ASCII root and a quality. Minor keys count
 * from the natural minor, where "VII" and "bVII" are one chord and "vii°" is on the leading tone.
 */
export function parseNumeral(
  numeral: string,
  tonicName: string,
  mode: KeyMode,
): { rootName: string; quality: ChordQuality } | null {
  const [, applied, target] = SECONDARY_PATTERN.exec(numeral) ?? [];
  if (applied && target) {
    const targetChord = parseNumeral(target, tonicName, mode);
    return targetChord && parseNumeral(applied, targetChord.rootName, 'major');
  }

  const [, accidental, letters, suffix = ''] = NUMERAL_PATTERN.exec(numeral) ?? [];
  if (!letters) return null;
  const isMinor = letters === letters.toLowerCase() && !EXPLICIT_THIRD.test(suffix);
  const quality = parseChordQuality(isMinor ? `minor ${suffix}` : suffix);
  if (!quality) return null;

  const degreeIndex = NUMERALS.indexOf(letters.toUpperCase());
  const isFlat = accidental === 'b' || accidental === '♭';
  const isSharp = accidental === '#' || accidental === '♯';
  const isLeadingToneChord =
    degreeIndex === LEADING_TONE_INDEX && !isSharp && listChordIntervals(quality).includes('5d');
  const referenceMode = isFlat || isLeadingToneChord ? 'major' : mode;
  const degreeName = transpose(tonicName, listModeIntervals(referenceMode)[degreeIndex]!);
  const rootName = transpose(degreeName, isFlat ? '1d' : isSharp ? '1A' : '1P');
  return { rootName, quality };
}

/** Returns the display numeral of a chord whose root is `interval` above the tonic. */
export function formatNumeral(
  interval: string,
  quality: ChordQuality,
  mode: ProgressionMode,
): string {
  const { step, alt } = getTonalInterval(interval);
  const referenceInterval = listModeIntervals(mode === 'minor' ? 'minor' : 'major')[step]!;
  const accidental = formatAlteration(alt - getTonalInterval(referenceInterval).alt);
  const isMinor = listChordIntervals(quality).includes('3m');
  const letters = isMinor ? NUMERALS[step]!.toLowerCase() : NUMERALS[step]!;
  const suffix = NUMERAL_SUFFIXES[quality] ?? getChordSuffix(quality).replace(/^m(?!aj)/, '');
  return accidental + letters + formatAccidentals(suffix);
}
