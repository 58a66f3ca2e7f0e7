export const progressions = {} as const;
