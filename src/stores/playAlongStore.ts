import { type Progression, resolveDiagram, type ResolvedProgression } from '@fretside/core';
import { createStore } from 'zustand';

import { arrangeProgression } from '@/lib/audio/strumTimeline';
import { clampBpm, PLAY_ALONG_TEMPO_RANGE } from '@/lib/audio/tempo';
import {
  isTransportRunning,
  type Transport,
  type TransportProgram,
  type TransportState,
} from '@/services/audio/transportTypes';

interface Selection {
  progression: Progression;
  /** `progression` in the chosen key. */
  resolved: ResolvedProgression;
  /** The chord picked on the chart, shown until playback starts. */
  previewChordIndex: number | null;
}

interface Settings {
  /** Null until the user sets a tempo; until then each progression has its own. */
  userBpm: number | null;
  isLooping: boolean;
  isGuitarMuted: boolean;
  isClickMuted: boolean;
}

export interface PlayAlongState extends Selection, Settings {
  /** Resumes after a pause; otherwise counts in, and replaces a running metronome. */
  play: () => void;
  pause: () => void;
  /** Leaves a running metronome alone. */
  stop: () => void;
  /** Goes to bar 1, with a count-in if it was playing. */
  restart: () => void;
  /** Restarts in the progression's own key, or on `root`, an ASCII note name. */
  selectProgression: (progressionId: string, root?: string) => void;
  previewChord: (chordIndex: number) => void;
  changeSettings: (change: Partial<Settings>) => void;
}

export type PlayAlongStore = ReturnType<typeof createPlayAlongStore>;

export function isPlayAlongLoaded({ program }: TransportState): boolean {
  return program?.kind === 'playAlong';
}

export function isPlayAlongRunning(state: TransportState): boolean {
  return isPlayAlongLoaded(state) && isTransportRunning(state);
}

export function selectBpm({ userBpm, progression }: PlayAlongState): number {
  return clampBpm(userBpm ?? progression.bpmDefault, PLAY_ALONG_TEMPO_RANGE);
}

function createSelection(progressionId: string, root?: string): Selection {
  const resolved = resolveDiagram({ type: 'progression', params: { progressionId, root } });
  // `progression` is null only for a spec of degrees.
  return { progression: resolved.progression!, resolved, previewChordIndex: null };
}

function createProgram(state: PlayAlongState): TransportProgram {
  const { resolved, isLooping, isGuitarMuted, isClickMuted } = state;
  const arrangement = {
    ...arrangeProgression(resolved),
    bpm: selectBpm(state),
    isGuitarMuted,
    isClickMuted,
  };
  return { kind: 'playAlong', arrangement, isLooping };
}

/** The choices of one visit to the play-along screen. The transport holds status and position. */
export function createPlayAlongStore(
  transport: Transport,
  initialProgressionId: string,
  initialRoot?: string,
) {
  return createStore<PlayAlongState>((set, get) => ({
    ...createSelection(initialProgressionId, initialRoot),
    userBpm: null,
    isLooping: true,
    isGuitarMuted: false,
    isClickMuted: false,

    play() {
      set({ previewChordIndex: null });
      if (isPlayAlongLoaded(transport.getState())) transport.resume();
      else transport.play(createProgram(get()));
    },
    pause() {
      if (isPlayAlongLoaded(transport.getState())) transport.pause();
    },
    stop() {
      if (transport.getState().program?.kind !== 'metronome') transport.stop();
    },
    restart() {
      set({ previewChordIndex: null });
      if (isPlayAlongRunning(transport.getState())) transport.play(createProgram(get()));
      else get().stop();
    },
    selectProgression(progressionId, root) {
      set(createSelection(progressionId, root));
      get().restart();
    },
    previewChord(chordIndex) {
      get().pause();
      set({ previewChordIndex: chordIndex });
    },
    changeSettings(change) {
      set(change);
      transport.update(createProgram(get()));
    },
  }));
}
