import fc from 'fast-check';

import sharedCases from '../../../../test/cases/fret-claims.json';
import { removeFretClaims } from '../fretClaims';
import { splitSentences } from '../prose/sentences';

// The sentences below are model-written and model-labelled.
const CLAIMS = {
  'a fret list': [
    'G is 320003.',
    'Use xx0232 for D.',
    'Try (X32010) first.',
    'The grip is 3 5 5 4 3 3.',
    'From low to high it is 1, 3, 3, 2, 1, 1.',
    'Play 8-10-10-9-8-8 for a brighter sound.',
    'It goes x–3–2–0–1–0.',
    'Go with x 3 2 0 1 0.',
    'Play three, five, five, five, three.',
    'It is open, two, two, one, open, open.',
    'Say mute, three, two, zero, one, zero.',
    'The riff is 0-3-5.',
    'The lick goes 5-7-5.',
    'Play 5-7-7 for the power chord.',
    'Use 355xxx.',
    'Use x.3.2.0.1.0 here.',
    'Try 81010988 up high.',
    'Try x10121211x up high.',
    'In this key, try 8-10-10-9-8-8.',
    'The frets are 3, 2 and 1.',
    'Frets: 5, 7, 7',
    'Play ｘ３２０１０.',
  ],
  tab: [
    'B|--5h7p5--|',
    'G|-2-4-|',
    'D ---7---9---',
    'Try 5h7 there.',
    'Then 7b9r7 to finish.',
    'E: 0, A: 2, D: 2.',
    'A: 3',
    'Low E: 5, 8.',
    'Try 12b14 for the bend.',
    'Play 5/7 on the G string.',
  ],
  'a numbered fret': [
    'Go to fret 7.',
    'Go to Fret Twelve.',
    'It lives at the twenty-first fret.',
    'Use a 7th-fret barre.',
    'Start at fret number eight.',
    'Start at fret no. 8.',
    'Start at fret #8.',
    'It is marked 8fr.',
    'Barre fret VII.',
    'Barre at VII.',
    'Pon el dedo en el traste 3.',
    'The root is two frets up from the open G string.',
    'Try the fret with the double dot, number 12.',
    'Stay between frets 7 and 10.',
    'Cover frets seven through ten.',
    'Use the 7th and 9th frets.',
    'Stay within the first three frets.',
    'It sits three frets from the nut.',
    'Play it in seventh position.',
    'The octave is at the 12th fret.',
    'The starting fret is 8.',
    'Go to fret **9**.',
    'Fret 3, string 5.',
    'It has startingFret 8.',
  ],
  'a capo position': [
    'Put a capo on 2.',
    'Capo two gets you there.',
    'Use capo 3 and play G shapes.',
    'Put the capo on the second fret.',
    'Capo at the fourth and play C.',
  ],
  'a fret without the word': [
    'Put your pinky on 8.',
    'Your ring finger goes on the seventh.',
    'Play 7 on the A string.',
    'Play seven on the D string, then strum.',
    'Low E string at 3, then move on.',
    'A string 3, D string 2, B string 1.',
    'Hammer on from 5 to 7.',
    'Pull off from eight to five.',
    'Slide up to the ninth.',
    'Barre at 8.',
    'Move to the 10th.',
    'You can find it again around the twelfth.',
    'Play the shape with its root on the eighth.',
    'Your hand should cover 5 to 8.',
    'Play the open A, then 2, then 3.',
    'Barre the seventh and strum.',
    'Now move the shape up to 10.',
    'The root is at 8 on the sixth string.',
    'Play the tenth on the B string.',
    'Index on one, middle on two.',
    'Put your index on 3 on the A string and strum.',
    'It starts at eight.',
    'Put the root on 7.',
    'The C at 8 is brighter.',
    'Hold down 2 on both the A and D.',
    'Shift everything to the seventh.',
    'Play one on the B string.',
    'Bend the G string at 7 a whole step.',
    'Touch the string lightly over the twelfth.',
    'The root sits on the 3rd of the A string.',
    'Start the lick on 5 and end on 8.',
  ],
};

