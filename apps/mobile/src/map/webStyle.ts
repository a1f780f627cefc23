import { MAP_TILES } from '@river-length/protocol';
import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Theme } from '../ui/theme';
import { overlayLayers } from './layers';

/** The browser's whole map: our own base map, and the layers that the phone draws too. */
export function webStyle(theme: Theme, tileUrl: string, route: FeatureCollection): StyleSpecification {
  const { land, borders, water, rivers } = MAP_TILES.layers;
  const from = (layer: string): { source: string; 'source-layer': string } => ({
    source: 'tiles',
    'source-layer': layer,
  });
  return {
    version: 8,
    sources: {
      tiles: { type: 'vector', tiles: [tileUrl], maxzoom: MAP_TILES.maxZoom },
      route: { type: 'geojson', data: route },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': theme.water } },
      { id: 'land', type: 'fill', ...from(land), paint: { 'fill-color': theme.land } },
      {
        id: 'borders',
        type: 'line',
        ...from(borders),
        maxzoom: 10,
        paint: { 'line-color': theme.border, 'line-dasharray': [3, 2] },
      },
      { id: 'water', type: 'fill', ...from(water), paint: { 'fill-color': theme.water } },
      ...overlayLayers(theme).map(
        (layer) => ({ ...layer, ...(layer.source === 'rivers' && from(rivers)) }) as LayerSpecification,
      ),
    ],
  };
}
