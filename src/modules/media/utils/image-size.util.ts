import type { Size } from '../../../domain/quadrilateral';

/** Returns whole pixels, and never enlarges. */
export function limitLongEdge(
  { width, height }: Size,
  maxLongEdge: number,
): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Returns the largest size with the aspect ratio of `image` that fits in `bounds`. */
export function getContainedSize(image: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
}
