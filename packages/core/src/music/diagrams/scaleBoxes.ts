import { getFretMidi, getLowestFret, STRING_COUNT } from '../theory/fretboard';
import { getPitchClass } from '../theory/notes';
import type { FretRange } from './types';

/** The frets of one position, per string from the low E. */
export type ScaleBox = number[][];

// The five positions of any scale surround those of the pentatonic with the same third.
const MAJOR_ANCHOR_OFFSETS = [0, 2, 4, 7, 9];
const MINOR_ANCHOR_OFFSETS = [0, 3, 5, 7, 10];
/** Five frets reach every semitone across the strings. */
const WINDOW_FRET_COUNT = 5;
const G_STRING_INDEX = 3;
const B_STRING_INDEX = 4;

export function getBoxRange(box: ScaleBox): FretRange {
  const frets = box.flat();
  return { firstFret: Math.min(...frets), lastFret: Math.max(...frets) };
}

/** Returns the boxes of one window: two when the G and B strings share a pitch, else one. */
function listWindowBoxes(pitchClasses: readonly number[], firstFret: number): ScaleBox[] {
  const box: ScaleBox = [];
  for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex++) {
    const frets: number[] = [];
    for (let fret = firstFret; fret < firstFret + WINDOW_FRET_COUNT; fret++) {
      if (pitchClasses.includes(getPitchClass(getFretMidi(stringIndex, fret)))) frets.push(fret);
    }
    box.push(frets);
  }
  if (box[B_STRING_INDEX]![0] !== firstFret) return [box];
  return [
    box.map((frets, stringIndex) => (stringIndex === G_STRING_INDEX ? frets.slice(0, -1) : frets)),
    box.map((frets, stringIndex) => (stringIndex === B_STRING_INDEX ? frets.slice(1) : frets)),
  ];
}

/** Counts what makes a box awkward: width, five-fret stretches, and strings with a single note. */
function getBoxCost(box: ScaleBox): number {
  const { firstFret, lastFret } = getBoxRange(box);
  const awkwardStrings = box.filter(
    (frets) => frets.length < 2 || frets.at(-1)! - frets[0]! === WINDOW_FRET_COUNT - 1,
  );
  return lastFret - firstFret + 2 * awkwardStrings.length;
}

/** Moves a box by octaves until it starts within frets 0-12. */
function moveOntoNeck(box: ScaleBox): ScaleBox {
  const { firstFret } = getBoxRange(box);
  const offset = firstFret < 0 ? 12 : firstFret > 12 ? -12 : 0;
  return box.map((frets) => frets.map((fret) => fret + offset));
}

/** Returns positions 1-5. Each holds every scale note between its ends once; 1 starts on the root. */
export function listScaleBoxes(pitchClasses: readonly number[]): ScaleBox[] {
  const root = pitchClasses[0]!;
  const rootFret = getLowestFret(0, root);
  const hasMajorThird = pitchClasses.includes(getPitchClass(root + 4));
  return (hasMajorThird ? MAJOR_ANCHOR_OFFSETS : MINOR_ANCHOR_OFFSETS).map((anchorOffset) => {
    const anchorFret = rootFret + anchorOffset;
    const boxes = [anchorFret - 1, anchorFret].flatMap((firstFret) =>
      listWindowBoxes(pitchClasses, firstFret),
    );
    const costs = boxes.map(getBoxCost);
    const box = boxes[costs.indexOf(Math.min(...costs))]!;
    if (anchorOffset === 0) box[0] = box[0]!.filter((fret) => fret >= rootFret);
    return moveOntoNeck(box);
  });
}
