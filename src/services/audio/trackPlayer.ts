import { wrapPosition } from '@/lib/audio/meter';
import type { MusicalPosition } from '@/lib/audio/strumTimeline';

import { createPlayerClock } from './playerClock';
import {
  convertBeatToSeconds,
  convertSecondsToBeat,
  getProgramPosition,
  type Track,
} from './transportTrack';
import type { SoundPlayer } from './types';

const ALIGNMENT_ATTEMPT_COUNT = 4;
/** Long enough for a player to be running again after a seek. */
const ALIGNMENT_SETTLE_MS = 300;
const ALIGNMENT_TOLERANCE_SECONDS = 0.005;
/** A larger lag is a stall, and says nothing about how long a seek takes. */
const MAX_SEEK_LATENCY_SECONDS = 0.3;
const COUNT_IN_POLL_INTERVAL_MS = 250;

/** A player that is addressed in beats. */
export interface TrackPlayer {
  track: Track;
  player: SoundPlayer;
  /** Reads the native position. */
  readBeat(): number;
  seekToBeat(beat: number): Promise<void>;
  /** Uses the extrapolating clock. Null until the metronome's first click. */
  getPosition(): MusicalPosition | null;
}

export function createTrackPlayer(track: Track, player: SoundPlayer): TrackPlayer {
  const readClock = createPlayerClock(player, track.isLooping ? track.durationSeconds : Infinity);
  const leadInSeconds = track.program.kind === 'metronome' ? convertBeatToSeconds(track, 0) : 0;
  let hasPassedLeadIn = false;
  return {
    track,
    player,
    readBeat: () => convertSecondsToBeat(track, player.getPositionSeconds()),
    seekToBeat: (beat) => player.seekTo(convertBeatToSeconds(track, beat)),
    getPosition() {
      const positionSeconds = readClock();
      hasPassedLeadIn ||= positionSeconds >= leadInSeconds;
      if (!hasPassedLeadIn) return null;
      return getProgramPosition(track.program, convertSecondsToBeat(track, positionSeconds));
    },
  };
}

function waitMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export async function waitForCountIn(trackPlayer: TrackPlayer, isCancelled: () => boolean) {
  while (!isCancelled() && trackPlayer.readBeat() < 0) await waitMs(COUNT_IN_POLL_INTERVAL_MS);
}

/**
 * Runs `follower` muted and in step with `leader`, which plays the same music at the same tempo.
 * A player cannot be scheduled, so each attempt measures the lag and seeks that much further ahead.
 */
export async function alignMutedPlayer(
  follower: TrackPlayer,
  leader: TrackPlayer,
  isCancelled: () => boolean,
): Promise<void> {
  const { secondsPerBeat, cycleBeatCount } = leader.track;
  let seekLatencyBeats = 0;
  follower.player.setMuted(true);
  follower.player.play();

  for (let attempt = 0; attempt < ALIGNMENT_ATTEMPT_COUNT; attempt++) {
    await follower.seekToBeat(leader.readBeat() + seekLatencyBeats);
    await waitMs(ALIGNMENT_SETTLE_MS);
    if (isCancelled()) return;
    const halfCycle = cycleBeatCount / 2;
    const lagBeats =
      wrapPosition(leader.readBeat() - follower.readBeat() + halfCycle, cycleBeatCount) - halfCycle;
    const lagSeconds = Math.abs(lagBeats * secondsPerBeat);
    if (lagSeconds < ALIGNMENT_TOLERANCE_SECONDS) return;
    if (lagSeconds < MAX_SEEK_LATENCY_SECONDS) seekLatencyBeats += lagBeats;
  }
}
