import { AppError, describeFingering, voiceCommandSchema } from '@fretside/core';
import fc from 'fast-check';

import {
  CARDLESS_EXCHANGE,
  CHORD_EXCHANGE,
  SCALE_EXCHANGE,
} from '../../../../test/support/handsFree';
import { createInitialState, isLoopRunning, isSessionActive, reduceHandsFree } from '../reducer';

const UTTERANCE = { type: 'utteranceDetected', samples: new Float32Array(1) };
const SPEECH_STARTED = { type: 'inputChanged', isSpeechInProgress: true };
const SPEECH_FINISHED = { type: 'speechEnded', outcome: 'finished' };
const SOUND_STARTED = { type: 'cardSoundChanged', isCardSounding: true };
const SOUND_ENDED = { type: 'cardSoundChanged', isCardSounding: false };
const MUTED = { type: 'voiceRepliesChanged', hasVoiceReplies: false };
const IDLE = { type: 'idleTimedOut' };

const createTurn = (result) => [UTTERANCE, { type: 'turnSettled', result }];
const createAnswer = (exchange = CHORD_EXCHANGE) => createTurn({ outcome: 'answered', exchange });
const createCommand = (command) => createTurn({ outcome: 'command', command });
const createFailure = (code) => createTurn({ outcome: 'failed', error: new AppError(code, code) });
const createBlocker = (blocker) => ({ type: 'blockerChanged', blocker });
const REMARK = createTurn({ outcome: 'not_a_question' });

/** Each event belongs to the current phase, unless it has its own `phaseId`. */
function applyEvents(initialState, ...events) {
  return events
    .flat()
    .reduce(
      (state, event) => reduceHandsFree(state, { phaseId: state.phaseId, ...event }),
      initialState,
    );
}

function createListeningState(exchange = null) {
  const microphoneOpened = { type: 'inputChanged', isSpeechInProgress: false };
  return applyEvents(createInitialState(exchange), { type: 'opened' }, microphoneOpened);
}

const runSession = (...events) => applyEvents(createListeningState(), ...events);
const runWithCards = (...events) => applyEvents(createListeningState(CHORD_EXCHANGE), ...events);

describe('a turn', () => {
  test('goes from listening through speech and the first card back to listening', () => {
    const [, answered] = createAnswer();
    const events = [SPEECH_STARTED, UTTERANCE, { type: 'replyDelayed' }, answered];
    let state = createListeningState();

    const statuses = [...events, SPEECH_FINISHED, SOUND_ENDED].map((event) => {
      state = applyEvents(state, event);
      return state.phase.status ?? state.phase.type;
    });

    expect(statuses).toEqual(['hearing', 'heard', 'thinking', 'speaking', 'playing', 'listening']);
  });

  test('shows and plays the first card of a new answer', () => {
    const state = runWithCards(
      createCommand('next_shape'),
      SOUND_ENDED,
      createAnswer(),
      SPEECH_FINISHED,
    );
    expect(state.cardIndex).toBe(0);
    expect(state.phase.request).toEqual({ card: CHORD_EXCHANGE.cards[0], isSlow: false });
  });

  test('without a card listens after the speech', () => {
    expect(runSession(createAnswer(CARDLESS_EXCHANGE), SPEECH_FINISHED).phase.type).toBe(
      'listening',
    );
  });

  test('with voice replies off goes straight to the card', () => {
    expect(runSession(MUTED, createAnswer()).phase.type).toBe('playing');
  });

  test.each([[MUTED], [{ type: 'skipPressed' }], [{ type: 'speechEnded', outcome: 'stopped' }]])(
    'plays no card after %j',
    (event) => expect(runSession(createAnswer(), event).phase.type).toBe('listening'),
  );

  test('still plays the card when speech fails', () => {
    const state = runSession(createAnswer(), { type: 'speechEnded', outcome: 'failed' });
    expect(state).toMatchObject({ phase: { type: 'playing' }, notice: 'speechFailed' });
  });

  test('that is answered after the end shows its answer and stays ended', () => {
    const sendingState = runSession(UTTERANCE);
    const lateAnswer = { ...createAnswer()[1], phaseId: sendingState.phaseId };
    const state = applyEvents(sendingState, { type: 'backgrounded' }, lateAnswer);
    expect(state).toMatchObject({ phase: { type: 'ended' }, exchange: CHORD_EXCHANGE });
  });
});

