import type { Microphone, MicrophoneStream, PcmChunk } from '@/services/audio/types';

const SAMPLE_RATE = 48_000;
const CHUNK_SAMPLE_COUNT = 4096;
const TONE_HARMONIC_AMPLITUDES = [0.2, 0.1, 0.05];
const NOISE_AMPLITUDE = 0.0005;

/** Each call switches the microphone from the computer's own to generated audio. */
export interface MicrophoneControls {
  setPermission(isGranted: boolean): void;
  /** Leaves each permission request unanswered, as while the system's prompt shows. */
  holdPermissionPrompt(): void;
  /** A stalled microphone opens but delivers nothing, as after a route change on iOS. */
  setStalled(isStalled: boolean): void;
  /** Sounds a steady tone, or a quiet room for null. */
  setTone(frequencyHz: number | null): void;
  /** Plays `samples` once, in real time, as soon as the microphone is open. */
  playSamples(samples: ArrayLike<number>, sampleRate: number): void;
}

async function openDeviceStream(onChunk: (chunk: PcmChunk) => void): Promise<MicrophoneStream> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext();
  const processor = context.createScriptProcessor(CHUNK_SAMPLE_COUNT, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) =>
    onChunk({ samples: inputBuffer.getChannelData(0).slice(), sampleRate: context.sampleRate });
  context.createMediaStreamSource(mediaStream).connect(processor).connect(context.destination);
  return {
    stop() {
      for (const track of mediaStream.getTracks()) track.stop();
      void context.close();
    },
  };
}

async function requestDevicePermission(): Promise<boolean> {
  try {
    (await openDeviceStream(() => undefined)).stop();
    return true;
  } catch {
    return false;
  }
}

export function createBrowserMicrophone(): {
  microphone: Microphone;
  controls: MicrophoneControls;
} {
  let isGenerated = false;
  let isGranted = false;
  let isPromptHeld = false;
  let isStalled = false;
  let toneHz: number | null = null;
  let tonePhase = 0;
  let recording = { samples: [] as ArrayLike<number>, step: 1, position: 0 };

  function switchToGeneratedAudio(): void {
    if (!isGenerated) isGranted = true;
    isGenerated = true;
  }

  function generateSample(): number {
    let sample = NOISE_AMPLITUDE * (2 * Math.random() - 1);
    if (toneHz !== null) {
      tonePhase += (2 * Math.PI * toneHz) / SAMPLE_RATE;
      TONE_HARMONIC_AMPLITUDES.forEach((amplitude, index) => {
        sample += amplitude * Math.sin((index + 1) * tonePhase);
      });
    }
    const index = Math.floor(recording.position);
    const current = recording.samples[index] ?? 0;
    const next = recording.samples[index + 1] ?? 0;
    sample += current + (next - current) * (recording.position - index);
    recording.position += recording.step;
    return sample;
  }

  function openGeneratedStream(onChunk: (chunk: PcmChunk) => void): MicrophoneStream {
    const timer = setInterval(
      () => {
        if (isStalled) return;
        const samples = Float32Array.from({ length: CHUNK_SAMPLE_COUNT }, generateSample);
        onChunk({ samples, sampleRate: SAMPLE_RATE });
      },
      (1000 * CHUNK_SAMPLE_COUNT) / SAMPLE_RATE,
    );
    return { stop: () => clearInterval(timer) };
  }

  return {
    microphone: {
      hasPermission: async () => isGranted,
      async requestPermission() {
        if (isPromptHeld) return new Promise(() => {});
        if (!isGenerated) isGranted = await requestDevicePermission();
        return isGranted;
      },
      openSystemSettings: async () => console.info('A phone opens its system settings here.'),
      openStream: async (onChunk) =>
        isGenerated ? openGeneratedStream(onChunk) : openDeviceStream(onChunk),
    },
    controls: {
      setPermission(isNowGranted) {
        switchToGeneratedAudio();
        isGranted = isNowGranted;
        isPromptHeld = false;
      },
      holdPermissionPrompt() {
        switchToGeneratedAudio();
        isGranted = false;
        isPromptHeld = true;
      },
      setStalled(isNowStalled) {
        switchToGeneratedAudio();
        isStalled = isNowStalled;
      },
      setTone(frequencyHz) {
        switchToGeneratedAudio();
        toneHz = frequencyHz;
      },
      playSamples(samples, sampleRate) {
        switchToGeneratedAudio();
        recording = { samples, step: sampleRate / SAMPLE_RATE, position: 0 };
      },
    },
  };
}
