export const shapes = {
  family: 'Kind of shape',
  families: { caged: 'CAGED', power_chord: 'Power', triad: 'Triads' },
  type: 'Type',
  qualities: { major: 'Major', minor: 'Minor', diminished: 'Dim', augmented: 'Aug' },
  strings: 'Strings',
  choices: { caged: 'Five shapes, one chord', power_chord: 'Root on the', triad: 'Inversion' },
  inversions: { root: 'Root', first: '1st', second: '2nd' },
  questions: {
    caged: 'How do I use the CAGED {{shape}} shape for {{name}}?',
    power_chord: 'How do I use the {{name}} power chord?',
    triad: 'How do I use {{name}} triads?',
  },
} as const;
