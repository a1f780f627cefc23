import type { ElevationSourceId, Series } from '../model/way';
import { type Leg, legLengthM } from '../network/leg';
import { valueInRun } from './series';

/** Runs are stored in whole metres, so those of two ways that meet may miss each other by this much. */
const SEAM_M = 2;

/** Elevation by distance along a walk. */
export function profileOf(legs: readonly Leg[]): Series<ElevationSourceId>[] {
  const profile: Series<ElevationSourceId>[] = [];
  let current: Series<ElevationSourceId> | undefined;
  let reachedM = -Infinity;
  let startM = 0;
  for (const leg of legs) {
    const { way, fromM, toM } = leg;
    const forwards = fromM < toM;
    for (const run of forwards || !way.elevation ? (way.elevation ?? []) : [...way.elevation].reverse()) {
      const count = run.distancesM.length;
      const lowM = Math.max(Math.min(fromM, toM), run.distancesM[0]);
      const highM = Math.min(Math.max(fromM, toM), run.distancesM[count - 1]);
      if (lowM >= highM) continue;
      const [enterM, leaveM] = forwards ? [lowM, highM] : [highM, lowM];
      if (current?.source !== run.source || startM + Math.abs(enterM - fromM) - reachedM > SEAM_M) {
        profile.push((current = { source: run.source, distancesM: [], values: [] }));
      }
      const { distancesM, values } = current;
      const add = (atM: number, value: number): void => {
        const distanceM = Math.max(reachedM, startM + Math.abs(atM - fromM));
        if (distanceM - reachedM <= SEAM_M && value === values[values.length - 1] && values.length > 1)
          return;
        distancesM.push((reachedM = distanceM));
        values.push(value);
      };
      add(enterM, valueInRun(run, enterM));
      for (let step = 0; step < count; step++) {
        const index = forwards ? step : count - 1 - step;
        if (run.distancesM[index] > lowM && run.distancesM[index] < highM)
          add(run.distancesM[index], run.values[index]);
      }
      add(leaveM, valueInRun(run, leaveM));
    }
    startM += legLengthM(leg);
  }
  return profile;
}
