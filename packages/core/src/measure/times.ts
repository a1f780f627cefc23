import type { Speeds, Stretch, TravelMode, TravelTimes } from '../model/measurement';

export const DEFAULT_SPEEDS: Speeds = { kayakKmh: 6, supKmh: 4.5, walkKmh: 4 };

const DOWNSTREAM_GAIN_KMH = 1;
const UPSTREAM_LOSS_KMH = 1.5;
const UPSTREAM_FLOOR_KMH = 1;

export function speedOnKmh(going: Stretch['going'], mode: TravelMode, speeds: Speeds): number {
  if (mode === 'walk' || going === 'portage') return speeds.walkKmh;
  const ownKmh = mode === 'kayak' ? speeds.kayakKmh : speeds.supKmh;
  if (going === 'downstream') return ownKmh + DOWNSTREAM_GAIN_KMH;
  if (going === 'upstream') return Math.max(UPSTREAM_FLOOR_KMH, ownKmh - UPSTREAM_LOSS_KMH);
  return ownKmh;
}

export function travelMinutes(stretches: readonly Stretch[], mode: TravelMode, speeds: Speeds): number {
  let minutes = 0;
  for (const { fromM, toM, going } of stretches) {
    minutes += ((toM - fromM) / 1000 / speedOnKmh(going, mode, speeds)) * 60;
  }
  return minutes;
}

export function travelTimes(stretches: readonly Stretch[], speeds: Speeds): TravelTimes {
  return {
    kayakMin: travelMinutes(stretches, 'kayak', speeds),
    supMin: travelMinutes(stretches, 'sup', speeds),
    walkMin: travelMinutes(stretches, 'walk', speeds),
  };
}

/** An estimate rounded to what is known: to the minute under an hour, then to five. */
export function hoursAndMinutes(totalMinutes: number): { hours: number; minutes: number } {
  const rounded =
    totalMinutes < 60 ? Math.max(1, Math.round(totalMinutes)) : 5 * Math.round(totalMinutes / 5);
  return { hours: Math.floor(rounded / 60), minutes: rounded % 60 };
}
