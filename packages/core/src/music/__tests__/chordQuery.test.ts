import fc from 'fast-check';

import queryCases from '../../../../../test/cases/chord-queries.json';
import {
  CHORD_QUALITIES,
  getChordName,
  getChordSemitones,
  listVoicings,
  parseChordQuality,
  parseChordQuery,
  searchVoicings,
} from '..';
import { HELD_OUT_CHORDS, HELD_OUT_NON_CHORDS } from './heldOutQueries';

function parseToTuple(query) {
  const chord = parseChordQuery(query);
  return chord && [chord.rootPitchClass, chord.intervals, chord.bassPitchClass];
}

function listFoundNames(search) {
  return [...new Set(searchVoicings(search).voicings.map(({ name }) => name))];
}

describe('parseChordQuery', () => {
  test.each(queryCases)('parses "$query"', (queryCase) => {
    const { expectedRootPitchClass: root, expectedIntervals, expectedBassPitchClass } = queryCase;
    expect(parseToTuple(queryCase.query)).toEqual(
      root === null ? null : [root, expectedIntervals, expectedBassPitchClass],
    );
  });

  test.each(HELD_OUT_CHORDS.map((heldOutCase) => [heldOutCase]))(
    'parses held-out %j',
    ([query, root, intervals, bass = null]) => {
      expect(parseToTuple(query)).toEqual([root, intervals, bass]);
    },
  );

  test.each(['how do I play Bm?', 'Show me a B minor chord', "what's Bm"])(
    'reads the chord in the request "%s"',
    (query) => {
      expect(parseToTuple(query)).toEqual([11, [0, 3, 7], null]);
    },
  );

  test.each(HELD_OUT_NON_CHORDS)('rejects %j', (query) => {
    expect(parseChordQuery(query)).toBeNull();
  });

  test('parses every name that the library displays, under both preferences', () => {
    const chords = new Map(listVoicings().map((voicing) => [voicing.name, voicing]));
    for (const chord of chords.values()) {
      for (const preferFlats of [false, true]) {
        const name = getChordName(chord, { preferFlats });
        expect([name, parseToTuple(name)]).toEqual([
          name,
          [chord.root, getChordSemitones(chord.quality), chord.slashBass],
        ]);
      }
    }
  });

  test('keeps the typed spelling in the display name', () => {
    expect(parseChordQuery('a sharp minor seven over g sharp').name).toBe('A♯m7/G♯');
  });

  test('rejects text past the length limit', () => {
    expect(parseChordQuery(`C${' '.repeat(100)}m`)).toBeNull();
  });
});

describe('parseChordQuality', () => {
  test.each(CHORD_QUALITIES)('parses the id %s', (quality) => {
    expect(parseChordQuality(quality)).toBe(quality);
  });

  test.each([
    ['minor seventh', 'm7'],
    ['half_diminished', 'm7b5'],
    ['power', '5'],
    ['loud', null],
  ])('parses "%s" as %s', (text, expectedQuality) => {
    expect(parseChordQuality(text)).toBe(expectedQuality);
  });
});

describe('searchVoicings', () => {
  test('lists the whole library without a query or filter', () => {
    expect(searchVoicings({ query: ' ' }).voicings).toBe(listVoicings());
  });

  test('lists only the typed chord', () => {
    expect(listFoundNames({ query: 'cm' })).toEqual(['Cm']);
  });

  test('combines the root and quality filters', () => {
    expect(listFoundNames({ root: 2, quality: 'sus4' })).toEqual(['Dsus4']);
  });

  test('takes from the filters only what the text leaves out', () => {
    expect(listFoundNames({ query: 'd', quality: 'sus4' })).toEqual(['Dsus4']);
    expect(listFoundNames({ query: 'sus2', root: 2 })).toEqual(['Dsus2']);
    expect(listFoundNames({ query: 'Am', root: 2, quality: 'sus4' })).toEqual(['Am']);
  });

  test('tells a chord without a shape from text that is no chord', () => {
    expect(searchVoicings({ query: 'C7b9b13' })).toEqual({ status: 'no_shape', name: 'C7♭9♭13' });
    expect(searchVoicings({ query: 'banana' })).toEqual({ status: 'not_a_chord' });
  });

  test('finds a slash chord under an equivalent name', () => {
    expect(listFoundNames({ query: 'Bm7/A' })).toContain('Bm/A');
  });

  test('finds a chord under the quality that adds only an optional tone', () => {
    expect(listFoundNames({ query: 'G7#11' })).toEqual(['G9♯11']);
  });

  test('reports the typed accidental', () => {
    expect(searchVoicings({ query: 'bbm' }).preferFlats).toBe(true);
    expect(searchVoicings({ query: 'a#m' }).preferFlats).toBe(false);
  });

  test.each([
    'Cmaj7',
    'F#m7b5',
    'Dsus4',
    'Cadd9',
    'Gdim7',
    'E7#9',
    'G13',
    'C6/9',
    'D/F#',
    'Am(maj7)',
    'Em7(b5)',
    'f sharp minor',
    'B flat major seven',
    'C sharp half diminished',
    'C over E',
    'G power chord',
    'E suspended fourth',
    'F with a G in the bass',
    'a dominant 7th',
    'B-flat minor',
    'D major chord',
    'E seven sharp nine',
    'Bm11',
    'Faug',
    'C add nine',
  ])('recognizes a chord after each keystroke of "%s"', (query) => {
    const failedPrefixes = query
      .split('')
      .map((_, index) => query.slice(0, index + 1))
      .filter((prefix) => searchVoicings({ query: prefix }).status === 'not_a_chord');
    expect(failedPrefixes).toEqual([]);
  });

  test('never throws and never finds an empty list', () => {
    const tokens = 'C b # m maj 7 9 13 sus add / ( ) - + ° over with a flat 5'.split(' ');
    const chordLikeText = fc.array(fc.constantFrom(' ', ...tokens)).map((parts) => parts.join(''));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), chordLikeText), (query) => {
        const result = searchVoicings({ query });
        return result.status !== 'found' || result.voicings.length > 0;
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
