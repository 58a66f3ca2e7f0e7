import type { PlannedCall } from './questionParser';

/** A question that names no chord or key, with fixed cards and a fixed answer. */
export interface Topic {
  pattern: RegExp;
  calls: PlannedCall[];
  answer: string;
}

export function planNoCard(reason: string): PlannedCall[] {
  return [{ name: 'answer_without_card', toolArguments: { reason } }];
}

function planChords(...chords: Record<string, unknown>[]): PlannedCall[] {
  return chords.map((toolArguments) => ({ name: 'show_chord', toolArguments }));
}

/** These apply even if the question names a chord. Patterns read the output of `simplifyText`. */
export const PRIORITY_TOPICS: Topic[] = [
  {
    pattern: /fingertips?\b.*\b(?:sore|tender)|(?:sore|tender) finger|callus/,
    calls: planNoCard('pain'),
    answer:
      'Tender fingertips are normal for the first few weeks. Play in short sessions, and stop if you feel sharp pain or numbness or the skin breaks.',
  },
  {
    pattern: /\b(?:pain\w*|hurts?|hurting|aches?|aching|sore|numb(?:ness)?|tingl\w+)\b/,
    calls: planNoCard('pain'),
    answer:
      'Stop playing for now and rest. Pain is never something to push through. If it lasts or comes back, see a doctor or physiotherapist.',
  },
  {
    pattern: /\b(?:did|does|do) (?:that|it|this|i|my)\b.*\bsound\b|\b(?:can|did) you hear\b/,
    calls: planNoCard('off_topic'),
    answer:
      "I only get your words, so I can't hear the guitar. To check a chord, pick each string on its own and listen for any that buzz.",
  },
  {
    pattern: /\b(?:lyrics|tabs?)\b/,
    calls: planNoCard('off_topic'),
    answer:
      "I don't give lyrics or tab. Tell me the song's key or its chords, and I'll show you the shapes and a scale that fits.",
  },
];

export const TOPICS: Topic[] = [
  {
    pattern: /major (?:and|or|vs|versus) minor|minor (?:and|or|vs|versus) major/,
    calls: planChords({ root: 'A' }, { root: 'A', quality: 'minor' }),
    answer:
      'Only the third changes: lower it a semitone and bright major turns to darker minor. Swap between A and Am and listen to that one note move.',
  },
  {
    pattern: /\bbarre? chords?\b/,
    calls: planChords({ root: 'A', hasBarre: true }),
    answer:
      'In a barre chord your index finger lies flat across the strings, so the shape can move anywhere. Start with this A, where the strings are easier to press than at the nut.',
  },
  {
    pattern: /\bsus(?:pended)?\b/,
    calls: planChords({ root: 'D', quality: 'sus4' }, { root: 'D', quality: 'sus2' }),
    answer:
      'A sus chord swaps the third for the note above or below it, so it sounds unfinished. Play each of these, then let it settle on D.',
  },
  {
    pattern: /\b(?:what|explain)\b.*\binversions?\b/,
    calls: [{ name: 'show_triad', toolArguments: { root: 'C' } }],
    answer:
      'An inversion is the same chord with a different note in the bass. All three of these are C, so play them in turn and follow the lowest note.',
  },
  {
    pattern: /\b(?:what|explain)\b.*\bmodes?\b/,
    calls: [{ name: 'show_scale', toolArguments: { root: 'D', scale: 'dorian' } }],
    answer:
      'A mode is a scale heard from a different home note. D Dorian has the notes of C major, so play it over Dm and end each phrase on D.',
  },
  {
    pattern: /\b(?:where (?:do|should) i|how (?:do i|to)) (?:start|begin)|learn 1\b|1 chords/,
    calls: planChords({ root: 'E', quality: 'minor' }, { root: 'A', quality: 'minor' }),
    answer:
      'Start with Em and Am, which sit close together and sound good as a pair. Strum each four times, slowly, and keep going through the change.',
  },
  {
    pattern: /finger ?(?:pick|style)|arpeggio/,
    calls: planChords({ root: 'A', quality: 'minor' }),
    answer:
      'Hold Am and play its notes one at a time: thumb on the bass, then index, middle and ring. Keep it slow and let every note ring into the next.',
  },
  {
    pattern: /hammer|pull[ -]?off/,
    calls: planChords({ root: 'D', quality: 'sus2' }, { root: 'D' }),
    answer:
      'A hammer-on sounds a note with a firm tap of the fingertip, and a pull-off flicks it away again. Strum Dsus2, then tap the finger down that turns it into D.',
  },
  {
    pattern: /\btun(?:e|er|ing)\b/,
    calls: planNoCard('gear'),
    answer:
      'From thickest to thinnest the strings are E, A, D, G, B and E. Open the Tuner in Tools, play one string at a time, and tune up to the note from below.',
  },
  {
    pattern: /\bpracti[sc](?:e|ing)\b(?!.*(?:chord|scale|strum|triad|progression))/,
    calls: planNoCard('gear'),
    answer:
      'Tune up, spend five minutes on your slowest chord change, and finish with something you enjoy. Tell me which change it is and we will start there.',
  },
  {
    pattern: /\b(?:buy|amp|pedals?|pickups?|restring|gauge|capo|posture)\b/,
    calls: planNoCard('gear'),
    answer:
      'With gear, comfort matters most, so go with whatever makes you want to play. If you can, try it in a shop with a chord change you know well.',
  },
  {
    pattern: /^(?:hi|hello|hey|thanks|thank you|ok(?:ay)?|great|cool)\b(?: \w+)?\W*$/,
    calls: planNoCard('off_topic'),
    answer: "I'm here whenever you need me. Which chord, scale or rhythm shall we work on?",
  },
];
