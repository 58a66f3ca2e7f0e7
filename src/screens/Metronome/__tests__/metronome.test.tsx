import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findOnsets } from '../../../../test/support/audioAnalysis';
import { openTool, pickOption } from '../../../../test/support/diagrams';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

async function openMetronome(storedData) {
  if (storedData) {
    await AsyncStorage.setItem(
      'fretside:metronome',
      JSON.stringify({ version: 1, data: storedData }),
    );
  }
  const app = await renderApp({ isOnline: false });
  await openTool(/^Metronome/);
  await screen.findByLabelText('Start metronome');
  return { ...app, sound: app.audio.controls };
}

function getClicksPerMinute(sound) {
  const { samples, sampleRate } = sound.getSoundingPlayer();
  const [firstOnset, secondOnset] = findOnsets(samples.subarray(0, 3 * sampleRate));
  return Math.round((60 * sampleRate) / (secondOnset - firstOnset));
}

function dragDial(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('tempo-dial'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

afterEach(() => jest.restoreAllMocks());

test('an offline visitor hears the tempo and sees the beat that the player has reached', async () => {
  const { sound, network, display } = await openMetronome();
  await pressControl('Start metronome');
  await waitFor(() => expect(getClicksPerMinute(sound)).toBe(90));

  sound.advancePlayback(1.5);
  await waitFor(() => expect(screen.getByTestId('sounding-beat')).toHaveTextContent('3'));
  expect(display.keepAwakeTags.size).toBeGreaterThan(0);
  expect(network.requestUrls).toEqual([]);
});

test('a running metronome follows the stepper and the subdivision', async () => {
  const { sound } = await openMetronome();
  await pressControl('Start metronome');
  await pressControl('Faster');
  await pickOption('Subdivide', 'Triplets');
  await waitFor(() => expect(getClicksPerMinute(sound)).toBe(3 * 91));
});

test('holding the stepper steps by 5 BPM, and stops at the limit', async () => {
  await openMetronome({ bpm: 43, timeSignature: '4/4', subdivision: 1 });
  fireEvent(screen.getByLabelText('Slower'), 'longPress');
  expect(screen.getByLabelText('40 BPM')).toBeOnTheScreen();
  await screen.findByLabelText('30 BPM');
  expect(screen.getByLabelText('Slower')).toBeDisabled();
});

test('the dial sets the tempo, within its range', async () => {
  await openMetronome();
  await dragDial(-80);
  expect(screen.getByLabelText('100 BPM')).toBeOnTheScreen();
  await dragDial(-5000);
  expect(screen.getByLabelText('300 BPM')).toBeOnTheScreen();
});

test('a screen reader can adjust the dial', async () => {
  await openMetronome();
  fireEvent(screen.getByLabelText('Tempo'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(await screen.findByLabelText('89 BPM')).toBeOnTheScreen();
});

test('tap tempo takes the time of each touch, not of its release', async () => {
  await openMetronome();
  const clock = jest.spyOn(performance, 'now');
  for (const [touchMs, releaseMs] of [
    [1000, 1020],
    [1500, 1700],
  ]) {
    clock.mockReturnValue(touchMs);
    fireEvent(screen.getByLabelText('Tap tempo'), 'pressIn');
    clock.mockReturnValue(releaseMs);
    fireEvent.press(screen.getByLabelText('Tap tempo'));
  }
  clock.mockRestore();
  expect(await screen.findByLabelText('120 BPM')).toBeOnTheScreen();
});

test('choosing 6/8 turns off a subdivision that it does not have', async () => {
  await openMetronome({ bpm: 60, timeSignature: '4/4', subdivision: 3 });
  await pickOption('Time', '6/8');
  expect(screen.getByLabelText('Subdivide: Off')).toBeOnTheScreen();
});

test('the settings persist across a restart', async () => {
  await openMetronome();
  await pressControl('Slower');
  await pickOption('Time', '7/4');

  await openMetronome();
  expect(screen.getByLabelText('89 BPM')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 beats in a bar, the first accented')).toBeOnTheScreen();
});

test('damaged settings give the defaults', async () => {
  await openMetronome({ bpm: 9000, timeSignature: '4/4', subdivision: 1 });
  expect(screen.getByLabelText('90 BPM')).toBeOnTheScreen();
});

test('it keeps running on other screens, where it can be stopped', async () => {
  const { sound, display } = await openMetronome();
  await pressControl('Start metronome');
  await pressControl('Back');
  await pressControl('Settings');
  expect(screen.getByLabelText('Open metronome, 90 BPM · 4/4')).toBeOnTheScreen();
  expect(sound.listSoundingPlayers()).toHaveLength(1);

  await pressControl('Stop metronome');
  expect(sound.listSoundingPlayers()).toEqual([]);
  expect(screen.queryByLabelText('Stop metronome')).toBeNull();
  expect(display.keepAwakeTags.size).toBe(0);
});

test('after a call, the button offers to start again', async () => {
  const { sound } = await openMetronome();
  await pressControl('Start metronome');
  await waitFor(sound.getSoundingPlayer);
  await act(async () => sound.interruptPlayback());
  await pressControl('Start metronome');
  await waitFor(() => expect(sound.listSoundingPlayers()).toHaveLength(1));
});

test('a failed file write shows an error and leaves it stopped', async () => {
  const { sound } = await openMetronome();
  sound.setStorageFull(true);
  await pressControl('Start metronome');
  expect(await screen.findByText(/Couldn’t play the metronome/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Start metronome')).toBeOnTheScreen();
});
