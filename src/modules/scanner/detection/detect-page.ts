import type {
  LumaImage,
  PixelImage,
} from '../../../core/interfaces/image.interface';
import { mapCorners, type Quadrilateral } from '../../../domain/quadrilateral';
import { extractChannels } from './channels';
import { buildCornerGraph } from './corner-graph';
import { createEdgeIndex } from './edge-index';
import { findEdges, type EdgePoint } from './find-edges';
import { findLines } from './find-lines';
import { createBorderLines, measureLineSupport } from './line-support';
import { selectOutline } from './select-outline';
import { suppressText } from './suppress-text';

/** The long edge to which a photo should be resized natively. A larger one gains nothing. */
export const DETECTION_LONG_EDGE = 640;
const WORKING_LONG_EDGE = 320;
const LUMA_MIN_STEP = 2;
const LUMA_HALF_STEP = 6;
const BLUE_MIN_STEP = 2;
const BLUE_HALF_STEP = 3;

function detectPage(
  luma: LumaImage,
  colourEdges: EdgePoint[],
): Quadrilateral | null {
  const { width, height } = luma;
  const diagonal = Math.ceil(Math.hypot(width, height));
  const lumaEdges = findEdges(
    suppressText(luma),
    LUMA_MIN_STEP,
    LUMA_HALF_STEP,
  );
  const edgeIndex = createEdgeIndex(lumaEdges.concat(colourEdges));
  const lines = findLines(edgeIndex, diagonal)
    .flatMap(line => measureLineSupport(edgeIndex, line, diagonal))
    .concat(createBorderLines(width, height));
  const outline = selectOutline(buildCornerGraph(lines, width, height));
  if (!outline) {
    return null;
  }
  const corners: Quadrilateral = [
    outline[0].end,
    outline[1].end,
    outline[2].end,
    outline[3].end,
  ];
  const heights = corners.map((corner, index) =>
    Math.abs(
      Math.atan2(
        corners[(index + 1) % 4].y - corner.y,
        corners[(index + 1) % 4].x - corner.x,
      ),
    ),
  );
  const topLeftIndex = heights.indexOf(Math.min(...heights));
  return mapCorners(corners, (_, index) => {
    const { x, y } = corners[(topLeftIndex + index) % 4];
    return {
      x: Math.max(0, Math.min(1, x / width)),
      y: Math.max(0, Math.min(1, y / height)),
    };
  });
}

/** Returns the page's corners as fractions of the width and height, or null if there is no page. */
export function detectPageInPhoto(image: PixelImage): Quadrilateral | null {
  const { luma, blueness } = extractChannels(image, WORKING_LONG_EDGE);
  return detectPage(luma, findEdges(blueness, BLUE_MIN_STEP, BLUE_HALF_STEP));
}

/** As `detectPageInPhoto`, for a live grayscale frame with a long edge of about 256 pixels. */
export function detectPageInFrame(frame: LumaImage): Quadrilateral | null {
  return detectPage(frame, []);
}
