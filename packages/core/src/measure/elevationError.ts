import type { ElevationSourceId } from '../model/way';

/** The smallest drop that a profile fitted to each source can tell from none. */
export const ELEVATION_ERROR_M: Record<ElevationSourceId, number> = {
  srtm: 3,
  geotiff: 2,
  terrarium: 2,
  coarse: 100,
};

export interface Height {
  value: number;
  source: ElevationSourceId;
}

export function coarserSource(first: ElevationSourceId, second: ElevationSourceId): ElevationSourceId {
  return ELEVATION_ERROR_M[second] > ELEVATION_ERROR_M[first] ? second : first;
}

/** The coarse grid's cells are 9 km wide: over a shorter reach it shows the hills, not the river. */
export const COARSE_MIN_STRAIGHT_M = 50_000;
/** It is 76 m too high in the Elbe's gorge, so only a drop of several times its error is worth showing. */
const COARSE_MIN_DROP_M = 4 * ELEVATION_ERROR_M.coarse;

/** The drop between two heights `straightM` apart, or null where their sources cannot resolve it. */
export function resolvedDropM(from: Height, to: Height, straightM: number): number | null {
  const source = coarserSource(from.source, to.source);
  const dropM = from.value - to.value;
  if (source === 'coarse' && (straightM < COARSE_MIN_STRAIGHT_M || Math.abs(dropM) < COARSE_MIN_DROP_M))
    return null;
  return Math.abs(dropM) >= ELEVATION_ERROR_M[source] ? dropM : null;
}
