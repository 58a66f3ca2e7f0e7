import {
  synthesizeRoomNoise,
  synthesizeSpeech,
  synthesizeUtterance,
} from '../../../../test/support/syntheticSpeech';
import { createVoiceRecorder } from '../voiceRecorder';

const sampleRate = 16_000;

function recordChunks(chunks, rate = sampleRate) {
  const recorder = createVoiceRecorder(rate);
  for (const chunk of chunks) recorder.processSamples(chunk);
  return recorder;
}

it.each([8000, 44_100, 48_000])('resamples %d Hz to 16 kHz', (rate) => {
  const chunks = Array.from({ length: 10 }, () => new Float32Array(rate / 10));
  const recorder = recordChunks(chunks, rate);

  expect(recorder.getSamples().length / sampleRate).toBeCloseTo(1, 3);
  expect(recorder.getDurationSeconds()).toBeCloseTo(1, 3);
});

it('keeps the first 60 s and reports that it is full', () => {
  const recorder = recordChunks([new Float32Array(59.5 * sampleRate)]);
  expect(recorder.isFull()).toBe(false);

  recorder.processSamples(new Float32Array(sampleRate));
  expect(recorder.isFull()).toBe(true);
  expect(recorder.getDurationSeconds()).toBe(60);
});

it.each([
  [0, 0],
  [10 ** (-45 / 20), 0.5],
  [1, 1],
])('meters a latest chunk of amplitude %d as %d', (amplitude, expectedLevel) => {
  const recorder = recordChunks([synthesizeSpeech(), new Float32Array(800).fill(amplitude)]);

  expect(recorder.getLevel()).toBeCloseTo(expectedLevel);
});

describe('hasSpeech', () => {
  const createNoise = (durationSeconds, levelDbfs) =>
    synthesizeRoomNoise({ sampleRate, durationSeconds, levelDbfs });

  it.each([
    ['very quiet speech', [synthesizeUtterance({ sampleRate, levelDbfs: -65 })]],
    ['0.5 s of speech', [synthesizeUtterance({ sampleRate, durationSeconds: 0.5 })]],
    ['speech without a pause around it', [synthesizeSpeech({ sampleRate, durationSeconds: 0.8 })]],
    ['an unvoiced sound as long as a whisper', [createNoise(1, -62), createNoise(0.8, -45)]],
  ])('accepts %s', (_, chunks) => {
    expect(recordChunks(chunks).hasSpeech()).toBe(true);
  });

  it.each([
    ['an empty recording', []],
    ['digital silence', [new Float32Array(2 * sampleRate)]],
    ['a quiet room', [createNoise(3, -62)]],
    ['a loud fan', [createNoise(3, -25)]],
    ['digital silence before a quiet room', [new Float32Array(sampleRate), createNoise(2, -62)]],
    ['a tap on the phone', [createNoise(1, -62), createNoise(0.08, -15), createNoise(1, -62)]],
    ['0.2 s of speech', [synthesizeUtterance({ sampleRate, durationSeconds: 0.2 })]],
  ])('rejects %s', (_, chunks) => {
    expect(recordChunks(chunks).hasSpeech()).toBe(false);
  });
});
