export * from './account';
export * from './billing';
export * from './callables';
export * from './conversation';
export * from './diagramSpec';
export * from './errors';
export * from './limits';
export * from './signIn';
