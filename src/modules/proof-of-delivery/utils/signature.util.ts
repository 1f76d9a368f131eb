import type { Size } from '../../../domain/quadrilateral';
import { lightColors } from '../../../shared/theme/colors';
import { createPathData, type Segment } from './signature-path.util';

export const STROKE_WIDTH = 3;

/** The distance of the signing line from the top of the pad, as a fraction of its height. */
export const BASELINE_FRACTION = 0.64;

const SVG_MARGIN = 12;

/** The visible part of the signature's coordinates, whose origin is the centre of the signing line. */
export interface ViewBox extends Size {
  x: number;
  y: number;
  /** Screen points per unit. */
  scale: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A tap draws a dot, but dots alone are not a signature. */
export function hasStroke(segments: readonly Segment[]): boolean {
  return segments.some(segment => segment.length > 1);
}

/** Returns the view box with the largest scale, up to 1, that shows all of `segments` on a pad of `padSize`. */
export function getViewBox(
  segments: readonly Segment[],
  padSize: Size,
): ViewBox {
  const { left, top, right, bottom } = getBounds(segments);
  const requiredWidth = 2 * (Math.max(-left, right) + STROKE_WIDTH);
  const requiredHeight = Math.max(
    (STROKE_WIDTH - top) / BASELINE_FRACTION,
    (STROKE_WIDTH + bottom) / (1 - BASELINE_FRACTION),
  );
  const scale =
    1 /
    Math.max(1, requiredWidth / padSize.width, requiredHeight / padSize.height);
  const width = padSize.width / scale;
  const height = padSize.height / scale;
  return {
    x: -width / 2,
    y: -height * BASELINE_FRACTION,
    width,
    height,
    scale,
  };
}

/** Returns an SVG document of `segments`, dark on white and trimmed to their bounds. */
export function createSignatureSvg(segments: readonly Segment[]): string {
  const bounds = getBounds(segments);
  const x = Math.floor(bounds.left) - SVG_MARGIN;
  const y = Math.floor(bounds.top) - SVG_MARGIN;
  const width = Math.ceil(bounds.right) + SVG_MARGIN - x;
  const height = Math.ceil(bounds.bottom) + SVG_MARGIN - y;
  const size = `width="${width}" height="${height}"`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}">` +
    `<rect x="${x}" y="${y}" ${size} fill="${lightColors.paper}"/>` +
    `<path d="${segments.map(createPathData).join('')}" fill="none" stroke="${lightColors.ink}" ` +
    `stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}

function getBounds(segments: readonly Segment[]): Bounds {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of segments.flat()) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
