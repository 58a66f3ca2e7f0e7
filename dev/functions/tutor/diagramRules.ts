import { GENRES, listProgressions, SCALE_POSITION_COUNT } from '@fretside/core';

import {
  findScale,
  getDetail,
  simplifyText,
  type CardSummary,
  type NamedChord,
} from './questionParser';

export interface Question {
  message: string;
  /** `message` after `simplifyText`. */
  text: string;
  /** The remembered facts, in lower case. */
  facts: string;
  namedChords: NamedChord[];
  /** The first named chord, or else the last card's, changed as a follow-up asks. */
  subject: NamedChord;
  mode: 'major' | 'minor';
  lastCard: CardSummary | undefined;
}

const STRUM_PATTERNS = ['D-D-D-D-', 'D-D-D-DU', 'D-DU-UDU', 'D-DU-U-U', '-U-U-U-U'];
const DIATONIC_NUMERALS = {
  major: ['I', 'ii', 'iii', 'IV', 'V', 'vi', 'vii°'],
  minor: ['i', 'ii°', 'bIII', 'iv', 'V', 'bVI', 'bVII'],
};

const STYLE_STRUM_PATTERNS = { 'D-DUDU': /waltz|3[ /]4/, '-U-U-U-U': /reggae|\bska\b/ };
const INVERSIONS = {
  root: /root position/,
  first: /1 inversion|3 (?:at|in|on) the (?:bottom|bass)/,
  second: /2 inversion|5 (?:at|in|on) the (?:bottom|bass)/,
};

function findValue(patternsByValue: Record<string, RegExp>, text: string): string | undefined {
  return Object.entries(patternsByValue).find(([, pattern]) => pattern.test(text))?.[0];
}

