import type { Quadrilateral, Size } from '../../../domain/quadrilateral';
import { createHomography } from './homography';

interface PageShape {
  /** Width over height. */
  aspectRatio: number;
  /** The cosine of the angle between adjacent sides: 0 for a rectangle. */
  skew: number;
}

/** The focal length of a phone's main camera (26 mm equivalent) over the photo's long edge. */
const FOCAL_LENGTH_RATIO = 0.75;

/** Returns the parallelogram that a pinhole camera projects onto `centeredCorners`, in pixels from the photo's centre. */
export function estimatePageShape(
  centeredCorners: Quadrilateral,
  photo: Size,
): PageShape {
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(photo.width, photo.height);
  const { horizontal: top, vertical: left } = createHomography(centeredCorners);
  const width = Math.hypot(top.x, top.y, top.w * focalLength);
  const height = Math.hypot(left.x, left.y, left.w * focalLength);
  const dotProduct =
    top.x * left.x + top.y * left.y + top.w * left.w * focalLength ** 2;
  return { aspectRatio: width / height, skew: dotProduct / (width * height) };
}
