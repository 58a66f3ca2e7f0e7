import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { addSession, EMPTY_HISTORY } from '@/lib/earTraining/history';
import { createPreferencesStore } from '@/stores/preferencesStore';

import { containsNote } from '../../../../test/support/audioAnalysis';
import { simulateSession } from '../../../../test/support/earTraining';
import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createRandomGenerator } from '../../../../test/support/tones';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const STORAGE_KEY = 'fretside:earHistory';
const INTERVAL_NAMES = {
  2: 'Major 2nd',
  4: 'Major 3rd',
  5: 'Perfect 4th',
  7: 'Perfect 5th',
  12: 'Octave',
};
const INTERVAL_LABEL = /^(Major \w+|Perfect \w+|Octave)$/;
const GUITAR_MIDIS = Array.from({ length: 40 }, (_, index) => 40 + index);

beforeEach(() => {
  jest.spyOn(Math, 'random').mockImplementation(createRandomGenerator(5));
});

afterEach(() => jest.mocked(Math.random).mockRestore());

async function openEarTraining() {
  const app = await renderApp({ isOnline: false });
  await pressControl('Tools');
  await pressControl(/^Ear training/);
  return app;
}

async function startRound(levelLabel = /^Intervals, level 1/) {
  const app = await openEarTraining();
  await pressControl(levelLabel);
  return app;
}

/** Returns the two notes that are sounding, from the audio alone. */
async function detectNotes({ audio }) {
  const player = await waitFor(() => audio.controls.getSoundingPlayer());
  return [0.1, 1].map((startSeconds) =>
    GUITAR_MIDIS.find((midi) => containsNote(player, midi, startSeconds, 0.6)),
  );
}

async function detectInterval(app) {
  const [firstMidi, secondMidi] = await detectNotes(app);
  return INTERVAL_NAMES[secondMidi - firstMidi];
}

async function answerInterval(app, isCorrect) {
  const rightName = await detectInterval(app);
  const chosenName = screen
    .getAllByLabelText(INTERVAL_LABEL)
    .map(({ props }) => props.accessibilityLabel)
    .find((name) => (name === rightName) === isCorrect);
  await pressControl(chosenName);
  return { rightName, chosenName };
}

async function answerAndAdvance(app, results) {
  for (const isCorrect of results) {
    await answerInterval(app, isCorrect);
    await pressControl(/^(Next|See results)$/);
  }
}