test.each([
  [{ type: 'inputChanged', isSpeechInProgress: false }],
  [{ type: 'voiceRepliesChanged', hasVoiceReplies: true }],
  [createBlocker(null)],
])('%j changes nothing, and keeps the identity of the state', (event) => {
  const state = createListeningState();
  expect(applyEvents(state, event)).toBe(state);
});

describe('commands', () => {
  const [firstCard, secondCard, lastCard] = CHORD_EXCHANGE.cards;

  test.each([
    ['play', { request: { card: firstCard, isSlow: false } }],
    ['play_slower', { request: { card: firstCard, isSlow: true } }],
    ['next_shape', { request: { card: secondCard } }],
    ['previous_shape', { request: { card: lastCard } }],
    ['repeat_answer', { speech: { text: CHORD_EXCHANGE.speechText }, playsCardNext: false }],
    ['talk_through', { speech: { text: describeFingering(firstCard) } }],
    ['stop_listening', { type: 'paused', reason: 'requested' }],
  ])('%s does the same spoken and pressed', (command, expectedPhase) => {
    expect(runWithCards(createCommand(command)).phase).toMatchObject(expectedPhase);
    expect(runWithCards({ type: 'commandPressed', command }).phase).toMatchObject(expectedPhase);
  });

  test.each([
    ['play', 'noAnswer', null],
    ['play', 'noCard', CARDLESS_EXCHANGE],
    ['next_shape', 'singleCard', SCALE_EXCHANGE],
    ['talk_through', 'noFingering', SCALE_EXCHANGE],
  ])('%s reports %s', (command, notice, exchange) => {
    const state = applyEvents(createListeningState(exchange), createCommand(command));
    expect(state).toMatchObject({ notice, phase: { speech: { notice } } });
  });

  test('a request for speech is spoken with voice replies off', () => {
    expect(runWithCards(MUTED, createCommand('repeat_answer')).phase.type).toBe('speaking');
  });
});

describe('speech that is not for the tutor', () => {
  test('is ignored silently', () => {
    expect(runSession(REMARK, REMARK)).toMatchObject({
      phase: { type: 'listening' },
      notice: null,
    });
  });

  test('pauses listening the third time in a row', () => {
    expect(runSession(REMARK, REMARK, REMARK).phase).toEqual({
      type: 'paused',
      reason: 'ignoredSpeech',
    });
  });

  test('is counted from zero after an answer', () => {
    const state = runSession(
      REMARK,
      REMARK,
      createAnswer(CARDLESS_EXCHANGE),
      SPEECH_FINISHED,
      REMARK,
    );
    expect(state.phase.type).toBe('listening');
  });

  test('is counted from zero after resuming', () => {
    const state = runSession(REMARK, REMARK, REMARK, { type: 'resumePressed' }, REMARK);
    expect(state.phase.type).toBe('listening');
  });

  test('does not restart the idle timeout', () => {
    expect(runSession(REMARK).interactionCount).toBe(runSession().interactionCount);
  });
});

describe('a sound that the user starts', () => {
  test('replaces listening until it ends', () => {
    expect(runWithCards(SOUND_STARTED).phase).toEqual({ type: 'playing', request: null });
    expect(runWithCards(SOUND_STARTED, SOUND_ENDED).phase.type).toBe('listening');
  });

  test('during a turn delays the next listening', () => {
    expect(runWithCards(UTTERANCE, SOUND_STARTED, REMARK[1]).phase.type).toBe('playing');
  });

  test('during a pause does not resume listening', () => {
    const state = runWithCards({ type: 'pausePressed' }, SOUND_STARTED, SOUND_ENDED);
    expect(state.phase.type).toBe('paused');
  });
});

