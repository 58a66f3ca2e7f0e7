export const microphone = {
  deniedTitle: 'Microphone is off',
  reasons: {
    tuner:
      'The tuner needs the microphone to hear your strings. The sound never leaves your phone. Turn it on for Fretside in Settings.',
    voice:
      'Your tutor needs the microphone to hear your questions. Turn it on for Fretside in Settings.',
  },
  openSettings: 'Open Settings',
  settingsFailed: 'Couldn’t open Settings. Open it from your home screen and look for Fretside.',
} as const;
