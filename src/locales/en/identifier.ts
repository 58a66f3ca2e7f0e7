export const identifier = {} as const;
