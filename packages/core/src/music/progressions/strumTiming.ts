import type { ProgressionTimeSignature, Rhythm, StrumSlot, StrumTiming } from './types';

const EIGHTHS_PER_BAR: Record<ProgressionTimeSignature, number> = {
  '2/4': 4,
  '3/4': 6,
  '4/4': 8,
  '6/8': 6,
};
export const SWING_OFF_BEAT = 2 / 3;

export function getEighthsPerBar(timeSig: ProgressionTimeSignature): number {
  return EIGHTHS_PER_BAR[timeSig];
}

/** Converts beats of the time signature's denominator to tempo units. */
export function convertBeatsToTempoUnits(beats: number, { tempoUnit }: Rhythm): number {
  return tempoUnit === 'dotted_quarter' ? beats / 3 : beats;
}

export function getStrumTiming({ timeSig, tempoUnit, feel, strumPattern }: Rhythm): StrumTiming {
  const isCompound = tempoUnit === 'dotted_quarter';
  const slotsPerUnit = isCompound ? 3 : 2;
  const slots = strumPattern.split('').map((character, slotIndex): StrumSlot => {
    const subdivisionIndex = slotIndex % slotsPerUnit;
    const indexInBar = slotIndex % EIGHTHS_PER_BAR[timeSig];
    const isOnBeat = subdivisionIndex === 0;
    const isSwung = feel === 'swing' && !isCompound && !isOnBeat;
    const simpleCountLabel = isOnBeat ? String(indexInBar / 2 + 1) : '&';
    return {
      stroke: character === 'D' ? 'down' : character === 'U' ? 'up' : null,
      offset:
        Math.floor(slotIndex / slotsPerUnit) +
        (isSwung ? SWING_OFF_BEAT : subdivisionIndex / slotsPerUnit),
      isOnBeat,
      countLabel: isCompound ? String(indexInBar + 1) : simpleCountLabel,
    };
  });
  const patternDuration = slots.length / slotsPerUnit;
  return { timeSig, tempoUnit, feel, strumPattern, slots, patternDuration };
}
