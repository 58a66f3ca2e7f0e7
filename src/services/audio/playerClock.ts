import { wrapPosition } from '@/lib/audio/meter';

import type { SoundPlayer } from './types';

/** Reading the native position blocks on Android, so a steady player is read only this often. */
const STEADY_READ_INTERVAL_SECONDS = 0.25;
const UNSTEADY_READ_INTERVAL_SECONDS = 0.03;
/** A player is steady if it advanced by the elapsed time, give or take this share of it. */
const STEADY_RATE_TOLERANCE = 0.3;
/** A read that is behind the extrapolation by less than this must not move the display back. */
const JITTER_SECONDS = 0.05;

/**
 * Returns a function that gives the position of `player` in seconds and is cheap enough for every
 * frame. It extrapolates between reads only while the player is seen to advance in real time, so
 * it waits for a player that is still starting or has stalled.
 */
export function createPlayerClock(player: SoundPlayer, loopSeconds = Infinity): () => number {
  let readAtSeconds = -Infinity;
  let readPosition = 0;
  let reportedPosition = 0;
  let isSteady = false;

  return () => {
    const nowSeconds = performance.now() / 1000;
    const elapsedSeconds = nowSeconds - readAtSeconds;
    const readInterval = isSteady ? STEADY_READ_INTERVAL_SECONDS : UNSTEADY_READ_INTERVAL_SECONDS;
    if (elapsedSeconds >= readInterval) {
      const position = player.getPositionSeconds();
      const rate = wrapPosition(position - readPosition, loopSeconds) / elapsedSeconds;
      isSteady = Math.abs(rate - 1) < STEADY_RATE_TOLERANCE;
      readAtSeconds = nowSeconds;
      readPosition = position;
    }
    const position = (readPosition + (isSteady ? nowSeconds - readAtSeconds : 0)) % loopSeconds;
    const isJitter = wrapPosition(reportedPosition - position, loopSeconds) < JITTER_SECONDS;
    if (!isJitter) reportedPosition = position;
    return reportedPosition;
  };
}
