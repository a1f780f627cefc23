import type { Measurement } from '../../model/measurement';
import { type LatLon, haversineM, pathDistancesM, wrapLon } from '../../geo/point';

export const AWKWARD_NAME = `<b>Tom & "Jerry's"</b> ]]> a/b\u0007 🛶`;

/** A meandering line that runs east. */
export function meander(count: number, start: LatLon = { lat: 50, lon: 14 }, spanDegrees = 1): LatLon[] {
  return Array.from({ length: count }, (_, index) => {
    const share = index / (count - 1);
    const sway = 0.12 * Math.sin(share * 7) + 0.03 * Math.sin(share * 41) + 0.004 * Math.sin(share * 233);
    return {
      lat: Number((start.lat + sway * spanDegrees).toFixed(6)),
      lon: Number(wrapLon(start.lon + share * spanDegrees).toFixed(6)),
    };
  });
}

/** Runs downstream from 200 m to 100 m, over one weir. */
export function measurementAlong(path: LatLon[], changes: Partial<Measurement> = {}): Measurement {
  const [a, b] = [path[0], path[path.length - 1]];
  const distancesM = pathDistancesM(path);
  const lengthM = distancesM[path.length - 1];
  const middle = path.length >> 1;
  return {
    id: '7b0c3a52-6f0e-4c57-9d55-0d6a1f1f4a11',
    name: 'Morning run',
    createdAt: '2027-01-05T09:30:00.000Z',
    updatedAt: '2027-01-05T09:30:00.000Z',
    riverId: 'w1',
    riverName: 'Birch River',
    rivers: [{ id: 'w1', name: 'Birch River', names: {}, flowsInto: null }],
    pointA: a,
    pointB: b,
    snappedA: a,
    snappedB: b,
    viaPoints: [],
    pathCoords: path,
    channelLengthM: lengthM,
    straightM: haversineM(a, b),
    sinuosity: lengthM / haversineM(a, b),
    elevAM: 200,
    elevBM: 100,
    dropM: 100,
    gradientMPerKm: 100_000 / lengthM,
    direction: 'downstream',
    dischargeM3s: 33,
    basinKm2: null,
    times: { kayakMin: (lengthM / 7000) * 60, supMin: (lengthM / 5500) * 60, walkMin: (lengthM / 4000) * 60 },
    lowerBound: false,
    unmappedM: 0,
    portageM: 0,
    stretches: [{ fromM: 0, toM: lengthM, going: 'downstream' }],
    profile: [{ source: 'srtm', distancesM: [0, lengthM], values: [200, 100] }],
    landmarks: [
      {
        kind: 'weir',
        name: 'Mill <weir>',
        distanceM: distancesM[middle],
        point: path[middle],
        grade: null,
        lengthM: null,
        portaged: false,
      },
    ],
    notices: [],
    sources: { elevation: 'srtm', discharge: 'gauge', basin: null },
    ...changes,
  };
}
