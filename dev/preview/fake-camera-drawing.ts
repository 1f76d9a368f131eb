import type { CanvasContext } from './fake-image-processor';

/** Scenes are drawn in these coordinates, whatever the size of the photo. */
export const SCENE_SIZE = { width: 900, height: 1200 };

type Fill = string | CanvasGradient;
type Rectangle = [x: number, y: number, width: number, height: number];

export function fillRectangle(
  context: CanvasContext,
  fill: Fill,
  rectangle: Rectangle,
): void {
  context.fillStyle = fill;
  context.fillRect(...rectangle);
}

/** `pathData` is in SVG's syntax. */
export function fillPath(
  context: CanvasContext,
  fill: Fill,
  pathData: string,
): void {
  context.fillStyle = fill;
  context.fill(new Path2D(pathData));
}

export function createVerticalGradient(
  context: CanvasContext,
  [top, bottom]: [number, number],
  [topColor, bottomColor]: [string, string],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  return gradient;
}

export function drawBarcode(
  context: CanvasContext,
  [x, y, width, height]: Rectangle,
): void {
  for (let offset = 0; offset < width; offset += 5) {
    fillRectangle(context, '#1d2128', [
      x + offset,
      y,
      1 + ((offset * offset) % 7) / 2,
      height,
    ]);
  }
}

/** Darkens the corners, as a phone's lens does. */
export function drawVignette(context: CanvasContext): void {
  const { width, height } = SCENE_SIZE;
  const gradient = context.createRadialGradient(400, 520, 260, 450, 600, 860);
  gradient.addColorStop(0, '#0000');
  gradient.addColorStop(1, '#0006');
  fillRectangle(context, gradient, [0, 0, width, height]);
}
