export const metronome = {} as const;
