import type { ElevationSourceId, Series } from '@river-length/core';
import { runsOf } from './fit';
import { type Junction, narrow, spread } from './junctions';
import type { Station } from './stations';

/** Brings a fitted chain within what the chains before it have fixed. */
export function clampToJunctions(stations: Station[]): void {
  let floorM = -Infinity;
  const floorsM = stations.map(() => floorM);
  for (let i = stations.length - 1; i >= 0; i--)
    floorsM[i] = floorM = stations[i].junction?.lowestM ?? floorM;
  let ceilingM = Infinity;
  stations.forEach((station, i) => {
    ceilingM = station.junction?.highestM ?? ceilingM;
    // An arm from a lower to a higher junction is drawn against the flow.
    if (floorsM[i] > ceilingM) station.source = null;
    station.heightM = Math.min(ceilingM, Math.max(floorsM[i], station.heightM));
  });
}

/** Keeps the stations that the profile needs, and moves the others onto the line between them. */
function simplify(run: Station[], toleranceM: number, stepsPerMetre: number): Station[] {
  const isPinned = ({ junction, heightM, lip, inLake }: Station, i: number): boolean =>
    lip ||
    run[i - 1].lip ||
    (inLake && !(run[i - 1].inLake && run[i + 1].inLake)) ||
    (junction !== null && Math.min(heightM - junction.lowestM, junction.highestM - heightM) <= toleranceM);
  const anchors = run.flatMap((station, i) =>
    i === 0 || i === run.length - 1 || isPinned(station, i) ? [i] : [],
  );
  const kept = new Set(anchors);
  const spans = anchors.slice(1).map((last, i) => [anchors[i], last]);
  for (const station of run) station.heightM = Math.round(station.heightM * stepsPerMetre) / stepsPerMetre;
  for (let span; (span = spans.pop());) {
    const [first, last] = span;
    const slope = (run[last].heightM - run[first].heightM) / (run[last].chainM - run[first].chainM || 1);
    const onLineM = (i: number): number => run[first].heightM + slope * (run[i].chainM - run[first].chainM);
    let [worst, worstM] = [-1, toleranceM];
    for (let i = first + 1; i < last; i++) {
      const offM = Math.abs(run[i].heightM - onLineM(i));
      if (offM > worstM) [worst, worstM] = [i, offM];
    }
    if (worst < 0) for (let i = first + 1; i < last; i++) run[i].heightM = onLineM(i);
    else {
      kept.add(worst);
      spans.push([first, worst], [worst, last]);
    }
  }
  return run.filter((_, i) => kept.has(i));
}

/** Adds a chain's heights to its ways as compact runs. */
export function writeRuns(stations: Station[], toleranceM: number, stepsPerMetre: number): void {
  const known = runsOf(stations, (a, b) => a.piece === b.piece && a.source === b.source);
  for (const [start, last] of known) {
    const { piece, source } = stations[start];
    // Where one source takes over from another, the runs share a station.
    const first = stations[start - 1]?.piece === piece && stations[start - 1].source ? start - 1 : start;
    if (!source || first === last) continue;
    const kept = simplify(stations.slice(first, last + 1), toleranceM, stepsPerMetre);
    if (piece.from > piece.to) kept.reverse();
    const run: Series<ElevationSourceId> = {
      source,
      distancesM: kept.map(({ wayM }) => Math.round(wayM)),
      values: kept.map(({ heightM }) => heightM),
    };
    piece.way.elevation = [...(piece.way.elevation ?? []), run].sort(
      (a, b) => a.distancesM[0] - b.distancesM[0],
    );
  }
}

/** Makes a chain's heights binding on the chains after it. */
export function fixJunctions(stations: Station[]): void {
  const changed: Junction[] = [];
  let lastM = Infinity;
  for (const { junction, source, heightM } of stations) {
    if (source) lastM = heightM;
    if (junction && narrow(junction, source ? lastM : -Infinity, lastM)) changed.push(junction);
  }
  lastM = -Infinity;
  for (const { junction, source, heightM } of [...stations].reverse()) {
    if (source) lastM = heightM;
    if (junction && narrow(junction, lastM, Infinity)) changed.push(junction);
  }
  spread(changed);
}
