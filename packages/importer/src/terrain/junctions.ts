import { vertexKey } from '@river-length/core';
import { type Chain, type Piece, junctionsOf } from './chains';

/** A place where ways meet, with the heights still open to it. */
export interface Junction {
  lowestM: number;
  highestM: number;
  above: Junction[];
  below: Junction[];
}

/**
 * Keeps chains that are fitted one after another consistent: once a junction has a height, nothing
 * upstream of it may be lower, and nothing downstream higher.
 */
export class Junctions {
  private readonly byPlace = new Map<string, Junction>();

  at({ way }: Piece, vertex: number): Junction {
    const key = vertexKey(way.line, vertex);
    let junction = this.byPlace.get(key);
    if (!junction)
      this.byPlace.set(key, (junction = { lowestM: -Infinity, highestM: Infinity, above: [], below: [] }));
    return junction;
  }

  connect(chain: Chain): void {
    for (const piece of chain) {
      const along = junctionsOf(piece).map((vertex) => this.at(piece, vertex));
      for (let i = 1; i < along.length; i++) {
        along[i - 1].below.push(along[i]);
        along[i].above.push(along[i - 1]);
      }
    }
  }
}

/** Tightens a junction's range as far as it allows, and says whether that changed it. */
export function narrow(junction: Junction, lowestM: number, highestM: number): boolean {
  const { lowestM: wasLowestM, highestM: wasHighestM } = junction;
  junction.lowestM = Math.max(wasLowestM, Math.min(lowestM, wasHighestM));
  junction.highestM = Math.min(wasHighestM, Math.max(highestM, junction.lowestM));
  return junction.lowestM !== wasLowestM || junction.highestM !== wasHighestM;
}

/** Passes on the ranges of junctions that were narrowed. */
export function spread(changed: Junction[]): void {
  for (let junction; (junction = changed.pop());) {
    for (const upper of junction.above) if (narrow(upper, junction.lowestM, Infinity)) changed.push(upper);
    for (const lower of junction.below) if (narrow(lower, -Infinity, junction.highestM)) changed.push(lower);
  }
}
