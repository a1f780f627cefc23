import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { type Page, test as base, expect } from '@playwright/test';
import type { LatLon } from '@river-length/core';
import { BIRCH, type Xy, at } from '../packages/core/src/testing/draw';

const COMMAND = 'dist/river-length.cjs';
const BIRCH_RELATION = {
  type: 'relation',
  id: 9,
  tags: { type: 'waterway', name: 'Birch River' },
  members: [1, 2].map((ref) => ({ type: 'way', ref })),
};

/** An SRTM tile that falls a metre with each cell to the east. */
const SLOPE = Buffer.from(
  Int16Array.from({ length: 1201 ** 2 }, (_, cell) => 1300 - (cell % 1201)).buffer,
).swap16();

async function serve(...args: string[]) {
  const child = spawn(process.execPath, [COMMAND, 'serve', '--port', '0', ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(child.stdout, 'data');
  return { child, url: /http:\S+/.exec(String(line))![0] };
}

type Served = Awaited<ReturnType<typeof serve>>;

/** Two real server processes on the drawn rivers. */
export const test = base.extend<{ servers: { primary: Served; fallback: Served } }>({
  servers: async ({ browserName }, provide, info) => {
    mkdirSync(info.outputDir, { recursive: true });
    const [source, db] = ['json', 'db'].map((extension) => info.outputPath(`${browserName}.${extension}`));
    writeFileSync(source, JSON.stringify({ elements: [...BIRCH, BIRCH_RELATION] }));
    const terrain = info.outputPath('N00E020.hgt');
    writeFileSync(terrain, SLOPE);
    execFileSync(process.execPath, [COMMAND, 'import', source, '--terrain', terrain, '--out', db]);
    const fallback = await serve('--db', db);
    const primary = await serve('--db', db, '--web', '--fallback', fallback.url);
    await provide({ primary, fallback });
    for (const { child } of [primary, fallback]) child.kill('SIGKILL');
  },
});

export async function open(page: Page, url: string, centre: Xy = [2400, 1000], zoom = 12) {
  const { lat, lon } = at(centre);
  await page.goto(`${url}/?at=${lat},${lon},${zoom}`);
  await expect(page.getByText('Tap a river to place A')).toBeVisible();
}

export async function pixelOf(page: Page, point: LatLon) {
  const [lat, lon, zoom] = (await page.locator('[data-at]').getAttribute('data-at'))!.split(',').map(Number);
  const size = 512 * 2 ** zoom;
  const north = (degrees: number) => (Math.asinh(Math.tan((degrees * Math.PI) / 180)) / (2 * Math.PI)) * size;
  const { width, height } = page.viewportSize()!;
  return { x: width / 2 + ((point.lon - lon) / 360) * size, y: height / 2 - north(point.lat) + north(lat) };
}

export async function tap(page: Page, place: Xy) {
  const { x, y } = await pixelOf(page, at(place));
  await page.mouse.click(x, y);
}

export const pin = (page: Page, name: string) =>
  page.getByRole('img', { name: name.length > 1 ? name : `Pin ${name}` });

/** Waits for the camera's move to a new result to start and to end. */
export async function cameraRests(page: Page) {
  await page.waitForTimeout(300);
  await page.locator('[data-at]').waitFor();
}

export async function drag(page: Page, name: string, place: Xy) {
  await pin(page, name).hover();
  await page.mouse.down();
  const { x, y } = await pixelOf(page, at(place));
  await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
}

export async function expectPinAt(page: Page, name: string, place: Xy) {
  const offBy = async () => {
    const [box, { x, y }] = [(await pin(page, name).boundingBox())!, await pixelOf(page, at(place))];
    return Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y);
  };
  await expect.poll(offBy).toBeLessThan(2.5);
}

/** A tap is good to a pixel, which is some tens of metres here. */
export async function expectKm(page: Page, km: number) {
  await expect
    .poll(async () => Math.abs(parseFloat((await page.getByTestId('length').textContent())!) - km))
    .toBeLessThan(0.07);
}
