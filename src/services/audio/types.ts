/** Mono samples in the range -1 to 1. A chunk holds about 100 ms, and its length varies. */
export interface PcmChunk {
  samples: Float32Array;
  sampleRate: number;
}

export interface MicrophoneStream {
  stop(): void;
}

export interface Microphone {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves with whether recording is permitted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** On iOS this silences all output until `SoundOutput.applyPlaybackMode` runs after `stop`. */
  openStream(onChunk: (chunk: PcmChunk) => void): Promise<MicrophoneStream>;
}

/** `interrupted`: the system paused the player, for a call or unplugged headphones. */
export type PlayerEvent = 'finished' | 'interrupted' | 'failed';

export interface PlayerOptions {
  isLooping: boolean;
  onEvent: (event: PlayerEvent) => void;
}

export interface SoundPlayer {
  play(): void;
  seekTo(positionSeconds: number): Promise<void>;
  setMuted(isMuted: boolean): void;
  /** Wraps to 0 at each loop. Blocks on Android's main thread, so do not call it every frame. */
  getPositionSeconds(): number;
  /** Stops the sound and frees the native player and its file. The player is then unusable. */
  release(): void;
}

export interface SoundOutput {
  applyPlaybackMode(): Promise<void>;
  /** Resolves with a loaded, paused player. Rejects if `wavBytes` cannot be stored or loaded. */
  createPlayer(wavBytes: Uint8Array, options: PlayerOptions): Promise<SoundPlayer>;
}

export interface SpeechOutput {
  /** Resolves when the speech ends or is stopped. Platforms can fail without settling it. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

/** The device adapters. Only the `AudioCoordinator` calls them. */
export interface AudioServices {
  microphone: Microphone;
  soundOutput: SoundOutput;
  speechOutput: SpeechOutput;
}

/** `stopped` covers `stop()`, a newer clip or speech, listening, an interruption and backgrounding. */
export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

export interface Playback {
  /** Never rejects. */
  completion: Promise<PlaybackOutcome>;
  /** Does nothing once the playback has ended. */
  stop(): void;
}

export interface ClipPlayback extends Playback {
  /** The index into `Clip.onsetSeconds` that is sounding; null before the start and after the end. */
  getStepIndex(): number | null;
}

/**
 * - `listening`: the microphone is open.
 * - `suspended`: it is closed while a clip or speech sounds, and reopens afterwards.
 * - `recovering`: it stopped delivering audio and is being restarted.
 *
 * The audio is discontinuous at each change.
 */
export type ListeningStatus = 'listening' | 'suspended' | 'recovering';

export type ListeningOutcome = 'stopped' | 'permissionDenied' | 'backgrounded' | 'failed';

export interface ListeningHandlers {
  /** Never called after `stop()`. An exception ends the session as `failed`. */
  onChunk: (chunk: PcmChunk) => void;
  onStatusChange?: (status: ListeningStatus) => void;
}

export interface ListeningSession {
  /** Resolves once the microphone is closed and playback mode is restored. Never rejects. */
  completion: Promise<ListeningOutcome>;
  /** Safe at any time, also while the permission prompt shows or the stream is opening. */
  stop(): void;
}
