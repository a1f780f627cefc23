import fc from 'fast-check';
import { CodecError, decodeLine, encodeLine } from './lineCodec';

const vertex = fc.tuple(fc.integer({ min: -90e7, max: 90e7 }), fc.integer({ min: -180e7, max: 180e7 }));
const line = fc.array(vertex, { minLength: 2 }).map((vertices) => Int32Array.from(vertices.flat()));

test('any line on the globe comes back exactly', () => {
  fc.assert(
    fc.property(line, (given) => void expect(decodeLine(encodeLine(given))).toEqual(given)),
    { seed: 1 },
  );
});

test('a line that is cut anywhere is refused', () => {
  fc.assert(
    fc.property(
      line.map(encodeLine),
      fc.nat(),
      (text, cut) => void expect(() => decodeLine(text.slice(0, cut % text.length))).toThrow(CodecError),
    ),
    { seed: 2 },
  );
});
