import { decodeWav } from './audioAnalysis';

/**
 * A model of expo-audio 57, expo-speech and expo-file-system on iOS, the stricter platform, written
 * from their source. Time comes from `performance.now`, so it follows Jest's fake timers.
 */

const LOAD_MS = 20;
const STREAM_START_MS = 50;
const STREAM_BUFFER_MS = 100;
const STATUS_INTERVAL_MS = 500;

function createDevice() {
  return {
    session: { category: 'soloAmbient', mode: 'default', isActive: false },
    permission: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** Replaces the user's answer to the permission prompt. */
    showPrompt: async () => true,
    /** The time from `play` or a seek until the position moves. */
    outputLatencyMs: 0,
    /** In a call, `play` throws, because the session cannot be activated. */
    playResult: 'playing' as 'playing' | 'error' | 'never',
    /** The time by which status events reach JavaScript late. */
    statusDelayMs: 0,
    /** Android's rule: without the focus, a call does not pause the players. */
    hasAudioFocus: false,
    isStorageFull: false,
    loadResult: 'loaded' as 'loaded' | 'error' | 'never',
    isStreamStartRefused: false,
    isInputDead: false,
    files: new Map<string, Uint8Array>(),
    players: [] as FakeAudioPlayer[],
    streams: [] as FakeAudioStream[],
    utterances: [] as { text: string; onDone: () => void }[],
    maxLivePlayerCount: 0,
  };
}

export const device = createDevice();

export function resetDevice(): void {
  Object.assign(device, createDevice());
}

export const listLivePlayers = () => device.players.filter((player) => !player.isReleased);
export const isStreaming = () => device.streams.some((stream) => stream.isStreaming);

/** The record category has no output, and measurement mode is too quiet to count. */
export function isOutputAudible(): boolean {
  return device.session.category === 'playback' && device.session.mode === 'default';
}

export function listAudiblePlayers(): FakeAudioPlayer[] {
  return listLivePlayers().filter((player) => isOutputAudible() && player.playing && !player.muted);
}

/** A call or unplugged headphones: the system pauses every player, and may resume it later. */
export function pauseAllPlayers(): () => void {
  const pausedPlayers = listLivePlayers().filter((player) => player.playing);
  for (const player of pausedPlayers) player.pause();
  return () => pausedPlayers.filter((player) => !player.isReleased).map((player) => player.play());
}

class FakeSharedObject {
  isReleased = false;
  private listeners = new Set<(event: object) => void>();

  addListener(_eventName: string, listener: (event: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: object): void {
    for (const listener of this.listeners) listener(event);
  }

  release(): void {
    this.isReleased = true;
  }

  protected assertUsable(): void {
    if (this.isReleased) throw new Error('shared object was used after release');
  }
}

class FakeAudioPlayer extends FakeSharedObject {
  loop = false;
  muted = false;
  playing = false;
  isLoaded = false;
  isBuffering = false;
  readonly duration: number;
  private anchor = { positionSeconds: 0, timeMs: 0 };
  private timers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    readonly pcm: ReturnType<typeof decodeWav>,
    readonly keepAudioSessionActive: boolean,
  ) {
    super();
    this.duration = pcm.samples.length / pcm.sampleRate;
    setTimeout(() => {
      this.isLoaded = device.loadResult === 'loaded';
      this.emitStatus({ error: device.loadResult === 'error' ? 'cannot open' : null });
    }, LOAD_MS);
  }

  get currentTime(): number {
    this.assertUsable();
    const elapsedMs = this.playing ? Math.max(0, performance.now() - this.anchor.timeMs) : 0;
    const seconds = this.anchor.positionSeconds + elapsedMs / 1000;
    return this.loop ? seconds % this.duration : Math.min(seconds, this.duration);
  }

  play(): void {
    if (device.playResult === 'error') throw new Error('session activation failed');
    if (device.playResult === 'never') return;
    device.session.isActive = true;
    device.hasAudioFocus = true;
    this.moveTo(this.currentTime, true);
  }

  pause(): void {
    this.moveTo(this.currentTime, false);
    if (!this.keepAudioSessionActive) device.session.isActive = false;
    // A player that is still starting does not count as playing.
    device.hasAudioFocus &&= listLivePlayers().some(
      (player) => player.playing && player.anchor.timeMs <= performance.now(),
    );
  }

  /** Without a zero tolerance, the player may land anywhere. */
  async seekTo(seconds: number, toleranceBeforeMs = Infinity, toleranceAfterMs = Infinity) {
    this.assertUsable();
    const isExact = toleranceBeforeMs === 0 && toleranceAfterMs === 0;
    this.moveTo(isExact ? seconds : Math.floor(seconds), this.playing);
  }

