export * from './contracts';
export * from './music';
