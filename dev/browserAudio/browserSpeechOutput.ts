import type { SpeechOutput } from '@/services/audio/types';

/** How long text takes where the browser has no voices, as in headless Chromium. */
const SILENT_MS_PER_CHARACTER = 60;

export interface SpeechControls {
  /** Ends the current speech as if it had been read to its end. */
  finishSpeech(): void;
}

export function createBrowserSpeechOutput(): {
  speechOutput: SpeechOutput;
  controls: SpeechControls;
} {
  let resolveSpeech: (() => void) | undefined;

  function finishSpeech(): void {
    speechSynthesis.cancel();
    resolveSpeech?.();
  }

  const speechOutput: SpeechOutput = {
    speak: (text) =>
      new Promise((resolve) => {
        resolveSpeech = resolve;
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.onend = () => resolve();
        utterance.onerror = () => setTimeout(resolve, text.length * SILENT_MS_PER_CHARACTER);
        speechSynthesis.speak(utterance);
      }),
    stop: async () => finishSpeech(),
  };
  return { speechOutput, controls: { finishSpeech } };
}
