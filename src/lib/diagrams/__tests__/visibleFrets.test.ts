import { listRootNames, listVoicings, resolveDiagram, resolveVoicing } from '@fretside/core';

import { listSoundingMarkers } from '../diagramAudio';
import { getVisibleFretRange } from '../visibleFrets';

const CARD_SIZE = { width: 290, height: 190 };

function isInRange({ fret }, { firstFret, lastFret }) {
  return fret >= firstFret && fret <= lastFret;
}

function listHiddenSoundingMarkers(diagram) {
  return diagram.playback.markerIndexes.flatMap((_, stepIndex) => {
    const range = getVisibleFretRange(diagram, CARD_SIZE, stepIndex);
    return listSoundingMarkers(diagram, stepIndex).filter((marker) => !isInRange(marker, range));
  });
}

test('every fretted note of every voicing is in view', () => {
  const clippedVoicings = listVoicings().filter((voicing) => {
    const range = getVisibleFretRange(resolveVoicing(voicing), CARD_SIZE, null);
    return voicing.frets.some((fret) => fret > 0 && !isInRange({ fret }, range));
  });

  expect(clippedVoicings).toEqual([]);
});

describe.each(listRootNames(false))('on %s, the sounding note is in view', (root) => {
  test('throughout a note map', () => {
    const diagram = resolveDiagram({ type: 'note_map', params: { notes: [root] } });

    expect(listHiddenSoundingMarkers(diagram)).toEqual([]);
  });

  test('throughout each position of a scale, and its whole neck', () => {
    const diagrams = [undefined, 1, 2, 3, 4, 5].map((position) =>
      resolveDiagram({ type: 'scale', params: { root, scale: 'major', position } }),
    );

    expect(diagrams.flatMap(listHiddenSoundingMarkers)).toEqual([]);
  });
});
