export * from './parse';
export * from './reading';
