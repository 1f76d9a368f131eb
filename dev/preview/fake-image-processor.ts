import type { ImageProcessor } from '../../src/core/interfaces/image-processor.interface';
import type { Size } from '../../src/domain/quadrilateral';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

export function createCanvasContext({ width, height }: Size): CanvasContext {
  return new OffscreenCanvas(width, height).getContext('2d')!;
}

export async function encodeCanvas(
  { canvas }: CanvasContext,
  quality: number,
): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createFakeImageProcessor(): ImageProcessor {
  return {
    // The fake camera's pixels are RGBA, as a canvas expects.
    encodeJpeg({ width, height, pixels }, quality) {
      const context = createCanvasContext({ width, height });
      context.putImageData(
        new ImageData(new Uint8ClampedArray(pixels), width, height),
        0,
        0,
      );
      return encodeCanvas(context, quality);
    },
  };
}
