export const tuner = {} as const;
