export const noteMap = {
  notes: 'Notes',
  clear: 'Clear notes',
  emptyTitle: 'Pick a note',
  emptyCaption: 'See every place it lives on the neck',
  setsCaption: 'Or start with a set',
  sets: {
    openStrings: 'The open-string notes',
    naturals: 'All natural notes',
    accidentals: 'All sharps and flats',
  },
  frets: 'Lowest fret on each string',
  question_one: 'How do I remember where {{notes}} is on the neck?',
  question_other: 'How do I remember where {{notes}} are on the neck?',
} as const;
