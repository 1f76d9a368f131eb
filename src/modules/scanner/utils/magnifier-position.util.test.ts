import { getDistance } from '../../../domain/quadrilateral';
import {
  getMagnifierCenter,
  MAGNIFIER_RADIUS,
} from './magnifier-position.util';

/** The editor on the smallest supported phone. */
const BOUNDS = { width: 320, height: 360 };
const GLOVED_FINGER_RADIUS = 40;

const placements = Array.from({ length: 33 * 37 }, (_, index) => {
  const finger = { x: 10 * (index % 33), y: 10 * Math.floor(index / 33) };
  return { finger, center: getMagnifierCenter(finger, BOUNDS) };
});

it('stays clear of the finger wherever it is', () => {
  const clearances = placements.map(
    ({ finger, center }) => getDistance(finger, center) - MAGNIFIER_RADIUS,
  );

  expect(Math.min(...clearances)).toBeGreaterThanOrEqual(GLOVED_FINGER_RADIUS);
});

it('stays inside the editor wherever the finger is', () => {
  const edgeDistances = placements.map(({ center: { x, y } }) =>
    Math.min(x, y, BOUNDS.width - x, BOUNDS.height - y),
  );

  expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(MAGNIFIER_RADIUS);
});
