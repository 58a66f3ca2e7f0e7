import { listProgressions, resolveDiagram, resolveProgression } from '@fretside/core';

import { arrangeProgression, findChordIndex } from '../../audio/strumTimeline';
import {
  getPlaybackKey,
  getSoundingChordIndex,
  listSoundingMarkers,
  renderDiagram,
} from '../diagramAudio';

const resolveScale = (position) =>
  resolveDiagram({ type: 'scale', params: { root: 'A', scale: 'minor_pentatonic', position } });
const resolvePowerChord = () =>
  resolveDiagram({ type: 'power_chord', params: { root: 'G', rootString: 'sixth' } });

test('copies of a diagram share a playback key, and other positions do not', () => {
  expect(getPlaybackKey(resolveScale(2))).toBe(getPlaybackKey(resolveScale(2)));
  expect(getPlaybackKey(resolveScale(2))).not.toBe(getPlaybackKey(resolveScale(3)));
});

test('a scale sounds one note at a time, and the struck strings of a chord ring on', () => {
  const listNoteNames = (layout) => listSoundingMarkers(layout, 1).map(({ noteName }) => noteName);
  expect(listNoteNames(resolveScale(1))).toEqual(['C']);
  expect(listNoteNames(resolvePowerChord())).toEqual(['G', 'D']);
});

test('the chord that lights up is the one that the audio plays, in every progression', () => {
  for (const progression of listProgressions().map((entry) => resolveProgression(entry))) {
    const slotsPerBeat = progression.timeSig === '6/8' ? 1 : 2;
    const beatCount = progression.chords.reduce((sum, { beats }) => sum + beats, 0);
    const slotIndexes = [...Array(beatCount * slotsPerBeat).keys()];
    expect(slotIndexes.map((slotIndex) => getSoundingChordIndex(progression, slotIndex))).toEqual(
      slotIndexes.map((slotIndex) =>
        findChordIndex(arrangeProgression(progression), slotIndex / slotsPerBeat),
      ),
    );
  }
});

test.each([
  { type: 'power_chord', params: { root: 'G', rootString: 'sixth' } },
  { type: 'note_map', params: { notes: ['A'] } },
  { type: 'strum', params: { pattern: 'D-UD-U', timeSig: '6/8' } },
  { type: 'progression', params: { root: 'C', mode: 'major', degrees: ['I', 'V'] } },
  { type: 'circle_of_fifths', params: { root: 'C', mode: 'major' } },
])('a slow $type has the same steps, further apart', async (spec) => {
  const { onsetSeconds } = await renderDiagram(resolveDiagram(spec));
  const slowClip = await renderDiagram(resolveDiagram(spec), { isSlow: true });
  expect(slowClip.onsetSeconds).toHaveLength(onsetSeconds.length);
  expect(slowClip.onsetSeconds.at(-1)).toBeGreaterThan(onsetSeconds.at(-1) * 1.4);
});
