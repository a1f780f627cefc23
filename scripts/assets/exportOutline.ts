// Writes the world outline behind the PDF and image exports: npx tsx scripts/assets/exportOutline.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { lineFromPath, simplifyLine, vertexCount } from '@river-length/core';
import { encodeLine } from '@river-length/protocol';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';

const TOLERANCE_M = 4000;
const SOUTHERN_LIMIT = -60;

const atlas = JSON.parse(readFileSync('node_modules/world-atlas/countries-50m.json', 'utf8'));
const countries = feature(atlas, atlas.objects.countries) as unknown as FeatureCollection<Polygon | MultiPolygon>;
const rings = countries.features
  .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
  .filter(([shore]) => shore.some(([, lat]) => lat > SOUTHERN_LIMIT))
  .map(([shore]) => simplifyLine(lineFromPath(shore.map(([lon, lat]) => ({ lat, lon }))), TOLERANCE_M))
  .filter((ring) => vertexCount(ring) > 4)
  .map(encodeLine);
writeFileSync('apps/mobile/src/features/export/drawing/world.json', `${JSON.stringify(rings, null, 2)}\n`);
