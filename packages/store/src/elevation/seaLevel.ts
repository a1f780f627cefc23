import type { Box, LatLon } from '@river-length/core';

/** The basins where rivers run well below the sea, each with its lowest water surface. */
const DEPRESSIONS: (Box & { name: string; floorM: number })[] = [
  { name: 'Caspian Sea', south: 36.4, north: 50.5, west: 44.5, east: 55, floorM: -28 },
  { name: 'Jordan Valley', south: 30.4, north: 33.1, west: 35.15, east: 35.8, floorM: -435 },
  { name: 'Salton Sea', south: 32.4, north: 33.8, west: -116.4, east: -115.2, floorM: -73 },
  { name: 'Death Valley', south: 35.8, north: 36.8, west: -117.3, east: -116.5, floorM: -86 },
  { name: 'Turpan', south: 42.4, north: 43, west: 88.4, east: 90, floorM: -154 },
  { name: 'Danakil', south: 13, north: 14.5, west: 40, east: 40.6, floorM: -125 },
  { name: 'Faiyum and Qattara', south: 28.8, north: 30.5, west: 26, east: 31, floorM: -133 },
  { name: 'Lake Eyre', south: -29.6, north: -27.5, west: 136.5, east: 138.2, floorM: -15 },
];

/** Terrain that includes the sea floor reads far below any river's surface: this lifts it to the water. */
export function aboveSeaFloorM(heightM: number, { lat, lon }: LatLon): number {
  if (!(heightM < 0)) return heightM;
  const basin = DEPRESSIONS.find(
    (box) => lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east,
  );
  return Math.max(heightM, basin?.floorM ?? 0);
}
