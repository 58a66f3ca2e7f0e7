import { Key, Note } from 'tonal';

import { diagramSpecSchema, KEY_MODES } from '../../contracts/diagramSpec';
import {
  DIFFICULTIES,
  GENRES,
  getProgression,
  listProgressions,
  parseChordQuery,
  resolveDiagram,
  resolveProgression,
} from '..';
import { ALL_ROOTS, formatFrets, toAscii } from './support';

function listChordNames({ chords }) {
  return chords.map(({ name }) => name).join(' ');
}

function resolveDegrees(root, mode, degrees) {
  return resolveDiagram({
    type: 'progression',
    params: { root, mode, degrees: degrees.split(' ') },
  });
}

describe.each(listProgressions())('$id', (progression) => {
  test('has valid fields and whole bars', () => {
    const resolved = resolveProgression(progression);
    expect(GENRES).toContain(progression.genre);
    expect(DIFFICULTIES).toContain(progression.difficulty);
    expect(progression.key).toMatch(/^[A-G][#b]? (major|minor|dorian|mixolydian)$/);
    expect(progression.soloScale.split(' ')[0]).toBe(progression.key.split(' ')[0]);
    expect(diagramSpecSchema.safeParse(resolved.soloScale).success).toBe(true);
    expect(resolved.totalDuration % resolved.patternDuration).toBe(0);
    expect(toAscii(listChordNames(resolved))).toBe(
      progression.bars.map(({ chord }) => chord).join(' '),
    );
  });

  test('keeps its chords, bass notes and numerals in all 12 keys', () => {
    const original = resolveProgression(progression);
    for (let tonicPitchClass = 0; tonicPitchClass < 12; tonicPitchClass++) {
      const shift = 12 + tonicPitchClass - original.tonicPitchClass;
      const { chords } = resolveProgression(progression, { tonicPitchClass });
      const expectedChords = progression.bars.map(({ chord }, index) => {
        const { rootPitchClass: root, quality, bassPitchClass } = parseChordQuery(chord);
        const bass = bassPitchClass ?? root;
        return [(root + shift) % 12, quality, (bass + shift) % 12, original.chords[index].numeral];
      });
      expect(
        chords.map(({ voicing, numeral }) => [
          voicing.root,
          voicing.quality,
          voicing.bass,
          numeral,
        ]),
      ).toEqual(expectedChords);
      expect(chords.filter(({ name }) => /♯♯|♭♭/.test(name))).toEqual([]);
    }
  });
});

describe('resolveProgression', () => {
  test('spells slash chords and the solo scale for the new key', () => {
    const resolved = resolveProgression(getProgression('postcards-in-the-stairwell'), {
      tonicPitchClass: 3,
    });
    expect(listChordNames(resolved)).toBe('E♭ B♭/D Cm Cm/B♭ A♭maj7 E♭/G Fm7 B♭');
    expect(resolved.soloScale.params).toEqual({ root: 'Eb', scale: 'major' });
  });

  test.each([
    ['rooftop-laundry-day', 'I V vi IV'],
    ['four-steps-down-to-the-plaza', 'i VII VI V'],
    ['overpass-heat-shimmer', 'I ♭VIIadd9 IV I'],
    ['umbrella-left-at-the-bar', 'iiø7 V7♭9 i7 i7'],
  ])('numbers %s as %s', (progressionId, expectedNumerals) => {
    const { chords } = resolveProgression(getProgression(progressionId));
    expect(chords.map(({ numeral }) => numeral).join(' ')).toBe(expectedNumerals);
  });

  test.each([
    ['rooftop-laundry-day', '320003 xx0232 022000 x32010'],
    ['overpass-heat-shimmer', 'xx0232 x32033 320033'],
    ['night-bus-confetti', 'x02210 xx3211 x32010 320003'],
    ['postcards-in-the-stairwell', 'x32010 x20003 x02210 302210 1x221x 032010 xx0211 320003'],
    ['static-on-the-ferry-deck', '244222 x57775 577655 x46654 x24432 x46464'],
    ['brass-key-third-floor', 'x57565 353433 x35453'],
    ['corduroy-elevator', 'x79787 575657'],
    ['tin-roof-tide-table', 'xx7655 xx9777 xxb999'],
    ['apricot-streetlamps', 'x8798x x79787 x5355x x3243x'],
    ['uptown-coat-check', '6x67xx x656xx x868xx x7868x 3x34xx 8x88xx x878xx'],
  ])('voices %s as its lesson describes', (progressionId, expectedShapes) => {
    const { chords } = resolveProgression(getProgression(progressionId));
    const shapes = new Set(chords.map(({ frets }) => formatFrets(frets)));
    expect([...shapes].join(' ')).toBe(expectedShapes);
  });

  test('counts 6/8 in dotted quarters', () => {
    const { chords, totalDuration } = resolveProgression(
      getProgression('salt-on-the-mooring-rope'),
    );
    expect(chords.slice(-3).map(({ offset, duration }) => [offset, duration])).toEqual([
      [12, 1],
      [13, 1],
      [14, 2],
    ]);
    expect(totalDuration).toBe(16);
  });
});

test.each([
  ['G', 'major', 'I V vi IV', 'G D Em C'],
  ['Bb', 'major', 'ii7 V7 Imaj7', 'Cm7 F7 B♭maj7'],
  ['A#', 'major', 'I IV', 'B♭ E♭'],
  ['D', 'major', 'I bVII iv ♭VI', 'D C Gm B♭'],
  ['C', 'major', 'vii° viiø7 #iv°7 Vsus4 iim7 I5', 'Bdim Bm7♭5 F♯dim7 Gsus4 Dm7 C5'],
  ['C', 'major', 'V7/V V/vi', 'D7 E'],
  ['A', 'minor', 'i VII VI V7', 'Am G F E7'],
  ['A', 'minor', 'i bVII bVI bIII', 'Am G F C'],
  ['A', 'minor', 'ii° vii°7 imaj7', 'Bdim G♯dim7 Am(maj7)'],
])('resolves %s %s %s', (root, mode, degrees, expectedNames) => {
  expect(listChordNames(resolveDegrees(root, mode, degrees))).toBe(expectedNames);
});

describe('strum patterns', () => {
  function resolveStrum(params) {
    return resolveDiagram({ type: 'strum', params });
  }

  test('count straight eighths in 4/4', () => {
    const { slots, timeSig } = resolveStrum({ pattern: 'D-DU-UDU' });
    expect(timeSig).toBe('4/4');
    expect(slots.map(({ countLabel }) => countLabel).join('')).toBe('1&2&3&4&');
    expect(slots.filter(({ stroke }) => stroke === 'up').map(({ offset }) => offset)).toEqual([
      1.5, 2.5, 3.5,
    ]);
  });

  test('put a swung off-beat at two thirds', () => {
    const { slots } = resolveStrum({ pattern: 'DUDU', feel: 'swing' });
    expect(slots.map(({ offset }) => Math.round(offset * 3))).toEqual([0, 2, 3, 5]);
  });

  test('give six slots three beats in 3/4 and two in 6/8', () => {
    expect(resolveStrum({ pattern: 'D-DUDU' })).toMatchObject({
      timeSig: '3/4',
      patternDuration: 3,
    });
    const compound = resolveStrum({ pattern: 'D-UD-U', timeSig: '6/8' });
    expect(compound.patternDuration).toBe(2);
    expect(
      compound.slots.filter(({ isOnBeat }) => isOnBeat).map(({ countLabel }) => countLabel),
    ).toEqual(['1', '4']);
  });

  test('fill an unfinished bar with rests', () => {
    expect(resolveStrum({ pattern: 'D-DU-UD' }).strumPattern).toBe('D-DU-UD-');
  });
});

describe('the circle of fifths', () => {
  function resolveCircle(root, mode, options) {
    return resolveDiagram({ type: 'circle_of_fifths', params: { root, mode } }, options);
  }

  test('gives the signature, relative key and chords of a key', () => {
    const circle = resolveCircle('D', 'major');
    expect(circle).toMatchObject({
      selectedIndex: 2,
      signature: ['F♯', 'C♯'],
      relativeKey: { root: 'B', mode: 'minor' },
    });
    expect(listChordNames(circle)).toBe('D Em F♯m G A Bm C♯dim');
    expect(circle.chords.map(({ numeral }) => numeral).join(' ')).toBe('I ii iii IV V vi vii°');
  });

  test('applies the preference only to the key with six accidentals', () => {
    const listKeys = (preferFlats) =>
      resolveCircle('C', 'major', { preferFlats }).keys.map(({ majorName }) => majorName);
    expect(listKeys(false).join(' ')).toBe('C G D A E B F♯ D♭ A♭ E♭ B♭ F');
    expect(listKeys(true).join(' ')).toBe('C G D A E B G♭ D♭ A♭ E♭ B♭ F');
  });

  test.each(ALL_ROOTS)('agrees with tonal on %s', (root) => {
    for (const mode of KEY_MODES) {
      const circle = resolveCircle(root, mode);
      const tonic = toAscii(circle.tonicName);
      const key = mode === 'major' ? Key.majorKey(tonic) : Key.minorKey(tonic);
      const { scale, triads } = mode === 'major' ? key : key.natural;
      const alteredNotes = scale.filter((noteName) => noteName.length > 1);

      expect(Note.chroma(tonic)).toBe(Note.chroma(root));
      expect(circle.accidentalCount).toBe(key.alteration);
      expect(new Set(circle.signature.map(toAscii))).toEqual(new Set(alteredNotes));
      expect(toAscii(listChordNames(circle))).toBe(triads.join(' '));
      expect(circle.keys[circle.selectedIndex][`${mode}Root`]).toBe(tonic);
    }
  });
});
