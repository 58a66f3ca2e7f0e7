export const circle = {
  hint: 'Tap any key',
  signature: 'Key signature',
  relativeKeys: { major: 'Relative major', minor: 'Relative minor' },
  chords: 'Chords in this key',
  question: 'Tell me about the key of {{key}}',
} as const;
