export const scales = {} as const;
