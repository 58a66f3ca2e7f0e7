export const microphone = {} as const;
