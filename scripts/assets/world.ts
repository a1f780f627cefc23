// Builds the world overview and the base map from Natural Earth 1:10m (public domain).
// Usage: tsx scripts/assets/world.ts DIR, where DIR is the natural_earth folder of conda-forge's cartopy_offlinedata.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { CoarseGrid, directionByTerrain } from '@river-length/store';
import type { Feature, FeatureCollection, MultiLineString, Position } from 'geojson';
import { read } from 'shapefile';

const DECIMALS = 3;
const grid = new CoarseGrid('assets');

function layer(name: string): Promise<FeatureCollection> {
  const base = join(process.argv[2], name);
  return read(`${base}.shp`, `${base}.dbf`, { encoding: 'utf-8' });
}

function save(name: string, value: unknown): void {
  const text = JSON.stringify(value, (key, part: unknown) => (key === 'bbox' ? undefined : typeof part === 'number' ? Number(part.toFixed(DECIMALS)) : part));
  writeFileSync(join('assets', name), gzipSync(text, { level: 9 }));
}

async function shapesOnly(name: string): Promise<FeatureCollection> {
  const { features } = await layer(name);
  return { type: 'FeatureCollection', features: features.filter(({ geometry }) => geometry).map((feature) => ({ ...feature, properties: {} })) };
}

/** Natural Earth does not say which way a line runs, so only the terrain can. */
function riverLines({ properties, geometry }: Feature): Feature[] {
  const clean = (value: unknown): string => String(value ?? '').replaceAll('\0', '').trim();
  const name = clean(properties?.name_en) || clean(properties?.name);
  const languages = Object.keys(properties ?? {}).filter((key) => /^name_([a-z]{2}|zht)$/.test(key));
const names = Object.fromEntries(languages.map((key) => [key.replace('_zht', '_zh-Hant').replace('_', ':'), clean(properties?.[key])]));
const parts: Position[][] = geometry.type === 'LineString' ? [geometry.coordinates] : (geometry as MultiLineString).coordinates;
  return parts.map((coordinates) => {
    const direction = directionByTerrain(grid, coordinates.map(([lon, lat]) => ({ lat, lon })));
    const tags = {
      waterway: clean(properties?.featurecla) === 'Lake Centerline' ? 'flowline' : 'river',
      name,
...names,
flow_direction: direction === null ? 'unknown' : direction === 'downstream' ? 'forward' : 'backward',
    };
    return { type: 'Feature', properties: tags, geometry: { type: 'LineString', coordinates } };
  });
}

async function build(): Promise<void> {
  const rivers = await layer('physical/ne_10m_rivers_lake_centerlines');
  save('overview.geojson.gz', { type: 'FeatureCollection', features: rivers.features.filter(({ geometry }) => geometry).flatMap(riverLines) });
  save('base-map.json.gz', {
    land: await shapesOnly('physical/ne_10m_land'),
    borders: await shapesOnly('cultural/ne_10m_admin_0_boundary_lines_land'),
    lakes: await shapesOnly('physical/ne_10m_lakes'),
  });
}

void build();
