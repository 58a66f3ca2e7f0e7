import type { AudioSession } from './audioSession';
import { createSerialQueue } from './serialQueue';
import {
  alignMutedPlayer,
  createTrackPlayer,
  type TrackPlayer,
  waitForCountIn,
} from './trackPlayer';
import { getProgramPosition, getProgramTempo, renderTrack } from './transportTrack';
import {
  isTransportRunning,
  type Transport,
  type TransportProgram,
  type TransportState,
} from './transportTypes';
import type { PlayerEvent, SoundOutput } from './types';

/** Merges the updates of a held stepper or a turning dial into one render. */
const UPDATE_DEBOUNCE_MS = 120;

interface TransportDependencies {
  session: AudioSession;
  soundOutput: SoundOutput;
  /** Returns the status to wait in while nothing may sound, or null if sound is allowed. */
  getBlockedStatus: () => 'suspended' | 'paused' | null;
}

interface ManagedTransport extends Transport {
  /** Silences or continues the program after the result of `getBlockedStatus` changed. */
  handleBlockChange(): void;
}

export function createTransport(dependencies: TransportDependencies): ManagedTransport {
  const { session, soundOutput, getBlockedStatus } = dependencies;
  const enqueueLoad = createSerialQueue();
  const listeners = new Set<() => void>();
  let state: TransportState = { status: 'stopped', program: null, failedKind: null };

  let audiblePlayer: TrackPlayer | null = null;
  /** Loaded, and about to replace `audiblePlayer`. */
  let nextPlayer: TrackPlayer | null = null;
  /** The start of the bar to continue from, or null to start from the beginning. */
  let resumeBeat: number | null = null;
  /** Incremented to cancel whatever is being rendered, loaded or aligned. */
  let operationId = 0;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(change: Partial<TransportState>): void {
    state = { ...state, ...change };
    for (const listener of listeners) listener();
  }

  function cancelOperation(): void {
    operationId++;
    clearTimeout(debounceTimer);
    nextPlayer?.player.release();
    nextPlayer = null;
  }

  /** Players are released rather than paused, since the system resumes a paused one by itself. */
  function releasePlayers(): void {
    cancelOperation();
    audiblePlayer?.player.release();
    audiblePlayer = null;
  }

  function stopProgram(failedKind: TransportState['failedKind'] = null): void {
    releasePlayers();
    resumeBeat = null;
    setState({ status: 'stopped', program: null, failedKind });
  }

  function interruptProgram(status: 'paused' | 'suspended'): void {
    if (audiblePlayer) {
      const { program } = audiblePlayer.track;
      const { beatsPerBar } = getProgramTempo(program);
      const { isCountIn, barIndex } = getProgramPosition(program, audiblePlayer.readBeat());
      resumeBeat = program.kind === 'metronome' || isCountIn ? null : barIndex * beatsPerBar;
    }
    releasePlayers();
    setState({ status });
  }

  function handlePlayerEvent(event: PlayerEvent, program: TransportProgram): void {
    if (event === 'failed') return stopProgram(program.kind);
    if (event === 'interrupted') return interruptProgram('paused');
    if (state.program?.kind !== 'playAlong' || !state.program.isLooping) return stopProgram();
    // The file ended before the looping one could take over.
    releasePlayers();
    resumeBeat = 0;
    startProgram(state.program);
  }

  /** Sets `nextPlayer`, unless the operation is cancelled first. */
  function loadNextPlayer(
    program: TransportProgram,
    hasCountIn: boolean,
    isCancelled: () => boolean,
  ): Promise<TrackPlayer | null> {
    return enqueueLoad(async () => {
      if (isCancelled()) return null;
      const [{ track, wavBytes }] = await Promise.all([
        renderTrack(program, hasCountIn),
        session.enterPlayback(),
      ]);
      if (isCancelled()) return null;
      const player = await soundOutput.createPlayer(wavBytes, {
        isLooping: track.isLooping,
        onEvent: (event) => handlePlayerEvent(event, program),
      });
      if (isCancelled()) {
        player.release();
        return null;
      }
      nextPlayer = createTrackPlayer(track, player);
      return nextPlayer;
    });
  }

  function promoteNextPlayer(): void {
    audiblePlayer?.player.release();
    audiblePlayer = nextPlayer;
    nextPlayer = null;
  }

  /** Moves from the file with the count-in to a looping one, without an audible seam. */
  async function continueAsLoop(countInPlayer: TrackPlayer, isCancelled: () => boolean) {
    await waitForCountIn(countInPlayer, isCancelled);
    const loopPlayer = await loadNextPlayer(countInPlayer.track.program, false, isCancelled);
    if (!loopPlayer || isCancelled()) return;
    await alignMutedPlayer(loopPlayer, countInPlayer, isCancelled);
    if (isCancelled()) return;
    loopPlayer.player.setMuted(false);
    promoteNextPlayer();
  }

  async function loadAndPlay(program: TransportProgram, isCancelled: () => boolean) {
    const readStartBeat = () => audiblePlayer?.readBeat() ?? resumeBeat;
    const hasCountIn = program.kind === 'playAlong' && (readStartBeat() ?? -1) < 0;
    const trackPlayer = await loadNextPlayer(program, hasCountIn, isCancelled);
    if (!trackPlayer || isCancelled()) return;

    // Read again: the previous player has kept sounding while this one loaded.
    const startBeat = readStartBeat();
    if (startBeat !== null) await trackPlayer.seekToBeat(startBeat);
    if (isCancelled()) return;
    // In this order: on Android, pausing the previous player gives up the audio focus.
    promoteNextPlayer();
    trackPlayer.player.play();
    if (state.status !== 'playing') setState({ status: 'playing' });
    if (hasCountIn && program.isLooping) await continueAsLoop(trackPlayer, isCancelled);
  }

  function beginLoad(program: TransportProgram): void {
    cancelOperation();
    const ownOperationId = operationId;
    const isCancelled = () => ownOperationId !== operationId;
    loadAndPlay(program, isCancelled).catch(() => {
      if (!isCancelled()) stopProgram(program.kind);
    });
  }

  function startProgram(program: TransportProgram): void {
    const blockedStatus = getBlockedStatus();
    if (!blockedStatus) beginLoad(program);
    setState({ status: blockedStatus ?? 'loading', program, failedKind: null });
  }

  return {
    play(program) {
      releasePlayers();
      resumeBeat = null;
      startProgram(program);
    },
    update(program) {
      if (state.program?.kind !== program.kind) return;
      if (state.status === 'loading' || state.status === 'playing') {
        cancelOperation();
        debounceTimer = setTimeout(() => beginLoad(program), UPDATE_DEBOUNCE_MS);
      }
      setState({ program });
    },
    pause() {
      if (isTransportRunning(state)) interruptProgram('paused');
    },
    resume() {
      if (state.status === 'paused' && state.program) startProgram(state.program);
    },
    stop: () => stopProgram(),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getPosition() {
      if (audiblePlayer) return audiblePlayer.getPosition();
      if (!state.program || resumeBeat === null) return null;
      return getProgramPosition(state.program, resumeBeat);
    },
    handleBlockChange() {
      if (!state.program || !isTransportRunning(state)) return;
      const blockedStatus = getBlockedStatus();
      if (blockedStatus) interruptProgram(blockedStatus);
      else if (state.status === 'suspended') startProgram(state.program);
    },
  };
}
