import type { ChatResponse, ResolvedDiagram, VoiceCommand } from '@fretside/core';

/** A question and its answer, as the screen shows them. */
export interface Exchange {
  question: string;
  answerText: string;
  speechText: string;
  cards: ResolvedDiagram[];
}

export type TurnOutcome =
  | { outcome: 'answered'; exchange: Exchange }
  | { outcome: 'failed'; error: unknown }
  | Exclude<ChatResponse, { outcome: 'answered' }>;

/** A condition of the phone or the account under which no turn can be sent. */
export type Blocker = 'offline' | 'planRequired' | 'outOfCredits';

export type PauseReason = 'requested' | 'ignoredSpeech';

export type EndReason =
  | Blocker
  /** The blocker that ended the session no longer applies. */
  | 'unblocked'
  | 'idle'
  | 'backgrounded'
  | 'rateLimited'
  | 'repeatedFailures'
  | 'permissionDenied'
  | 'microphoneFailed';

/** Feedback on the last utterance or command. */
export type Notice =
  | 'turnFailed'
  | 'noSpeech'
  | 'noAnswer'
  | 'noCard'
  | 'singleCard'
  | 'noFingering'
  | 'speechFailed';

export type Phase =
  | { type: 'closed' }
  /** The only phase that opens the microphone. It is `starting` while the system may prompt. */
  | { type: 'listening'; status: 'starting' | 'listening' | 'hearing' }
  | { type: 'sending'; status: 'heard' | 'thinking'; samples: Float32Array }
  | { type: 'speaking'; speech: { text: string } | { notice: Notice }; playsCardNext: boolean }
  /** `request` is null if the user started the sound with a play button. */
  | { type: 'playing'; request: { card: ResolvedDiagram; isSlow: boolean } | null }
  | { type: 'paused'; reason: PauseReason }
  | { type: 'ended'; reason: EndReason; error?: unknown };

export interface HandsFreeState {
  phase: Phase;
  /** Increases with each phase entered. A change of `status` or `reason` is not a new phase. */
  phaseId: number;
  exchange: Exchange | null;
  cardIndex: number;
  notice: Notice | null;
  blocker: Blocker | null;
  hasVoiceReplies: boolean;
  isCardSounding: boolean;
  /** Consecutive utterances that were not addressed to the tutor, or had no words. */
  ignoredCount: number;
  /** Consecutive failed turns. */
  failureCount: number;
  /** Increases with each answer, command and tap, and restarts the idle timeout. */
  interactionCount: number;
  isIdle: boolean;
}

/** What the effect of a phase reports. */
export type PhaseEvent =
  | { type: 'inputChanged'; isSpeechInProgress: boolean }
  | { type: 'utteranceDetected'; samples: Float32Array }
  | { type: 'microphoneLost'; reason: 'permissionDenied' | 'backgrounded' | 'microphoneFailed' }
  | { type: 'replyDelayed' }
  | { type: 'turnSettled'; result: TurnOutcome }
  | { type: 'speechEnded'; outcome: 'finished' | 'stopped' | 'failed' };

export type HandsFreeEvent =
  | (PhaseEvent & { phaseId: number })
  | { type: 'opened' }
  | { type: 'closed' }
  | { type: 'resumePressed' }
  | { type: 'pausePressed' }
  | { type: 'skipPressed' }
  | { type: 'commandPressed'; command: VoiceCommand }
  | { type: 'backgrounded' }
  | { type: 'idleTimedOut' }
  | { type: 'blockerChanged'; blocker: Blocker | null }
  | { type: 'voiceRepliesChanged'; hasVoiceReplies: boolean }
  | { type: 'cardSoundChanged'; isCardSounding: boolean };
