import {
  CAGED_SHAPES,
  getNotePitchClass,
  selectVoicings,
  type ChordQuality,
  type DiagramSpec,
  type Message,
} from '@fretside/core';

export interface SampleTurn {
  question: string;
  answer: string;
  diagrams: DiagramSpec[];
  inputMode?: Message['inputMode'];
}

function listChordCards(root: string, quality: ChordQuality, firstIndex = 0, count = 1) {
  return selectVoicings({ root: getNotePitchClass(root), quality, count: firstIndex + count })
    .slice(firstIndex)
    .map(({ id }): DiagramSpec => ({ type: 'chord_voicing', params: { voicingId: id } }));
}

export const SAMPLE_MEMORY_FACTS = [
  'Has played for about a year, self-taught',
  'Is working on barre chords',
  'Likes blues and folk',
];

/** Returns conversations that together show all nine card types, newest first. */
export function listSampleConversations(): SampleTurn[][] {
  return [
    [
      {
        question: 'How do I get from G to C without stopping?',
        answer:
          'Let your strumming hand keep going, even if the chord arrives late. Move all your fingers together, as one shape. Try four slow strums on each at 60 BPM.',
        diagrams: [...listChordCards('G', 'major'), ...listChordCards('C', 'major')],
      },
      {
        question: 'Where else can I play C?',
        answer:
          'Here are two more ways to play C. The notes are still C, E and G, only stacked higher. Strum each one and listen to how the colour changes.',
        diagrams: listChordCards('C', 'major', 1, 2),
        inputMode: 'voice',
      },
    ],
    [
      {
        question: 'What can I solo with over a blues in A?',
        answer:
          'Start with A minor pentatonic, which fits all three chords. This box starts at the fifth fret. Play three notes, leave a gap, then answer them.',
        diagrams: [
          { type: 'scale', params: { root: 'A', scale: 'minor_pentatonic', position: 1 } },
        ],
        inputMode: 'voice',
      },
      {
        question: 'Give me something to play it over',
        answer:
          'Here is a blues in A on A7, D7 and E7. Loop it and land on A whenever the first chord comes back.',
        diagrams: [{ type: 'progression', params: { progressionId: 'loose-change-at-the-depot' } }],
      },
      {
        question: 'Where are all the A notes?',
        answer:
          'Here is every A on the neck. They are your safe landing spots, so find one on each string and say its name aloud.',
        diagrams: [{ type: 'note_map', params: { notes: ['A'] } }],
      },
    ],
    [
      {
        question: 'My strumming sounds stiff. What should I try?',
        answer:
          'Try D-DU-UDU. Keep your hand swinging the whole time and simply miss the strings on the gaps. Start on muted strings at 70 BPM.',
        diagrams: [{ type: 'strum', params: { pattern: 'D-DU-UDU' } }],
      },
    ],
    [
      {
        question: 'How does CAGED work for D?',
        answer:
          'Each open shape can move up the neck and become D. These two share a root, so they make a good first pair. Switch between them slowly.',
        diagrams: CAGED_SHAPES.slice(0, 2).map((shape) => ({
          type: 'caged',
          params: { root: 'D', quality: 'major', shape },
        })),
      },
      {
        question: 'Is there something smaller?',
        answer:
          'Yes, a triad needs only D, F♯ and A. It cuts through nicely when someone else is strumming. Let the three notes ring together.',
        diagrams: [
          {
            type: 'triad',
            params: { root: 'D', quality: 'major', stringSet: 'GBE', inversion: 'root' },
          },
        ],
      },
    ],
    [
      {
        question: 'Which chords are in the key of E minor?',
        answer:
          'E minor shares its one sharp, F♯, with G major, so they share their chords too. Play Em, C, G and D to hear the key.',
        diagrams: [{ type: 'circle_of_fifths', params: { root: 'E', mode: 'minor' } }],
      },
      {
        question: 'Show me G as a power chord',
        answer:
          'G5 is only G and D, the root and the fifth. Try steady downstrokes with a little palm muting.',
        diagrams: [{ type: 'power_chord', params: { root: 'G', rootString: 'sixth' } }],
        inputMode: 'voice',
      },
    ],
  ];
}
