import { encodeAudioRef } from '@/lib/audio/audioRef';
import { computeMeterLevel } from '@/lib/audio/inputLevel';
import { createUtteranceDetector, type UtteranceDetector } from '@/lib/audio/utteranceDetector';
import type { EndReason, HandsFreeState, PhaseEvent, TurnOutcome } from '@/lib/handsFree/types';
import { i18n } from '@/locales/i18n';

import { getAudioCoordinator } from '../audioCoordinator';
import { createDiagramPlaybackStore } from '../diagramPlaybackStore';
import { createInputLevelStore } from '../inputLevelStore';
import type { AppScope } from '../scope';

/** How long "Heard you" shows before "Thinking". */
const ACKNOWLEDGEMENT_MS = 1000;

/** The user is present for these ends, and may not be looking at the screen. */
const SPOKEN_END_REASONS: readonly EndReason[] = [
  'idle',
  'offline',
  'outOfCredits',
  'planRequired',
  'rateLimited',
  'repeatedFailures',
];

export interface EffectContext {
  app: AppScope;
  /** Never rejects. */
  sendRecording: (audioRef: string) => Promise<TurnOutcome>;
  emit: (event: PhaseEvent) => void;
}

type CancelEffect = () => void;

function listenForUtterance({ app, emit }: EffectContext): CancelEffect {
  const levelStore = app.getInstance(createInputLevelStore);
  let detector: UtteranceDetector | null = null;

  const session = getAudioCoordinator(app).startListening({
    onChunk({ samples, sampleRate }) {
      detector ??= createUtteranceDetector(sampleRate);
      levelStore.setState({ level: computeMeterLevel(samples) });
      const [utterance] = detector.processSamples(samples);
      if (utterance) emit({ type: 'utteranceDetected', samples: utterance.samples });
      else emit({ type: 'inputChanged', isSpeechInProgress: detector.isSpeechInProgress() });
    },
    onStatusChange() {
      detector = null;
      emit({ type: 'inputChanged', isSpeechInProgress: false });
    },
  });
  void session.completion.then((outcome) => {
    const isFailure = outcome === 'failed' || outcome === 'stopped';
    emit({ type: 'microphoneLost', reason: isFailure ? 'microphoneFailed' : outcome });
  });

  return () => {
    session.stop();
    levelStore.setState({ level: 0 });
  };
}

/** Cancelling prevents the request, but cannot withdraw one that has been sent. */
function sendUtterance({ sendRecording, emit }: EffectContext, samples: Float32Array) {
  let isCancelled = false;
  const timer = setTimeout(() => emit({ type: 'replyDelayed' }), ACKNOWLEDGEMENT_MS);
  void encodeAudioRef(samples).then(async (audioRef) => {
    if (!isCancelled) emit({ type: 'turnSettled', result: await sendRecording(audioRef) });
  });
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}

function speakText({ app, emit }: EffectContext, text: string): CancelEffect {
  app.getInstance(createDiagramPlaybackStore).getState().stopDiagram();
  const playback = getAudioCoordinator(app).speak(text);
  void playback.completion.then((outcome) => emit({ type: 'speechEnded', outcome }));
  return () => playback.stop();
}

/** Starts what a newly entered phase does. Returns a function that cancels it, if it needs one. */
export function startPhaseEffect(
  context: EffectContext,
  { phase, hasVoiceReplies }: HandsFreeState,
): CancelEffect | null {
  const { playDiagram, stopDiagram } = context.app
    .getInstance(createDiagramPlaybackStore)
    .getState();

  switch (phase.type) {
    case 'listening':
      return listenForUtterance(context);
    case 'sending':
      return sendUtterance(context, phase.samples);
    case 'speaking': {
      const { speech } = phase;
      const text = 'text' in speech ? speech.text : i18n.t(`handsFree.notices.${speech.notice}`);
      return speakText(context, text);
    }
    case 'playing':
      // The end arrives as `cardSoundChanged`, as it does for a sound that the user started.
      if (phase.request) playDiagram(phase.request.card, { isSlow: phase.request.isSlow });
      return null;
    case 'ended': {
      if (!hasVoiceReplies || !SPOKEN_END_REASONS.includes(phase.reason)) return null;
      const title = i18n.t(`handsFree.ends.${phase.reason}.title`);
      return speakText(context, i18n.t('handsFree.spokenEnd', { title }));
    }
    case 'paused':
    case 'closed':
      stopDiagram();
      return null;
  }
}
