import type {
  LumaImage,
  PixelImage,
} from '../../../core/interfaces/image.interface';
import {
  mapCorners,
  type Quadrilateral,
  type Size,
} from '../../../domain/quadrilateral';
import { extractChannels, type Channel } from './channels';
import { buildCornerGraph } from './corner-graph';
import { createEdgeIndex } from './edge-index';
import { findEdges } from './find-edges';
import { findLines } from './find-lines';
import { createBorderLines, measureLineSupport } from './line-support';
import { getOutlineCorners, selectOutline } from './select-outline';
import { inpaintText, suppressText } from './suppress-text';
import { isPageOutline } from './verify-outline';

/** Every length in pixels in the detector's stages assumes this size. */
const WORKING_LONG_EDGE = 256;
/** The long edge to which a photo should be resized natively: each of its pixels is then sampled once. */
export const DETECTION_LONG_EDGE = 2 * WORKING_LONG_EDGE;

const LUMA_HALF_STRENGTH_STEP = 6;
const BLUENESS_HALF_STRENGTH_STEP = 3;

/** Rotates clockwise `corners` so that the first side is the one that points most nearly to the right. */
function startAtTopLeft(corners: Quadrilateral): Quadrilateral {
  const sideAngles = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    return Math.abs(Math.atan2(next.y - corner.y, next.x - corner.x));
  });
  const topLeftIndex = sideAngles.indexOf(Math.min(...sideAngles));
  return mapCorners(corners, (_, index) => corners[(topLeftIndex + index) % 4]);
}

function normalizeCorners(
  centeredCorners: Quadrilateral,
  { width, height }: Size,
): Quadrilateral {
  return mapCorners(centeredCorners, ({ x, y }) => ({
    x: Math.max(0, Math.min(1, x / width + 0.5)),
    y: Math.max(0, Math.min(1, y / height + 0.5)),
  }));
}

function detectPage(luma: Channel, blueness?: Channel): Quadrilateral | null {
  const lumaWithoutText = suppressText(luma);
  const lumaEdges = findEdges(lumaWithoutText, LUMA_HALF_STRENGTH_STEP);
  const colorEdges = blueness
    ? findEdges(
        inpaintText(blueness, luma, lumaWithoutText),
        BLUENESS_HALF_STRENGTH_STEP,
      )
    : [];
  const edgeIndex = createEdgeIndex(lumaEdges.concat(colorEdges), luma);
  const lines = findLines(edgeIndex)
    .flatMap(line => measureLineSupport(edgeIndex, line))
    .concat(createBorderLines(luma));
  const outline = selectOutline(buildCornerGraph(lines, luma), luma);
  if (!outline || !isPageOutline(outline, luma, lumaWithoutText)) {
    return null;
  }
  return normalizeCorners(startAtTopLeft(getOutlineCorners(outline)), luma);
}

/** Returns the page's corners as fractions of the width and height, or null if there is no page. */
export function detectPageInPhoto(image: PixelImage): Quadrilateral | null {
  const { luma, blueness } = extractChannels(image, WORKING_LONG_EDGE);
  return detectPage(luma, blueness);
}

/** As `detectPageInPhoto`, for a live grayscale frame with a long edge of 256 pixels. */
export function detectPageInFrame(frame: LumaImage): Quadrilateral | null {
  return detectPage(frame);
}
