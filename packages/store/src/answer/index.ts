export * from './elements';
export * from './pack';
