import { boxOfPath, haversineM } from '@river-length/core';
import { drawImage, drawPages } from './pages';
import { fitBox } from './projection';
import type { Report } from './report';

function report(changes: Partial<Report> = {}): Report {
  return {
    language: 'en',
    title: 'Morning run',
    subtitle: 'Birch River',
    headline: '7.1 km',
    figures: [{ label: 'Drop', value: '12 m' }],
    notes: [],
    credit: 'OpenStreetMap',
    path: [
      { lat: 50, lon: 14 },
      { lat: 50, lon: 14.1 },
    ],
    lengthM: 7147,
    water: { lines: [], shores: [] },
    marks: [],
    stageEnds: [],
    profile: [],
    listings: [],
    north: 'N',
    scaleBar: () => ({ lengthM: 1000, label: '1 km' }),
    heightText: String,
    distanceText: String,
    pageText: (page, pages) => `${page}/${pages}`,
    ...changes,
  };
}

test('row 27: markup in a name stays text in the PDF and the image', () => {
  const marked = report({ title: '<script>a & b</script>\u0007' });
  for (const { svg } of [...drawPages(marked), drawImage(marked)]) {
    expect(svg).toContain('>&lt;script&gt;a &amp; b&lt;/script&gt;<');
    expect(svg).not.toMatch(/<script|NaN|undefined/);
  }
});

test('a long listing runs over pages and shows each row once', () => {
  const rows = Array.from({ length: 100 }, (_, index) => ({ lead: '1 km', text: `Weir ${index}` }));
  const pages = drawPages(report({ listings: [{ title: 'Landmarks', rows }] }));
  // The summary, then 33 rows to a page.
  expect(pages).toHaveLength(5);
  expect(pages.flatMap(({ svg }) => svg.match(/Weir \d+/g) ?? [])).toEqual(rows.map((row) => row.text));
});

test.each([
  ['across the 180° meridian', { lat: -16, lon: 179.9 }, { lat: -16.02, lon: -179.9 }],
  ['at 78°N', { lat: 78, lon: 15 }, { lat: 78.02, lon: 16 }],
])('row 23: a line %s fills the map, true to its scale', (_, a, b) => {
  const view = fitBox(boxOfPath([a, b]), { x: 0, y: 0, width: 500, height: 300 }, 50);
  const [from, to] = [view.spot(a), view.spot(b)];
  expect([from.x, to.x]).toEqual([expect.closeTo(50), expect.closeTo(450)]);
  expect((Math.hypot(to.x - from.x, to.y - from.y) * view.metresPerPoint) / haversineM(a, b)).toBeCloseTo(
    1,
    3,
  );
});
