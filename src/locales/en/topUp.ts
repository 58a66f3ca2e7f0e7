export const topUp = {} as const;
