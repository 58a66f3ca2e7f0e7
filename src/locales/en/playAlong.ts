export const playAlong = {
  title: 'Play-along',
  play: 'Play',
  pause: 'Pause',
  restart: 'Back to bar 1',
  loop: 'Loop',
  guitar: { name: 'Guitar', mute: 'Mute the guitar', unmute: 'Unmute the guitar' },
  click: { name: 'Click', mute: 'Mute the click', unmute: 'Unmute the click' },
  key: 'Key',
  bpm: 'BPM',
  resetTempo: 'Goes back to {{bpm}} BPM',

  currentChord: 'Chord: {{name}}',
  nextChord: 'Next chord: {{name}}',
  next_one: 'Next',
  next_other: 'Next in {{count}} bars',
  end: 'End',
  countIn: 'Count-in',
  getReady: 'Get ready',
  bar: 'Bar {{bar}} of {{barCount}}',
  pausedAtBar: 'Paused at bar {{bar}}',
  chartChord: 'Bar {{bar}}: {{name}}',
  chartHint: 'Pauses and shows this shape',

  focusTitle: 'What to work on',
  focusKey: 'This tip is for the original key, {{key}}.',
  askTutor: 'Ask the tutor about this',
  question:
    'I’m practising “{{title}}” in {{key}} ({{chords}}). Why do these chords work together, and how do I make the changes smooth?',
  solo: 'What to solo with',

  playbackFailed: 'Couldn’t play that. Free up some space, then press play again.',
} as const;
