import type { Point } from '../../../domain/quadrilateral';

/** The points where `x * normalX + y * normalY` equals `offset`. The unit normal points into the page. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

export function reverseLine({ normalX, normalY, offset }: Line): Line {
  return { normalX: -normalX, normalY: -normalY, offset: -offset };
}

/** Returns the coordinate of `point` along `line`, which grows clockwise around the page. */
export function getPositionOnLine(line: Line, point: Point): number {
  return point.x * line.normalY - point.y * line.normalX;
}

/** Returns the sine of the clockwise turn from `first` to `second`: 1 at a right-angled corner. */
export function getTurnSine(first: Line, second: Line): number {
  return first.normalX * second.normalY - first.normalY * second.normalX;
}

/** `first` and `second` must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const turnSine = getTurnSine(first, second);
  return {
    x:
      (first.offset * second.normalY - second.offset * first.normalY) /
      turnSine,
    y:
      (second.offset * first.normalX - first.offset * second.normalX) /
      turnSine,
  };
}

/** Returns the total least squares fit of `points`. */
export function fitLine(points: Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  }
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;
  const covariance = sumXY / points.length - meanX * meanY;
  const varianceDifference =
    sumSquareDifference / points.length - (meanX * meanX - meanY * meanY);
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, offset: meanX * normalX + meanY * normalY };
}
