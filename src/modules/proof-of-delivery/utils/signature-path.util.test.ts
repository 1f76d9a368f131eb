import {
  createPathData,
  extendSegment,
  MAX_SEGMENT_POINT_COUNT,
} from './signature-path.util';

it('curves through the midpoints and ends at the last point', () => {
  const segment = [
    { x: 0, y: 0 },
    { x: 10, y: 20 },
    { x: 30.04, y: 0 },
  ];

  expect(createPathData(segment)).toBe('M0 0Q10 20 20 10L30 0');
});

it('draws a single point as a dot', () => {
  expect(createPathData([{ x: 5, y: 6 }])).toBe('M5 6h0.1');
});

it('ignores a movement of less than one unit', () => {
  const segment = [{ x: 5, y: 5 }];

  expect(extendSegment(segment, { x: 5.5, y: 5.5 })).toEqual({
    active: segment,
  });
});

it('splits a full segment without a gap', () => {
  const segment = Array.from({ length: MAX_SEGMENT_POINT_COUNT }, (_, x) => ({
    x,
    y: 0,
  }));

  const { active, finished } = extendSegment(segment, { x: 100, y: 10 });

  expect(finished.slice(0, -1)).toEqual(segment);
  expect(active).toEqual([finished.at(-1), { x: 100, y: 10 }]);
});
