import {
  containsPoint,
  isConvexQuadrilateral,
  scaleQuadrilateral,
  type Quadrilateral,
} from './quadrilateral';

const topLeft = { x: 2, y: 0 };
const topRight = { x: 8, y: 0 };
const bottomRight = { x: 10, y: 10 };
const bottomLeft = { x: 0, y: 10 };
const trapezium: Quadrilateral = [topLeft, topRight, bottomRight, bottomLeft];

describe('isConvexQuadrilateral', () => {
  it('accepts convex clockwise corners', () => {
    expect(isConvexQuadrilateral(trapezium)).toBe(true);
  });

  it.each<[string, Quadrilateral]>([
    ['crossed', [topRight, topLeft, bottomRight, bottomLeft]],
    ['mirrored', [topRight, topLeft, bottomLeft, bottomRight]],
    ['concave', [{ x: 6, y: 6 }, topRight, bottomRight, bottomLeft]],
    ['collinear', [{ x: 4, y: 5 }, topRight, bottomRight, bottomLeft]],
    ['coincident', [topRight, topRight, bottomRight, bottomLeft]],
    ['NaN', [{ x: NaN, y: 0 }, topRight, bottomRight, bottomLeft]],
  ])('rejects %s corners', (_, corners) => {
    expect(isConvexQuadrilateral(corners)).toBe(false);
  });
});

describe('containsPoint', () => {
  it('includes an interior point', () => {
    expect(containsPoint(trapezium, { x: 1, y: 9 })).toBe(true);
  });

  it('excludes a point that is only inside the bounding box', () => {
    expect(containsPoint(trapezium, { x: 1, y: 1 })).toBe(false);
  });
});

describe('scaleQuadrilateral', () => {
  it('scales each axis by its own factor', () => {
    expect(scaleQuadrilateral(trapezium, 2, 3)[2]).toEqual({ x: 20, y: 30 });
  });
});
