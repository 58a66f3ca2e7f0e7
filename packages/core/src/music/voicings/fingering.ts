import type { Barre } from './types';

const FINGER_COUNT = 4;
/** A shape within this fret is drawn from the nut. */
export const OPEN_POSITION_LAST_FRET = 4;

/** Returns a barre for each finger that stops more than one string. */
export function findBarres(frets: readonly number[], fingers: readonly number[]): Barre[] {
  const barres: Barre[] = [];
  for (let finger = 1; finger <= FINGER_COUNT; finger++) {
    const fromStringIndex = fingers.indexOf(finger);
    const toStringIndex = fingers.lastIndexOf(finger);
    if (toStringIndex > fromStringIndex) {
      barres.push({ fret: frets[fromStringIndex]!, finger, fromStringIndex, toStringIndex });
    }
  }
  return barres;
}

/** Returns the lowest and highest fretted note; both are 0 when no string is fretted. */
export function getFrettedRange(frets: readonly number[]): { firstFret: number; lastFret: number } {
  let firstFret = 0;
  let lastFret = 0;
  for (const fret of frets) {
    if (fret > 0 && (firstFret === 0 || fret < firstFret)) firstFret = fret;
    if (fret > lastFret) lastFret = fret;
  }
  return { firstFret, lastFret };
}

/** Fingers a shape on three adjacent strings: one finger a fret, the lowest fret as a barre. */
export function assignTriadFingers(frets: readonly number[]): number[] {
  const { firstFret } = getFrettedRange(frets);
  const canBarre = !frets.includes(0);
  const notes = frets
    .map((fret, stringIndex) => ({ fret, stringIndex }))
    .filter(({ fret }) => fret > 0)
    .sort((left, right) => left.fret - right.fret || left.stringIndex - right.stringIndex);
  const fingers = frets.map(() => 0);
  let finger = 0;
  notes.forEach(({ fret, stringIndex }, noteIndex) => {
    const highestFreeFinger = FINGER_COUNT - (notes.length - 1 - noteIndex);
    finger =
      canBarre && fret === firstFret
        ? 1
        : Math.min(Math.max(finger + 1, fret - firstFret + 1), highestFreeFinger);
    fingers[stringIndex] = finger;
  });
  return fingers;
}
