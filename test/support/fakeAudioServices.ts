import type {
  AudioServices,
  PcmChunk,
  PlayerEvent,
  PlayerOptions,
  SoundPlayer,
} from '@/services/audio/types';

import { decodeWav, type Pcm } from './audioAnalysis';

const CHUNK_SECONDS = 0.1;
/** An open fake microphone sends empty chunks, so that a slow test is not taken for a dead stream. */
const KEEP_ALIVE_INTERVAL_MS = 500;

/** A player whose time passes only when the test says so. Its `samples` are the decoded WAV. */
interface FakePlayer extends SoundPlayer, Pcm {
  wavBytes: Uint8Array;
  durationSeconds: number;
  isLooping: boolean;
  isPlaying: boolean;
  isMuted: boolean;
  isReleased: boolean;
  /** Wraps in a looping player, and finishes any other at its end. */
  setPosition(positionSeconds: number): void;
  emit(event: PlayerEvent): void;
}

function createFakePlayer(wavBytes: Uint8Array, { isLooping, onEvent }: PlayerOptions): FakePlayer {
  const { samples, sampleRate } = decodeWav(wavBytes);
  const durationSeconds = samples.length / sampleRate;
  let position = 0;

  function assertUsable(): void {
    if (player.isReleased) throw new Error('player was used after release');
  }

  const player: FakePlayer = {
    wavBytes,
    samples,
    sampleRate,
    durationSeconds,
    isLooping,
    isPlaying: false,
    isMuted: false,
    isReleased: false,
    play() {
      assertUsable();
      player.isPlaying = true;
    },
    async seekTo(positionSeconds) {
      assertUsable();
      position = positionSeconds;
    },
    setMuted(isMuted) {
      assertUsable();
      player.isMuted = isMuted;
    },
    getPositionSeconds() {
      assertUsable();
      return position;
    },
    release() {
      assertUsable();
      player.isPlaying = false;
      player.isReleased = true;
    },
    setPosition(positionSeconds) {
      position = isLooping
        ? positionSeconds % durationSeconds
        : Math.min(positionSeconds, durationSeconds);
      if (!isLooping && position === durationSeconds) player.emit('finished');
    },
    emit(event) {
      player.isPlaying = false;
      if (!player.isReleased) onEvent(event);
    },
  };
  return player;
}

export type FakeAudioServices = ReturnType<typeof createFakeAudioServices>;

/** In-memory audio devices. Pass the result as `AudioServices`, and drive it with `controls`. */
export function createFakeAudioServices() {
  /** Every player so far, oldest first, released ones included. */
  const players: FakePlayer[] = [];
  const spokenTexts: string[] = [];
  let permission: 'granted' | 'denied' | 'undetermined' = 'granted';
  let settingsOpenCount = 0;
  let deliverChunk: ((chunk: PcmChunk) => void) | null = null;
  let isMicrophoneStalled = false;
  let isMicrophoneBroken = false;
  let isStorageFull = false;
  let resolveSpeech: (() => void) | null = null;

  const listPlayingPlayers = () => players.filter((player) => player.isPlaying);
  const listSoundingPlayers = () => listPlayingPlayers().filter((player) => !player.isMuted);

  function finishSpeech(): void {
    resolveSpeech?.();
    resolveSpeech = null;
  }

  const services: AudioServices = {
    microphone: {
      hasPermission: async () => permission === 'granted',
      async requestPermission() {
        if (permission === 'undetermined') permission = 'granted';
        return permission === 'granted';
      },
      async openSystemSettings() {
        settingsOpenCount++;
      },
      async openStream(onChunk) {
        if (isMicrophoneBroken) throw new Error('microphone failed to start');
        deliverChunk = onChunk;
        const keepAliveTimer = setInterval(() => {
          if (!isMicrophoneStalled) onChunk({ samples: new Float32Array(0), sampleRate: 48_000 });
        }, KEEP_ALIVE_INTERVAL_MS);
        return {
          stop() {
            clearInterval(keepAliveTimer);
            deliverChunk = null;
          },
        };
      },
    },
    soundOutput: {
      applyPlaybackMode: () => Promise.resolve(),
      async createPlayer(wavBytes, options) {
        if (isStorageFull) throw new Error('no space left on device');
        const player = createFakePlayer(wavBytes, options);
        players.push(player);
        return player;
      },
    },
    speechOutput: {
      speak(text) {
        spokenTexts.push(text);
        return new Promise((resolve) => {
          resolveSpeech = resolve;
        });
      },
      stop: async () => finishSpeech(),
    },
  };

  const controls = {
    /** Granted by default. `undetermined` becomes granted at the prompt. */
    setPermission(nextPermission: typeof permission | boolean): void {
      if (typeof nextPermission === 'string') permission = nextPermission;
      else permission = nextPermission ? 'granted' : 'denied';
    },
    getSettingsOpenCount: () => settingsOpenCount,
    isMicrophoneOpen: () => deliverChunk !== null,
    /** Delivers `samples` in 100 ms chunks. What arrives while the microphone is closed is lost. */
    pushPcm(samples: Float32Array, sampleRate = 48_000): void {
      const chunkLength = Math.round(CHUNK_SECONDS * sampleRate);
      for (let index = 0; index < samples.length; index += chunkLength) {
        deliverChunk?.({ samples: samples.slice(index, index + chunkLength), sampleRate });
      }
    },
    /** A stalled microphone opens but delivers nothing, as after a route change on iOS. */
    setMicrophoneStalled(isStalled: boolean): void {
      isMicrophoneStalled = isStalled;
    },
    /** A broken microphone rejects when it is opened. */
    setMicrophoneBroken(isBroken: boolean): void {
      isMicrophoneBroken = isBroken;
    },

    players,
    listSoundingPlayers,
    /** Throws unless exactly one player sounds, so it can be passed to `waitFor`. */
    getSoundingPlayer(): FakePlayer {
      const soundingPlayers = listSoundingPlayers();
      if (soundingPlayers.length !== 1) {
        throw new Error(`expected 1 sounding player, got ${soundingPlayers.length}`);
      }
      return soundingPlayers[0]!;
    },
    /** Moves every playing player forward. */
    advancePlayback(seconds: number): void {
      for (const player of listPlayingPlayers()) {
        if (!player.isReleased) player.setPosition(player.getPositionSeconds() + seconds);
      }
    },
    /** Plays every player that does not loop to its end. */
    finishClip(): void {
      for (const player of listPlayingPlayers()) {
        if (!player.isLooping) player.setPosition(player.durationSeconds);
      }
    },
    /** A phone call or unplugged headphones. */
    interruptPlayback(): void {
      for (const player of listPlayingPlayers()) player.emit('interrupted');
    },
    /** While true, creating a player fails as it does when its file cannot be written. */
    setStorageFull(isFull: boolean): void {
      isStorageFull = isFull;
    },

    spokenTexts,
    isSpeaking: () => resolveSpeech !== null,
    finishSpeech,
  };

  return { ...services, controls };
}
