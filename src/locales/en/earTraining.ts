export const earTraining = {} as const;
