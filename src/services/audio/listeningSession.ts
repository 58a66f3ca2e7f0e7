import type { AudioSession } from './audioSession';
import { createCompletion } from './completion';
import type {
  ListeningHandlers,
  ListeningOutcome,
  ListeningSession,
  ListeningStatus,
  Microphone,
  PcmChunk,
} from './types';

/** iOS stops the stream without notice when the route changes. */
const CHUNK_TIMEOUT_MS = 1500;
const MAX_RESTART_COUNT = 3;
/** After this many chunks, about 5 s, a restarted stream counts as healthy again. */
const HEALTHY_CHUNK_COUNT = 50;
/** Android reports its permission prompt as the background, and returns just after the answer. */
const FOREGROUND_TIMEOUT_MS = 1000;

interface ListeningDependencies {
  session: AudioSession;
  microphone: Microphone;
  /** Returns how long until the room is free of the app's sound; Infinity while it sounds. */
  getOutputDelayMs: () => number;
  isForeground: () => boolean;
  /** Called as the session ends, before the microphone has closed. */
  onEnd: () => void;
}

export interface ManagedListeningSession extends ListeningSession {
  /** Closes or reopens the microphone after the app's output started or ended. */
  handleOutputChange(): void;
  handleLifecycleChange(): void;
}

export function startListeningSession(
  handlers: ListeningHandlers,
  { session, microphone, getOutputDelayMs, isForeground, onEnd }: ListeningDependencies,
): ManagedListeningSession {
  let phase: 'checkingPermission' | 'prompting' | 'awaitingForeground' | 'running' =
    'checkingPermission';
  let status: ListeningStatus | null = null;
  let restartCount = 0;
  /** Identifies the current stream, so that chunks and results of an earlier one are ignored. */
  let streamId = 0;
  /** The one pending deadline: for the foreground, for silence, or for the next chunk. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  const { promise, isSettled, settle } = createCompletion<ListeningOutcome>(async () => {
    abandonStream();
    const restoration = session.enterPlayback();
    onEnd();
    // If this fails, the next sound tries again and reports the failure.
    await restoration.catch(() => undefined);
  });

  function abandonStream(): void {
    streamId++;
    clearTimeout(timer);
  }

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setStatus(nextStatus: ListeningStatus): void {
    if (status === nextStatus || isSettled()) return;
    status = nextStatus;
    handlers.onStatusChange?.(nextStatus);
  }

  function restartStream(): void {
    if (restartCount++ >= MAX_RESTART_COUNT) return settle('failed');
    openStream();
    setStatus('recovering');
  }

  function openStream(): void {
    abandonStream();
    const ownStreamId = streamId;
    const isCurrent = () => ownStreamId === streamId;
    let chunkCount = 0;

    function handleChunk(chunk: PcmChunk): void {
      if (!isCurrent()) return;
      setTimer(restartStream, CHUNK_TIMEOUT_MS);
      if (chunk.samples.length === 0) return;
      if (++chunkCount === HEALTHY_CHUNK_COUNT) restartCount = 0;
      try {
        setStatus('listening');
        if (isCurrent()) handlers.onChunk(chunk);
      } catch {
        settle('failed');
      }
    }

    session
      .enterRecording(handleChunk)
      .then(() => {
        if (!isCurrent()) return;
        setTimer(restartStream, CHUNK_TIMEOUT_MS);
        if (status !== 'recovering') setStatus('listening');
      })
      .catch(() => {
        if (!isCurrent()) return;
        // A route that is still changing can refuse a restart; a refused first start is final.
        if (status === 'recovering') setTimer(restartStream, CHUNK_TIMEOUT_MS);
        else settle('failed');
      });
  }

  function handleOutputChange(): void {
    if (phase !== 'running' || isSettled()) return;
    abandonStream();
    const delayMs = getOutputDelayMs();
    if (delayMs === Infinity) setStatus('suspended');
    else if (delayMs > 0) setTimer(openStream, delayMs);
    else openStream();
  }

  function handleLifecycleChange(): void {
    if (phase === 'prompting' || isSettled()) return;
    if (!isForeground()) return settle('backgrounded');
    if (phase === 'awaitingForeground') beginCapture();
  }

  function beginCapture(): void {
    phase = 'running';
    handleOutputChange();
  }

  async function acquirePermission(): Promise<void> {
    const hasPermission = await microphone.hasPermission();
    if (isSettled()) return;
    if (!isForeground()) return settle('backgrounded');
    if (hasPermission) return beginCapture();

    phase = 'prompting';
    if (!(await microphone.requestPermission())) return settle('permissionDenied');
    if (isSettled()) return;
    if (isForeground()) return beginCapture();
    phase = 'awaitingForeground';
    setTimer(() => settle('backgrounded'), FOREGROUND_TIMEOUT_MS);
  }

  acquirePermission().catch(() => settle('failed'));
  return {
    completion: promise,
    stop: () => settle('stopped'),
    handleOutputChange,
    handleLifecycleChange,
  };
}
