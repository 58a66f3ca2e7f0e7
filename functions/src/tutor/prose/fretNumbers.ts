import { SCALE_POSITION_COUNT } from '@fretside/core';

import type { NumberPhrase } from './numberPhrases';
import {
  BEATS_PER_BAR,
  FINGER,
  FRETTING_MENTION,
  HIGHEST_FRET,
  mentionsStringOrFinger,
  NAMED_STRING,
  RHYTHM_MENTION,
  TECHNIQUE,
  THEORY_MENTION,
} from './vocabulary';

/** A word that labels the number after it as something other than a fret: "beat 2", "flat 7th". */
const LABEL_PREFIX =
  /\b(?:strings?|fingers?|beats?|bars?|measures?|box(?:es)?|shapes?|patterns?(?: is)?|degrees?|steps?|days?|weeks?|counts?|of|flat(?:tened|ted)?|sharp(?:ened)?|natural|raised|lowered|major|minor|perfect|dominant|diminished|augmented|sus|add)[ -]$/;
/** Follows a number that counts no noun: "on 7 of the D string", unlike "7 notes". */
const BARE_SUFFIX =
  /^(?:$| ?[,.;:!?)]| - | (?:an?|on|of|at|in|to|up|for|from|with|using|and|or|then|but|while|across|instead|is|sounds|here|there|too|now)\b)/;

/** The ordinals that players use for chord tones and scale degrees. */
const INTERVAL_ORDINALS = [1, 2, 3, 4, 5, 6, 7, 9, 11, 13];

const ORDINAL_FRET_PREFIX = new RegExp(
  String.raw`\b(?:(?:${FINGER}|${TECHNIQUE})(?: (?:it|is|on|off|goes|sits|up|down|back|over|your \w+))* (?:on|onto|at|to|from|across|behind)(?: the)?|(?:barre|capo|at|up to|way to|shift \w+ to|strings? (?:\w+ )?over) the|${NAMED_STRING}(?: at(?: the)?|[,:])) $`,
);
const POSITION_PREFIX =
  /\b(?:at|around|near|(?:up|down|over) (?:to|on)|hold(?: down)?|covers?|root (?:is )?on|(?:start|begin|sit)\w*(?: (?:it|the \w+))? (?:on|from)|(?:move|shift) (?:\w+ )?to) $/;
const FROM_NUT_SUFFIX = /^ frets? (?:\w+ ){0,2}?(?:from|above|past) the (?:nut|open)\b/;
const NAMED_STRING_PREFIX = new RegExp(String.raw`\b${NAMED_STRING} $`);
const NAMED_STRING_SUFFIX = new RegExp(
  String.raw`^ (?:on|of) (?:the |your )?(?:${NAMED_STRING}|strings? \d|[eadgb](?= ?(?:[,.;!?]|and\b|$)))`,
);

