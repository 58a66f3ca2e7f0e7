import type { NeckLayout, NeckMarker } from '../music/diagrams/types';
import type { Barre } from '../music/voicings/types';
import { toSpeechText } from './speechText';

const STRING_NAMES = ['low E', 'A', 'D', 'G', 'B', 'high E'];
const FINGER_NAMES = ['thumb', 'index finger', 'middle finger', 'ring finger', 'pinky'];

/** A resolved chord, triad, CAGED shape, power chord or entered shape. */
export interface FingeredShape extends Pick<NeckLayout, 'markers' | 'barres'> {
  name: string | null;
}

function describeBarre({ finger, fret, fromStringIndex, toStringIndex }: Barre): string {
  const span = `from the ${STRING_NAMES[fromStringIndex]} string to the ${STRING_NAMES[toStringIndex]} string`;
  return `Lay your ${FINGER_NAMES[finger]} across fret ${fret}, ${span}.`;
}

function describeNote(marker: NeckMarker | undefined, barres: readonly Barre[]): string {
  if (!marker) return "don't play it";
  const { fret, finger, stringIndex } = marker;
  if (fret === 0) return 'open';
  const isBarred = barres.some(
    (barre) =>
      barre.fret === fret &&
      stringIndex >= barre.fromStringIndex &&
      stringIndex <= barre.toStringIndex,
  );
  if (isBarred) return `fret ${fret}, under the barre`;
  return finger === null ? `fret ${fret}` : `${FINGER_NAMES[finger]}, fret ${fret}`;
}

/** Returns the speech text of "Talk me through it": any barre, then each string from the low E. */
export function describeFingering({ name, markers, barres }: FingeredShape): string {
  const stringSentences = STRING_NAMES.map((stringName, stringIndex) => {
    const marker = markers.find((candidate) => candidate.stringIndex === stringIndex);
    // After "the", a speech engine reads "A" as the letter and not as the article.
    return `The ${stringName} string: ${describeNote(marker, barres)}.`;
  });
  const nameSentences = name === null ? [] : [`${toSpeechText(name)}.`];
  return [...nameSentences, ...barres.map(describeBarre), ...stringSentences].join(' ');
}
