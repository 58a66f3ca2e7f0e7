import { describeFingering, getErrorCode, type VoiceCommand } from '@fretside/core';

import type { EndReason, HandsFreeState, Notice, Phase, TurnOutcome } from './types';

const MAX_IGNORED_COUNT = 3;
const MAX_FAILURE_COUNT = 3;

export function enterPhase(state: HandsFreeState, phase: Phase): HandsFreeState {
  return { ...state, phase, phaseId: state.phaseId + 1 };
}

export function endSession(state: HandsFreeState, reason: EndReason, error?: unknown) {
  return enterPhase(state, { type: 'ended', reason, error });
}

/** Returns why the session must end instead of waiting for a question, or null. */
export function getPendingEndReason({ blocker, isIdle }: HandsFreeState): EndReason | null {
  return blocker ?? (isIdle ? 'idle' : null);
}

/** The only transition to the `listening` phase. */
export function startListening(
  state: HandsFreeState,
  status: 'starting' | 'listening' = 'listening',
): HandsFreeState {
  if (state.isCardSounding) return enterPhase(state, { type: 'playing', request: null });
  const endReason = getPendingEndReason(state);
  if (endReason) return endSession(state, endReason);
  return enterPhase(state, { type: 'listening', status });
}

export function recordInteraction(state: HandsFreeState): HandsFreeState {
  return {
    ...state,
    notice: null,
    ignoredCount: 0,
    failureCount: 0,
    isIdle: false,
    interactionCount: state.interactionCount + 1,
  };
}

/** Plays the card on screen, or listens if there is none. */
export function playCard(state: HandsFreeState, isSlow = false): HandsFreeState {
  const card = state.exchange?.cards[state.cardIndex];
  if (!card) return startListening(state);
  return enterPhase(state, { type: 'playing', request: { card, isSlow } });
}

function speakText(state: HandsFreeState, text: string, playsCardNext = false): HandsFreeState {
  return enterPhase(state, { type: 'speaking', speech: { text }, playsCardNext });
}

function reportNotice(state: HandsFreeState, notice: Notice): HandsFreeState {
  const nextState = { ...state, notice };
  if (!state.hasVoiceReplies) return startListening(nextState);
  return enterPhase(nextState, { type: 'speaking', speech: { notice }, playsCardNext: false });
}

/** Moves `cardIndex` for a command that changes the card, wrapping at both ends. */
export function selectCard(state: HandsFreeState, command: VoiceCommand): HandsFreeState {
  const cardCount = state.exchange?.cards.length ?? 0;
  if (cardCount === 0 || (command !== 'next_shape' && command !== 'previous_shape')) return state;
  const offset = command === 'next_shape' ? 1 : cardCount - 1;
  return { ...state, cardIndex: (state.cardIndex + offset) % cardCount };
}

/** A command that asks for speech is spoken even with voice replies off. */
export function runCommand(previousState: HandsFreeState, command: VoiceCommand): HandsFreeState {
  const state = selectCard(recordInteraction(previousState), command);
  const { exchange, cardIndex } = state;
  if (command === 'stop_listening') {
    return enterPhase(state, { type: 'paused', reason: 'requested' });
  }
  if (!exchange) return reportNotice(state, 'noAnswer');
  if (command === 'repeat_answer') return speakText(state, exchange.speechText);

  const card = exchange.cards[cardIndex];
  if (!card) return reportNotice(state, 'noCard');
  switch (command) {
    case 'play':
    case 'play_slower':
      return playCard(state, command === 'play_slower');
    case 'next_shape':
    case 'previous_shape':
      return exchange.cards.length > 1 ? playCard(state) : reportNotice(state, 'singleCard');
    case 'talk_through':
      if (!('frets' in card)) return reportNotice(state, 'noFingering');
      return speakText(state, describeFingering(card));
  }
}

function applyFailure(state: HandsFreeState, error: unknown): HandsFreeState {
  switch (getErrorCode(error)) {
    case 'insufficient_credits':
      return endSession({ ...state, blocker: 'outOfCredits' }, 'outOfCredits');
    case 'plan_required':
      return endSession({ ...state, blocker: 'planRequired' }, 'planRequired');
    case 'rate_limited':
      return endSession(state, 'rateLimited', error);
    default: {
      const failureCount = state.failureCount + 1;
      if (failureCount >= MAX_FAILURE_COUNT) return endSession(state, 'repeatedFailures');
      return reportNotice({ ...state, failureCount }, 'turnFailed');
    }
  }
}

export function applyTurnOutcome(state: HandsFreeState, result: TurnOutcome): HandsFreeState {
  switch (result.outcome) {
    case 'answered': {
      const { exchange } = result;
      const nextState = { ...recordInteraction(state), exchange, cardIndex: 0 };
      if (!state.hasVoiceReplies) return playCard(nextState);
      return speakText(nextState, exchange.speechText, true);
    }
    case 'command':
      return runCommand(state, result.command);
    case 'failed':
      return applyFailure(state, result.error);
    case 'no_speech':
    case 'not_a_question': {
      const nextState: HandsFreeState = {
        ...state,
        notice: result.outcome === 'no_speech' ? 'noSpeech' : null,
        ignoredCount: state.ignoredCount + 1,
        failureCount: 0,
      };
      if (nextState.ignoredCount < MAX_IGNORED_COUNT) return startListening(nextState);
      return enterPhase(nextState, { type: 'paused', reason: 'ignoredSpeech' });
    }
  }
}
