import {
  type LatLon,
  RADIANS_PER_DEGREE,
  type River,
  type Way,
  boxAround,
  haversineM,
  vertexAt,
  vertexCount,
} from '@river-length/core';
import type { Course } from '@river-length/protocol';
import { type Store, worldPlaces } from '@river-length/store';
import Flatbush from 'flatbush';
import { firstBy } from 'remeda';
import type { StageContext } from '../stage';

const TOUCHING_M = 0.05;
const NEAR_TOWN_M = 200_000;
/** A source this near the edge of the data may be where an extract cut the river. */
const EDGE_M = 2000;

function regionFinder(assetsDir: string): (point: LatLon) => string | null {
  const towns = worldPlaces(assetsDir);
  const index = new Flatbush(towns.length);
  for (const [, , lat, lon] of towns) index.add(lon * Math.cos(lat * RADIANS_PER_DEGREE), lat);
  index.finish();
  return (point) => {
    const near = index
      .neighbors(point.lon * Math.cos(point.lat * RADIANS_PER_DEGREE), point.lat, 8)
      .map((position) => towns[position]);
    const distanceM = ([, , lat, lon]: (typeof towns)[number]): number => haversineM(point, { lat, lon });
    const town = firstBy(near, distanceM);
    return town && distanceM(town) < NEAR_TOWN_M ? `${town[0]}, ${town[1]}` : null;
  };
}

function endsAt({ line }: Way, point: LatLon): boolean {
  return haversineM(vertexAt(line, vertexCount(line) - 1), point) < TOUCHING_M;
}

/** The longest river that carries the water on from a mouth. */
function receiver(store: Store, { id, mouth }: River): River | undefined {
  const onward = store
    .waysNear(mouth, TOUCHING_M)
    .filter((way) => !way.riverIds.includes(id) && !endsAt(way, mouth));
  return firstBy(
    onward.map(({ riverIds }) => store.river(riverIds[0]) as River),
    ({ lengthM }) => -lengthM,
  );
}

function headwaterLengthM(store: Store, river: River, passed: Set<string>): number {
  passed.add(river.id);
  const feeders = store
    .waysNear(river.source, TOUCHING_M)
    .filter(({ riverIds }) => !riverIds.some((id) => passed.has(id)))
    .map(({ riverIds }) => store.river(riverIds[riverIds.length - 1]) as River)
    .filter(({ mouth }) => haversineM(mouth, river.source) < TOUCHING_M);
  return river.lengthM + Math.max(0, ...feeders.map((feeder) => headwaterLengthM(store, feeder, passed)));
}

/** Adds what depends on other rivers: what each flows into, its farthest headwater, and its region. */
export function relateRivers({ store, assetsDir, report, overview }: StageContext): void {
  const regionOf = regionFinder(assetsDir);
  const data = store.box();
  const ids = store.riverIds();
  const advance = report.step('confluences', ids.length);
  ids.forEach((id, index) => {
    const river = store.river(id) as River;
    const { stem } = store.course(id) as Course;
    const into = river.directed ? receiver(store, river) : undefined;
    const headwaterM = river.directed ? headwaterLengthM(store, river, new Set()) : 0;
    const around = boxAround(river.source, EDGE_M);
    const isInside =
      around.south > data.south &&
      around.north < data.north &&
      around.west > data.west &&
      around.east < data.east;
    // A river that a border cut starts full-grown; a whole one starts as a stream, or where others meet.
    const rises = headwaterM > river.lengthM || store.way(stem[0][0])?.kind === 'stream';
    const [middleWay, middleVertex] = stem[stem.length >> 1];
    const middle = vertexAt((store.way(middleWay) as Way).line, middleVertex);
    store.updateRiver(id, {
      flowsInto: into ? { id: into.id, name: into.name, names: into.names } : null,
      fromHeadwaterM: headwaterM > river.lengthM ? headwaterM : null,
      complete:
        river.complete || (id.startsWith('w') && !overview && into !== undefined && isInside && rises),
      region: river.name === null ? null : regionOf(middle),
    });
    advance(index + 1);
  });
  report.credit('GeoNames');
}
