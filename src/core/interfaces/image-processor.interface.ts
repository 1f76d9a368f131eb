import type { PixelImage } from './image.interface';

export interface ImageProcessor {
  /** `quality` is 0 to 1. */
  encodeJpeg(image: PixelImage, quality: number): Promise<Uint8Array>;
}
