import { convertMidiToFrequency, STANDARD_TUNING } from '@fretside/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createPreferencesStore } from '@/stores/preferencesStore';

import { containsNote } from '../../../../test/support/audioAnalysis';
import { openTool } from '../../../../test/support/diagrams';
import { enterText, pressControl, selectSegment } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { openTuner, pluckString, waitForMicrophone } from '../../../../test/support/tuner';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function renderTuner() {
  const app = await renderApp({ isOnline: false });
  await openTuner();
  await waitForMicrophone(app.audio);
  return {
    ...app,
    pluckNote: (midi: number, durationSeconds?: number) =>
      pluckString(app.audio, convertMidiToFrequency(midi), durationSeconds),
    playSilence: () => act(async () => app.audio.controls.pushPcm(new Float32Array(96_000))),
  };
}

const getNeedle = () => screen.getByTestId('tuner-needle', { includeHiddenElements: true });

function getNeedleDegrees() {
  const { transform } = getAnimatedStyle(getNeedle());
  return parseFloat((transform as [{ rotate: string }])[0].rotate);
}

describe('tuning', () => {
  it('shows the offset of a flat string in text and on the needle', async () => {
    const app = await renderTuner();
    await app.pluckNote(44.82);
    expect(screen.getByText('Tune up')).toBeOnTheScreen();
    expect(screen.getByText('−18 cents · 108.9 Hz')).toBeOnTheScreen();
    expect(screen.getByLabelText('5th string, A2')).toBeSelected();
    await waitFor(() => expect(getNeedleDegrees()).toBeCloseTo(-16.2, 0));
  });

  it('names another note and the target, with the needle at its limit', async () => {
    const app = await renderTuner();
    await app.pluckNote(51.1);
    expect(screen.getByLabelText('D♯3')).toBeOnTheScreen();
    expect(screen.getByText('Tune down to D3')).toBeOnTheScreen();
    await waitFor(() => expect(getNeedleDegrees()).toBeCloseTo(45, 0));
  });

  it('returns to the prompt in silence', async () => {
    const app = await renderTuner();
    await app.pluckNote(45, 0.3);
    await app.playSilence();
    expect(screen.getByText('Play a string')).toBeOnTheScreen();
  });

  it('renders nothing but the readout for a further reading', async () => {
    const app = await renderTuner();
    await app.pluckNote(44.7);
    const listProps = () =>
      [
        screen.getByLabelText('5th string, A2'),
        screen.getByLabelText('Hear A2'),
        screen.getByLabelText('Tuning: Standard'),
        getNeedle(),
        ...screen.UNSAFE_root.findAll(
          ({ props }) => typeof props.viewBox === 'string' && props.width > 100,
        ),
      ].map(({ props }) => props);
    const previousProps = listProps();

    await app.pluckNote(44.8);

    expect(screen.getByText(/^−20 cents/)).toBeOnTheScreen();
    listProps().forEach((props, index) => expect(props).toBe(previousProps[index]));
  });

  it('ticks each string with one haptic, finishes and starts over', async () => {
    const app = await renderTuner();
    jest.mocked(notificationAsync).mockClear();
    for (const midi of STANDARD_TUNING) await app.pluckNote(midi, 1);
    expect(notificationAsync).toHaveBeenCalledTimes(6);
    expect(screen.getByText('All six strings in tune')).toBeOnTheScreen();

    await pressControl('Start over');
    expect(screen.queryByLabelText(/, in tune$/)).toBeNull();
  });

  it('keeps a tapped string, and warns far above it', async () => {
    const app = await renderTuner();
    await pressControl('3rd string, G3');
    await app.pluckNote(59, 0.4);
    expect(screen.getByText(/^Far above G3/)).toBeOnTheScreen();

    await selectSegment('Auto');
    await app.pluckNote(59, 0.3);
    expect(screen.getByLabelText('2nd string, B3')).toBeSelected();
  });

  it('pauses listening while the reference tone sounds', async () => {
    const { audio } = await renderTuner();
    await pressControl('4th string, D3');
    await pressControl('Hear D3');
    const player = await waitFor(() => audio.controls.getSoundingPlayer());
    expect(containsNote(player, 50)).toBe(true);
    expect(audio.controls.isMicrophoneOpen()).toBe(false);

    await act(async () => audio.controls.finishClip());
    await screen.findByText('Play the 4th string');
    expect(audio.controls.isMicrophoneOpen()).toBe(true);
  });

  it('follows the flats and left-handed preferences', async () => {
    const app = await renderTuner();
    await pressControl('Tuning: Standard');
    await pressControl('Half-step down');
    const trebleStyle = Object.assign(
      {},
      ...screen.getByLabelText('1st string, D♯4').props.style.flat(),
    );

    await act(async () =>
      app.scope
        .getInstance(createPreferencesStore)
        .getState()
        .updateValue((value) => ({
          ...value,
          preferences: { ...value.preferences, preferFlats: true, leftHanded: true },
        })),
    );
    expect(screen.getByLabelText('6th string, E♭2')).toHaveStyle({ left: trebleStyle.left });
  });
});

