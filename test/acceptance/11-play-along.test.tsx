import { screen, waitFor } from '@testing-library/react-native';

import { findOnsets } from '../support/audioAnalysis';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SECONDS_PER_BEAT = 60 / 90;

function expectDisplay(chordName, beatNumber) {
  return waitFor(() => {
    expect(screen.getByTestId('sounding-beat', { includeHiddenElements: true })).toHaveTextContent(
      String(beatNumber),
    );
    expect(screen.getByLabelText(`Chord: ${chordName}`)).toBeOnTheScreen();
  });
}

test('at 90 BPM the chord advances on the beat, and the strip switches in one tap', async () => {
  const { audio, network } = await renderApp({ isOnline: false });
  const sound = audio.controls;
  await pressControl('Progressions');
  await pressControl('Rooftop Laundry Day');
  await pressControl('Slower');
  await pressControl('Slower');
  await pressControl('Play');

  const { samples, sampleRate } = await waitFor(sound.getSoundingPlayer);
  const [firstClick, secondClick] = findOnsets(samples.subarray(0, sampleRate));
  expect((secondClick - firstClick) / sampleRate).toBeCloseTo(SECONDS_PER_BEAT, 3);
  expect(await screen.findByText('Count-in')).toBeOnTheScreen();

  sound.advancePlayback(3.1 * SECONDS_PER_BEAT);
  for (const chordName of ['G', 'D', 'Em']) {
    for (const beatNumber of [1, 2, 3, 4]) {
      sound.advancePlayback(SECONDS_PER_BEAT);
      await expectDisplay(chordName, beatNumber);
    }
  }
  expect(screen.getByLabelText('Next chord: C')).toBeOnTheScreen();

  await pressControl('Night Bus Confetti');
  expect(screen.getByRole('heading', { name: 'Play-along' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Night Bus Confetti' })).toBeOnTheScreen();
  expect(screen.getByLabelText('90 BPM')).toBeOnTheScreen();
  await screen.findByText('Count-in');
  sound.advancePlayback(4.1 * SECONDS_PER_BEAT);
  await screen.findByText('Bar 1 of 4');
  await expectDisplay('Am', 1);
  expect(sound.listSoundingPlayers()).toHaveLength(1);
  expect(network.requestUrls).toEqual([]);
});
