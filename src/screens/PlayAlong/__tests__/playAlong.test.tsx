import { formatAccidentals, listProgressions, resolveProgression } from '@fretside/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getCover } from '@/components/Cover/covers';
import { StrumDiagram } from '@/components/StrumDiagram';

import { containsNote, measurePeak } from '../../../../test/support/audioAnalysis';
import { pickOption } from '../../../../test/support/diagrams';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { askQuestion } from '../../../../test/support/tutor';
import { BeatCounter } from '../BeatCounter';
import { Player } from '../Player';

/** Of Rooftop Laundry Day: G, D, Em and C, a bar each. */
const SECONDS_PER_BEAT = 60 / 92;
const COUNT_IN_SECONDS = 4 * SECONDS_PER_BEAT;

async function openPlayAlong(options = { isOnline: false }) {
  const app = await renderApp(options);
  await pressControl('Progressions');
  await pressControl('Rooftop Laundry Day');
  return { ...app, sound: app.audio.controls };
}

async function playToSecondBar() {
  const app = await openPlayAlong();
  await pressControl('Play');
  await screen.findByText('Count-in');
  app.sound.advancePlayback(COUNT_IN_SECONDS + 4.1 * SECONDS_PER_BEAT);
  await screen.findByLabelText('Chord: D');
  return app;
}

const getCursorSlotIndex = () => screen.UNSAFE_getByType(StrumDiagram).props.soundingSlotIndex;
const listNodes = (type) => screen.UNSAFE_getByType(type).findAll(() => true);

