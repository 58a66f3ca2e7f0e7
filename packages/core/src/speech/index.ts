export * from './fingeringText';
export * from './speechText';
