import {
  isConvexQuadrilateral,
  mapCorners,
  type Point,
  type Quadrilateral,
} from '../../../domain/quadrilateral';

// Corners in this file are fractions of the photo's width and height.

export const INSET_CORNERS: Quadrilateral = [
  { x: 0.1, y: 0.1 },
  { x: 0.9, y: 0.1 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.9 },
];

export const WHOLE_PHOTO_CORNERS: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Below this, a corner is almost on a neighbour or on the line between its neighbours. */
const MIN_CROSS_PRODUCT = 0.01;

function canCrop(corners: Quadrilateral): boolean {
  return isConvexQuadrilateral(corners, MIN_CROSS_PRODUCT);
}

/** Returns null unless `detectedCorners` outline a page that can be cropped and adjusted. */
export function getUsableCorners(
  detectedCorners: Quadrilateral | null,
): Quadrilateral | null {
  return detectedCorners && canCrop(detectedCorners) ? detectedCorners : null;
}

/** Keeps the corner inside the photo. Returns `corners` unchanged if the move would cross or flatten the outline. */
export function moveCorner(
  corners: Quadrilateral,
  cornerIndex: number,
  { x, y }: Point,
): Quadrilateral {
  const movedCorners = mapCorners(corners, (corner, index) =>
    index === cornerIndex
      ? { x: clampFraction(x), y: clampFraction(y) }
      : corner,
  );
  return canCrop(movedCorners) ? movedCorners : corners;
}

/** Reorders `corners` to start at `topLeftIndex`, which rotates the cropped page. */
export function rotateCorners(
  corners: Quadrilateral,
  topLeftIndex: number,
): Quadrilateral {
  return mapCorners(corners, (_, index) => corners[(topLeftIndex + index) % 4]);
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
