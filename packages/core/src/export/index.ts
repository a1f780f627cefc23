export * from './gpx';
export * from './kml';
export * from './markup';
export * from './names';
export * from './track';
