import { randomUUID } from 'node:crypto';
import { createRiverClient, createServers } from '@river-length/client';
import {
  type LatLon,
  type Measurement,
  Refusal,
  defaultName,
  hoursAndMinutes,
  measurementTrack,
  nameIn,
  parseCoordinates,
  toGpx,
  toKml,
} from '@river-length/core';
import { openStore } from '@river-length/store';
import { fileBackend } from '../fileBackend';
import { OVERVIEW_DB } from '../paths';

export interface MeasureFlags {
  db?: string;
  server?: string[];
  language: string;
  format: keyof typeof WRITERS;
}

function kilometres(metres: number): string {
  return `${(metres / 1000).toLocaleString('en', { maximumFractionDigits: 2 })} km`;
}

function asText(measurement: Measurement): string {
  const { direction, times } = measurement;
  const atLeast = measurement.lowerBound ? 'at least ' : '';
  const duration = (total: number): string => {
    const { hours, minutes } = hoursAndMinutes(total);
    return `${atLeast}${hours ? `${hours} h ` : ''}${minutes} min`;
  };
  const figure = (value: number | null, unit: string, missing: string): string =>
    value === null ? missing : `${value.toLocaleString('en', { maximumSignificantDigits: 3 })} ${unit}`;
  const rows = {
    River: measurement.riverName ?? 'unnamed',
    Length: atLeast + kilometres(measurement.channelLengthM),
    'Straight line': kilometres(measurement.straightM),
    Sinuosity: atLeast + measurement.sinuosity.toFixed(2),
    Direction: direction === 'unknown' ? direction : `${direction} A→B`,
    Drop: figure(measurement.dropM, 'm', '—'),
    Gradient: figure(measurement.gradientMPerKm, 'm/km', '—'),
    Discharge: figure(measurement.dischargeM3s, 'm³/s', 'not available'),
    'Basin area': figure(measurement.basinKm2, 'km²', 'not available'),
    Kayak: duration(times.kayakMin),
    Paddleboard: duration(times.supMin),
    Walking: duration(times.walkMin),
  };
  return Object.entries(rows)
    .map(([label, value]) => label.padEnd(15) + value)
    .join('\n');
}

const WRITERS = {
  text: asText,
  json: (measurement: Measurement): string => JSON.stringify(measurement),
  gpx: (measurement: Measurement): string => toGpx(measurementTrack(measurement)),
  kml: (measurement: Measurement): string => toKml(measurementTrack(measurement)),
};

function pointOf(text: string, language: string): LatLon {
  const reading = parseCoordinates(text, language);
  if (!reading.ok) throw new Refusal('bad-coordinates', { detail: `"${text.trim()}": ${reading.message}` });
  return reading.point;
}

export async function runMeasure(
  a: string,
  b: string,
  { db = OVERVIEW_DB, server, language, format }: MeasureFlags,
): Promise<void> {
  try {
    const [tapA, tapB] = [a, b].map((text) => pointOf(text, language));
    const backend = server ? createServers({ urls: server, fetch }) : fileBackend(openStore(db));
    const client = createRiverClient({ backend, loadsWholeRivers: false });
    const from = await client.snap(tapA);
    const section = await client.measure(from, await client.snap(tapB, { neighbour: from }));
    const river = section.rivers.find(({ id }) => id === section.riverId);
    const riverName = river ? nameIn(river, language) : section.riverName;
    const name = defaultName(riverName ?? 'Unnamed river', kilometres(section.channelLengthM));
    const createdAt = new Date().toISOString();
    console.log(
      WRITERS[format]({ id: randomUUID(), name, ...section, riverName, createdAt, updatedAt: createdAt }),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (format === 'json') console.log(JSON.stringify({ error: error.code }));
    const detail = error.outsideData ? 'the data does not cover this area' : error.detail;
    console.error(detail ? `${error.message}: ${detail}` : error.message);
    process.exitCode = 1;
  }
}
