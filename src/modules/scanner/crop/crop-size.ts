import { getDistance, type Quadrilateral } from '../../../domain/quadrilateral';
import { createHomography, type HomogeneousVector } from './homography';

interface Size {
  width: number;
  height: number;
}

const MAX_LONG_EDGE = 1600;
/** The focal length of a phone's main camera (26 mm equivalent) over the photo's long edge. */
const FOCAL_LENGTH_RATIO = 0.75;

/** Returns the page's width over its height, corrected for foreshortening with a pinhole camera model. */
function estimateAspectRatio(corners: Quadrilateral, photo: Size): number {
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(photo.width, photo.height);
  const getSceneLength = ({ x, y, w }: HomogeneousVector): number =>
    Math.hypot(
      x - (w * photo.width) / 2,
      y - (w * photo.height) / 2,
      w * focalLength,
    );
  const { horizontal, vertical } = createHomography(corners);
  return getSceneLength(horizontal) / getSceneLength(vertical);
}

/** Returns the size that keeps the resolution of the page's nearest side, up to MAX_LONG_EDGE. `corners` are in pixels. */
export function getCropSize(corners: Quadrilateral, photo: Size): Size {
  const [top, right, bottom, left] = corners.map((corner, index) =>
    getDistance(corner, corners[(index + 1) % 4]),
  );
  const aspectRatio = estimateAspectRatio(corners, photo);
  const width = Math.max(top, bottom, Math.max(left, right) * aspectRatio);
  const height = width / aspectRatio;
  const scale = Math.min(1, MAX_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
