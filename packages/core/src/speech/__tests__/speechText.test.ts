import { toSpeechText } from '../speechText';

const CASES = {
  'chord symbols': [
    ['F♯m7', 'F sharp minor seven'],
    ['F#m7', 'F sharp minor seven'],
    ['Try Am, then Em.', 'Try A minor, then E minor.'],
    ['Bbmaj7', 'B flat major seven'],
    ['CM7 or CΔ7', 'C major seven or C major seven'],
    ['Bm7♭5', 'B minor seven flat five'],
    ['Bø7', 'B half diminished seven'],
    ['E7#9', 'E seven sharp nine'],
    ['E7(♯9)', 'E seven sharp nine'],
    ['Ab7b9', 'A flat seven flat nine'],
    ['Dsus4 and Cadd9', 'D sus four and C add nine'],
    ['G13', 'G thirteen'],
    ['C6/9', 'C six nine'],
    ['Cm(maj7)', 'C minor major seven'],
    ['C♯dim7, B° and G+', 'C sharp diminished seven, B diminished and G augmented'],
    ['G5', 'G five'],
    ['C-7 and Eo7', 'C minor seven and E diminished seven'],
    ['the A7/D7 change', 'the A seven to D seven change'],
    ['(Am7)', '(A minor seven)'],
    ['C-G-Am-F', 'C, G, A minor, F'],
    ['G → C', 'G to C'],
    ['A maj7 chord or a m7♭5', 'A major seven chord or a minor seven flat five'],
    ['Am is sad.', 'A minor is sad.'],
  ],
  'slash chords': [
    ['D/F♯', 'D slash F sharp'],
    ['Am7/G', 'A minor seven slash G'],
    ['C/Bb', 'C slash B flat'],
  ],
  accidentals: [
    ['E♭ major has B♭, E♭ and A♭.', 'E flat major has B flat, E flat and A flat.'],
    ['F♮ and F##', 'F natural and F double sharp'],
    ['the ♭3 and the #4', 'the flat three and the sharp four'],
    ['the b7th', 'the flat 7th'],
    ['1-♭3-5', 'one flat three five'],
    ['a ♯ raises a note', 'a sharp raises a note'],
  ],
  'Roman numerals': [
    ['I-V-vi-IV', 'one five six four'],
    ['a ii–V–I in C', 'a two five one in C'],
    ['ii7 - V7 - Imaj7', 'two seven five seven one major seven'],
    ['i-♭VII-♭VI', 'one flat seven flat six'],
    ['Use I, IV and V.', 'Use one, four and five.'],
    ['Go from V to I.', 'Go from five to one.'],
    ['I like the I chord.', 'I like the one chord.'],
    ['After the V, I like to pause.', 'After the five, I like to pause.'],
    ['On the IV I would slow down.', 'On the four I would slow down.'],
    ['the vii° chord', 'the seven diminished chord'],
    ['V/V', 'five of five'],
  ],
  rhythm: [
    ['in 4/4, 3/4 or 6/8', 'in four four, three four or six eight'],
    ['12/8 time', 'twelve eight time'],
    ['a 1/2 step', 'a half step'],
    ['Try D-DU-UDU.', 'Try down, down up, up down up.'],
    ['D DU UDU', 'down, down up, up down up'],
    ['D-D-D-D- first', 'down, down, down, down first'],
    ['Play -U-U-U-U here', 'Play up, up, up, up here'],
    ['On D, DUDU works', 'On D, down up down up works'],
    ['at 80bpm', 'at 80 beats per minute'],
    ['1 & 2 &', '1 and 2 and'],
  ],
  'other notation': [
    ['a 2-5-1', 'a two five one'],
    ['R-♭3-5', 'one flat three five'],
    ['G | Em | C', 'G, E minor, C'],
    ['at 60–80 BPM', 'at 60 to 80 beats per minute'],
    ['A is 440 Hz', 'A is 440 hertz'],
    ['the major/minor sound', 'the major or minor sound'],
    ['W-W-H', 'whole, whole, half'],
    ['CAGED in DADGAD', 'caged in dad gad'],
    ['First this\nThen that', 'First this. Then that'],
  ],
};

describe.each(Object.entries(CASES))('toSpeechText on %s', (_, cases) => {
  it.each(cases)('says "%s" as "%s"', (text, expectedSpeech) => {
    expect(toSpeechText(text)).toBe(expectedSpeech);
  });
});

it.each([
  'A good habit is to tune first.',
  "I think I can, and I'm sure I'll like it.",
  'Am I too fast? So am I.',
  'Add a Bad, Dim, Fab Cab. Be calm. Do go on.',
  'Play with vim for 5-10 minutes.',
  'The 12-bar blues in D uses D, G and A.',
  'So do I.',
  `C${'1'.repeat(60)}z`,
])('toSpeechText leaves "%s" as it is', (text) => {
  expect(toSpeechText(text)).toBe(text);
});
