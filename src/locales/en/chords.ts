export const chords = {} as const;
