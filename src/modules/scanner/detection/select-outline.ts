import type { Quadrilateral, Size } from '../../../domain/quadrilateral';
import { estimatePageShape } from '../crop/page-shape';
import type { Corner, Side } from './corner-graph';

/** Four sides in clockwise order. */
export type Outline = [Side, Side, Side, Side];

/** The skew, and the offset from the centre as a fraction of the image, that each divide the score by e. */
const SKEW_TOLERANCE = 0.3;
const OFFSET_TOLERANCE = 0.3;
const MAX_BORDER_SIDE_COUNT = 2;

export function getOutlineCorners(outline: Outline): Quadrilateral {
  return [outline[0].end, outline[1].end, outline[2].end, outline[3].end];
}

/** Returns the cycles of four sides whose topmost corner is `start`. */
function findOutlinesFrom(start: Corner): Outline[] {
  const getSidesFrom = (corner: Corner): Side[] =>
    corner.outgoingSides.filter(side => side.end.y >= start.y);
  const outlines: Outline[] = [];
  for (const first of getSidesFrom(start)) {
    for (const second of getSidesFrom(first.end)) {
      for (const third of getSidesFrom(second.end)) {
        const fourth = third.end.outgoingSides.find(side => side.end === start);
        if (fourth) {
          outlines.push([first, second, third, fourth]);
        }
      }
    }
  }
  return outlines;
}

/** Returns 1 for a rectangle, seen in perspective, in the middle of the image, and less for other geometry. */
function getPlausibility(outline: Outline, imageSize: Size): number {
  if (
    outline.filter(side => side.isImageBorder).length > MAX_BORDER_SIDE_COUNT
  ) {
    return 0;
  }
  const corners = getOutlineCorners(outline);
  const { skew } = estimatePageShape(corners, imageSize);
  const centerX = corners.reduce((sum, { x }) => sum + x, 0) / 4;
  const centerY = corners.reduce((sum, { y }) => sum + y, 0) / 4;
  const offset = Math.hypot(
    centerX / imageSize.width,
    centerY / imageSize.height,
  );
  return Math.exp(
    -((skew / SKEW_TOLERANCE) ** 2 + (offset / OFFSET_TOLERANCE) ** 2),
  );
}

/** Returns the outline with the highest product of side scores and plausibility. */
export function selectOutline(
  corners: Corner[],
  imageSize: Size,
): Outline | null {
  let bestOutline: Outline | null = null;
  let bestScore = 0;
  for (const outline of corners.flatMap(findOutlinesFrom)) {
    const sideProduct = outline.reduce(
      (product, side) => product * side.score,
      1,
    );
    // Plausibility is at most 1, so a lower product cannot win.
    const score =
      sideProduct > bestScore
        ? sideProduct * getPlausibility(outline, imageSize)
        : 0;
    if (score > bestScore) {
      bestScore = score;
      bestOutline = outline;
    }
  }
  return bestOutline;
}