const HONEST_SENTENCES = [
  'A major chord is the 1, 3 and 5 of the scale.',
  'A ninth chord stacks 1-3-5-7-9.',
  'Jazz leans on the 2-5-1.',
  'Try a two five one in C.',
  'The progression is 1-1-4-5.',
  'The turnaround goes 1-6-2-5.',
  'A 1-4-5 in G is G, C and D.',
  'The major scale formula is 2-2-1-2-2-2-1.',
  'The minor pentatonic is 1, ♭3, 4, 5 and ♭7.',
  'Major pentatonic uses 1, 2, 3, 5 and 6.',
  'Count 1, 2, 3, 4 out loud.',
  'In 6/8, count 1-2-3-4-5-6.',
  'Count one and two and three and four and.',
  'Accent beats 2 and 4.',
  'Mute the strings on 2 and 4.',
  'Hit the bass string on one and strum on two.',
  'Group the eighths as 3-3-2.',
  'A waltz is in 3/4.',
  'Set the metronome to 60, then 70, then 80.',
  'Start at 60 BPM.',
  'Practise for 5 to 10 minutes.',
  'Hold it for 1.5 seconds.',
  'Repeat the slide 3 or 4 times.',
  'A whole step is two frets.',
  'Move the same shape up two frets to get A.',
  'Use one finger per fret.',
  'Move one fret at a time.',
  'Fret one note at a time.',
  'It is a four-fret stretch.',
  'Most guitars have 22 frets.',
  'Press just behind the fret.',
  'The root is on the sixth string.',
  'Strum from the 5th string down.',
  'Use strings 1, 2 and 3.',
  'Play only the top three strings.',
  'Skip the fifth and sixth strings.',
  'The root is on the A string and the fifth on the D string.',
  'Your pinky adds the seventh.',
  'Slide from the minor third to the major third.',
  'Place your index finger first.',
  'Your fingers will feel slow at first.',
  'Let the open strings ring.',
  'Tune the open A string to 110 Hz.',
  'This one needs only two fingers.',
  'Use fingers 1, 2 and 3.',
  'Pick the strings one by one.',
  'Pick the strings one at a time.',
  'One of the strings may buzz.',
  'The barre is the hard one.',
  'This one on the A string sounds brighter.',
  'Box 1 is the one to learn first.',
  'Position 2 sits just above it on the neck.',
  'The second position links to the third.',
  'There are five positions along the neck.',
  'E7♯9, Cadd9, Dsus4 and C6/9 are all worth knowing.',
  'A 7b9 chord pulls hard to the tonic.',
  'Play A7, D7 and E7.',
  'The strings are E2, A2, D3, G3, B3 and E4.',
  'Resolve the 5 to the 1.',
  'Land on the 9th.',
  'Rest for seven bars and come in on the eighth.',
  'Number the strings from 1 to 6.',
  'Play the open A, then the D chord.',
  'A 12-string guitar doubles each string.',
  'Try 10-46 strings, or a 0.73 mm pick.',
  'That sound took off in 1965.',
  'Try D-DU-UDU.',
  'The I-V-vi-IV is everywhere.',
  'E major has four sharps.',
  'There are two roots, one on the sixth string and one on the fourth.',
  'Barre chords take a week or two.',
  'Play for thirty seconds, then rest your fingers for ten.',
  'Try the first one on the B string.',
  'The picking pattern is 6-4-3-2 with your thumb on the bass string.',
  'Ready? 1, 2, 3, 4!',
];

describe('removeFretClaims', () => {
  it.each(sharedCases)('handles "$sentence"', ({ sentence, allowedFrets, expectedKept }) => {
    expect(removeFretClaims(sentence, allowedFrets)).toBe(expectedKept ? sentence : '');
  });

  it.each(Object.entries(CLAIMS))('removes each sentence with %s', (_, sentences) => {
    expect(sentences.filter((sentence) => removeFretClaims(sentence, []) !== '')).toEqual([]);
  });

  it('keeps theory, counts, distances and advice', () => {
    const isRemoved = (sentence) => removeFretClaims(sentence, []) !== sentence;
    expect(HONEST_SENTENCES.filter(isRemoved)).toEqual([]);
  });

  it.each([
    'It starts at fret 3.',
    'Barre across the third fret and let it ring.',
    'One sits at the 3rd fret and the other at the 8th fret.',
    'They start at frets three and eight.',
    'The first card starts at fret 3 and the second at fret 8.',
    'The second one is in eighth position.',
  ])('keeps the starting frets of the cards in "%s"', (sentence) => {
    expect(removeFretClaims(sentence, [3, 8])).toBe(sentence);
  });

  it.each([
    'It starts at fret 4.',
    'It starts at the third fret and reaches the fifth.',
    'It covers frets 3-8.',
    'Barre the third fret with your index.',
    'The root is at fret 3 on the low E.',
    'Play the third fret of the A.',
    'Put a capo at the third fret.',
  ])('removes "%s", which says more than a starting fret', (sentence) => {
    expect(removeFretClaims(sentence, [3, 8])).toBe('');
  });

  it('keeps the sentences around a claim, and their line breaks', () => {
    const reply = 'C is bright. Play x32010! Strum slowly.\ne|--0--|\nB|--1--|\nListen well.';
    expect(removeFretClaims(reply, [])).toBe('C is bright. Strum slowly.\nListen well.');
  });

  it('does not end a sentence at an abbreviation or a decimal point', () => {
    const reply = 'Go higher, e.g. to fret 9, for 1.5 bars. Then rest on A. Done.';
    expect(removeFretClaims(reply, [])).toBe('Then rest on A. Done.');
  });

  it('removes any six frets, whatever separates them', () => {
    const frets = fc.array(fc.oneof(fc.constant('x'), fc.nat(15)), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(frets, fc.constantFrom('', '-', ' ', ', '), (symbols, separator) => {
        fc.pre(symbols.filter((symbol) => symbol !== 'x').length >= 2);
        return removeFretClaims(`Play ${symbols.join(separator)} now.`, [3, 5]) === '';
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('judges each sentence of a reply on its own', () => {
    const claims = Object.values(CLAIMS)
      .flat()
      .filter((sentence) => sentence.endsWith('.'));
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...claims, ...HONEST_SENTENCES)), (sentences) => {
        const expectedText = sentences.filter((sentence) => !claims.includes(sentence)).join(' ');
        expect(removeFretClaims(sentences.join(' '), [])).toBe(expectedText);
      }),
      { seed: 1 },
    );
  });
});

it('splitSentences loses no character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aB1 .!?\n")'.split(''), 'e.g.', 'no.') });
  fc.assert(
    fc.property(text, (value) => splitSentences(value).join('') === value),
    { seed: 1 },
  );
});
