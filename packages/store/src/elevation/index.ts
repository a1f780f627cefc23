export * from './direction';
export * from './elevationAt';
export * from './grid';
export * from './seaLevel';
