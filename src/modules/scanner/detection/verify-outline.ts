import {
  containsPoint,
  type Quadrilateral,
} from '../../../domain/quadrilateral';
import type { Channel } from './channels';
import type { Side } from './corner-graph';
import { getOutlineCorners, type Outline } from './select-outline';

const MIN_CONFIDENCE_IF_BLANK = 0.5;
const MIN_CONFIDENCE_IF_PRINTED = 0.25;
const PRINT_SAMPLE_STRIDE = 5;
/** A pixel is print if it is this many levels darker than the paper around it. */
const MIN_PRINT_DARKNESS = 20;
const MIN_PRINT_SHARE = 0.02;
/** Denser marks are a texture, such as fabric. */
const MAX_PRINT_SHARE = 0.45;

function getMeanConfidence(sides: Side[]): number {
  return sides.reduce((sum, side) => sum + side.confidence, 0) / sides.length;
}

/** Returns the share of the area inside `corners` where text suppression erased a dark mark. */
function measurePrintShare(
  corners: Quadrilateral,
  luma: Channel,
  lumaWithoutText: Channel,
): number {
  const { width, height } = luma;
  let sampleCount = 0;
  let printCount = 0;
  for (let y = 0; y < height; y += PRINT_SAMPLE_STRIDE) {
    for (let x = 0; x < width; x += PRINT_SAMPLE_STRIDE) {
      if (containsPoint(corners, { x: x - width / 2, y: y - height / 2 })) {
        const index = y * width + x;
        const isPrint =
          lumaWithoutText.pixels[index] - luma.pixels[index] >=
          MIN_PRINT_DARKNESS;
        sampleCount += 1;
        printCount += isPrint ? 1 : 0;
      }
    }
  }
  return printCount / sampleCount;
}

/** Accepts a distinct outline as it is, and a faint or cut-off one only if it encloses print. */
export function isPageOutline(
  outline: Outline,
  luma: Channel,
  lumaWithoutText: Channel,
): boolean {
  const visibleSides = outline.filter(side => !side.isImageBorder);
  const confidence = getMeanConfidence(visibleSides);
  if (visibleSides.length >= 3 && confidence >= MIN_CONFIDENCE_IF_BLANK) {
    return true;
  }
  const printShare = measurePrintShare(
    getOutlineCorners(outline),
    luma,
    lumaWithoutText,
  );
  return (
    confidence >= MIN_CONFIDENCE_IF_PRINTED &&
    printShare >= MIN_PRINT_SHARE &&
    printShare <= MAX_PRINT_SHARE
  );
}
