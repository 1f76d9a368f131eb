import type { Point } from '../../../domain/quadrilateral';

/** A stroke, or a part of a long one. */
export type Segment = readonly Point[];

/** A longer stroke is split, so the work per frame does not grow with the signature. */
export const MAX_SEGMENT_POINT_COUNT = 64;

const MIN_POINT_DISTANCE = 1;

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Adds `point` to the segment being drawn. A full segment is returned as `finished`, and `active` continues from its end. */
export function extendSegment(
  segment: Segment,
  point: Point,
): { active: Segment; finished?: Segment } {
  'worklet';
  if (segment.length === 0) {
    return { active: [point] };
  }
  const lastPoint = segment[segment.length - 1];
  const distance = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
  if (distance < MIN_POINT_DISTANCE) {
    return { active: segment };
  }
  if (segment.length < MAX_SEGMENT_POINT_COUNT) {
    return { active: [...segment, point] };
  }
  // Both parts have the same tangent at the midpoint, so the join is invisible.
  const midpoint = getMidpoint(lastPoint, point);
  return { active: [midpoint, point], finished: [...segment, midpoint] };
}

/** Returns SVG path data: quadratic curves between the midpoints of consecutive points. */
export function createPathData(segment: Segment): string {
  'worklet';
  if (segment.length === 0) {
    return '';
  }
  let pathData = `M${formatPoint(segment[0])}`;
  if (segment.length === 1) {
    // With round caps, a line of almost no length is a dot.
    return `${pathData}h0.1`;
  }
  for (let index = 1; index < segment.length - 1; index++) {
    const endPoint = getMidpoint(segment[index], segment[index + 1]);
    pathData += `Q${formatPoint(segment[index])} ${formatPoint(endPoint)}`;
  }
  return `${pathData}L${formatPoint(segment[segment.length - 1])}`;
}
