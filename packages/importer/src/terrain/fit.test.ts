import { type FitPoint, fitSurface } from './fit';

test('row 24: spikes of 30 m, one of them under B, change the drop by under 2 m', () => {
  const points: FitPoint[] = Array.from({ length: 101 }, (_, i) => ({
    chainM: 90 * i,
    heightM: 200 - i / 2 + (i % 20 === 0 && i > 0 ? 30 : 0),
    source: 'srtm',
    inLake: false,
    hidden: false,
    lip: false,
  }));
  fitSurface(points, { maxTiltM: 1.5, maxRiseM: 15 });
  expect(Math.abs(points[0].heightM - points[100].heightM - 50)).toBeLessThan(2);
});
