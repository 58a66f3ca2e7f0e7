import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Chord, Note } from 'tonal';

import { listFingeringFaults, listNoteFaults } from '../../../../../scripts/voicings/audit';
import { buildChordRecords } from '../../../../../scripts/voicings/buildChordRecords';
import { listDatabaseVoicings } from '../../../../../scripts/voicings/sources';
import databaseFaults from '../../../../../test/cases/chords-db-faults.json';
import {
  CHORD_QUALITIES,
  getChordSemitones,
  getNeckRegion,
  getVoicing,
  listChordVoicings,
  listSoundingMidis,
  listVoicings,
  parseChordQuery,
  searchVoicings,
  selectVoicings,
} from '..';
import voicingData from '../data/voicings.json';
import { formatFrets, listNotePitchClasses } from './support';

const C_MAJOR = { root: 0, quality: 'major' };

function listShapes(query) {
  return searchVoicings({ query }).voicings.map(({ frets }) => formatFrets(frets));
}

function listFaults(voicing) {
  return [...listNoteFaults(voicing), ...listFingeringFaults(voicing)];
}

describe('the voicing library', () => {
  test('has at least 2,000 voicings with distinct ids', () => {
    const ids = listVoicings().map(({ id }) => id);
    expect(ids.length).toBeGreaterThanOrEqual(2000);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('has right notes and a possible fingering in every voicing', () => {
    expect(listVoicings().filter((voicing) => listFaults(voicing).length > 0)).toEqual([]);
  });

  test('audits out every known fault of the database', () => {
    const rejectedFrets = listDatabaseVoicings()
      .filter((voicing) => listFaults(voicing).length > 0)
      .map(({ frets }) => frets.join());
    expect(databaseFaults.filter(({ frets }) => !rejectedFrets.includes(frets.join()))).toEqual([]);
  });

  test('defines its qualities as tonal does, where tonal has them', () => {
    // tonal leaves the third out of an 11 chord, and gives maj7#11 a ninth.
    const comparedQualities = CHORD_QUALITIES.filter(
      (quality) => !['11', 'maj7#11', 'b5'].includes(quality) && !Chord.get(['C', quality]).empty,
    );
    expect(comparedQualities.length).toBeGreaterThan(30);
    for (const quality of comparedQualities) {
      const expectedSemitones = listNotePitchClasses(Chord.get(['C', quality]).notes);
      expect([quality, getChordSemitones(quality)]).toEqual([quality, expectedSemitones]);
    }
  });

  test('has every quality on all 12 roots, with the root in the bass first', () => {
    const failedChords = CHORD_QUALITIES.flatMap((quality) =>
      Array.from({ length: 12 }, (_, root) => ({ root, quality, slashBass: null })),
    ).filter((chord) => listChordVoicings(chord)[0]?.bass !== chord.root);
    expect(failedChords).toEqual([]);
  });

  test.each(
    `C x32010,G 320003,D xx0232,A x02220,E 022100,F xx3211,B x24442,Bb x13331,Am x02210,Bm x24432,
    Cm x35543,C#m x46654,F#m 244222,Gm 355333,Cmaj7 x32000,Bmaj7 x24342,Ab7 464544,Bm7 x24232,
    Cm7 x35343,D/F# 2x0232,Cadd9 x32033,E5 022xxx,G5 355xxx`
      .split(',')
      .map((entry) => entry.trim().split(' ')),
  )('shows %s as %s first', (query, expectedShape) => {
    expect(listShapes(query)[0]).toBe(expectedShape);
  });

  test.each([
    ['C', 'x35553'],
    ['G', '320033'],
    ['F', '133211'],
    ['Em7', '022033'],
    ['Bm7', 'x20202'],
  ])('has the everyday %s %s', (query, expectedShape) => {
    expect(listShapes(query)).toContain(expectedShape);
  });

  test('describes a barre chord', () => {
    expect(getVoicing('C_x-3-5-5-5-3')).toEqual({
      id: 'C_x-3-5-5-5-3',
      name: 'C',
      root: 0,
      quality: 'major',
      bass: 0,
      slashBass: null,
      frets: [-1, 3, 5, 5, 5, 3],
      fingers: [0, 1, 2, 3, 4, 1],
      baseFret: 3,
      barres: [{ fret: 3, finger: 1, fromStringIndex: 1, toStringIndex: 5 }],
      difficulty: 'intermediate',
      cagedShape: 'A',
      tags: ['movable', 'barre'],
    });
  });

  test('is the current output of its generator', () => {
    expect(voicingData).toEqual(buildChordRecords());
  });
});

describe('voicing ids', () => {
  // Conversations store these ids. Add lines to the file; never change or remove one.
  const pinnedIds = readFileSync(path.join(__dirname, 'pinnedVoicingIds.txt'), 'utf8')
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [symbol, ...shapes] = line.split(' ');
      return shapes.map((shape) => `${symbol}_${shape}`);
    });

  test('are all pinned, and none is lost', () => {
    const ids = new Set(listVoicings().map(({ id }) => id));
    expect(pinnedIds.filter((id) => !ids.has(id))).toEqual([]);
    expect(new Set(pinnedIds).size).toBe(ids.size);
  });

  test('resolve to the chord and the frets that they spell', () => {
    const changedIds = pinnedIds.filter((id) => {
      const [symbol, shape] = id.split('_');
      const chord = parseChordQuery(symbol);
      const { root, quality, slashBass, frets } = getVoicing(id);
      return (
        root !== chord.rootPitchClass ||
        quality !== chord.quality ||
        slashBass !== chord.bassPitchClass ||
        frets.join('-') !== shape.replace(/x/g, '-1')
      );
    });
    expect(changedIds).toEqual([]);
  });

  test.each(['', 'C', 'C_x-9-9-9-9-9', 'H_x-3-2-0-1-0'])('give null for "%s"', (voicingId) => {
    expect(getVoicing(voicingId)).toBeNull();
  });
});

