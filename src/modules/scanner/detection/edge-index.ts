import type { EdgePoint } from './find-edges';
import type { Line } from './line';

/** Edge points grouped by angle bin, so that a line visits only those that face its way. */
export type EdgeIndex = EdgePoint[][];

export const ANGLE_BIN_COUNT = 180;
export const RADIANS_PER_BIN = (2 * Math.PI) / ANGLE_BIN_COUNT;
const ANGLE_TOLERANCE_BINS = 9;
const DISTANCE_TOLERANCE = 2;

export function wrapAngleBin(bin: number): number {
  return (bin + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
}

function getAngleBin(angle: number): number {
  return wrapAngleBin(Math.round(angle / RADIANS_PER_BIN));
}

export function createEdgeIndex(edges: EdgePoint[]): EdgeIndex {
  const edgeIndex: EdgeIndex = Array.from(
    { length: ANGLE_BIN_COUNT },
    () => [],
  );
  for (const edge of edges) {
    edgeIndex[getAngleBin(edge.angle)].push(edge);
  }
  return edgeIndex;
}

/** Returns the edge points that lie on the line and rise towards its normal. */
export function findInliers(
  edgeIndex: EdgeIndex,
  { normalX, normalY, offset }: Line,
): EdgePoint[] {
  const lineBin = getAngleBin(Math.atan2(normalY, normalX));
  const minOffset = offset - DISTANCE_TOLERANCE;
  const maxOffset = offset + DISTANCE_TOLERANCE;
  const inliers: EdgePoint[] = [];
  for (
    let bin = lineBin - ANGLE_TOLERANCE_BINS;
    bin <= lineBin + ANGLE_TOLERANCE_BINS;
    bin++
  ) {
    const edges = edgeIndex[wrapAngleBin(bin)];
    for (let index = 0, count = edges.length; index < count; index++) {
      const edge = edges[index];
      const edgeOffset = edge.x * normalX + edge.y * normalY;
      if (edgeOffset > minOffset && edgeOffset < maxOffset) {
        inliers.push(edge);
      }
    }
  }
  return inliers;
}
