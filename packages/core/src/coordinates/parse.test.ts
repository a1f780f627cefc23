import fc from 'fast-check';
import { parseCoordinates } from './parse';

const READ: [input: string, language: string, lat: number, lon: number][] = [
  ['45.5, 12.3', 'en', 45.5, 12.3],
  ['45, 12', 'en', 45, 12],
  ['0.0, 0.0', 'en', 0, 0],
  ['-22.3534 -42.7076', 'en', -22.3534, -42.7076],
  ['41.90195763115396, 12.453785971969468', 'en', 41.901958, 12.453786],
  ['(59.3293, 18.0686)', 'en', 59.3293, 18.0686],
  ['41°24\'12.2"N 2°10\'26.5"E', 'en', 41.403389, 2.174028],
  ['41 24.2028, 2 10.4418', 'en', 41.40338, 2.17403],
  ['45,4800641, 9,2105307', 'en', 45.480064, 9.210531],
  ['38,7905625 -9,793281', 'en', 38.790563, -9.793281],
  ['52,2297; 21,0122', 'en', 52.2297, 21.0122],
  ['37.33467° N, 122.00898° W', 'en', 37.33467, -122.00898],
  ['52,51627° N, 13,37770° O', 'de', 52.51627, 13.3777],
  ["N 47° 38.938' W 122° 20.887'", 'en', 47.648967, -122.348117],
  ['N51 58.123 E7 35.456', 'en', 51.968717, 7.590933],
  ['N51 58,123 E7 35,456', 'en', 51.968717, 7.590933],
  ['51°30′26″N 0°7′39″W', 'en', 51.507222, -0.1275],
  ['55°45’21”N 37°37’04”E', 'en', 55.755833, 37.617778],
  ['28° 34\' 31,098" N 16° 11\' 14,592" W', 'en', 28.575305, -16.187387],
  ['18.0686°E 59.3293°N', 'en', 59.3293, 18.0686],
  ['51°30\'26", -0°7\'39"', 'en', 51.507222, -0.1275],
  ['51.5072, −0.1276', 'en', 51.5072, -0.1276],
  ['−33,8688, 151,2093', 'sv', -33.8688, 151.2093],
  ['geo:48.2010,16.3695', 'en', 48.201, 16.3695],
  ['geo:48.2010,16.3695,183;u=35', 'en', 48.201, 16.3695],
  ['geo:0,0?q=34.99,-106.61(Put-in)', 'en', 34.99, -106.61],
  ['https://www.google.com/maps/@59.3293,18.0686,14z', 'en', 59.3293, 18.0686],
  ['https://maps.apple.com/?ll=50.894967,4.341626', 'en', 50.894967, 4.341626],
  ['https://www.openstreetmap.org/#map=13/42.0778/24.6444', 'en', 42.0778, 24.6444],
  ['50.48515/8.26796', 'en', 50.48515, 8.26796],
  ['59°19′46″N 18°4′7″Ö', 'sv', 59.329444, 18.068611],
  ['55,6761° N, 12,5683° Ø', 'da', 55.6761, 12.5683],
  ['64,1466° N, 21,9426° V', 'da', 64.1466, -21.9426],
  ['60,1699° P, 24,9384° I', 'fi', 60.1699, 24.9384],
  ['22,9068° E, 43,1729° L', 'fi', -22.9068, -43.1729],
  ["52° 22' NB, 4° 54' OL", 'nl', 52.366667, 4.9],
  ['22,9068° ZB, 43,1729° WL', 'nl', -22.9068, -43.1729],
  ['50°5′15″ s. š., 14°25′17″ v. d.', 'cs', 50.0875, 14.421389],
  ['50.0875000N, 14.4213889E', 'cs', 50.0875, 14.421389],
  ['52°13′56″N 21°00′30″E', 'pl', 52.232222, 21.008333],
  ['北緯25.0330° 東經121.5654°', 'zh-Hant', 25.033, 121.5654],
  ['北緯25度2分0秒 東經121度33分55秒', 'zh-Hant', 25.033333, 121.565278],
  ['南緯22.9068° 西經43.1729°', 'zh-Hant', -22.9068, -43.1729],
  ['２５．０３３０，１２１．５６５４', 'zh-Hant', 25.033, 121.5654],
  ['25.0330，121.5654', 'zh-Hant', 25.033, 121.5654],
  ['50,45027° S, 30,52414° V', 'cs', 50.45027, 30.52414],
  ['14,36296° S, 46,51157° O', 'es', -14.36296, -46.51157],
  ['59.33, 18.07', 'en', 59.33, 18.07],
  ['60.1699° N, 24.9384° E', 'fi', 60.1699, 24.9384],
  ['33.9506° S, 151.1445° E', 'cs', -33.9506, 151.1445],
  ['45.5,12.3', 'en', 45.5, 12.3],
  ['45,5,12,3', 'de', 45.5, 12.3],
  ['45,5 12,3', 'de', 45.5, 12.3],
  ['45.5N12.3E', 'en', 45.5, 12.3],
  ['N45.5 W12.3', 'en', 45.5, -12.3],
  ['45 30 0 N 12 15 0 W', 'en', 45.5, -12.25],
  ['45 30 0 12 15 0', 'en', 45.5, 12.25],
  ["45º30'36''S 12º15'E", 'pt', -45.51, 12.25],
  ['-0 30, -0 15', 'en', -0.5, -0.25],
  ['45°, 12°30′', 'en', 45, 12.5],
  ['Lat: 45.5, Long: -12.3', 'en', 45.5, -12.3],
  ['{"lng": 12.3, "lat": 45.5}', 'en', 45.5, 12.3],
  ['"45.5, 12.3"', 'en', 45.5, 12.3],
  ['\u200e45.5\t12.3\n', 'en', 45.5, 12.3],
  ['45.5 north 12.3 west', 'en', 45.5, -12.3],
  ['48,85° Nord, 2,35° Ouest', 'fr', 48.85, -2.35],
  ['41,9 nord 12,5 est', 'it', 41.9, 12.5],
  ['22,9° S, 43,2° L', 'pt', -22.9, 43.2],
  ['59,9° N, 10,7° øst', 'nb', 59.9, 10.7],
  ['52,2 pn. 21,0 wsch.', 'pl', 52.2, 21],
  ['北緯35度41分 東経139度45分', 'ja', 35.683333, 139.75],
  ['北纬39.9°，东经116.4°', 'zh-Hans', 39.9, 116.4],
  ['60,17° P, 24,94° I', 'en', 60.17, 24.94],
  ['90, -180', 'en', 90, -180],
  [
    'https://www.google.com/maps/place/X/@59.3,18.0,14z/data=!4m6!8m2!3d59.3293!4d18.0686',
    'en',
    59.3293,
    18.0686,
  ],
  ['https://www.google.com/maps/search/?api=1&query=47.59%2C-122.33', 'en', 47.59, -122.33],
  ['https://www.bing.com/maps?cp=47.6~-122.3&lvl=11', 'en', 47.6, -122.3],
  ['https://mapy.cz/turisticka?x=14.42&y=50.08&z=12', 'cs', 50.08, 14.42],
  ['https://mapy.com/zakladni?source=coor&id=14.5%2C50.1&x=14.42&y=50.08', 'cs', 50.1, 14.5],
  ['https://www.openstreetmap.org/?mlat=42.5&mlon=1.5#map=9/42.0/1.0', 'en', 42.5, 1.5],
  ['https://yandex.com/maps/?ll=37.62%2C55.75&z=10', 'en', 55.75, 37.62],
];

