import { lineFromPath } from '../geo/line';
import { type LatLon, pathDistancesM, spanIndex, spanShare } from '../geo/point';
import { vertexRanksM } from '../geo/simplify';
import type { Landmark, Measurement } from '../model/measurement';
import type { River } from '../model/river';
import type { Series } from '../model/way';

export const OSM_CREDIT = '© OpenStreetMap contributors';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const OVERVIEW_CREDIT = 'Made with Natural Earth';

export interface Waypoint {
  point: LatLon;
  name: string;
  /** For programs: a landmark's kind, or `stage`. */
  type: string;
}

/** What GPX and KML are written from. */
export interface Track {
  name: string;
  description: string;
  credit: string;
  /** ISO time. */
  time: string;
  path: readonly LatLon[];
  profile: readonly Series<string>[];
  endNames: [start: string, end: string];
  waypoints: Waypoint[];
}

/** Wording in the user's language and units. What is left out is English and metric. */
export interface TrackWords {
  /** The length, worded as a lower bound where it is one. */
  description?: string;
  credit?: string;
  endNames?: [start: string, end: string];
  landmarkName?: (landmark: Landmark) => string;
  stageEnds?: { point: LatLon; name: string }[];
}

function lengthWords(lengthM: number, lowerBound: boolean): string {
  return `${lowerBound ? 'at least ' : ''}${(lengthM / 1000).toFixed(2)} km`;
}

function creditOf(overview: boolean): string {
  return overview ? `${OVERVIEW_CREDIT}; ${OSM_CREDIT}` : OSM_CREDIT;
}

function englishLandmarkName({ kind, name }: Landmark): string {
  const label = kind[0].toUpperCase() + kind.slice(1).replace('_', '-');
  return name ? `${label}: ${name}` : label;
}

export function measurementTrack(measurement: Measurement, words: TrackWords = {}): Track {
  const { landmarkName = englishLandmarkName, stageEnds = [] } = words;
  return {
    name: measurement.name,
    description:
      words.description ?? `Length: ${lengthWords(measurement.channelLengthM, measurement.lowerBound)}`,
    credit: words.credit ?? creditOf(measurement.lowerBound),
    time: measurement.createdAt,
    path: measurement.pathCoords,
    profile: measurement.profile,
    endNames: words.endNames ?? ['A', 'B'],
    waypoints: [
      ...measurement.landmarks.map((mark) => ({
        point: mark.point,
        name: landmarkName(mark),
        type: mark.kind,
      })),
      ...stageEnds.map((end) => ({ ...end, type: 'stage' })),
    ],
  };
}

/** A whole river's main stem. Its ends are source and mouth only where that is known. */
export function riverTrack(
  { river, stem, profile }: { river: River; stem: readonly LatLon[]; profile: readonly Series<string>[] },
  words: TrackWords & { time: string; name?: string },
): Track {
  const label = river.complete || river.overview ? 'Length' : 'Mapped length';
  return {
    name: words.name ?? river.name ?? 'Unnamed river',
    description: words.description ?? `${label}: ${lengthWords(river.lengthM, river.overview)}`,
    credit: words.credit ?? creditOf(river.overview),
    time: words.time,
    path: stem,
    profile,
    endNames: words.endNames ?? (river.complete && river.directed ? ['Source', 'Mouth'] : ['Start', 'End']),
    waypoints: [],
  };
}

/** The indexes of the `count` points that best keep a path's shape, both ends among them. */
export function keptIndexes(path: readonly LatLon[], count: number): number[] {
  const indexes = path.map((_, index) => index);
  if (path.length <= count) return indexes;
  const ranksM = vertexRanksM(lineFromPath(path));
  const thresholdM = ranksM.slice().sort()[path.length - Math.max(2, count) - 1];
  return indexes.filter((index) => ranksM[index] > thresholdM);
}

/** Distances summed along the path and along the profile differ by rounding. */
const PROFILE_SLACK_M = 1;

/** The elevation at each point of the path; null where the profile has a gap. */
export function trackElevationsM({ path, profile }: Pick<Track, 'path' | 'profile'>): (number | null)[] {
  if (profile.length === 0) return path.map(() => null);
  let runIndex = 0;
  const endM = ({ distancesM }: Series<string>): number =>
    distancesM[distancesM.length - 1] + PROFILE_SLACK_M;
  return Array.from(pathDistancesM(path), (atM) => {
    while (runIndex < profile.length && atM > endM(profile[runIndex])) runIndex++;
    const run = profile[runIndex];
    if (!run || atM < run.distancesM[0] - PROFILE_SLACK_M) return null;
    const index = spanIndex(run.distancesM, atM);
    const share = spanShare(run.distancesM, index, atM);
    return run.values[index] + (run.values[index + 1] - run.values[index]) * share;
  });
}
