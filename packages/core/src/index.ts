export * from './contracts';
export * from './music';
export * from './speech';