const REFUSED = [
  ['45.5, 200', 'en', 'longitudeRange'],
  ['95.0, 10.0', 'en', 'latitudeRange'],
  ['45°61\'00"N 12°00\'00"E', 'en', 'minutesRange'],
  ['45.5N 12.3N', 'en', 'sameAxis'],
  ['45,5', 'en', 'oneNumber'],
  ['45.5° N', 'en', 'oneNumber'],
  ['-45.5 S, 12.3 E', 'en', 'signAndHemisphere'],
  ['52.5° N, 13.4° O', 'en', 'ambiguous'],
  ['33.9 S, 18.4 V', 'en', 'ambiguous'],
  ['45 30 12', 'en', 'ambiguous'],
  ['45,5,12', 'de', 'ambiguous'],
  ['45.5, 12.3, 8.1', 'en', 'unreadable'],
  ['45.5° X, 12.3° Y', 'en', 'unreadable'],
  ['https://maps.app.goo.gl/abc123', 'en', 'shortLink'],
  ['https://www.google.com/maps/place/Prague', 'en', 'linkWithoutPoint'],
  ['geo:0,0?q=Prague', 'en', 'linkWithoutPoint'],
  ['1'.repeat(2001), 'en', 'tooLong'],
  ['Route 66', 'en', 'notCoordinates'],
  ['constructor 1 2', 'en', 'notCoordinates'],
  ['長江', 'ja', 'notCoordinates'],
  ['', 'en', 'notCoordinates'],
];

test.each(READ)('%j in %s is %d, %d', (input, language, lat, lon) => {
  expect(parseCoordinates(input, language)).toMatchObject({
    point: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
  });
});

test.each(REFUSED)('refused input %# names its cause', (input, language, cause) => {
  expect(parseCoordinates(input, language)).toMatchObject({ ok: false, cause });
});

test('any point reads back with either decimal mark and any separator', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
  const marks = [fc.constantFrom('.', ','), fc.constantFrom(', ', ' ', '; ', '/', ',')] as const;
  fc.assert(
    fc.property(degrees(90), degrees(180), ...marks, (lat, lon, mark, separator) => {
      const text = [lat, lon].map((value) => value.toFixed(5).replace('.', mark)).join(separator);
      expect(parseCoordinates(text)).toMatchObject({ point: { lat, lon } });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text gives a point on the globe or a cause', () => {
  const pieces = fc.constantFrom(
    ...'0 1 45 179 . , ; - ° \' " N s Ö 度 / geo: https:// %2 @ ?q= lat \ud83d'.split(' '),
    ' ',
  );
  const text = fc.oneof(
    fc.array(pieces, { maxLength: 14 }).map((all) => all.join('')),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(text, fc.constantFrom('en', 'fi', 'cs', 'constructor'), (input, language) => {
      const reading = parseCoordinates(input, language);
      return reading.ok
        ? Math.abs(reading.point.lat) <= 90 && Math.abs(reading.point.lon) <= 180
        : reading.message.length > 0;
    }),
    { seed: 2, numRuns: 3000 },
  );
});
