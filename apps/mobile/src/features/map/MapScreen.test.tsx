import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { bareReply } from '../../../../../packages/client/src/testing/standIn';
import { BIRCH, type Xy, at } from '../../../../../packages/core/src/testing/draw';
import { createCacheStorage } from '../../storage/cacheStorage';

const PATIENCE = { timeout: 20_000 };
let queries = 0;
let gate: Promise<void> | undefined;

beforeEach(async () => {
  gate = undefined;
  global.fetch = (async (url: string, init: RequestInit) => {
    if (!url.endsWith('/rivers/query')) return { ok: false, status: 404 };
    queries++;
    await gate;
    return { ok: true, json: async () => bareReply(BIRCH, init.body as string) };
  }) as never;
  renderRouter('./app');
  fireEvent(await screen.findByTestId('MapView', {}, PATIENCE), 'cameraChanged', {
    properties: { zoom: 15 },
  });
});

const feature = (place: Xy) => ({ geometry: { coordinates: [at(place).lon, at(place).lat] } });
const tap = (place: Xy) => act(async () => fireEvent(screen.getByTestId('MapView'), 'press', feature(place)));
const dragB = (place: Xy) =>
  act(async () => fireEvent(screen.getAllByTestId('PointAnnotation')[1], 'dragEnd', feature(place)));

test('check 3: no river nearby places no pin', async () => {
  await tap([0, 900_000]);
  await screen.findByText('No river near this point', {}, PATIENCE);
  expect(screen.queryByTestId('PointAnnotation')).toBeNull();
});

test('a slow reply for an old pin position never overwrites a newer one', async () => {
  await tap([382, 324]);
  await tap([2000, 300]);
  await screen.findByText('2 km', {}, PATIENCE);
  let release = () => {};
  gate = new Promise((resolve) => (release = resolve));
  const before = queries;
  await dragB([4900, 3000]);
  expect(queries).toBe(before + 1);
  await dragB([3600, 300]);
  await screen.findByText('4 km', {}, PATIENCE);
  await act(async () => release());
  expect(screen.getAllByTestId('PointAnnotation')[1].props.coordinate[1]).toBeCloseTo(at([3600, 300]).lat, 5);
  expect(screen.getByText('4 km')).toBeTruthy();
});

test('checks 1, 2 and 11: snapped pins give a result, and a second section needs no request', async () => {
  await tap([1600, -800]);
  await tap([4400, 300]);
  await screen.findByText('3.5 km', {}, PATIENCE);
  expect(screen.getByText('downstream A→B')).toBeTruthy();
  const before = queries;
  await dragB([14_400, 0]);
  await screen.findByText('16 km', {}, PATIENCE);
  expect(queries).toBe(before);
});

test('the cache keeps, replaces and removes rows in SQLite', async () => {
  const storage = createCacheStorage();
  const entry = {
    key: 'k',
    riverId: 'w1',
    name: null,
    bboxKey: '0_0',
    box: { south: 0, west: 0, north: 1, east: 1 },
    fetchedAt: '2027-01-01T00:00:00.000Z',
  };
  await storage.write(entry, 'old');
  await storage.write(entry, 'new');
  expect((await storage.entries()).filter(({ key }) => key === 'k')).toEqual([entry]);
  expect(await storage.read('k')).toBe('new');
  await storage.remove('k');
  expect(await storage.read('k')).toBeNull();
});
