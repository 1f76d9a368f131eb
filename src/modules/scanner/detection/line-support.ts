import type { Size } from '../../../domain/quadrilateral';
import {
  estimateChanceStrength,
  findInliers,
  type EdgeIndex,
} from './edge-index';
import { getPositionOnLine, reverseLine, type Line } from './line';

/** A line that could carry a side of the page. Its support is its edge strength above chance. */
export interface SupportedLine extends Line {
  isImageBorder: boolean;
  /** A prefix sum: the support between two positions is the difference of two calls. */
  getSupportUpTo: (position: number) => number;
}

/** Discounts an edge that is darker or yellower inside the page than outside. */
const REVERSED_EDGE_WEIGHT = 0.6;
/** The support of each pixel of the image's border. */
const BORDER_SUPPORT = 0.3;

/** Returns the edge strength at each pixel along `line`, indexed by position plus the image's radius. */
function measureProfile(edgeIndex: EdgeIndex, line: Line): Float32Array {
  const profile = new Float32Array(2 * edgeIndex.radius + 1);
  // A slanted line has fewer edge points than pixels of length.
  const halfSpacing =
    0.5 / Math.max(Math.abs(line.normalX), Math.abs(line.normalY));
  for (const edge of findInliers(edgeIndex, line)) {
    const center = getPositionOnLine(line, edge) + edgeIndex.radius;
    for (
      let index = Math.ceil(center - halfSpacing);
      index < center + halfSpacing;
      index++
    ) {
      // Channels that agree combine as independent probabilities.
      profile[index] += (1 - profile[index]) * edge.strength;
    }
  }
  return profile;
}

function createSupportedLine(
  edgeIndex: EdgeIndex,
  line: Line,
  profile: Float32Array,
  reversedProfile: Float32Array,
): SupportedLine {
  const chanceStrength = estimateChanceStrength(edgeIndex, line);
  const lastIndex = profile.length - 1;
  const prefixSums = new Float32Array(profile.length);
  let sum = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const reversedStrength =
      REVERSED_EDGE_WEIGHT * reversedProfile[lastIndex - index];
    sum += Math.max(profile[index], reversedStrength) - chanceStrength;
    prefixSums[index] = sum;
  }
  return {
    ...line,
    isImageBorder: false,
    getSupportUpTo: position => {
      const index = Math.round(position + edgeIndex.radius);
      return prefixSums[Math.max(0, Math.min(lastIndex, index))];
    },
  };
}

/** Returns `line` in both directions, since the page may lie on either side of it. */
export function measureLineSupport(
  edgeIndex: EdgeIndex,
  line: Line,
): SupportedLine[] {
  const reversedLine = reverseLine(line);
  const profile = measureProfile(edgeIndex, line);
  const reversedProfile = measureProfile(edgeIndex, reversedLine);
  return [
    createSupportedLine(edgeIndex, line, profile, reversedProfile),
    createSupportedLine(edgeIndex, reversedLine, reversedProfile, profile),
  ];
}

/** Returns the image's borders as weak lines, for a page that extends beyond the image. */
export function createBorderLines({ width, height }: Size): SupportedLine[] {
  return [
    { normalX: 0, normalY: 1, offset: -height / 2 },
    { normalX: -1, normalY: 0, offset: -width / 2 },
    { normalX: 0, normalY: -1, offset: -height / 2 },
    { normalX: 1, normalY: 0, offset: -width / 2 },
  ].map(line => ({
    ...line,
    isImageBorder: true,
    getSupportUpTo: position => position * BORDER_SUPPORT,
  }));
}
