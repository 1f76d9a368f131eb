import fc from 'fast-check';
import { createSignatureSvg, getViewBox, hasStroke } from './signature.util';

const STROKE = [
  { x: -100, y: -50 },
  { x: 100, y: 10 },
];

it('does not count dots as a stroke', () => {
  expect(hasStroke([[STROKE[0]], [STROKE[1]]])).toBe(false);
});

it.each([[[]], [[STROKE]]])(
  'does not scale a signature that fits: %j',
  segments => {
    expect(getViewBox(segments, { width: 300, height: 200 })).toEqual({
      x: -150,
      y: -128,
      width: 300,
      height: 200,
      scale: 1,
    });
  },
);

it('shows every point on a pad of any size', () => {
  const coordinate = fc.integer({ min: -600, max: 600 });
  const length = fc.integer({ min: 50, max: 1200 });

  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 }),
      fc.record({ width: length, height: length }),
      (points, padSize) => {
        const { x, y, width, height } = getViewBox([points], padSize);

        const croppedPoints = points.filter(
          point =>
            point.x < x ||
            point.x > x + width ||
            point.y < y ||
            point.y > y + height,
        );
        expect(croppedPoints).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

it('trims the SVG document to the signature and a margin', () => {
  expect(createSignatureSvg([STROKE])).toContain('viewBox="-112 -62 224 84"');
});
