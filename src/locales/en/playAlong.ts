export const playAlong = {} as const;
