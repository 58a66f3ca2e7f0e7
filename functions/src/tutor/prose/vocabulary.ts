// Every pattern in this directory reads the output of normalizeNumbers: lower case, in digits.

export const HIGHEST_FRET = 24;
export const BEATS_PER_BAR = 4;

export const FINGER = String.raw`(?:finger(?:tip)?s?|index|pointer|pinky|pinkie|thumb|(?:your|with) (?:middle|ring)|(?:middle|ring)(?= (?:on|at|to|goes|takes)\b))`;
export const NAMED_STRING = String.raw`(?:(?:[eadgb]|\dth|\d(?:st|nd|rd)|top|bottom|thickest|thinnest|lowest|highest|bass)[ -]strings?|(?:low|high|top|bottom) e)\b`;
const FINGER_MENTION = new RegExp(String.raw`\b${FINGER}\b`);
const STRING_MENTION =
  /\bstrings?\b|\b(?:low|high|top|bottom) e\b|\bopen [eadgb],? (?:then|and) \d|\b(?:on|of) (?:the|your) [eadgb](?= ?(?:[,.;!?]|and\b|$))/;
export const TECHNIQUE = String.raw`(?:barr(?:e[ds]?|ing)|capo\w*|slid(?:es?|ing)|hammer\w*|pull(?:ing)?[ -]off|harmonics?|press(?:ing)?)`;
export const FRETTING_MENTION = new RegExp(
  String.raw`\b(?:${TECHNIQUE}|bend|neck|fretboard|fretted)\b`,
);
export const RHYTHM_MENTION =
  /\b(?:\w*beats?|count\w*|accent\w*|strum\w*|\w*strokes?|bpm|tempo|metronome|clicks?|clap|rhythm|time|eighths|sixteenths)\b/;
export const THEORY_MENTION =
  /\b(?:progressions?|turnarounds?|changes|cadences?|degrees?|formula|intervals?|(?:chord|scale) tones|steps?|semitones?|numerals?|key|extensions)\b/;

export function mentionsStringOrFinger(sentence: string): boolean {
  return STRING_MENTION.test(sentence) || FINGER_MENTION.test(sentence);
}
