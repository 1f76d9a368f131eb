import {
  findInliers,
  getNearbyBins,
  RADIANS_PER_BIN,
  type EdgeIndex,
} from './edge-index';
import type { EdgePoint } from './find-edges';
import { fitLine, type Line } from './line';

/** The Hough transform's votes for one angle, by offset bin. */
interface AccumulatorRow {
  normalX: number;
  normalY: number;
  votes: Float32Array;
}

interface Peak {
  line: Line;
  prominence: number;
}

const VOTE_SPREAD_BINS = 2;
const OFFSET_BIN_SIZE = 2;
/** The share of its vote that an edge in the image's corner loses. Clutter tends to surround the page. */
const PERIPHERY_DISCOUNT = 0.75;
const MIN_VOTES = 4;
const BASELINE_DISTANCE_BINS = 4;
const MAX_PEAK_COUNT = 120;
const MAX_LINE_COUNT = 24;
/** A peak with a smaller share of edge points that no stronger line has claimed is a duplicate. */
const MIN_UNCLAIMED_SHARE = 0.3;

function accumulateVotes({
  edgesByAngle,
  radius,
}: EdgeIndex): AccumulatorRow[] {
  const rows = edgesByAngle.map((_, bin) => ({
    normalX: Math.cos(bin * RADIANS_PER_BIN),
    normalY: Math.sin(bin * RADIANS_PER_BIN),
    votes: new Float32Array(Math.ceil((2 * radius) / OFFSET_BIN_SIZE) + 1),
  }));
  edgesByAngle.forEach((edges, edgeBin) => {
    const weights = edges.map(
      ({ x, y, strength }) =>
        strength * (1 - (PERIPHERY_DISCOUNT * Math.hypot(x, y)) / radius),
    );
    for (const bin of getNearbyBins(edgeBin, VOTE_SPREAD_BINS)) {
      const { normalX, normalY, votes } = rows[bin];
      for (let index = 0; index < edges.length; index++) {
        const { x, y } = edges[index];
        const offset = x * normalX + y * normalY;
        votes[Math.round((offset + radius) / OFFSET_BIN_SIZE)] +=
          weights[index];
      }
    }
  });
  return rows;
}

/** Returns a peak's votes above those of the parallel lines beside it, which texture raises equally. */
function getProminence(votes: Float32Array, bin: number): number {
  // A line between two bins splits its votes.
  const peakVotes = votes[bin] + Math.max(votes[bin - 1], votes[bin + 1]);
  const baselineVotes =
    (votes[bin - BASELINE_DISTANCE_BINS] ?? 0) +
    (votes[bin + BASELINE_DISTANCE_BINS] ?? 0);
  return peakVotes - baselineVotes;
}

function findPeaks(
  { normalX, normalY, votes }: AccumulatorRow,
  radius: number,
): Peak[] {
  const peaks: Peak[] = [];
  const lastBin = votes.length - 1;
  for (let bin = 1; bin < lastBin; bin++) {
    const current = votes[bin];
    if (
      current >= MIN_VOTES &&
      current > votes[bin - 1] &&
      current >= votes[bin + 1]
    ) {
      peaks.push({
        line: { normalX, normalY, offset: bin * OFFSET_BIN_SIZE - radius },
        prominence: getProminence(votes, bin),
      });
    }
  }
  return peaks;
}

/** Returns the strongest distinct straight lines. */
export function findLines(edgeIndex: EdgeIndex): Line[] {
  const peaks = accumulateVotes(edgeIndex)
    .flatMap(row => findPeaks(row, edgeIndex.radius))
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, MAX_PEAK_COUNT);
  const claimedEdges = new Set<EdgePoint>();
  const lines: Line[] = [];
  for (const peak of peaks) {
    const inliers = findInliers(edgeIndex, peak.line);
    const unclaimed = inliers.filter(edge => !claimedEdges.has(edge));
    if (unclaimed.length > inliers.length * MIN_UNCLAIMED_SHARE) {
      unclaimed.forEach(edge => claimedEdges.add(edge));
      lines.push(fitLine(inliers));
    }
    if (lines.length === MAX_LINE_COUNT) {
      break;
    }
  }
  return lines;
}
