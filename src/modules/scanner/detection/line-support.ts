import { findInliers, type EdgeIndex } from './edge-index';
import { getPositionOnLine, reverseLine, type Line } from './line';

/** A line that could carry a side of the page. */
export interface SupportedLine extends Line {
  isImageBorder: boolean;
  /** Returns the edge strength summed along the line up to `position`. */
  getSupportUpTo: (position: number) => number;
}

/** Discounts an edge whose page side is darker or yellower than its surroundings. */
const REVERSED_EDGE_WEIGHT = 0.6;
const BORDER_SUPPORT = 0.3;

/** Returns the strongest edge at each pixel along `line`, indexed by position plus `diagonal`. */
function measureProfile(
  edgeIndex: EdgeIndex,
  line: Line,
  diagonal: number,
): Float32Array {
  const profile = new Float32Array(2 * diagonal + 1);
  // A slanted line has fewer edge points than pixels of length.
  const spacing = 1 / Math.max(Math.abs(line.normalX), Math.abs(line.normalY));
  for (const edge of findInliers(edgeIndex, line)) {
    const position = getPositionOnLine(line, edge) + diagonal;
    for (
      let index = Math.ceil(position - spacing / 2);
      index < position + spacing / 2;
      index++
    ) {
      profile[index] = Math.max(profile[index], edge.strength);
    }
  }
  return profile;
}

function createSupportedLine(
  line: Line,
  profile: Float32Array,
  reversedProfile: Float32Array,
): SupportedLine {
  const lastIndex = profile.length - 1;
  const totals = new Float32Array(profile.length);
  let total = 0;
  for (let index = 0; index <= lastIndex; index++) {
    total += Math.max(
      profile[index],
      REVERSED_EDGE_WEIGHT * reversedProfile[lastIndex - index],
    );
    totals[index] = total;
  }
  return {
    ...line,
    isImageBorder: false,
    getSupportUpTo: position =>
      totals[
        Math.max(0, Math.min(lastIndex, Math.round(position + lastIndex / 2)))
      ],
  };
}

/** Returns `line` in both directions, since the page may lie on either side of it. */
export function measureLineSupport(
  edgeIndex: EdgeIndex,
  line: Line,
  diagonal: number,
): SupportedLine[] {
  const reversedLine = reverseLine(line);
  const profile = measureProfile(edgeIndex, line, diagonal);
  const reversedProfile = measureProfile(edgeIndex, reversedLine, diagonal);
  return [
    createSupportedLine(line, profile, reversedProfile),
    createSupportedLine(reversedLine, reversedProfile, profile),
  ];
}

/** Returns the image's borders as weak lines, for a page that runs out of the picture. */
export function createBorderLines(
  width: number,
  height: number,
): SupportedLine[] {
  return [
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: -1, normalY: 0, offset: -width },
    { normalX: 0, normalY: -1, offset: -height },
    { normalX: 1, normalY: 0, offset: 0 },
  ].map(line => ({
    ...line,
    isImageBorder: true,
    getSupportUpTo: position => position * BORDER_SUPPORT,
  }));
}
