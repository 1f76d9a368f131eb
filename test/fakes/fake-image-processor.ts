import { encode } from 'jpeg-js';
import type { ImageProcessor } from '../../src/core/interfaces/image-processor.interface';

/** Encodes real JPEG files. */
export function createFakeImageProcessor(): ImageProcessor {
  return {
    encodeJpeg: async ({ width, height, pixels }, quality) =>
      new Uint8Array(
        encode({ width, height, data: pixels }, quality * 100).data,
      ),
  };
}
