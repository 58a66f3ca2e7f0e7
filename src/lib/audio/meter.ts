export const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '5/4', '6/4', '7/4', '6/8'] as const;
export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export type Accent = 'strong' | 'medium' | 'weak';

/** A beat is the unit of the time signature's denominator, so a bar of 6/8 has six. */
interface Meter {
  beatsPerBar: number;
  /** BPM counts pulses: quarter notes, or dotted quarters in 6/8. */
  beatsPerPulse: number;
  /** A slot is an eighth note, one character of a strum pattern. */
  slotsPerBeat: number;
}

export function getMeter(timeSignature: TimeSignature): Meter {
  if (!TIME_SIGNATURES.includes(timeSignature)) {
    throw new RangeError(
      `timeSignature must be one of ${TIME_SIGNATURES.join(', ')}, got ${timeSignature}`,
    );
  }
  const beatsPerBar = Number.parseInt(timeSignature, 10);
  return timeSignature === '6/8'
    ? { beatsPerBar, beatsPerPulse: 3, slotsPerBeat: 1 }
    : { beatsPerBar, beatsPerPulse: 1, slotsPerBeat: 2 };
}

export function getSecondsPerBeat(bpm: number, meter: Meter): number {
  return 60 / (bpm * meter.beatsPerPulse);
}

export function getAccent(beatIndex: number, meter: Meter): Accent {
  if (beatIndex === 0) return 'strong';
  return meter.beatsPerPulse > 1 && beatIndex % meter.beatsPerPulse === 0 ? 'medium' : 'weak';
}

/** The remainder with the sign of `divisor`, so that positions before 0 wrap to the end. */
export function wrapPosition(position: number, divisor: number): number {
  const remainder = position % divisor;
  return remainder < 0 ? remainder + divisor : remainder;
}