describe('the microphone', () => {
  it('is released in the background, and reopened in the foreground', async () => {
    const app = await renderTuner();
    await app.setForeground(false);
    await waitForMicrophone(app.audio, false);
    await app.setForeground(true);
    await waitForMicrophone(app.audio);
    expect(screen.getByText('Play a string')).toBeOnTheScreen();
  });

  it('is taken from a running metronome, which continues afterwards', async () => {
    const { audio } = await renderApp({ isOnline: false });
    await openTool(/^Metronome/);
    await pressControl('Start metronome');
    await pressControl('Back');
    await openTuner();
    await waitForMicrophone(audio);
    expect(screen.getByText('Paused while listening')).toBeOnTheScreen();
    expect(audio.controls.listSoundingPlayers()).toEqual([]);

    await pressControl('Back');
    await waitFor(() => expect(audio.controls.listSoundingPlayers()).toHaveLength(1));
  });

  it('stays closed after leaving the screen, with keep-awake released', async () => {
    const app = await renderTuner();
    expect(app.display.keepAwakeTags.size).toBe(1);
    await pressControl('Back');
    await waitForMicrophone(app.audio, false);
    await app.setForeground(false);
    await app.setForeground(true);
    expect(app.audio.controls.isMicrophoneOpen()).toBe(false);
    expect(app.display.keepAwakeTags.size).toBe(0);
  });

  it('is explained while the system asks, and stays closed if the user leaves meanwhile', async () => {
    const app = await renderApp();
    let answerPrompt = (_isGranted: boolean) => {};
    app.audio.controls.setPermission('undetermined');
    app.audio.microphone.requestPermission = () =>
      new Promise((resolve) => (answerPrompt = resolve));
    await openTuner();
    await screen.findByText('Allow the microphone');

    await pressControl('Back');
    await act(async () => answerPrompt(true));
    expect(app.audio.controls.isMicrophoneOpen()).toBe(false);
  });

  it('links to Settings when denied, and opens on return once granted', async () => {
    const app = await renderApp();
    app.audio.controls.setPermission(false);
    await openTuner();
    await pressControl('Open Settings');
    expect(app.audio.controls.getSettingsOpenCount()).toBe(1);
    await app.setForeground(false);
    await app.setForeground(true);
    expect(screen.getByText('Microphone is off')).toBeOnTheScreen();

    await app.setForeground(false);
    app.audio.controls.setPermission(true);
    await app.setForeground(true);
    await pluckString(app.audio, 110);
    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });

  it('recovers after it stalls, keeping the ticks', async () => {
    const app = await renderTuner();
    await app.pluckNote(40);
    app.audio.controls.setMicrophoneStalled(true);
    await screen.findByText('Microphone lost');
    app.audio.controls.setMicrophoneStalled(false);
    await app.pluckNote(45);
    expect(screen.getAllByLabelText(/, in tune$/)).toHaveLength(2);
  });

  it('can be retried after it fails to start', async () => {
    const app = await renderApp();
    app.audio.controls.setMicrophoneBroken(true);
    await openTuner();
    await screen.findByText('Can’t hear the microphone');
    app.audio.controls.setMicrophoneBroken(false);
    await pressControl('Try again');
    await waitForMicrophone(app.audio);
    expect(screen.getByText('Play a string')).toBeOnTheScreen();
  });
});

describe('a custom tuning', () => {
  it('is saved across a restart, edited and deleted', async () => {
    await renderTuner();
    await pressControl('Tuning: Standard');
    await pressControl('New tuning');
    await pressControl('Lower 3rd string');
    await enterText('Name', '  Lute  ');
    await pressControl('Save');

    await renderTuner();
    expect(await screen.findByLabelText('3rd string, F♯3')).toBeOnTheScreen();
    await pressControl('Tuning: Lute');
    await pressControl('Edit Lute');
    await pressControl('Lower 6th string');
    await pressControl('Lower 6th string');
    expect(screen.getByLabelText('Lower 6th string')).toBeDisabled();
    await pressControl('Save');
    expect(await screen.findByLabelText('6th string, D2')).toBeOnTheScreen();

    await pressControl('Tuning: Lute');
    await pressControl('Edit Lute');
    await pressControl('Delete tuning');
    await pressControl('Delete');
    await pressControl('Close');
    expect(await screen.findByLabelText('Tuning: Standard')).toBeOnTheScreen();
    expect(screen.getByLabelText('6th string, E2')).toBeOnTheScreen();
  });

  it('needs a name that is not empty or taken', async () => {
    await renderTuner();
    await pressControl('Tuning: Standard');
    await pressControl('New tuning');
    await pressControl('Save');
    expect(screen.getByText('Give this tuning a name.')).toBeOnTheScreen();
    await enterText('Name', 'drop d');
    await pressControl('Save');
    expect(screen.getByText('You already have a tuning with this name.')).toBeOnTheScreen();
  });

  it('keeps its draft when the sheet is dismissed', async () => {
    await renderTuner();
    await pressControl('Tuning: Standard');
    await pressControl('New tuning');
    await enterText('Name', 'Lute');
    await pressControl('Close');
    await pressControl('Tuning: Standard');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lute');
  });

  it('is kept when another stored tuning is damaged', async () => {
    const intactTuning = { id: 'a', name: 'Open E', notes: ['E2', 'B2', 'E3', 'G#3', 'B3', 'E4'] };
    const data = { selectedId: 'a', customTunings: [{ id: 'b', notes: ['H9'] }, intactTuning] };
    await AsyncStorage.setItem('fretside:tunings', JSON.stringify({ version: 1, data }));
    await renderTuner();
    expect(await screen.findByLabelText('Tuning: Open E')).toBeOnTheScreen();
  });
});
