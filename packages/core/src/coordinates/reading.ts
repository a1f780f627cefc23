import type { LatLon } from '../geo/point';

export const MAX_COORDINATES_LENGTH = 2000;

const CAUSES = {
  notCoordinates: 'This is not a pair of coordinates. Try "45.5, 12.3".',
  unreadable: 'These numbers are not a latitude and a longitude. Try "45.5, 12.3".',
  tooLong: `The text is longer than ${MAX_COORDINATES_LENGTH} characters.`,
  oneNumber: 'Both a latitude and a longitude are needed, as in "45.5, 12.3".',
  latitudeRange: 'Latitude must be between -90 and 90.',
  longitudeRange: 'Longitude must be between -180 and 180.',
  minutesRange: 'Minutes and seconds must be under 60.',
  sameAxis: 'One value must be north or south, and the other east or west.',
  signAndHemisphere: 'Use a minus sign or a hemisphere letter, not both.',
  ambiguous: 'This can be read in more than one way. Use signed decimal degrees, as in "-45.5, 12.3".',
  shortLink: 'A short link holds no coordinates. Open it, then copy the full address.',
  linkWithoutPoint: 'This link holds no coordinates.',
} as const;

export type CoordinatesCause = keyof typeof CAUSES;
export type CoordinatesFormat = 'degrees' | 'minutes' | 'seconds' | 'link';

export type CoordinatesReading =
  | { ok: true; point: LatLon; format: CoordinatesFormat }
  /** The cause `notCoordinates` alone means that the text may be a place name. `message` is English. */
  | { ok: false; cause: CoordinatesCause; message: string };

export function unreadCoordinates(cause: CoordinatesCause): CoordinatesReading {
  return { ok: false, cause, message: CAUSES[cause] };
}

export function checkedCoordinates(lat: number, lon: number, format: CoordinatesFormat): CoordinatesReading {
  if (!(Math.abs(lat) <= 90)) return unreadCoordinates('latitudeRange');
  if (!(Math.abs(lon) <= 180)) return unreadCoordinates('longitudeRange');
  // Adding zero turns −0 into 0.
  return { ok: true, point: { lat: lat + 0, lon: lon + 0 }, format };
}
