import {
  getDistance,
  mapCorners,
  type Quadrilateral,
  type Size,
} from '../../../domain/quadrilateral';
import { estimatePageShape } from './page-shape';

const MAX_LONG_EDGE = 1600;

/** Returns the size that keeps the resolution of the page's nearest side, up to MAX_LONG_EDGE. `corners` are in pixels. */
export function getCropSize(corners: Quadrilateral, photo: Size): Size {
  const [top, right, bottom, left] = corners.map((corner, index) =>
    getDistance(corner, corners[(index + 1) % 4]),
  );
  const centeredCorners = mapCorners(corners, ({ x, y }) => ({
    x: x - photo.width / 2,
    y: y - photo.height / 2,
  }));
  const { aspectRatio } = estimatePageShape(centeredCorners, photo);
  const width = Math.max(top, bottom, Math.max(left, right) * aspectRatio);
  const height = width / aspectRatio;
  const scale = Math.min(1, MAX_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
