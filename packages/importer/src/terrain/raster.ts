import type { Box, ElevationSourceId, LatLon } from '@river-length/core';

/** Decoded terrain, north row first. */
export interface Raster {
  width: number;
  height: number;
  /** NaN is a void. */
  heightsM: Float32Array;
  /** Where a point falls, with cell centres at whole numbers. */
  cellOf(point: LatLon): [x: number, y: number];
}

/** Terrain that is read a tile at a time. */
export interface TerrainSource {
  id: ElevationSourceId;
  /** The file or URL. */
  name: string;
  credit: string;
  box: Box;
  /** Equal for points that one raster serves. */
  tileOf(point: LatLon): number;
  /** Null where the source has no tile. */
  load(point: LatLon): Promise<Raster | null>;
}

/** Past these a value marks a void, whatever the file calls it. */
const DEEPEST_M = -11_000;
const HIGHEST_M = 9000;

/** The lowest of the four cells round a point, since the others are likelier to be bank than water. */
export function valleyFloorM({ width, height, heightsM, cellOf }: Raster, point: LatLon): number {
  const [x, y] = cellOf(point);
  let lowestM = HIGHEST_M;
  for (let corner = 0; corner < 4; corner++) {
    const column = Math.max(0, Math.min(width - 1, Math.floor(x) + (corner & 1)));
    const row = Math.max(0, Math.min(height - 1, Math.floor(y) + (corner >> 1)));
    const cellM = heightsM[row * width + column];
    if (cellM > DEEPEST_M && cellM < lowestM) lowestM = cellM;
  }
  return lowestM < HIGHEST_M ? lowestM : NaN;
}