function planChords({ text, facts, namedChords, subject }: Question) {
  const avoidsBarre = /(?:\b(?:no|not|without|avoid)|n't)\b.*\bbarre/.test(text);
  const needsBarre = !avoidsBarre && /\bbarre/.test(text);
  const asksForEase =
    avoidsBarre ||
    /\b(?:easier|easiest|an easy|simpler?|too (?:hard|difficult)|struggl\w+)\b/.test(text);
  const isAlternative =
    !asksForEase &&
    /\b(?:else|another|other|different|more|new|higher|up the neck|next)\b/.test(text);
  const isEasy =
    asksForEase ||
    (!isAlternative &&
      !needsBarre &&
      /\b(?:(?:small|short) (?:hands|fingers)|beginner)\b/.test(`${text} ${facts}`));
  // "Not the full barre" still allows a small one.
  const hasBarre = needsBarre || (avoidsBarre && !text.includes('full') ? false : undefined);
  return (namedChords.length > 1 ? namedChords : [subject]).map((chord) => ({
    ...chord,
    quality: text.includes('hendrix') ? '7#9' : chord.quality,
    alternatives: isAlternative,
    difficulty: isEasy ? 'beginner' : undefined,
    hasBarre,
  }));
}

function planScale({ message, text, namedChords, subject, mode, lastCard }: Question) {
  const lastScale = lastCard?.type === 'scale' && namedChords.length === 0 ? lastCard : undefined;
  const lastPosition = Number((lastScale && getDetail(lastScale, 'position')) ?? 0);
  const step = /\bnext\b/.test(text) ? 1 : /\bprevious\b/.test(text) ? SCALE_POSITION_COUNT - 1 : 0;
  const namedPosition = /(?:box|position) ([1-5])|([1-5]) (?:box|position)/
    .exec(text)
    ?.slice(1)
    .join('');
  const steppedPosition = ((lastPosition + step - 1) % SCALE_POSITION_COUNT) + 1;
  const keepsScale = lastScale && !/\b(?:major|minor)\b/.test(text);
  const isPentatonic = /\b(?:solo|improvis)/.test(text) || lastScale?.name.includes('pentatonic');
  const diatonicScale = mode === 'minor' ? 'natural_minor' : 'major';
  const modeScale = isPentatonic ? `${mode}_pentatonic` : diatonicScale;
  const scale =
    findScale(message.replace(/(?:twelve|12)[ -]bar/i, 'blues')) ??
    (keepsScale ? lastScale.name.split(' ')[1] : modeScale);
  return [
    { root: subject.root, scale, position: Number(namedPosition ?? steppedPosition) || undefined },
  ];
}

function planProgression({ text, namedChords, subject, mode, lastCard }: Question) {
  const title = listProgressions().find((entry) => text.includes(simplifyText(entry.title)))?.title;
  if (title) return [{ title }];
  const genre = GENRES.find((id) => id.split('_').some((word) => text.includes(word)));
  const root = namedChords.length > 0 || (lastCard && !genre) ? subject.root : undefined;
  const digits = /\b[1-7](?:[ ,–-]+[1-7]\b){2,}/.exec(text)?.[0].match(/\d/g);
  const isMinor = mode === 'minor' || /dorian|aeolian|phrygian/.test(text);
  const degrees = digits?.map((digit) => DIATONIC_NUMERALS[mode][Number(digit) - 1]);
  return [
    degrees
      ? { root: subject.root, mode, degrees }
      : { genre, root, mode: isMinor ? 'minor' : root && 'major' },
  ];
}

function planStrum({ message, text, lastCard }: Question) {
  const namedPattern = /(?<![\w-])[DU-]{4,16}(?![\w-])/.exec(message)?.[0];
  const stylePattern = findValue(STYLE_STRUM_PATTERNS, text);
  const lastIndex = lastCard?.type === 'strum' ? STRUM_PATTERNS.indexOf(lastCard.name) : 1;
  const index = /eas|simpl/.test(text) ? Math.max(0, lastIndex - 1) : lastIndex + 1;
  return [
    { pattern: namedPattern ?? stylePattern ?? STRUM_PATTERNS[index] ?? STRUM_PATTERNS.at(-1) },
  ];
}

function planTriad({ text, subject, mode }: Question) {
  const quality = { dim: 'diminished', aug: 'augmented' }[subject.quality] ?? mode;
  const inversion = findValue(INVERSIONS, text);
  return [
    {
      root: subject.root,
      quality,
      inversion,
      stringSet: /middle|other strings|lower/.test(text) ? 'DGB' : 'GBE',
    },
  ];
}

/** The first rule whose `pattern` matches wins. A follow-up without a match keeps its card type. */
export const DIAGRAM_RULES: {
  type: string;
  tool: string;
  pattern: RegExp;
  plan: (question: Question) => Record<string, unknown>[];
}[] = [
  { type: 'strum', tool: 'show_strum', pattern: /strum|rhythm/, plan: planStrum },
  { type: 'triad', tool: 'show_triad', pattern: /triad/, plan: planTriad },
  {
    type: 'power_chord',
    tool: 'show_power_chord',
    pattern: /power chord|\b[a-g][#b♯♭]?5\b/,
    plan: ({ text, subject, lastCard }) => {
      const stringNumber = /([56])[ -]string/.exec(text)?.[1];
      const lastString = /same/.test(text)
        ? lastCard && getDetail(lastCard, 'root on')?.split(' ')[0]
        : undefined;
      return [
        {
          root: subject.root,
          rootString: stringNumber ? (stringNumber === '5' ? 'fifth' : 'sixth') : lastString,
        },
      ];
    },
  },
  {
    type: 'caged',
    tool: 'show_caged',
    pattern: /caged|\b(?:the|with|in|using) [caged][ -]shape/,
    plan: ({ message, subject, mode }) => [
      { root: subject.root, quality: mode, shape: /\b([CAGED])[ -]shape/.exec(message)?.[1] },
    ],
  },
  {
    type: 'circle_of_fifths',
    tool: 'show_circle_of_fifths',
    pattern:
      /circle|sharps|flats|relative|signature|chords (?:are in|in|go with|fit)|(?:what|which) key|what (?:goes|comes) (?:well )?(?:after|next)|\bthe key\b(?!.*progression)/,
    plan: ({ subject, mode }) => [{ root: subject.root, mode }],
  },
  {
    type: 'scale',
    tool: 'show_scale',
    pattern:
      /scale|pentatonic|\bmode\b|(?<!progression.*)(?:ion|dor|phryg|lyd|aeol|locr)ian|(?:harmonic|melodic|natural) minor|\bsolo|improvis|\bbox\b|use \S+ blues/,
    plan: planScale,
  },
  {
    type: 'progression',
    tool: 'show_progression',
    pattern: new RegExp(
      [
        'progression|\\bjam\\b|blues|play along|something (?:jazz|funk|rock|folk|sad)|\\b[1-7](?:[ ,–-]+[1-7]\\b){2,}',
        ...listProgressions().map(({ title }) => simplifyText(title)),
      ].join('|'),
    ),
    plan: planProgression,
  },
  {
    type: 'note_map',
    tool: 'show_note_map',
    pattern:
      /\b(?:all the|every|find)\b.*\bnotes?\b|note (?:names|map)|\bwhere (?:is|are)\b|notes on the|(?:every|all the) [a-g]\b/,
    plan: ({ namedChords }) => [
      { notes: namedChords.length > 0 ? namedChords.map(({ root }) => root) : 'CDEFGAB'.split('') },
    ],
  },
  { type: 'chord_voicing', tool: 'show_chord', pattern: /\bchords?\b|voicing/, plan: planChords },
];
