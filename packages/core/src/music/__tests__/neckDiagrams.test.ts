import fc from 'fast-check';
import { Chord, Note, Scale } from 'tonal';

import { listFingeringFaults } from '../../../../../scripts/voicings/audit';
import {
  CAGED_SHAPES,
  KEY_MODES,
  POWER_CHORD_STRINGS,
  SCALE_IDS,
  TRIAD_INVERSIONS,
  TRIAD_QUALITIES,
  TRIAD_STRING_SETS,
} from '../../contracts/diagramSpec';
import { listVoicings, resolveDiagram, tryResolveDiagram, UnresolvableDiagramError } from '..';
import {
  ALL_ROOTS,
  formatFrets,
  listMidiPitchClasses,
  listNotePitchClasses,
  listPlayedMarkers,
  toAscii,
} from './support';

const OPEN_STRING_MIDIS = ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'].map(Note.midi);

function isTrueMarker({ stringIndex, fret, midi, noteName }) {
  return (
    fret >= 0 &&
    fret <= 24 &&
    midi === OPEN_STRING_MIDIS[stringIndex] + fret &&
    Note.chroma(toAscii(noteName)) === midi % 12
  );
}

function expectPlayableChord(diagram, expectedNotes) {
  const { markers, frets } = diagram;
  const fingers = frets.map(
    (_, index) => markers.find(({ stringIndex }) => stringIndex === index)?.finger ?? 0,
  );
  expect(markers.filter((marker) => !isTrueMarker(marker))).toEqual([]);
  expect(listMidiPitchClasses(listPlayedMarkers(diagram).map(({ midi }) => midi))).toEqual(
    listNotePitchClasses(expectedNotes),
  );
  expect([frets, listFingeringFaults({ frets, fingers })]).toEqual([frets, []]);
}

describe.each(ALL_ROOTS)('on the root %s', (root) => {
  test('each CAGED shape sounds its triad from the root and fits a hand', () => {
    for (const quality of KEY_MODES) {
      for (const shape of CAGED_SHAPES) {
        const diagram = resolveDiagram({ type: 'caged', params: { root, quality, shape } });
        expectPlayableChord(diagram, Chord.getChord(quality, root).notes);
        expect(diagram.markers[0].isRoot).toBe(true);
      }
    }
  });

  test('each power chord sounds root, fifth and octave and fits a hand', () => {
    for (const rootString of POWER_CHORD_STRINGS) {
      const diagram = resolveDiagram({ type: 'power_chord', params: { root, rootString } });
      expectPlayableChord(diagram, Chord.getChord('5', root).notes);
      expect(diagram.markers.map(({ degree }) => degree)).toEqual(['1', '5', '1']);
    }
  });

  test('each triad sounds its inversion on its strings and fits a hand', () => {
    for (const quality of TRIAD_QUALITIES) {
      const { notes } = Chord.getChord(quality, root);
      for (const stringSet of TRIAD_STRING_SETS) {
        TRIAD_INVERSIONS.forEach((inversion, bassIndex) => {
          const params = { root, quality, stringSet, inversion };
          const diagram = resolveDiagram({ type: 'triad', params });
          expectPlayableChord(diagram, notes);
          expect(diagram.markers[0].midi % 12).toBe(Note.chroma(notes[bassIndex]));
          expect(diagram.markers.map(({ stringIndex }) => 'EADGBE'[stringIndex]).join('')).toBe(
            stringSet,
          );
        });
      }
    }
  });

  test('each scale box is an unbroken run of its scale within five frets', () => {
    for (const scale of SCALE_IDS) {
      const scaleName = scale.replace('natural_', '').replace('_', ' ');
      const pitchClasses = listNotePitchClasses(Scale.get(`${root} ${scaleName}`).notes);
      for (const position of [1, 2, 3, 4, 5]) {
        const diagram = resolveDiagram({ type: 'scale', params: { root, scale, position } });
        const box = diagram.markers.filter(({ isDimmed }) => !isDimmed);
        const midis = box.map(({ midi }) => midi);
        const expectedMidis = Array.from(
          { length: midis.at(-1) - midis[0] + 1 },
          (_, index) => midis[0] + index,
        ).filter((midi) => pitchClasses.includes(midi % 12));
        const frets = box.map(({ fret }) => fret);
        const playedMarkers = listPlayedMarkers(diagram);

        expect(midis).toEqual(expectedMidis);
        expect(diagram.markers.every(isTrueMarker)).toBe(true);
        expect(new Set(box.map(({ stringIndex }) => stringIndex)).size).toBe(6);
        expect(Math.max(...frets) - Math.min(...frets)).toBeLessThanOrEqual(4);
        expect([playedMarkers[0].isRoot, playedMarkers.at(-1).isRoot]).toEqual([true, true]);
        expect(listMidiPitchClasses(playedMarkers.map(({ midi }) => midi))).toEqual(pitchClasses);
      }
    }
  });

  test('position 1 of each scale starts at the sixth-string root', () => {
    for (const scale of SCALE_IDS) {
      const { markers } = resolveDiagram({ type: 'scale', params: { root, scale, position: 1 } });
      expect(markers.find(({ isDimmed }) => !isDimmed)).toMatchObject({
        stringIndex: 0,
        isRoot: true,
      });
    }
  });
});

