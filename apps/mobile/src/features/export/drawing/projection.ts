import { type Box, type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, unwrapPath } from '@river-length/core';
import type { Frame, Spot } from './svg';

export interface Projection {
  /** What the frame shows. */
  box: Box;
  /** At the middle of the frame. */
  metresPerPoint: number;
  spot(point: LatLon): Spot;
  /** A path whose box is known, in one piece across the 180° meridian. */
  spots(path: readonly LatLon[], pathBox: Box): Spot[];
}

/** Centres a box in a frame, north up, true to scale at its middle latitude. */
export function fitBox(box: Box, frame: Frame, padding: number): Projection {
  const centre = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const squeeze = Math.max(0.02, Math.cos(centre.lat * RADIANS_PER_DEGREE));
  const degreesPerPoint = Math.max(
    ((box.east - box.west) * squeeze) / (frame.width - 2 * padding),
    (box.north - box.south) / (frame.height - 2 * padding),
    0.2 / METRES_PER_DEGREE,
  );
  const halfLat = (frame.height / 2) * degreesPerPoint;
  const halfLon = ((frame.width / 2) * degreesPerPoint) / squeeze;
  const turnTo = (lon: number): number => 360 * Math.round((centre.lon - lon) / 360);
  const place = (lat: number, lon: number): Spot => ({
    x: frame.x + frame.width / 2 + ((lon - centre.lon) * squeeze) / degreesPerPoint,
    y: frame.y + frame.height / 2 - (lat - centre.lat) / degreesPerPoint,
  });
  return {
    box: {
      south: centre.lat - halfLat,
      west: centre.lon - halfLon,
      north: centre.lat + halfLat,
      east: centre.lon + halfLon,
    },
    metresPerPoint: degreesPerPoint * METRES_PER_DEGREE,
    spot: ({ lat, lon }) => place(lat, lon + turnTo(lon)),
    spots(path, pathBox) {
      const turn = turnTo((pathBox.west + pathBox.east) / 2);
      return unwrapPath(path).map(({ lat, lon }) => place(lat, lon + turn));
    },
  };
}
