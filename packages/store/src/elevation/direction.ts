import { ELEVATION_ERROR_M, type LatLon } from '@river-length/core';
import type { CoarseGrid } from './grid';

/** Which way the terrain says a long line runs, or null where the coarse grid cannot tell. */
export function directionByTerrain(
  grid: CoarseGrid,
  path: readonly LatLon[],
): 'downstream' | 'upstream' | null {
  const heightsM = path.map((point) => grid.heightM(point));
  const quarter = Math.ceil(heightsM.length / 4);
  // The lowest ground of each end's quarter is the nearest that the grid comes to the water.
  const lowestM = (part: number[]): number => part.reduce((low, heightM) => Math.min(low, heightM));
  const valleyDropM = lowestM(heightsM.slice(0, quarter)) - lowestM(heightsM.slice(-quarter));
  const endDropM = heightsM[0] - heightsM[heightsM.length - 1];
  if (valleyDropM * endDropM <= 0 || Math.abs(endDropM) < ELEVATION_ERROR_M.coarse) return null;
  return endDropM > 0 ? 'downstream' : 'upstream';
}
