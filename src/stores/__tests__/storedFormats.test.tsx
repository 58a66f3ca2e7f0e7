import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { COMPOSER_LABEL, waitForBalance } from '../../../test/support/tutor';

// Released apps have written these values. Add samples for a new version; never edit these.

const CONVERSATION_ID = '7b1f6f0e-52a4-4a57-8a39-6c0c1d9a2e10';
const CREATED_AT = 1_799_000_000_000;

const DEVICE_VALUES = {
  preferences: {
    preferences: { leftHanded: true, preferFlats: true, voiceReplies: false },
    unsyncedUserId: null,
  },
  metronome: { bpm: 132, timeSignature: '6/8', subdivision: 2 },
  tunings: {
    selectedId: 'custom-1',
    customTunings: [
      { id: 'custom-1', name: 'Open E', notes: ['E2', 'B2', 'E3', 'G#3', 'B3', 'E4'] },
    ],
  },
  earHistory: {
    sessions: [
      {
        id: 'round-1',
        type: 'interval',
        level: 1,
        correct: 9,
        total: 10,
        startedAt: '2027-01-03T18:00:00.000Z',
        longestStreak: 7,
        attempts: [{ answerId: 'interval:7', chosenId: 'interval:5' }],
      },
    ],
    bestScores: {},
    bestStreak: 0,
    roundCount: 1,
  },
};

const DIAGRAMS = [
  { type: 'chord_voicing', params: { voicingId: 'C_x-3-2-0-1-0' } },
  { type: 'scale', params: { root: 'A', scale: 'dorian', position: 1 } },
  { type: 'note_map', params: { notes: ['F#'] } },
  { type: 'triad', params: { root: 'D', quality: 'minor', stringSet: 'GBE', inversion: 'first' } },
  { type: 'caged', params: { root: 'G', quality: 'major', shape: 'E' } },
  { type: 'power_chord', params: { root: 'Bb', rootString: 'fifth' } },
  { type: 'progression', params: { progressionId: 'rooftop-laundry-day' } },
  { type: 'progression', params: { root: 'E', mode: 'minor', degrees: ['i', 'VII', 'VI'] } },
  { type: 'strum', params: { pattern: 'D-DU-UDU' } },
  { type: 'circle_of_fifths', params: { root: 'E', mode: 'minor' } },
];

const ACCOUNT_VALUES = {
  profile: {
    email: 'player@example.com',
    entitlement: {
      planId: 'plan_plus',
      status: 'active',
      renewsAt: CREATED_AT,
      willRenew: true,
      monthlyCredits: 900,
    },
    balance: { monthly: 40, invite: 2, topup: 100 },
  },
  conversations: [
    {
      id: CONVERSATION_ID,
      title: 'Stored title',
      snippet: 'Stored snippet',
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      deletedAt: null,
    },
  ],
  [`messages:${CONVERSATION_ID}`]: [
    {
      id: '0c9d3a44-1e7b-4f0a-9d52-3b8e5a6f7c21',
      sequenceNumber: 1,
      role: 'assistant',
      text: 'Stored answer',
      speechText: 'Stored answer',
      inputMode: 'text',
      diagrams: DIAGRAMS,
      memoryItemIds: [],
      creditsCharged: 1,
      createdAt: CREATED_AT,
    },
  ],
  messageCopyIndex: [CONVERSATION_ID],
  memoryItems: [{ id: 'fact-1', text: 'Stored fact', source: 'tutor', createdAt: CREATED_AT }],
  chat: {
    conversationId: CONVERSATION_ID,
    pendingTurns: [
      {
        conversationId: CONVERSATION_ID,
        messageId: '5e2a8c17-9f3d-4b66-b1c4-7d0e9a8b6f32',
        text: 'Stored question',
        previousSequenceNumber: 1,
        createdAt: CREATED_AT,
        errorCode: 'tutor_unavailable',
      },
    ],
  },
  draft: 'Stored draft',
};

function storeValues(keyPrefix, values) {
  return AsyncStorage.multiSet(
    Object.entries(values).map(([key, data]) => [
      keyPrefix + key,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

describe('version 1 of the device formats', () => {
  beforeEach(async () => {
    await storeValues('fretside:', DEVICE_VALUES);
    await renderApp();
  });

  test('opens the preferences', async () => {
    await pressControl('Settings');
    expect(screen.getByLabelText('Left-handed neck')).toBeChecked();
  });

  test.each([
    ['metronome', '132 BPM · 6/8'],
    ['tunings', 'Open E'],
    ['earHistory', 'Best streak 7'],
  ])('opens %s', async (_key, expectedCaption) => {
    await pressControl('Tools');
    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });
});

describe('version 1 of an account’s copy, offline', () => {
  beforeEach(async () => {
    const { account } = await renderApp({ account: { plan: 'none', credits: 0 } });
    await renderApp({ isOnline: false });
    await storeValues(`fretside:account:${account.uid}:`, ACCOUNT_VALUES);
    await renderApp({ isOnline: false });
  });

  test('opens the balance', async () => {
    expect(await waitForBalance(142)).toBeOnTheScreen();
  });

  test('opens an answer with a card for each kind of diagram spec', async () => {
    await screen.findByText('Stored answer');
    expect(screen.getAllByLabelText(/^Play /)).toHaveLength(DIAGRAMS.length);
  });

  test('opens an unanswered question', async () => {
    expect(await screen.findByText('Stored question')).toBeOnTheScreen();
  });

  test('opens the draft', async () => {
    expect(await screen.findByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Stored draft');
  });

  test('opens the conversation list', async () => {
    await pressControl('Past conversations');
    expect(await screen.findByText('Stored title')).toBeOnTheScreen();
  });

  test('opens the memory items', async () => {
    await pressControl('Settings');
    await pressControl('What the tutor knows');
    expect(await screen.findByText('Stored fact')).toBeOnTheScreen();
  });
});