describe('a round', () => {
  it('can be answered from its audio, and is in the history after a restart', async () => {
    const app = await startRound();
    await answerAndAdvance(app, [true, true, true]);
    expect(screen.getByText('Question 4 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Streak 3')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith('success');

    const { rightName, chosenName } = await answerInterval(app, false);
    expect(screen.getByText('Score 3')).toBeOnTheScreen();
    expect(screen.getByText('Streak 0')).toBeOnTheScreen();
    await pressControl('Next');
    await answerAndAdvance(app, Array(6).fill(true));

    expect(screen.getByLabelText('9 out of 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 6')).toBeOnTheScreen();
    expect(screen.getByText(`Question 4 · ${rightName}`)).toBeOnTheScreen();
    await pressControl(`Hear ${chosenName}, your answer`);
    expect(await detectInterval(app)).toBe(chosenName);

    await pressControl('Next level');
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(screen.getByText('Streak 6')).toBeOnTheScreen();

    await renderApp({ isOnline: false });
    await pressControl('Tools');
    expect(await screen.findByText('Best streak 6')).toBeOnTheScreen();
    await pressControl(/^Ear training/);
    expect(screen.getByLabelText(/level 1: .*Best 9 out of 10\. Passed$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Intervals, level 2: .*Up next$/)).toBeOnTheScreen();
    expect(screen.getByText('9/10')).toBeOnTheScreen();
  });

  it('replays the same notes at no cost, also more slowly', async () => {
    const app = await startRound();
    const notes = await detectNotes(app);
    const { durationSeconds } = app.audio.controls.getSoundingPlayer();
    await act(async () => app.audio.controls.finishClip());

    await pressControl('Replay');
    expect(await detectNotes(app)).toEqual(notes);
    await pressControl('Slower');
    const slowPlayer = await waitFor(() => app.audio.controls.getSoundingPlayer());
    expect(slowPlayer.durationSeconds).toBeGreaterThan(1.4 * durationSeconds);
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('compares both sounds after a mistake, and returns to the answer on the neck', async () => {
    const app = await startRound();
    const { rightName, chosenName } = await answerInterval(app, false);
    expect(screen.getByText('Not quite. It was')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith('warning');

    await pressControl(`Hear ${rightName}, the right answer`);
    expect(await detectInterval(app)).toBe(rightName);
    await pressControl(`Hear ${chosenName}, your answer`);
    expect(await detectInterval(app)).toBe(chosenName);
    expect(screen.getByLabelText(new RegExp(`^${chosenName}\\..*fret`))).toBeOnTheScreen();

    await act(async () => app.audio.controls.finishClip());
    expect(screen.getByLabelText(new RegExp(`^${rightName}\\..*fret`))).toBeOnTheScreen();
    expect(screen.getByText('Score 0')).toBeOnTheScreen();
  });

  it('plays the named open string first, and writes flats for a player who prefers them', async () => {
    const app = await openEarTraining();
    await act(async () =>
      app.scope
        .getInstance(createPreferencesStore)
        .getState()
        .updateValue((value) => ({
          ...value,
          preferences: { ...value.preferences, preferFlats: true },
        })),
    );
    await pressControl(/^Note on string, level 3/);

    const [openMidi] = await detectNotes(app);
    const stringName = { 40: 'low E', 45: 'A', 50: 'D', 55: 'G', 59: 'B', 64: 'high E' }[openMidi];
    expect(screen.getByText(`Open ${stringName} string first, then the note`)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^[A-G]♭$/).length).toBeGreaterThan(0);
    expect(screen.queryByLabelText(/♯/)).toBeNull();
  });

  it('shows an error when the sound fails, and plays it on the next try', async () => {
    const app = await openEarTraining();
    app.audio.controls.setStorageFull(true);
    await pressControl(/^Intervals, level 1/);
    expect(await screen.findByText('Couldn’t play that. Try again.')).toBeOnTheScreen();

    app.audio.controls.setStorageFull(false);
    await pressControl('Replay');
    expect(await detectInterval(app)).toMatch(INTERVAL_LABEL);
  });
});

describe('leaving', () => {
  it('asks first once a question is answered, then stops the sound and saves nothing', async () => {
    const app = await startRound();
    await answerAndAdvance(app, [true]);
    await pressControl('Close');
    await pressControl('Cancel');
    expect(await screen.findByText('Question 2 of 10')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText('Leave this round?').length).toBe(0));

    await detectNotes(app);
    await pressControl('Close');
    await pressControl('Leave round');
    expect(await screen.findByText('Hear it, then name it')).toBeOnTheScreen();
    expect(app.audio.controls.listSoundingPlayers()).toEqual([]);
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
  });

  it('does not ask before the first answer', async () => {
    const app = await startRound();
    await detectNotes(app);
    await pressControl('Close');
    expect(await screen.findByText('Hear it, then name it')).toBeOnTheScreen();
    expect(app.audio.controls.listSoundingPlayers()).toEqual([]);
  });
});

describe('the stored history', () => {
  const session = {
    ...simulateSession({ type: 'interval', level: 1 }, 7, createRandomGenerator(1)),
    attempts: [{ answerId: 'interval:5', chosenId: 'interval:7' }],
  };
  const history = addSession(EMPTY_HISTORY, session);

  it('lists weak spots, each with an example to hear', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, data: history }));
    const app = await openEarTraining();
    expect(await screen.findByText(/Missed 1 of 1.*Perfect 5th/)).toBeOnTheScreen();
    await pressControl('Play Perfect 4th');
    expect(await detectInterval(app)).toBe('Perfect 4th');
  });

  it('keeps what is intact when parts are damaged', async () => {
    const data = { sessions: [{ id: 7 }, session], bestScores: 'none', bestStreak: -1 };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, data }));
    await openEarTraining();
    expect(await screen.findByLabelText('Best streak: 7')).toBeOnTheScreen();
    expect(screen.getByText('Best 7/10')).toBeOnTheScreen();
  });

  it('starts afresh when it is unreadable', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{"version":1,"data":{"sess');
    await openEarTraining();
    expect(await screen.findByText('Hear it, then name it')).toBeOnTheScreen();
  });
});
