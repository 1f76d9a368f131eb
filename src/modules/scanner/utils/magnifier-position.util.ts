import type { Point, Size } from '../../../domain/quadrilateral';

export const MAGNIFIER_RADIUS = 56;

/** The distance between the finger and the magnifier's rim. */
export const FINGER_CLEARANCE = 48;

const CENTRE_DISTANCE = MAGNIFIER_RADIUS + FINGER_CLEARANCE;

/**
 * Returns the magnifier's centre within `bounds`: above the finger or, near the top edge,
 * beside it. It is never below, where the hand is.
 */
export function getMagnifierCentre(finger: Point, bounds: Size): Point {
  const minX = MAGNIFIER_RADIUS;
  const maxX = bounds.width - MAGNIFIER_RADIUS;
  if (finger.y - CENTRE_DISTANCE >= MAGNIFIER_RADIUS) {
    return {
      x: Math.min(maxX, Math.max(minX, finger.x)),
      y: finger.y - CENTRE_DISTANCE,
    };
  }
  return { x: finger.x < bounds.width / 2 ? maxX : minX, y: MAGNIFIER_RADIUS };
}
