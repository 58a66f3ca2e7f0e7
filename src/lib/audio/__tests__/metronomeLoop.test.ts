import { findOnsets, measurePeak } from '../../../../test/support/audioAnalysis';
import { TIME_SIGNATURES } from '../meter';
import { getLeadInSeconds, listSubdivisions, renderMetronomeLoop } from '../metronomeLoop';

const sampleRate = 8000;

function getSamplesPerBeat(bpm, timeSignature) {
  return (60 * sampleRate) / bpm / (timeSignature === '6/8' ? 3 : 1);
}

function listClickPeaks(options, clickCount) {
  const samples = renderMetronomeLoop({ bpm: 60, sampleRate: 24_000, ...options });
  return findOnsets(samples)
    .slice(0, clickCount)
    .map((onset) => measurePeak(samples.subarray(onset, onset + 600)));
}

/** Replaces each peak by its rank, 0 for the loudest. */
function rankPeaks(peaks) {
  const levels = [...new Set(peaks)].sort((left, right) => right - left);
  return peaks.map((peak) => levels.indexOf(peak));
}

test.each(TIME_SIGNATURES)(
  'in %s, at every tempo, each click is within one sample of its time, in the next loop too',
  (timeSignature) => {
    for (let bpm = 30; bpm <= 300; bpm++) {
      const samples = renderMetronomeLoop({ bpm, timeSignature, sampleRate });
      const onsets = findOnsets(samples);
      const errors = [...onsets, ...onsets.map((onset) => onset + samples.length)].map(
        (onset, clickIndex) => Math.abs(onset - clickIndex * getSamplesPerBeat(bpm, timeSignature)),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
      expect(onsets[0]).toBe(0);
      expect(onsets.length % Number.parseInt(timeSignature, 10)).toBe(0);
    }
  },
);

test.each([
  [{ timeSignature: '3/4' }, [0, 1, 1, 0, 1, 1]],
  [{ timeSignature: '6/4' }, [0, 1, 1, 1, 1, 1, 0]],
  [{ timeSignature: '6/8' }, [0, 2, 2, 1, 2, 2, 0]],
  [{ timeSignature: '2/4', subdivision: 3 }, [0, 2, 2, 1, 2, 2, 0]],
])('%j ranks its clicks by loudness as %j', (options, expectedRanks) => {
  expect(rankPeaks(listClickPeaks(options, expectedRanks.length))).toEqual(expectedRanks);
});

test('the accent is loud and does not clip', () => {
  const [peak] = listClickPeaks({ timeSignature: '4/4' }, 1);
  expect(peak).toBeGreaterThan(0.7);
  expect(peak).toBeLessThan(0.97);
});

test.each(TIME_SIGNATURES)('in %s the lead-in leaves silence at both ends', (timeSignature) => {
  for (const subdivision of listSubdivisions(timeSignature)) {
    const settings = { bpm: 300, timeSignature, subdivision };
    const leadInSeconds = getLeadInSeconds(settings);
    const samples = renderMetronomeLoop({ ...settings, sampleRate, leadInSeconds });
    expect([...samples.subarray(0, 30), ...samples.subarray(-30)]).toEqual(Array(60).fill(0));
    expect(samples).toHaveLength(renderMetronomeLoop({ ...settings, sampleRate }).length);
  }
});

test.each([
  [{ bpm: 29 }, 'bpm must be 30-300, got 29'],
  [{ bpm: NaN }, 'bpm must be 30-300, got NaN'],
  [{ timeSignature: '9/8' }, 'timeSignature must be one of'],
  [{ sampleRate: 0 }, 'sampleRate must be 8000-192000, got 0'],
  [{ timeSignature: '6/8', subdivision: 3 }, 'subdivision 3 is not available in 6/8'],
])('%j is refused', (options, expectedMessage) => {
  expect(() =>
    renderMetronomeLoop({ bpm: 90, timeSignature: '4/4', sampleRate, ...options }),
  ).toThrow(expectedMessage);
});
