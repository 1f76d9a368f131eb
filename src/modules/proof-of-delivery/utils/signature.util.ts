import { lightColors } from '../../../shared/theme/colors';
import { createPathData, type Segment } from './signature-path.util';

export const STROKE_WIDTH = 3;

const SVG_MARGIN = 12;

export interface PadSize {
  width: number;
  height: number;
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

/** Returns the largest scale, up to 1, at which all of `segments` fit a pad of `padSize`. */
export function getFitScale(
  segments: readonly Segment[],
  padSize: PadSize,
): number {
  const { right, bottom } = getBounds(segments);
  return Math.min(
    1,
    padSize.width / (right + STROKE_WIDTH),
    padSize.height / (bottom + STROKE_WIDTH),
  );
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

/** Coordinates are never negative. */
function getBounds(segments: readonly Segment[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { x, y } of segments.flat()) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
