import { type Clip, findStepIndex } from '@/lib/audio/clip';
import { encodeWav } from '@/lib/audio/wav';

import type { AudioSession } from './audioSession';
import { createCompletion } from './completion';
import { createPlayerClock } from './playerClock';
import type { Enqueue } from './serialQueue';
import type { ClipPlayback, PlaybackOutcome, SoundOutput, SoundPlayer } from './types';

interface ClipDependencies {
  session: AudioSession;
  soundOutput: SoundOutput;
  /** Shared by all clips, so that a burst of them loads one player at a time. */
  enqueueLoad: Enqueue;
  onEnd: (outcome: PlaybackOutcome) => void;
}

export function startClipPlayback(
  pendingClip: Clip | Promise<Clip>,
  { session, soundOutput, enqueueLoad, onEnd }: ClipDependencies,
): ClipPlayback {
  let loadedClip: { player: SoundPlayer; clip: Clip; readClock: () => number } | null = null;
  const { promise, isSettled, settle } = createCompletion<PlaybackOutcome>((outcome) => {
    loadedClip?.player.release();
    loadedClip = null;
    onEnd(outcome);
  });

  async function loadAndPlay(clip: Clip): Promise<void> {
    if (isSettled()) return;
    const player = await soundOutput.createPlayer(encodeWav(clip.samples, clip.sampleRate), {
      isLooping: false,
      onEvent: (event) => settle(event === 'interrupted' ? 'stopped' : event),
    });
    if (isSettled()) return player.release();
    loadedClip = { player, clip, readClock: createPlayerClock(player) };
    player.play();
  }

  Promise.all([pendingClip, session.enterPlayback()])
    .then(([clip]) => enqueueLoad(() => loadAndPlay(clip)))
    .catch(() => settle('failed'));

  return {
    completion: promise,
    stop: () => settle('stopped'),
    getStepIndex: () =>
      loadedClip && findStepIndex(loadedClip.clip.onsetSeconds, loadedClip.readClock()),
  };
}
