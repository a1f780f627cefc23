import Flatbush from 'flatbush';
import { type Box, searchBoxes } from '../geo/box';
import type { Way } from '../model/way';
import { wayBox } from './wayGeometry';

/** Returns a look-up of the ways whose boxes overlap a box. */
export function indexWays(ways: readonly Way[]): (box: Box) => Way[] {
  if (ways.length === 0) return () => [];
  const index = new Flatbush(ways.length);
  for (const way of ways) {
    const { west, south, east, north } = wayBox(way);
    index.add(west, south, east, north);
  }
  index.finish();
  return (box) => {
    const found: Way[] = [];
    for (const { west, south, east, north } of searchBoxes(box)) {
      for (const position of index.search(west, south, east, north)) found.push(ways[position]);
    }
    return found;
  };
}
