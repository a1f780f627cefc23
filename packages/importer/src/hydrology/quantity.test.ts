import { figuresInTags } from './quantity';

test('row 25: basin=detention is no basin area', () => {
  expect(figuresInTags({ basin: 'detention', discharge: '12 m³/s' })).toEqual({ discharge: 12 });
});
