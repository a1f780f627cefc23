import type { LatLon } from '../geo/point';
import { XML_DECLARATION, degreesText, textElement } from './markup';
import { OSM_COPYRIGHT_URL, type Track, keptIndexes, trackElevationsM } from './track';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';

function position({ lat, lon }: LatLon): string {
  const lonText = degreesText(lon);
  // GPX longitudes stop short of +180.
  return `lat="${degreesText(lat)}" lon="${lonText === '180' ? '-180' : lonText}"`;
}

/** GPX 1.1 with every point of the track, or at most `maxPoints` for a unit that holds few. */
export function toGpx(track: Track, { maxPoints = Infinity }: { maxPoints?: number } = {}): string {
  const elevationsM = trackElevationsM(track);
  const heading = textElement('name', track.name) + textElement('desc', track.description);
  const points = keptIndexes(track.path, maxPoints).map((index) => {
    const elevationM = elevationsM[index];
    const ending = elevationM === null ? '/>' : `><ele>${Math.round(elevationM * 10) / 10}</ele></trkpt>`;
    return `<trkpt ${position(track.path[index])}${ending}`;
  });
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="River Length" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${heading}`,
    `<link href="${OSM_COPYRIGHT_URL}">${textElement('text', track.credit)}</link>`,
    `${textElement('time', track.time)}</metadata>`,
    ...track.waypoints.map(
      ({ point, name, type }) =>
        `<wpt ${position(point)}>${textElement('name', name)}${textElement('type', type)}</wpt>`,
    ),
    `<trk>${heading}<trkseg>`,
    points.join('\n'),
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