  remove(): void {
    this.assertUsable();
  }

  private moveTo(positionSeconds: number, isPlaying: boolean): void {
    this.anchor = { positionSeconds, timeMs: performance.now() + device.outputLatencyMs };
    this.playing = isPlaying;
    for (const timer of this.timers) clearTimeout(timer);
    this.timers = [setTimeout(() => this.emitStatus(), device.statusDelayMs)];
    if (!isPlaying) return;
    this.timers.push(setInterval(() => this.emitStatus(), STATUS_INTERVAL_MS));
    if (this.loop) return;
    const remainingMs = device.outputLatencyMs + (this.duration - positionSeconds) * 1000;
    this.timers.push(setTimeout(() => this.finish(), remainingMs));
  }

  /** The periodic observer reports the halt before the end notification arrives. */
  private finish(): void {
    this.pause();
    setTimeout(() => this.emitStatus({ didJustFinish: true }), device.statusDelayMs + 5);
  }

  private emitStatus(fields = {}): void {
    const { playing, isLoaded } = this;
    this.emit({ playing, isLoaded, didJustFinish: false, error: null, ...fields });
  }
}

class FakeAudioStream extends FakeSharedObject {
  isStreaming = false;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(readonly options: { sampleRate: number }) {
    super();
    device.streams.push(this);
  }

  async start(): Promise<void> {
    if (device.permission !== 'granted') throw new Error('recording permission is missing');
    device.session = { category: 'record', mode: 'measurement', isActive: true };
    await new Promise((resolve) => setTimeout(resolve, STREAM_START_MS));
    if (device.isStreamStartRefused) throw new Error('audio engine failed to start');
    this.isStreaming = true;
    this.timer = setInterval(() => device.isInputDead || this.emitBuffer(), STREAM_BUFFER_MS);
  }

  /** Does nothing until `start` has finished, and never restores the category. */
  stop(): void {
    this.assertUsable();
    if (!this.isStreaming) return;
    this.isStreaming = false;
    device.session.isActive = false;
    this.haltEngine();
  }

  /** A route change stops the buffers and leaves `isStreaming` true. */
  haltEngine(): void {
    clearInterval(this.timer);
  }

  emitBuffer(): void {
    const { sampleRate } = this.options;
    this.emit({ data: new Float32Array(sampleRate / 10).fill(0.25).buffer, sampleRate });
  }
}

export const expoAudio = {
  AudioModule: { AudioStream: FakeAudioStream },
  createAudioPlayer({ uri }: { uri: string }, { keepAudioSessionActive = false } = {}) {
    const player = new FakeAudioPlayer(decodeWav(device.files.get(uri)!), keepAudioSessionActive);
    device.players.push(player);
    device.maxLivePlayerCount = Math.max(device.maxLivePlayerCount, listLivePlayers().length);
    return player;
  },
  async setAudioModeAsync(mode: Record<string, unknown>) {
    const category = mode.allowsRecording ? 'playAndRecord' : 'playback';
    device.session.category = mode.playsInSilentMode ? category : 'soloAmbient';
    const hasCategoryOptions = mode.allowsRecording || mode.interruptionMode !== 'doNotMix';
    if (!hasCategoryOptions) device.session.mode = 'default';
  },
  getRecordingPermissionsAsync: async () => ({ granted: device.permission === 'granted' }),
  async requestRecordingPermissionsAsync() {
    if (device.permission === 'undetermined') {
      device.permission = (await device.showPrompt()) ? 'granted' : 'denied';
    }
    return { granted: device.permission === 'granted' };
  },
};

export const expoSpeech = {
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => [],
  speak(text: string, { onDone }: { onDone: () => void }) {
    device.session.isActive = true;
    device.utterances.push({ text, onDone });
  },
  /** Since iOS 15 a stop can be reported as a finish. */
  async stop() {
    for (const utterance of device.utterances.splice(0)) setTimeout(utterance.onDone, 10);
  },
};

class FakeFileSystemEntry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists(): boolean {
    return this.listUris().length > 0;
  }

  create(): void {}

  write(bytes: Uint8Array): void {
    // A full disk leaves a truncated file behind.
    device.files.set(this.uri, device.isStorageFull ? new Uint8Array(0) : bytes);
    if (device.isStorageFull) throw new Error('no space left on device');
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) device.files.delete(uri);
  }

  private listUris(): string[] {
    return [...device.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export const expoFileSystem = {
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: FakeFileSystemEntry,
  File: FakeFileSystemEntry,
};
