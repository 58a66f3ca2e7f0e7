import {
  applyTurnOutcome,
  endSession,
  enterPhase,
  getPendingEndReason,
  playCard,
  recordInteraction,
  runCommand,
  selectCard,
  startListening,
} from './transitions';
import type { Blocker, Exchange, HandsFreeEvent, HandsFreeState, Phase, PhaseEvent } from './types';

export const IDLE_TIMEOUT_MINUTES = 5;

export function createInitialState(exchange: Exchange | null): HandsFreeState {
  return {
    phase: { type: 'closed' },
    phaseId: 0,
    exchange,
    cardIndex: 0,
    notice: null,
    blocker: null,
    hasVoiceReplies: true,
    isCardSounding: false,
    ignoredCount: 0,
    failureCount: 0,
    interactionCount: 0,
    isIdle: false,
  };
}

/** True from opening until the end, pauses included. */
export function isSessionActive({ type }: Phase): boolean {
  return type !== 'closed' && type !== 'ended';
}

/** True while the loop advances without a tap. */
export function isLoopRunning(phase: Phase): boolean {
  return isSessionActive(phase) && phase.type !== 'paused';
}

/** Ends a session that is only waiting. A question or an answer in progress finishes first. */
function applyPendingEnd(state: HandsFreeState): HandsFreeState {
  const { phase } = state;
  const endReason = getPendingEndReason(state);
  const isWaiting =
    phase.type === 'paused' || (phase.type === 'listening' && phase.status !== 'hearing');
  return endReason && isWaiting ? endSession(state, endReason) : state;
}

function applyBlocker(previousState: HandsFreeState, blocker: Blocker | null): HandsFreeState {
  if (blocker === previousState.blocker) return previousState;
  const state = { ...previousState, blocker };
  const { type } = state.phase;
  if (type === 'ended') return { ...state, phase: { type, reason: blocker ?? 'unblocked' } };
  // The turn in flight may itself have spent the last credits, so only `offline` abandons it.
  const isInterrupted = type === 'listening' || (type === 'sending' && blocker === 'offline');
  return blocker && isInterrupted ? endSession(state, blocker) : applyPendingEnd(state);
}

function applyCardSound(previousState: HandsFreeState, isCardSounding: boolean): HandsFreeState {
  const state = { ...previousState, isCardSounding };
  const { type } = state.phase;
  if (!isCardSounding) return type === 'playing' ? startListening(state) : state;
  if (type !== 'listening' && type !== 'speaking') return state;
  return enterPhase(recordInteraction(state), { type: 'playing', request: null });
}

function reducePhaseEvent(state: HandsFreeState, event: PhaseEvent): HandsFreeState {
  const { phase } = state;
  if (phase.type === 'listening' && event.type === 'inputChanged') {
    const status = event.isSpeechInProgress ? 'hearing' : 'listening';
    if (status === phase.status) return state;
    return { ...state, phase: { ...phase, status } };
  }
  if (phase.type === 'listening' && event.type === 'utteranceDetected') {
    const { samples } = event;
    return enterPhase({ ...state, notice: null }, { type: 'sending', status: 'heard', samples });
  }
  if (phase.type === 'listening' && event.type === 'microphoneLost') {
    return endSession(state, event.reason);
  }
  if (phase.type === 'sending' && event.type === 'replyDelayed') {
    return { ...state, phase: { ...phase, status: 'thinking' } };
  }
  if (phase.type === 'sending' && event.type === 'turnSettled') {
    return applyTurnOutcome(state, event.result);
  }
  if (phase.type === 'speaking' && event.type === 'speechEnded') {
    const notice = state.notice ?? (event.outcome === 'failed' ? 'speechFailed' : null);
    const playsCard = phase.playsCardNext && event.outcome !== 'stopped';
    return playsCard ? playCard({ ...state, notice }) : startListening({ ...state, notice });
  }
  return state;
}

/** An event of an earlier phase changes no phase. A late answer was paid for, so it is shown. */
function reduceStaleEvent(state: HandsFreeState, event: PhaseEvent): HandsFreeState {
  if (event.type !== 'turnSettled' || event.result.outcome !== 'answered') return state;
  return { ...state, exchange: event.result.exchange, cardIndex: 0 };
}

/** The hands-free state machine: listening > sending > speaking > playing > listening. */
export function reduceHandsFree(state: HandsFreeState, event: HandsFreeEvent): HandsFreeState {
  const { phase } = state;
  const isOutputPhase = phase.type === 'speaking' || phase.type === 'playing';

  switch (event.type) {
    case 'opened':
      return phase.type === 'closed' ? startListening(recordInteraction(state), 'starting') : state;
    case 'closed':
      return enterPhase(state, { type: 'closed' });
    case 'resumePressed':
      if (phase.type !== 'paused' && phase.type !== 'ended') return state;
      return startListening(recordInteraction(state), 'starting');
    case 'pausePressed':
      return isLoopRunning(phase) ? applyPendingEnd(runCommand(state, 'stop_listening')) : state;
    case 'skipPressed':
      return isOutputPhase ? startListening({ ...state, isCardSounding: false }) : state;
    case 'commandPressed':
      if (!isOutputPhase && phase.type !== 'listening') return selectCard(state, event.command);
      return applyPendingEnd(runCommand(state, event.command));
    case 'backgrounded': {
      // Android reports its permission prompt as the background. The microphone's effect tells
      // the two apart, and reports `microphoneLost`.
      const mayBePrompting = phase.type === 'listening' && phase.status === 'starting';
      return isSessionActive(phase) && !mayBePrompting ? endSession(state, 'backgrounded') : state;
    }
    case 'idleTimedOut':
      return applyPendingEnd({ ...state, isIdle: true });
    case 'blockerChanged':
      return applyBlocker(state, event.blocker);
    case 'voiceRepliesChanged': {
      const { hasVoiceReplies } = event;
      if (hasVoiceReplies === state.hasVoiceReplies) return state;
      const nextState = { ...state, hasVoiceReplies };
      return !hasVoiceReplies && phase.type === 'speaking' ? startListening(nextState) : nextState;
    }
    case 'cardSoundChanged':
      return applyCardSound(state, event.isCardSounding);
    default:
      if (event.phaseId !== state.phaseId) return reduceStaleEvent(state, event);
      return applyPendingEnd(reducePhaseEvent(state, event));
  }
}
