import {
  type LatLon,
  type Line,
  type River,
  type Way,
  lineDistancesM,
  lineFromPath,
  nearestOnLine,
  stemPath,
} from '@river-length/core';
import type { Store } from '@river-length/store';
import { type Piece, pieceOf } from '../terrain/chains';

/** A river's main stem as one line, along which figures are placed. */
export class Stem {
  readonly river: River;
  readonly ways: Way[];
  readonly pieces: Piece[];
  readonly lengthM: number;
  private readonly line: Line;
  private readonly distancesM: Float64Array;

  constructor(store: Store, riverId: string) {
    this.river = store.river(riverId) as River;
    this.ways = store.riverWays(riverId);
    const stem = store.course(riverId)?.stem ?? [];
    const byId = new Map(this.ways.map((way) => [way.id, way]));
    this.pieces = stem.map(([id, from, to]) => pieceOf(byId.get(id) as Way, from, to));
    this.line = lineFromPath(stemPath(stem, this.ways));
    this.distancesM = lineDistancesM(this.line);
    this.lengthM = this.distancesM.at(-1) ?? 0;
  }

  /** How far from the source the stem passes a point, if it comes within `radiusM`. */
  locate(point: LatLon, radiusM: number): { atM: number; offsetM: number } | null {
    const place = nearestOnLine(this.line, point, radiusM);
    if (!place) return null;
    const [fromM, toM] = this.distancesM.subarray(place.segment, place.segment + 2);
    return { atM: fromM + (toM - fromM) * place.share, offsetM: place.offsetM };
  }
}
