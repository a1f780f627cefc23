import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, unwrapPath, wrapLon } from '@river-length/core';
import type { Feature, FeatureCollection } from 'geojson';
import type { Touch } from '../features/draft/draftStore';
import type { Theme } from '../ui/theme';

const TILE_POINTS = 512;
const FINGER_POINTS = 22;
export const PIN_SIZE = 36;
export const PIN_TARGET = 48;
export const CAMERA_MS = 600;

export interface Layer {
  id: string;
  source: 'rivers' | 'route';
  type: 'line' | 'symbol';
  layout: Record<string, unknown>;
  paint: Record<string, unknown>;
}

/** What both map views draw over their base map, in the style specification's terms. */
export function overlayLayers(theme: Theme): Layer[] {
  const round = { 'line-cap': 'round', 'line-join': 'round' };
  const byKind = (stream: number, other: number): unknown => [
    'match',
    ['get', 'kind'],
    'stream',
    stream,
    other,
  ];
  return [
    {
      id: 'rivers',
      source: 'rivers',
      type: 'line',
      layout: round,
      paint: {
        'line-color': theme.river,
        'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.8, 9, byKind(0.8, 2), 15, byKind(2, 4)],
      },
    },
    {
      id: 'river-names',
      source: 'rivers',
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-size': 13,
        'text-offset': [0, -0.9],
        'text-max-angle': 60,
      },
      paint: { 'text-color': theme.action, 'text-halo-color': theme.land, 'text-halo-width': 1.5 },
    },
    {
      id: 'route-casing',
      source: 'route',
      type: 'line',
      layout: round,
      paint: { 'line-color': theme.surface, 'line-width': ['case', ['has', 'isArm'], 0, 10] },
    },
    {
      id: 'route',
      source: 'route',
      type: 'line',
      layout: round,
      paint: { 'line-color': theme.route, 'line-width': ['case', ['has', 'isArm'], 2, 5] },
    },
    {
      id: 'found',
      source: 'route',
      type: 'symbol',
      layout: { 'text-field': ['get', 'dot'], 'text-size': 28, 'text-allow-overlap': true },
      paint: { 'text-color': theme.action, 'text-halo-color': theme.surface, 'text-halo-width': 3 },
    },
    {
      id: 'route-flow',
      source: 'route',
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 70,
        'text-field': ['get', 'chevron'],
        'text-size': 24,
        'text-offset': [0, -0.12],
        'text-keep-upright': false,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': theme.surface, 'text-halo-color': theme.route, 'text-halo-width': 1.5 },
    },
  ];
}

export interface Drawing {
  /** With the flow, where there is one, so that its chevrons point downstream. */
  line?: LatLon[];
  flows?: boolean;
  arms?: LatLon[][];
  point?: LatLon;
}

export function routeShape({ line, flows, arms = [], point }: Drawing): FeatureCollection {
  const lineFeature = (path: LatLon[], properties: object): Feature => ({
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: unwrapPath(path).map(({ lat, lon }) => [lon, lat]) },
  });
  const features = arms.map((arm) => lineFeature(arm, { isArm: true }));
  if (line?.length) features.push(lineFeature(line, { chevron: flows ? '›' : '' }));
  if (point)
    features.push({
      type: 'Feature',
      properties: { dot: '●' },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    });
  return { type: 'FeatureCollection', features };
}

export function touchAt({ lat, lon }: LatLon, zoom: number): Touch {
  const metresPerPoint =
    (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_POINTS * 2 ** zoom);
  return { point: { lat, lon: wrapLon(lon) }, fingerM: FINGER_POINTS * metresPerPoint };
}
