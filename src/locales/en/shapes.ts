export const shapes = {
  family: 'Kind of shape',
  families: { caged: 'CAGED', power_chord: 'Power', triad: 'Triads' },
  type: 'Type',
  qualities: { major: 'Major', minor: 'Minor', diminished: 'Dim', augmented: 'Aug' },
  strings: 'Strings',
  choices: { caged: 'Shape', power_chord: 'Root on the', triad: 'Inversion' },
  inversions: { root: 'Root', first: '1st', second: '2nd' },
  tips: {
    caged:
      'Five open shapes, moved up the neck, all give {{name}}. Each shares notes with the next.',
    power_chord: 'Just root and fifth, so it fits major and minor. Mute the other strings.',
    triad: 'The same three notes in each shape. The inversion says which one is lowest.',
  },
  questions: {
    caged: 'How do I use the CAGED {{shape}} shape for {{name}}?',
    power_chord: 'How do I use the {{name}} power chord?',
    triad: 'How do I use {{name}} triads?',
  },
} as const;
