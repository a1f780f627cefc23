import { vertexAt } from '../geo/line';
import type { LatLon } from '../geo/point';
import type { StemPiece } from '../model/river';
import type { Way } from '../model/way';

/** The points of a main stem, from source to mouth. */
export function stemPath(stem: readonly StemPiece[], ways: readonly Pick<Way, 'id' | 'line'>[]): LatLon[] {
  const lines = new Map(ways.map((way) => [way.id, way.line]));
  const path: LatLon[] = [];
  for (const [wayId, from, to] of stem) {
    const line = lines.get(wayId);
    if (!line) throw new Error(`The main stem names way ${wayId}, which the river lacks`);
    const step = to > from ? 1 : -1;
    for (let i = path.length ? from + step : from; i !== to + step; i += step) path.push(vertexAt(line, i));
  }
  return path;
}