describe('the end of a session', () => {
  const failedTurn = [...createFailure('tutor_unavailable'), SPEECH_FINISHED];

  test('does not follow one failed turn', () => {
    expect(runSession(failedTurn)).toMatchObject({
      phase: { type: 'listening' },
      notice: 'turnFailed',
    });
  });

  test.each([
    ['idle', [IDLE]],
    ['idle', [{ type: 'pausePressed' }, IDLE]],
    ['idle', [SPEECH_STARTED, IDLE, ...REMARK]],
    ['backgrounded', [{ type: 'backgrounded' }]],
    ['offline', [createBlocker('offline')]],
    ['offline', [UTTERANCE, createBlocker('offline')]],
    ['outOfCredits', createFailure('insufficient_credits')],
    ['planRequired', createFailure('plan_required')],
    ['rateLimited', createFailure('rate_limited')],
    ['repeatedFailures', [...failedTurn, ...failedTurn, ...failedTurn]],
    ['microphoneFailed', [{ type: 'microphoneLost', reason: 'microphoneFailed' }]],
  ])('has the reason %s (case %#)', (reason, events) => {
    expect(runSession(events).phase).toMatchObject({ type: 'ended', reason });
  });

  test('waits for a question that began before the idle timeout', () => {
    const state = runSession(SPEECH_STARTED, IDLE, createAnswer(), SPEECH_FINISHED, SOUND_ENDED);
    expect(state.phase.type).toBe('listening');
  });

  test('waits for the answer that spent the last credits', () => {
    const playingState = runSession(
      UTTERANCE,
      createBlocker('outOfCredits'),
      createAnswer()[1],
      SPEECH_FINISHED,
    );
    expect(playingState.phase.type).toBe('playing');
    expect(applyEvents(playingState, SOUND_ENDED).phase.reason).toBe('outOfCredits');
  });

  test('stays until a tap when its blocker clears', () => {
    const state = runSession(createBlocker('offline'), createBlocker(null));
    expect(state.phase).toEqual({ type: 'ended', reason: 'unblocked' });
    expect(applyEvents(state, { type: 'resumePressed' }).phase.type).toBe('listening');
  });

  test('does not follow the background that a permission prompt causes', () => {
    const state = applyEvents(
      createInitialState(null),
      { type: 'opened' },
      { type: 'backgrounded' },
    );
    expect(state.phase).toEqual({ type: 'listening', status: 'starting' });
  });
});

test('in any event sequence only a tap restarts a stopped loop, and listening is always allowed', () => {
  const eventGroups = [
    ...['opened', 'closed', 'resumePressed', 'pausePressed', 'skipPressed', 'backgrounded'].map(
      (type) => [{ type }],
    ),
    ...[SPEECH_STARTED, UTTERANCE, SPEECH_FINISHED, SOUND_STARTED, SOUND_ENDED, MUTED, IDLE].map(
      (event) => [event],
    ),
    ...[null, 'offline', 'outOfCredits'].map((blocker) => [createBlocker(blocker)]),
    ...voiceCommandSchema.options.flatMap((command) => [
      createCommand(command),
      [{ type: 'commandPressed', command }],
    ]),
    ...[CHORD_EXCHANGE, CARDLESS_EXCHANGE].map((exchange) => createAnswer(exchange)),
    ...['internal', 'rate_limited', 'insufficient_credits'].map(createFailure),
    [{ type: 'microphoneLost', reason: 'permissionDenied' }],
    [{ ...createAnswer()[1], phaseId: 2 }],
    REMARK,
  ];

  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...eventGroups), { maxLength: 40, size: 'max' }),
      (groups) => {
        let state = createListeningState();
        for (const event of groups.flat()) {
          const wasRunning = isLoopRunning(state.phase);
          state = applyEvents(state, event);
          const { phase, blocker, isCardSounding, cardIndex, exchange } = state;
          const isRestart = event.type === 'opened' || event.type === 'resumePressed';
          const isValid =
            (wasRunning || isRestart || !isLoopRunning(phase)) &&
            (event.type !== 'closed' || !isSessionActive(phase)) &&
            (phase.type !== 'listening' || (blocker === null && !isCardSounding)) &&
            cardIndex < Math.max(1, exchange?.cards.length ?? 0);
          if (!isValid) return false;
        }
        return true;
      },
    ),
    { seed: 6, numRuns: 2000 },
  );
});