describe('selectVoicings', () => {
  function selectShapes(request) {
    return selectVoicings(request).map(({ frets }) => formatFrets(frets));
  }

  test('gives other positions for the shapes that were shown', () => {
    expect(selectShapes({ ...C_MAJOR, count: 2, excludedIds: ['C_x-3-2-0-1-0'] })).toEqual([
      'x35553',
      '8aa988',
    ]);
  });

  test('skips a variant of a shown shape while other positions remain', () => {
    const request = { root: 7, quality: 'major', count: 1, excludedIds: ['G_3-2-0-0-0-3'] };
    expect(selectShapes(request)).toEqual(['355433']);
  });

  test('prefers the requested region', () => {
    const [voicing] = selectVoicings({ root: 9, quality: 'minor', region: 'high', count: 1 });
    expect(getNeckRegion(voicing)).toBe('high');
  });

  test('falls back to the nearest region', () => {
    expect(selectShapes({ root: 10, quality: 'minor', region: 'open', count: 1 })).toEqual([
      'x13321',
    ]);
  });

  test('prefers the requested difficulty and barre', () => {
    expect(selectShapes({ root: 11, quality: 'm7', difficulty: 'beginner', count: 1 })).toEqual([
      'x20202',
    ]);
    expect(selectShapes({ root: 5, quality: 'major', hasBarre: true, count: 1 })).toEqual([
      '133211',
    ]);
  });

  function selectFirstShape(name, preferences) {
    const { rootPitchClass: root, quality } = parseChordQuery(name);
    return selectShapes({ root, quality, count: 1, ...preferences })[0];
  }

  test.each([
    ['C', 'x32010'],
    ['G', '320003'],
    ['F', 'xx3211'],
    ['B', 'xx4442'],
    ['Bb', 'xx3331'],
    ['Bm', 'xx4432'],
    ['Cm', 'xx5543'],
    ['C#m', 'xx6654'],
    ['F#m', 'xx4222'],
    ['Gm', 'xx5333'],
  ])('gives a beginner %s as %s', (name, expectedShape) => {
    expect(selectFirstShape(name, { difficulty: 'beginner' })).toBe(expectedShape);
  });

  test.each([
    ['F', 'xx321x'],
    ['Bm', 'xx4432'],
    ['F#m', 'xx422x'],
  ])('gives %s without a barre as %s', (name, expectedShape) => {
    expect(selectFirstShape(name, { hasBarre: false })).toBe(expectedShape);
  });

  test.each([
    ['E', 'x79997'],
    ['Bm', '799777'],
    ['Fm', 'x8aa98'],
  ])('gives %s high on the neck as the standard shape %s', (name, expectedShape) => {
    expect(selectFirstShape(name, { region: 'high' })).toBe(expectedShape);
  });

  test('gives the top strings of a shown barre chord as its easier version', () => {
    const preferences = { difficulty: 'beginner', excludedIds: ['C#m_x-4-6-6-5-4'] };
    expect(selectFirstShape('C#m', preferences)).toBe('xx6654');
  });

  test('gives a beginner no barre over more than three strings for any common chord', () => {
    const voicings = ['major', 'minor', '7', 'm7', 'maj7'].flatMap((quality) =>
      Array.from({ length: 12 }, (_, root) =>
        selectVoicings({ root, quality, difficulty: 'beginner', count: 1 }),
      ).flat(),
    );
    const isWide = ({ fromStringIndex, toStringIndex }) => toStringIndex - fromStringIndex >= 3;
    expect(voicings.filter(({ barres }) => barres.some(isWide)).map(({ id }) => id)).toEqual([]);
  });

  test.each([0, 4, 7])('puts pitch class %i in the bass', (bass) => {
    const basses = selectVoicings({ ...C_MAJOR, bass, count: 3 }).map(({ frets }) =>
      Note.chroma(Note.fromMidi(Math.min(...listSoundingMidis(frets)))),
    );
    expect(basses).toEqual([bass, bass, bass]);
  });

  test('gives nothing for a chord without a shape', () => {
    expect(selectVoicings({ root: 0, quality: '13', bass: 1, count: 2 })).toEqual([]);
  });
});
