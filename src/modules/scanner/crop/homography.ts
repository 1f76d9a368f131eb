import {
  getCrossProduct,
  type Quadrilateral,
} from '../../../domain/quadrilateral';

/** Homogeneous coordinates of the image point (x / w, y / w). */
interface HomogeneousVector {
  x: number;
  y: number;
  w: number;
}

/** Maps (u, v) in the unit square to `origin + u * horizontal + v * vertical`. */
export interface Homography {
  origin: HomogeneousVector;
  horizontal: HomogeneousVector;
  vertical: HomogeneousVector;
}

/** Returns the perspective transform from the unit square to convex `corners`. */
export function createHomography(corners: Quadrilateral): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  // A corner's depth is proportional to the area of the triangle of the other three.
  const topLeftDepth = getCrossProduct(topRight, bottomRight, bottomLeft);
  const topRightW =
    getCrossProduct(topLeft, bottomRight, bottomLeft) / topLeftDepth;
  const bottomLeftW =
    getCrossProduct(topLeft, topRight, bottomRight) / topLeftDepth;
  return {
    origin: { ...topLeft, w: 1 },
    horizontal: {
      x: topRight.x * topRightW - topLeft.x,
      y: topRight.y * topRightW - topLeft.y,
      w: topRightW - 1,
    },
    vertical: {
      x: bottomLeft.x * bottomLeftW - topLeft.x,
      y: bottomLeft.y * bottomLeftW - topLeft.y,
      w: bottomLeftW - 1,
    },
  };
}
