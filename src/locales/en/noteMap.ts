export const noteMap = {
  notes: 'Notes',
  clear: 'Clear notes',
  emptyTitle: 'Pick a note',
  emptyCaption: 'See every place it lives on the neck',
  frets: 'Lowest fret on each string',
  question_one: 'How do I remember where {{notes}} is on the neck?',
  question_other: 'How do I remember where {{notes}} are on the neck?',
} as const;
