/** The vector tiles that the server draws and the app styles. */
export const MAP_TILES = {
  path: '/tiles/{z}/{x}/{y}.mvt',
  maxZoom: 14,
  layers: {
    /** Polygons. */
    land: 'land',
    /** Lines between countries. */
    borders: 'borders',
    /** Polygons: `kind` is `river` or `lake`; `name`. */
    water: 'water',
    /** The lines that pins snap to: `kind`, `lengthKm` of the river, `name`, `name:<language>`. */
    rivers: 'rivers',
    /** Points: `name`, `rank` (0 is the largest city, 10 a hamlet). */
    places: 'places',
  },
} as const;
