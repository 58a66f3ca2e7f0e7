/** Returns the signed interval from `referenceHz` to `frequencyHz`, in hundredths of a semitone. */
export function computeCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

/** Returns whether the frequencies are within a quarter tone of each other. */
export function isSameNote(frequencyHz: number, referenceHz: number | null): boolean {
  return referenceHz !== null && Math.abs(computeCents(frequencyHz, referenceHz)) < 50;
}
