import { listVoicings, resolveDiagram, resolveShape, resolveVoicing } from '../../music';
import { describeFingering } from '../fingeringText';

function describeVoicing(voicingId) {
  return describeFingering(resolveDiagram({ type: 'chord_voicing', params: { voicingId } }));
}

it('reads an open chord from the low E string', () => {
  expect(describeVoicing('Am_x-0-2-2-1-0')).toBe(
    "A minor. The low E string: don't play it. The A string: open. " +
      'The D string: middle finger, fret 2. The G string: ring finger, fret 2. ' +
      'The B string: index finger, fret 1. The high E string: open.',
  );
});

it('reads a barre before the strings', () => {
  expect(describeVoicing('Bm_x-2-4-4-3-2')).toMatch(
    /^B minor\. Lay your index finger across fret 2, from the A string to the high E string\..*The A string: fret 2, under the barre\./,
  );
});

it('reads a shape that has no name', () => {
  expect(describeFingering(resolveShape([-1, -1, 7, 7, -1, -1], null))).toMatch(
    /^The low E string: don't play it\..*The D string: [^.]*fret 7/,
  );
});

it('states the frets of every curated voicing, and leaves no symbol in its name', () => {
  const faultyVoicings = listVoicings().filter((voicing) => {
    const speech = describeFingering(resolveVoicing(voicing));
    const frets = [...speech.matchAll(/string: ([^.]*)/g)].map(([, instruction]) =>
      instruction === 'open' ? 0 : Number(/fret (\d+)/.exec(instruction)?.[1] ?? -1),
    );
    return frets.join() !== voicing.frets.join() || !/^[A-G]( [A-Za-z]+)*\./.test(speech);
  });
  expect(faultyVoicings.map(({ id }) => id)).toEqual([]);
});