describe('scales', () => {
  function listScaleNotes(root, scale, options) {
    return resolveDiagram({ type: 'scale', params: { root, scale } }, options).noteNames.join(' ');
  }

  test.each([false, true])('are spelled by degree with preferFlats %s', (preferFlats) => {
    expect(listScaleNotes('A', 'dorian', { preferFlats })).toBe('A B C D E F♯ G');
    expect(listScaleNotes('F', 'major', { preferFlats })).toBe('F G A B♭ C D E');
  });

  test('take the root spelling without double accidentals', () => {
    expect(listScaleNotes('D#', 'major')).toBe('E♭ F G A♭ B♭ C D');
    expect(listScaleNotes('Db', 'natural_minor')).toBe('C♯ D♯ E F♯ G♯ A B');
    expect(listScaleNotes('Eb', 'blues')).toBe('D♯ F♯ G♯ A A♯ C♯');
  });

  test('have the usual pentatonic positions', () => {
    const params = { root: 'A', scale: 'minor_pentatonic' };
    const { positionRanges } = resolveDiagram({ type: 'scale', params });
    expect(positionRanges.map(({ firstFret, lastFret }) => `${firstFret}-${lastFret}`)).toEqual([
      '5-8',
      '7-10',
      '9-13',
      '12-15',
      '2-5',
    ]);
  });

  test('cover the whole neck undimmed without a position', () => {
    const diagram = resolveDiagram({ type: 'scale', params: { root: 'E', scale: 'major' } });
    expect(diagram.fretRange).toEqual({ firstFret: 0, lastFret: 24 });
    expect(diagram.markers.filter(({ isDimmed }) => !isDimmed)).toHaveLength(6 * 14 + 4);
  });
});

describe('note maps', () => {
  test('mark every occurrence and play each pitch once, from low to high', () => {
    fc.assert(
      fc.property(fc.subarray(ALL_ROOTS, { minLength: 1, maxLength: 12 }), (notes) => {
        const diagram = resolveDiagram({ type: 'note_map', params: { notes } });
        const expectedMidis = Array.from({ length: 49 }, (_, index) => 40 + index).filter((midi) =>
          listNotePitchClasses(notes).includes(midi % 12),
        );
        expect(diagram.markers.every(isTrueMarker)).toBe(true);
        expect(listPlayedMarkers(diagram).map(({ midi }) => midi)).toEqual(expectedMidis);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('follow the sharps or flats preference', () => {
    const spec = { type: 'note_map', params: { notes: ['C#', 'Db', 'Bb'] } };
    expect(resolveDiagram(spec, { preferFlats: true }).noteNames).toEqual(['D♭', 'B♭']);
    expect(resolveDiagram(spec, { preferFlats: false }).noteNames).toEqual(['C♯', 'A♯']);
  });
});

describe('chords', () => {
  test('every voicing resolves to true markers with a root', () => {
    const failedVoicings = listVoicings().filter(({ id, name }) => {
      const diagram = resolveDiagram({ type: 'chord_voicing', params: { voicingId: id } });
      const hasRoot = diagram.markers.some(({ isRoot }) => isRoot);
      return !hasRoot || diagram.name !== name || !diagram.markers.every(isTrueMarker);
    });
    expect(failedVoicings).toEqual([]);
  });

  test('an open chord has fingers, degrees, a muted string and a strum', () => {
    const diagram = resolveDiagram({
      type: 'chord_voicing',
      params: { voicingId: 'C_x-3-2-0-1-0' },
    });
    expect(diagram).toMatchObject({
      noteNames: ['C', 'E', 'G'],
      mutedStringIndexes: [0],
      fretRange: { firstFret: 0, lastFret: 3 },
      playback: { style: 'strum', markerIndexes: [0, 1, 2, 3, 4] },
    });
    expect(diagram.markers.map(({ finger }) => finger)).toEqual([3, 2, null, 1, null]);
    expect(diagram.markers.map(({ degree }) => degree)).toEqual(['1', '3', '5', '1', '3']);
  });

  test('the CAGED shapes of C climb the neck in order', () => {
    const shapes = CAGED_SHAPES.map((shape) =>
      resolveDiagram({ type: 'caged', params: { root: 'C', quality: 'major', shape } }),
    );
    expect(shapes.map(({ frets }) => formatFrets(frets)).join(' ')).toBe(
      'x32010 x35553 875558 8aa988 xxacdc',
    );
  });
});

test.each([
  { type: 'chord_voicing', params: { voicingId: 'unknown' } },
  { type: 'progression', params: { progressionId: 'unknown' } },
  { type: 'progression', params: { root: 'C', mode: 'major', degrees: ['I', 'VIII'] } },
  { type: 'scale', params: { root: 'H', scale: 'major' } },
  { type: 'scale', params: { root: 'C', scale: 'major', position: 6 } },
  { type: 'note_map', params: { notes: [] } },
  { type: 'strum', params: { pattern: '----' } },
])('does not resolve %j', (spec) => {
  expect(() => resolveDiagram(spec)).toThrow(UnresolvableDiagramError);
  expect(tryResolveDiagram(spec)).toBeNull();
});
