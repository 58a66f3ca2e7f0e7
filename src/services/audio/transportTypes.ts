import type { MetronomeSettings } from '@/lib/audio/metronomeLoop';
import type { MusicalPosition, StrumArrangement } from '@/lib/audio/strumTimeline';

export interface MetronomeProgram {
  kind: 'metronome';
  settings: MetronomeSettings;
}

export interface PlayAlongProgram {
  kind: 'playAlong';
  arrangement: StrumArrangement;
  isLooping: boolean;
}

export type TransportProgram = MetronomeProgram | PlayAlongProgram;

/**
 * - `loading`: it will sound as soon as its audio is ready.
 * - `paused`: by `pause()`, a call, unplugged headphones or backgrounding. `resume()` continues.
 * - `suspended`: silent while the microphone is in use; it continues by itself.
 */
type TransportStatus = 'stopped' | 'loading' | 'playing' | 'paused' | 'suspended';

export interface TransportState {
  status: TransportStatus;
  /** The latest choice; null when stopped. */
  program: TransportProgram | null;
  /** The kind of program that stopped because its audio failed. The next `play` clears it. */
  failedKind: TransportProgram['kind'] | null;
}

/** Plays one program at a time, in musical time. */
export interface Transport {
  /** Replaces any program and starts from bar 1; play-along counts in first. */
  play(program: TransportProgram): void;
  /**
   * Changes tempo, key, mutes or looping, and keeps the musical position. Quick calls are merged.
   * Does nothing unless a program of the same kind is loaded.
   */
  update(program: TransportProgram): void;
  pause(): void;
  /** Continues a paused program from the start of its bar. */
  resume(): void;
  stop(): void;
  /** The same object until the state changes. */
  getState: () => TransportState;
  subscribe: (listener: () => void) => () => void;
  /** What is sounding, or where the program is paused; otherwise null. Cheap to call per frame. */
  getPosition(): MusicalPosition | null;
}

/** Whether the program sounds, or will without the user doing anything. */
export function isTransportRunning({ status }: TransportState): boolean {
  return status === 'loading' || status === 'playing' || status === 'suspended';
}
