/** A position in an image: x grows to the right and y grows downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The top-left, top-right, bottom-right and bottom-left corners. */
export type Quadrilateral = [Point, Point, Point, Point];

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns twice the triangle's area, negative when its vertices run anticlockwise. */
export function getCrossProduct(
  first: Point,
  second: Point,
  third: Point,
): number {
  return (
    (second.x - first.x) * (third.y - first.y) -
    (second.y - first.y) * (third.x - first.x)
  );
}

/** Returns false for concave, crossed, collinear or mirrored (anticlockwise) corners. */
export function isConvexQuadrilateral(
  corners: Quadrilateral,
  minCrossProduct = 0,
): boolean {
  return corners.every(
    (corner, index) =>
      getCrossProduct(
        corner,
        corners[(index + 1) % 4],
        corners[(index + 2) % 4],
      ) > minCrossProduct,
  );
}

/** `corners` must be convex. */
export function containsPoint(corners: Quadrilateral, point: Point): boolean {
  return corners.every(
    (corner, index) =>
      getCrossProduct(corner, corners[(index + 1) % 4], point) >= 0,
  );
}

export function mapCorners(
  corners: Quadrilateral,
  transform: (corner: Point, index: number) => Point,
): Quadrilateral {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(transform);
  return [topLeft, topRight, bottomRight, bottomLeft];
}

export function scaleQuadrilateral(
  corners: Quadrilateral,
  scaleX: number,
  scaleY: number,
): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
}