/** Detects a number that the word "fret", "capo" or "position" names as a fret, and not as a distance. */
export function isNamedFret({ values, isOrdinal, prefix, suffix }: NumberPhrase): boolean {
  if (/^[ -](?:frets?|fr)\b/.test(suffix)) {
    const isMeasuredFromNut = FROM_NUT_SUFFIX.test(suffix);
    const isAbsolute = /\b(?:at|on|to) the $/.test(prefix) && /^ fret\b/.test(suffix);
    return isOrdinal || isMeasuredFromNut || isAbsolute || /^ fr\b/.test(suffix);
  }
  // "Fret one note at a time" uses the verb.
  if (/\b(?:frets?|fr) $/.test(prefix)) return !/^ (?:notes?|strings?)\b(?! \d)/.test(suffix);
  if (prefix.endsWith('capo ') && !isOrdinal) return true;
  if (/\bfret\b.*\bnumber $/.test(prefix)) return true;
  if (/\bfret(?:s|ting| numbers?)?(?: (?:is|are|at|be|from|between))?[:,]? \(?$/.test(prefix)) {
    return BARE_SUFFIX.test(suffix) && !isOrdinal;
  }
  // Low positions are scale boxes. Higher ones can only be the classical name of a fret.
  const isPosition = /^[ -]pos(?:itions?)?\b/.test(suffix) || /\bpos(?:itions?|\.) $/.test(prefix);
  const isCounted = !isOrdinal && /^[ -]pos/.test(suffix);
  return isPosition && !isCounted && values.some((value) => value > SCALE_POSITION_COUNT);
}

/** Detects "this one", "one of them", a time signature, and the beats of "mute on 2 and 4". */
function isPronounOrRhythm({ text, values, prefix, suffix }: NumberPhrase, sentence: string) {
  if (text === '1' && !/\b(?:at|on|to|from|capo) $/.test(prefix)) return true;
  if (/^ (?:of (?:th(?:em|ese|ose)|(?:the|your) \w+s\b)|at a time)/.test(suffix)) return true;
  if (
    /^\d+\/[248]$/.test(text) ||
    /\b(?:in|all|both|these|those|other|by|for|not|an? \w+ or) $/.test(prefix)
  )
    return true;
  if (/\bcount\w* (?:\w+ ){0,2}$/.test(prefix)) return true;
  const isOnBeat =
    /\bon (?:the )?$/.test(prefix) && values.every((value) => value <= BEATS_PER_BAR);
  return (
    isOnBeat &&
    !/\b(?:capo|barre|finger|index|ring|middle|pinky)\b/.test(prefix) &&
    (RHYTHM_MENTION.test(sentence) || /^(?:2 and 4|1 and 3)$/.test(text))
  );
}

function isImpliedOrdinalFret({ values, prefix, suffix }: NumberPhrase, sentence: string): boolean {
  // "First" is usually an adverb.
  if (values[0] === 1 && !prefix.endsWith('the ')) return false;
  // "The fifth on the D string" is an interval.
  const isChordTone =
    /\b(?:the|a|its) $/.test(prefix) && [3, 5, 7].includes(values[0]!) && !suffix.startsWith(' of');
  // "Around the twelfth" names no interval, so it is a position unless it counts beats or bars.
  const isPosition =
    /\b(?:at|around|near|on|to) the $/.test(prefix) &&
    !INTERVAL_ORDINALS.includes(values[0]!) &&
    !RHYTHM_MENTION.test(sentence) &&
    !/\b(?:bars?|measures?|notes)\b/.test(sentence);
  return (
    isPosition ||
    ORDINAL_FRET_PREFIX.test(prefix) ||
    // "From the third fret to the fifth" omits the noun the second time.
    /\d(?:st|nd|rd|th)[ -]fret\b.*\b(?:reach\w*|match\w*|to|on|or|than) the $/.test(prefix) ||
    (NAMED_STRING_SUFFIX.test(suffix) && !isChordTone && !LABEL_PREFIX.test(prefix))
  );
}

/** Detects a fret that is given without the word: "pinky on 8", "slide up to the ninth". */
export function isImpliedFret(phrase: NumberPhrase, sentence: string): boolean {
  const { values, isOrdinal, prefix, suffix } = phrase;
  if (values.some((value) => value > HIGHEST_FRET) || !BARE_SUFFIX.test(suffix)) return false;
  if (isOrdinal) return isImpliedOrdinalFret(phrase, sentence);
  if (NAMED_STRING_PREFIX.test(prefix)) return !suffix.startsWith(' at a time');
  if (LABEL_PREFIX.test(prefix) || /\b(?:positions?|strings from) $/.test(prefix)) return false;
  // "One on the A string" is usually the pronoun.
  if (NAMED_STRING_SUFFIX.test(suffix)) {
    return (
      phrase.text !== '1' || /\b(?:play|press|hold|then|on|at|to|takes|is|it's) $/.test(prefix)
    );
  }
  if (isPronounOrRhythm(phrase, sentence)) return false;
  const isProgression = values.length >= 3 || /\bthe $/.test(prefix);
  if (isProgression && (THEORY_MENTION.test(sentence) || /\ba $/.test(prefix))) return false;
  return (
    POSITION_PREFIX.test(prefix) ||
    mentionsStringOrFinger(sentence) ||
    FRETTING_MENTION.test(sentence)
  );
}
