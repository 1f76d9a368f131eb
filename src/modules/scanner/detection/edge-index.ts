import type { Size } from '../../../domain/quadrilateral';
import type { EdgePoint } from './find-edges';
import type { Line } from './line';

/** Edge points grouped by angle, so that a line visits only those that face its way. */
export interface EdgeIndex {
  edgesByAngle: EdgePoint[][];
  /** Each angle bin's total edge strength over the image's area. */
  densityByAngle: number[];
  /** Half the image's diagonal, which bounds every offset and position. */
  radius: number;
}

const ANGLE_BIN_COUNT = 180;
export const RADIANS_PER_BIN = (2 * Math.PI) / ANGLE_BIN_COUNT;
const ANGLE_TOLERANCE_BINS = 9;
/** In pixels. It lets a line follow the side of a slightly curled page. */
const DISTANCE_TOLERANCE = 2;

function getAngleBin(angle: number): number {
  return (
    (Math.round(angle / RADIANS_PER_BIN) + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT
  );
}

/** Returns the angle bins at most `spread` from `centerBin`. */
export function getNearbyBins(centerBin: number, spread: number): number[] {
  const bins: number[] = [];
  for (let bin = centerBin - spread; bin <= centerBin + spread; bin++) {
    bins.push((bin + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT);
  }
  return bins;
}

function getAlignedBins({ normalX, normalY }: Line): number[] {
  return getNearbyBins(
    getAngleBin(Math.atan2(normalY, normalX)),
    ANGLE_TOLERANCE_BINS,
  );
}

export function createEdgeIndex(
  edges: EdgePoint[],
  { width, height }: Size,
): EdgeIndex {
  const edgesByAngle = Array.from(
    { length: ANGLE_BIN_COUNT },
    (): EdgePoint[] => [],
  );
  const densityByAngle = edgesByAngle.map(() => 0);
  for (const edge of edges) {
    const bin = getAngleBin(edge.angle);
    edgesByAngle[bin].push(edge);
    densityByAngle[bin] += edge.strength / (width * height);
  }
  return {
    edgesByAngle,
    densityByAngle,
    radius: Math.ceil(Math.hypot(width, height) / 2),
  };
}

/** Returns the edge points that lie on `line` and rise towards its normal. */
export function findInliers(
  { edgesByAngle }: EdgeIndex,
  line: Line,
): EdgePoint[] {
  const { normalX, normalY } = line;
  const minOffset = line.offset - DISTANCE_TOLERANCE;
  const maxOffset = line.offset + DISTANCE_TOLERANCE;
  const inliers: EdgePoint[] = [];
  for (const bin of getAlignedBins(line)) {
    for (const edge of edgesByAngle[bin]) {
      const offset = edge.x * normalX + edge.y * normalY;
      if (offset > minOffset && offset < maxOffset) {
        inliers.push(edge);
      }
    }
  }
  return inliers;
}

/** Returns the mean strength that any line parallel to `line` collects from the image's texture. */
export function estimateChanceStrength(
  { densityByAngle }: EdgeIndex,
  line: Line,
): number {
  const density = getAlignedBins(line).reduce(
    (sum, bin) => sum + densityByAngle[bin],
    0,
  );
  return 1 - Math.exp(-density * 2 * DISTANCE_TOLERANCE);
}
