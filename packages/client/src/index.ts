export * from './client';
export * from './servers';
export * from './types';
