import { type LatLon, type Line, lineFromPath } from '@river-length/core';

function keyOf({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}

/** Joins a multipolygon's members end to end. Null if a ring stays open, since inside is then unknown. */
export function assembleRings(pieces: readonly LatLon[][]): Line[] | null {
  const unused = new Set(pieces.filter((piece) => piece.length > 1));
  const byEnd = new Map<string, LatLon[][]>();
  for (const piece of unused) {
    for (const key of [keyOf(piece[0]), keyOf(piece[piece.length - 1])])
      byEnd.set(key, [...(byEnd.get(key) ?? []), piece]);
  }
  const rings: Line[] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    for (let end = keyOf(ring[ring.length - 1]); end !== keyOf(ring[0]); end = keyOf(ring[ring.length - 1])) {
      const next = byEnd.get(end)?.find((piece) => unused.has(piece));
      if (!next) return null;
      unused.delete(next);
      for (const point of (keyOf(next[0]) === end ? next : next.toReversed()).slice(1)) ring.push(point);
    }
    if (ring.length > 3) rings.push(lineFromPath(ring));
  }
  return rings.length > 0 ? rings : null;
}
