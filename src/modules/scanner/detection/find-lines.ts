import {
  ANGLE_BIN_COUNT,
  findInliers,
  RADIANS_PER_BIN,
  wrapAngleBin,
  type EdgeIndex,
} from './edge-index';
import type { EdgePoint } from './find-edges';
import { fitLine, type Line } from './line';

interface Peak {
  line: Line;
  votes: number;
}

const VOTE_SPREAD_BINS = 3;
const OFFSET_BIN_SIZE = 2;
const MIN_VOTES = 6;
const MAX_PEAK_COUNT = 300;
const MAX_LINE_COUNT = 30;
const MIN_UNCLAIMED_SHARE = 0.3;

/** Returns the local maxima of one angle's row of the Hough transform. */
function findPeaksAtAngle(
  edgeIndex: EdgeIndex,
  angleBin: number,
  diagonal: number,
): Peak[] {
  const normalX = Math.cos(angleBin * RADIANS_PER_BIN);
  const normalY = Math.sin(angleBin * RADIANS_PER_BIN);
  const offsetBinCount = Math.ceil((2 * diagonal) / OFFSET_BIN_SIZE);
  const histogram = new Float32Array(offsetBinCount);
  for (
    let bin = angleBin - VOTE_SPREAD_BINS;
    bin <= angleBin + VOTE_SPREAD_BINS;
    bin++
  ) {
    for (const { x, y, strength } of edgeIndex[wrapAngleBin(bin)]) {
      histogram[
        Math.round((x * normalX + y * normalY + diagonal) / OFFSET_BIN_SIZE)
      ] += strength;
    }
  }

  const peaks: Peak[] = [];
  for (let bin = 1; bin < offsetBinCount - 1; bin++) {
    const votes = histogram[bin];
    if (
      votes >= MIN_VOTES &&
      votes > histogram[bin - 1] &&
      votes >= histogram[bin + 1]
    ) {
      peaks.push({
        line: { normalX, normalY, offset: bin * OFFSET_BIN_SIZE - diagonal },
        // A line between two bins splits its votes.
        votes: votes + Math.max(histogram[bin - 1], histogram[bin + 1]),
      });
    }
  }
  return peaks;
}

/** Returns the strongest distinct straight lines. `diagonal` is the image's, in pixels. */
export function findLines(edgeIndex: EdgeIndex, diagonal: number): Line[] {
  const peaks = edgeIndex
    .flatMap((_, angleBin) => findPeaksAtAngle(edgeIndex, angleBin, diagonal))
    .sort((first, second) => second.votes - first.votes)
    .slice(0, MAX_PEAK_COUNT);
  const claimedEdges = new Set<EdgePoint>();
  const lines: Line[] = [];
  for (const peak of peaks) {
    const inliers = findInliers(edgeIndex, peak.line);
    const unclaimed = inliers.filter(edge => !claimedEdges.has(edge));
    if (unclaimed.length > inliers.length * MIN_UNCLAIMED_SHARE) {
      unclaimed.forEach(edge => claimedEdges.add(edge));
      lines.push(fitLine(inliers, peak.line));
    }
    if (lines.length === MAX_LINE_COUNT) {
      break;
    }
  }
  return lines;
}
