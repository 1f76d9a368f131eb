import type { Point, Size } from '../../../domain/quadrilateral';

export const MAGNIFIER_RADIUS = 56;

// Both distances are measured from the magnifier's centre.
const FINGER_DISTANCE = MAGNIFIER_RADIUS + 56;
const EDGE_DISTANCE = MAGNIFIER_RADIUS + 8;

/**
 * Returns the magnifier's centre within `bounds`: above the finger or, near the top edge,
 * on the far side. It is never under the hand.
 */
export function getMagnifierCenter(finger: Point, bounds: Size): Point {
  const minX = EDGE_DISTANCE;
  const maxX = bounds.width - EDGE_DISTANCE;
  const y = finger.y - FINGER_DISTANCE;
  return y >= EDGE_DISTANCE
    ? { x: Math.min(maxX, Math.max(minX, finger.x)), y }
    : { x: finger.x < bounds.width / 2 ? maxX : minX, y: EDGE_DISTANCE };
}
