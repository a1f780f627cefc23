import type { WholeRiver } from '@river-length/client';
import { type Box, type LatLon, type Place, type Section, boxAround, boxOfPath } from '@river-length/core';
import type { Drawing } from '../../map/layers';

const PLACE_RADIUS_M = 3000;

/** What a sheet has put on the map in place of the measurement. */
export interface Scene {
  shown: WholeRiver | { place: Place } | null;
  /** Where the profile is being read. */
  marker: LatLon | null;
}

export function drawingOf(shown: Scene['shown'], section: Section | null): Drawing {
  if (shown)
    return 'place' in shown
      ? { point: shown.place.center }
      : { line: shown.stem, arms: shown.channels, flows: shown.river.directed };
  if (!section) return {};
  const { pathCoords, direction } = section;
  return {
    line: direction === 'upstream' ? [...pathCoords].reverse() : pathCoords,
    flows: direction !== 'unknown',
  };
}

/** What the camera frames, under an id that stays while the subject does. */
export function subjectOf(
  shown: Scene['shown'],
  section: Section | null,
): { id: unknown; box(): Box } | null {
  if (!shown) return section && { id: 'section', box: () => boxOfPath(section.pathCoords) };
  return 'place' in shown
    ? { id: shown.place, box: () => boxAround(shown.place.center, PLACE_RADIUS_M) }
    : { id: shown.river.id, box: () => shown.river.box };
}
