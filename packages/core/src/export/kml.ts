import type { LatLon } from '../geo/point';
import { XML_DECLARATION, degreesText, escapeMarkup, textElement } from './markup';
import type { Track } from './track';

export const KML_MEDIA_TYPE = 'application/vnd.google-earth.kml+xml';

/** The route's orange, in KML's alpha-blue-green-red order. */
const LINE_COLOUR = 'ff063ab9';

function tuple({ lat, lon }: LatLon): string {
  return `${degreesText(lon)},${degreesText(lat)}`;
}

function pointPlacemark(name: string, point: LatLon): string {
  return `<Placemark>${textElement('name', name)}<Point><coordinates>${tuple(point)}</coordinates></Point></Placemark>`;
}

/** KML 2.2: the line, laid on the ground, and a point at each end. */
export function toKml({ name, description, credit, time, path, endNames }: Track): string {
  // Viewers read a description as HTML, so it is escaped once for that and once for XML.
  const html = escapeMarkup(`${description} · ${credit}`);
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    textElement('name', name) + textElement('description', html),
    `<Style id="route"><LineStyle><color>${LINE_COLOUR}</color><width>4</width></LineStyle></Style>`,
    `<ExtendedData><Data name="created">${textElement('value', time)}</Data></ExtendedData>`,
    `<Placemark>${textElement('name', name)}<styleUrl>#route</styleUrl>`,
    '<LineString><tessellate>1</tessellate><coordinates>',
    path.map(tuple).join('\n'),
    '</coordinates></LineString></Placemark>',
    pointPlacemark(endNames[0], path[0]),
    pointPlacemark(endNames[1], path[path.length - 1]),
    '</Document></kml>\n',
  ].join('\n');
}
