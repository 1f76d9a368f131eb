import fc from 'fast-check';
import { createQuadrilateral } from '../../../../test/support/generated-images';
import { isConvexQuadrilateral } from '../../../domain/quadrilateral';
import {
  getUsableCorners,
  INSET_CORNERS,
  moveCorner,
} from './page-corners.util';

describe('moveCorner', () => {
  it('moves only the given corner', () => {
    expect(moveCorner(INSET_CORNERS, 0, { x: 0.3, y: 0.2 })).toEqual([
      { x: 0.3, y: 0.2 },
      ...INSET_CORNERS.slice(1),
    ]);
  });

  it('keeps a corner inside the photo', () => {
    expect(moveCorner(INSET_CORNERS, 1, { x: 1.4, y: -0.2 })[1]).toEqual({
      x: 1,
      y: 0,
    });
  });

  it('keeps the outline convex after any sequence of moves', () => {
    const coordinate = fc
      .integer({ min: -20, max: 120 })
      .map(percentage => percentage / 100);
    const move = fc.record({
      cornerIndex: fc.nat(3),
      x: coordinate,
      y: coordinate,
    });

    fc.assert(
      fc.property(fc.array(move), moves => {
        const corners = moves.reduce(
          (current, { cornerIndex, ...point }) =>
            moveCorner(current, cornerIndex, point),
          INSET_CORNERS,
        );
        expect(isConvexQuadrilateral(corners)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('getUsableCorners', () => {
  it('rejects an outline that is too small to adjust', () => {
    const corners = createQuadrilateral(
      [0.5, 0.5],
      [0.55, 0.5],
      [0.55, 0.55],
      [0.5, 0.55],
    );

    expect(getUsableCorners(corners)).toBeNull();
  });
});
