import {
  HAZARD_LOOKAHEAD_M,
  type LatLon,
  type Line,
  type Way,
  WayFlag,
  type WayLandmark,
  boxAround,
  boxOfLine,
  haversineM,
  isHazard,
  joinBoxes,
  lineLengthM,
  nearestOnLine,
  pathFromLine,
  pointBetween,
  pointOnWay,
  vertexAt,
  vertexCount,
  wayDistancesM,
  wayLengthM,
} from '@river-length/core';
import type { StoreWriter } from '@river-length/store';
import type { RawLandmark, StageContext } from './stage';

/** A node drawn beside its river rather than on it. */
const NODE_REACH_M = 15;
const SAMPLE_M = 2;
const MOST_SAMPLES = 5000;
const TOUCHING_M = 0.05;

function samplesAlong(line: Line): LatLon[] {
  const stepM = Math.max(SAMPLE_M, lineLengthM(line) / MOST_SAMPLES);
  return pathFromLine(line).flatMap((point, index, path) => {
    const steps = index + 1 < path.length ? Math.ceil(haversineM(point, path[index + 1]) / stepM) : 0;
    return [
      point,
      ...Array.from({ length: steps }, (_, step) => pointBetween(point, path[index + 1], step / steps)).slice(
        1,
      ),
    ];
  });
}

/** Where a landmark meets the water: a node on its nearest way, a weir or dam on each way that it crosses. */
function meetings(store: StoreWriter, { line }: RawLandmark): { way: Way; atM: number }[] {
  const isNode = lineLengthM(line) === 0;
  const samples = isNode ? [vertexAt(line, 0)] : samplesAlong(line);
  const reachM = isNode ? NODE_REACH_M : Math.max(SAMPLE_M, lineLengthM(line) / MOST_SAMPLES);
  const found = store.waysIn(joinBoxes(boxOfLine(line), boxAround(samples[0], reachM))).flatMap((way) => {
    const [place] = samples
      .flatMap((point) => nearestOnLine(way.line, point, reachM) ?? [])
      .sort((first, second) => first.offsetM - second.offsetM);
    if (!place) return [];
    const [fromM, toM] = wayDistancesM(way).subarray(place.segment);
    return [{ way, atM: fromM + place.share * (toM - fromM), offsetM: place.offsetM }];
  });
  const leastM = Math.min(...found.map(({ offsetM }) => offsetM));
  return isNode ? found.filter(({ offsetM }) => offsetM <= leastM + TOUCHING_M) : found;
}

/** Puts a landmark on a way, and a hazard also on the ways that end within reach above it. */
function mark(store: StoreWriter, wayId: number, landmark: WayLandmark): void {
  const way = store.way(wayId) as Way;
  if (way.landmarks?.some(({ id }) => id === landmark.id)) return;
  store.updateWay({
    ...way,
    landmarks: [...(way.landmarks ?? []), { ...landmark, atM: Number(landmark.atM.toFixed(1)) }],
  });
  if (!isHazard(landmark.kind)) return;
  const where = landmark.lat === undefined ? pointOnWay(way, landmark.atM) : {};
  for (const vertex of [0, ...way.joints]) {
    const belowM = landmark.atM - wayDistancesM(way)[vertex];
    if (belowM < 0 || belowM > HAZARD_LOOKAHEAD_M) continue;
    const junction = vertexAt(way.line, vertex);
    for (const feeder of store.waysNear(junction, TOUCHING_M)) {
      if (haversineM(vertexAt(feeder.line, vertexCount(feeder.line) - 1), junction) > TOUCHING_M) continue;
      // Clear of the feeder's end, or it would count as lying on the feeder.
      mark(store, feeder.id, { ...landmark, ...where, atM: wayLengthM(feeder) + Math.max(SAMPLE_M, belowM) });
    }
  }
}

/** Lays weirs, dams, falls, rapids, locks and covered stretches along the ways. */
export function placeLandmarks({ staging, store, report }: StageContext): void {
  const placed: [number, WayLandmark][] = [];
  for (const landmark of staging.landmarks()) {
    const { id, kind, name } = landmark;
    const met = meetings(store, landmark);
    if (met.length > 0) report.count('landmarks');
    for (const { way, atM } of met) placed.push([way.id, { id, kind, name, atM }]);
  }
  for (const { id, kind, flags, tags, line } of staging.ways()) {
    if (kind !== 'pressurised' && !(flags & WayFlag.covered)) continue;
    const covering = kind === 'pressurised' ? 'pipe' : tags.tunnel === 'culvert' ? 'culvert' : 'tunnel';
    placed.push([
      id,
      { id: `w${id}`, kind: covering, atM: 0, lengthM: Number(lineLengthM(line).toFixed(1)) },
    ]);
  }
  for (const [wayId, landmark] of placed) mark(store, wayId, landmark);
}
