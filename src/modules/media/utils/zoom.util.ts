import type { Point, Size } from '../../../domain/quadrilateral';

export const MAX_SCALE = 5;

/** The content is scaled about the centre of the view, then moved by `x` and `y`. */
interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  view: Size;
  /** The size of the image on screen at scale 1. */
  content: Size;
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0
    ? Math.min(overflow / 2, Math.max(-overflow / 2, offset))
    : 0;
}

/** Moves the content, but never further than its edges. */
export function translateZoom(
  { scale, x, y }: Zoom,
  change: Point,
  { view, content }: ZoomLayout,
): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + change.x, content.width * scale - view.width),
    y: clampOffset(y + change.y, content.height * scale - view.height),
  };
}

/** Changes the scale while the content under `focus`, a point of the view, stays there. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focus: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  const factor = 1 - scale / zoom.scale;
  const change = {
    x: (focus.x - layout.view.width / 2 - zoom.x) * factor,
    y: (focus.y - layout.view.height / 2 - zoom.y) * factor,
  };
  return translateZoom({ scale, x: zoom.x, y: zoom.y }, change, layout);
}