describe('the catalogue', () => {
  test('a genre chip shows only its section, above the safety notice', async () => {
    await renderApp({ isOnline: false });
    await pressControl('Progressions');
    await pressControl('Jazz');
    expect(await screen.findByLabelText('Skylight in Three')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Rooftop Laundry Day')).toBeNull();
    expect(screen.getByText(/doesn’t replace a human teacher/)).toBeOnTheScreen();
  });

  test.each(listProgressions())(
    '$title has its cover and the chord names that it plays',
    (entry) => {
      expect(getCover(entry.id).source.testUri).toContain(`${entry.id}.webp`);
      expect(entry.bars.map(({ chord }) => formatAccidentals(chord))).toEqual(
        resolveProgression(entry).chords.map(({ name }) => name),
      );
    },
  );
});

test('a beat inside a chord renders only the beat counter and the strum cursor', async () => {
  const { sound } = await playToSecondBar();
  const propsBefore = new Map(listNodes(Player).map((node) => [node, node.props]));
  sound.advancePlayback(SECONDS_PER_BEAT);
  await waitFor(() => expect(getCursorSlotIndex()).toBe(2));

  const liveNodes = new Set([...listNodes(BeatCounter), ...listNodes(StrumDiagram)]);
  const renderedNodes = listNodes(Player).filter((node) => node.props !== propsBefore.get(node));
  expect(renderedNodes.length).toBeGreaterThan(0);
  expect(renderedNodes.filter((node) => !liveNodes.has(node)).length).toBe(0);
});

test('a call pauses it, and play continues from that bar', async () => {
  const { sound } = await playToSecondBar();
  await act(async () => sound.interruptPlayback());
  expect(screen.getByText('Paused at bar 2')).toBeOnTheScreen();
  expect(getCursorSlotIndex()).toBeNull();

  await pressControl('Play');
  await waitFor(sound.getSoundingPlayer);
  expect(await screen.findByText('Bar 2 of 4')).toBeOnTheScreen();
});

test('it stays paused after the app was in the background', async () => {
  const { sound, setForeground } = await playToSecondBar();
  await setForeground(false);
  await setForeground(true);
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  expect(sound.listSoundingPlayers()).toEqual([]);
});

test('a failed file write shows an error, which a retry clears', async () => {
  const { sound } = await openPlayAlong();
  sound.setStorageFull(true);
  await pressControl('Play');
  await screen.findByText(/Couldn’t play that/);

  sound.setStorageFull(false);
  await pressControl('Play');
  await waitFor(sound.getSoundingPlayer);
  expect(screen.queryByText(/Couldn’t play that/)).toBeNull();
});

test('closing the screen stops the sound and releases keep-awake', async () => {
  const { sound, display } = await playToSecondBar();
  expect(display.keepAwakeTags.size).toBe(1);
  await pressControl('Close');
  expect(sound.listSoundingPlayers()).toEqual([]);
  expect(display.keepAwakeTags.size).toBe(0);
});

test('a change of key changes the chords, the sound and the solo scale', async () => {
  const { sound } = await openPlayAlong();
  await pickOption('Key', 'E');
  await pressControl('Play');
  const player = await waitFor(sound.getSoundingPlayer);

  expect(screen.getByLabelText('Bar 3: C♯m')).toBeOnTheScreen();
  expect(screen.getByText('E major pentatonic')).toBeOnTheScreen();
  expect(containsNote(player, 56, COUNT_IN_SECONDS, 0.6)).toBe(true);
});

test('a transposed tutor card opens it in the key of the card', async () => {
  const { audio } = await renderApp({ account: { plan: 'active', credits: 10 } });
  await askQuestion('Give me a pop progression in E');
  await pressControl('Open in Play-along');
  await pressControl('Play');
  const player = await waitFor(audio.controls.getSoundingPlayer);

  expect(screen.getByRole('heading', { name: 'Rooftop Laundry Day' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Key: E')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bar 3: C♯m')).toBeOnTheScreen();
  expect(containsNote(player, 56, COUNT_IN_SECONDS, 0.6)).toBe(true);
});

test('with both mutes, only the count-in sounds', async () => {
  const { sound } = await openPlayAlong();
  await pressControl('Mute the guitar');
  await pressControl('Mute the click');
  await pressControl('Play');
  const { samples, sampleRate } = await waitFor(sound.getSoundingPlayer);
  expect(measurePeak(samples)).toBeGreaterThan(0.1);
  expect(measurePeak(samples.subarray(Math.floor(COUNT_IN_SECONDS * sampleRate)))).toBe(0);
});

test('without the loop it announces the end, and returns to bar 1', async () => {
  const { sound } = await openPlayAlong();
  await pressControl('Loop');
  await pressControl('Play');
  await screen.findByText('Count-in');
  sound.advancePlayback(COUNT_IN_SECONDS + 13 * SECONDS_PER_BEAT);
  await screen.findByLabelText('Next chord: End');

  await act(async () => sound.finishClip());
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  expect(screen.getByText('Bar 1 of 4')).toBeOnTheScreen();
});

test('a chord on the chart pauses and shows its shape until play is pressed', async () => {
  const { sound } = await playToSecondBar();
  await pressControl('Bar 4: C');
  expect(screen.getByLabelText('Chord: C')).toBeOnTheScreen();
  expect(sound.listSoundingPlayers()).toEqual([]);

  await pressControl('Play');
  expect(screen.getByLabelText('Chord: D')).toBeOnTheScreen();
});

test('fullscreen follows the chord changes', async () => {
  const { sound } = await playToSecondBar();
  await pressControl('Show D fullscreen');
  sound.advancePlayback(4 * SECONDS_PER_BEAT);
  await waitFor(() => expect(screen.getByTestId('fullscreen-diagram')).toHaveTextContent(/^Em/));
});

test('"What to solo with" opens the scale and stops the sound', async () => {
  const { sound } = await playToSecondBar();
  await pressControl('What to solo with');
  expect(await screen.findByLabelText('Root: G')).toBeOnTheScreen();
  expect(sound.listSoundingPlayers()).toEqual([]);
});

test('"Ask the tutor about this" drafts a question that names the chords', async () => {
  await openPlayAlong({ account: { plan: 'active', credits: 10 } });
  await pressControl('Ask the tutor about this');
  expect(await screen.findByDisplayValue(/in G major \(G, D, Em, C\)/)).toBeOnTheScreen();
});
