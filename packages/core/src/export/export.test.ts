import { defaultName, measurementTrack, riverTrack, safeFileName, toGpx, toKml, trimName } from '.';
import type { River } from '../model/river';
import { AWKWARD_NAME, meander, measurementAlong } from './testing/tracks';

const trackPoints = (gpx) =>
  [...gpx.matchAll(/<trkpt lat="(.*?)" lon="(.*?)"/g)].map(([, lat, lon]) => ({ lat: +lat, lon: +lon }));

test.each(['🛶', '👩‍👩‍👧', '🇸🇪', '👍🏽', 'e\u0301', '𠮷'])('row 27: %s in the 60th place stays whole', (last) => {
  expect(trimName(`${'a'.repeat(59)}${last}more`)).toBe('a'.repeat(59) + last);
});

test('the default name keeps its length when the river has a long name', () => {
  expect(defaultName('Elbe', '12.4 km')).toBe('Elbe A→B 12.4 km');
  expect(defaultName('x'.repeat(80), '12.4 km')).toBe(`${'x'.repeat(48)} A→B 12.4 km`);
});

test.each([
  [AWKWARD_NAME, "b Tom & Jerry's b a b 🛶.gpx"],
  ['../../etc', 'etc.gpx'],
  ['Elbe A→B 12.4 km', 'Elbe A-B 12.4 km.gpx'],
  ['con', '_con.gpx'],
  [' ?\ud83d', 'river.gpx'],
  ['🛶'.repeat(60), `${'🛶'.repeat(40)}.gpx`],
])('row 27: %j is the file %j', (name, file) => {
  expect(safeFileName(name, 'gpx')).toBe(file);
});

test('row 27: markup in a name stays text', () => {
  const track = measurementTrack(measurementAlong(meander(3), { name: AWKWARD_NAME }));
  const name = '<name>&lt;b&gt;Tom &amp; &quot;Jerry&#39;s&quot;&lt;/b&gt; ]]&gt; a/b 🛶</name>';
  expect(toGpx(track)).toContain(name);
  expect(toKml(track)).toContain(name);
});

test('row 28: the full track by default, and a reduced one with exact ends on request', () => {
  const path = meander(13_000);
  path[0] = { lat: 50.0000004, lon: 14.0000003 };
  const track = measurementTrack(measurementAlong(path));
  expect(trackPoints(toGpx(track))).toEqual(path);
  for (const maxPoints of [10_000, 500]) {
    const points = trackPoints(toGpx(track, { maxPoints }));
    expect(points.length).toBeLessThanOrEqual(maxPoints);
    expect(points.length).toBeGreaterThan(maxPoints * 0.9);
    expect([points[0], points.at(-1)]).toEqual([path[0], path.at(-1)]);
  }
});

test('row 23: longitudes at the 180° meridian stay in range, and tiny ones have no exponent', () => {
  const path = [
    { lat: 1e-7, lon: 179.9 },
    { lat: 0, lon: 180 },
    { lat: 0, lon: -179.9 },
  ];
  const gpx = toGpx(measurementTrack(measurementAlong(path)));
  expect(trackPoints(gpx).map(({ lon }) => lon)).toEqual([179.9, -180, -179.9]);
  expect(gpx).toContain('lat="0.0000001"');
});

test('a point has an elevation only where the profile has one', () => {
  const path = [0, 0.01, 0.02].map((lon) => ({ lat: 0, lon }));
  const profile = [{ source: 'srtm' as const, distancesM: [0, 1111.95], values: [20, 10] }];
  const gpx = toGpx(measurementTrack(measurementAlong(path, { profile })));
  expect(gpx.match(/<ele>.*?</g)).toEqual(['<ele>20<', '<ele>10<']);
});

test('landmarks and stage ends are waypoints, in the words given', () => {
  const words = { landmarkName: () => 'Jez', stageEnds: [{ point: { lat: 1, lon: 2 }, name: 'Den 1' }] };
  const gpx = toGpx(measurementTrack(measurementAlong(meander(3)), words));
  expect(gpx).toContain('<name>Jez</name><type>weir</type></wpt>');
  expect(gpx).toContain('<wpt lat="1" lon="2"><name>Den 1</name><type>stage</type></wpt>');
});

test('a lower bound and a part of a river are worded as such', () => {
  expect(toGpx(measurementTrack(measurementAlong(meander(3), { lowerBound: true })))).toContain('at least');
  const river = { name: 'Nile', lengthM: 3e6, complete: false, directed: true, overview: false } as River;
  const track = riverTrack({ river, stem: meander(3), profile: [] }, { time: '2027-01-05T09:30:00Z' });
  expect(track).toMatchObject({ description: 'Mapped length: 3000.00 km', endNames: ['Start', 'End'] });
});
