export const noteMap = {} as const;
