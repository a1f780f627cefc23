import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import {
  type Box,
  type Line,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Water,
  isSnappable,
  pathFromLine,
  polygonsOf,
  unwrapPath,
} from '@river-length/core';
import { MAP_TILES } from '@river-length/protocol';
import type { Store } from '@river-length/store';
import type { Feature, FeatureCollection, Position } from 'geojson';
import { once } from 'remeda';

const TILE_POINTS = 512;
/** A shorter river would be a speck, and a tap could not snap to it from afar. */
const SHORTEST_DRAWN_POINTS = 24;
/** Farther out, the bundled lakes stand in for the imported shores. */
const SHORES_MIN_ZOOM = 8;
const TILING = { maxZoom: MAP_TILES.maxZoom, indexMaxZoom: 0, tolerance: 3 };

type BaseLayer = 'land' | 'borders' | 'lakes';

function tileBox(z: number, x: number, y: number): Box {
  const lon = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS_PER_DEGREE;
  return { south: lat(y + 1), west: lon(x), north: lat(y), east: lon(x + 1) };
}

function positions(line: Line): Position[] {
  return unwrapPath(pathFromLine(line)).map(({ lat, lon }) => [lon, lat]);
}

function shoreFeature({ rings }: Water): Feature {
  const coordinates = polygonsOf(rings).map((polygon) => polygon.map(positions));
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } };
}

/** Returns a maker of vector tiles: the bundled land, and the data file's water and rivers. */
export function createMapTiles(store: Store, assetsDir: string): (z: number, x: number, y: number) => Buffer {
  const base = once(() => {
    const layers = JSON.parse(
      gunzipSync(readFileSync(join(assetsDir, 'base-map.json.gz'))).toString(),
    ) as Record<BaseLayer, FeatureCollection>;
    return {
      land: new GeoJSONVT(layers.land, TILING),
      borders: new GeoJSONVT(layers.borders, TILING),
      lakes: new GeoJSONVT(layers.lakes, TILING),
    };
  });
  const { overview } = store.info();
  return (z, x, y) => {
    const box = tileBox(z, x, y);
    const widthM =
      (box.east - box.west) *
      METRES_PER_DEGREE *
      Math.cos(((box.north + box.south) / 2) * RADIANS_PER_DEGREE);
    const minRiverM = z === MAP_TILES.maxZoom ? 0 : (widthM / TILE_POINTS) * SHORTEST_DRAWN_POINTS;
    const rivers = store
      .waysIn(box, minRiverM)
      .filter(isSnappable)
      .map(({ kind, name, line }): Feature => ({
        type: 'Feature',
        properties: { kind, name: name ?? '' },
        geometry: { type: 'LineString', coordinates: positions(line) },
      }));
    const cut = (features: Feature[]): ReturnType<GeoJSONVT['getTile']> =>
      new GeoJSONVT({ type: 'FeatureCollection', features }, TILING).getTile(z, x, y);
    const layers = {
      [MAP_TILES.layers.land]: base().land.getTile(z, x, y),
      [MAP_TILES.layers.borders]: base().borders.getTile(z, x, y),
      [MAP_TILES.layers.water]:
        overview || z < SHORES_MIN_ZOOM
          ? base().lakes.getTile(z, x, y)
          : cut(store.watersIn(box).map(shoreFeature)),
      [MAP_TILES.layers.rivers]: cut(rivers),
    };
    const filled = Object.entries(layers).flatMap(([name, tile]) => (tile ? [[name, tile] as const] : []));
    return Buffer.from(fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: 4096 }));
  };
}
