export * from './answer';
export * from './map';
export * from './open';
export * from './schema';
export * from './search';
export * from './store';
export * from './writer';
