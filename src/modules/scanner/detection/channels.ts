import type {
  LumaImage,
  PixelImage,
} from '../../../core/interfaces/image.interface';

/** One byte a pixel. In every channel, paper is usually higher than its surroundings. */
export type Channel = LumaImage;

const BYTES_PER_PIXEL = 4;
const NEUTRAL_BLUENESS = 128;

/**
 * Reduces `image` to `longEdge` by averaging four samples a pixel, and splits it into luma and a
 * blue-yellow channel. Optical brighteners make white paper bluer than a white table.
 */
export function extractChannels(
  image: PixelImage,
  longEdge: number,
): { luma: Channel; blueness: Channel } {
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const columnOffsets = getSampleOffsets(image.width, width, BYTES_PER_PIXEL);
  const rowOffsets = getSampleOffsets(
    image.height,
    height,
    image.width * BYTES_PER_PIXEL,
  );
  const [reds, greens, blues] = ['R', 'G', 'B'].map(component =>
    image.pixels.subarray(image.pixelFormat.indexOf(component)),
  );
  const luma = new Uint8Array(width * height);
  const blueness = new Uint8ClampedArray(width * height);

  for (let y = 0, index = 0; y < height; y++) {
    const upperRow = rowOffsets[2 * y];
    const lowerRow = rowOffsets[2 * y + 1];
    for (let x = 0; x < width; x++, index++) {
      const leftColumn = columnOffsets[2 * x];
      const rightColumn = columnOffsets[2 * x + 1];
      const first = upperRow + leftColumn;
      const second = upperRow + rightColumn;
      const third = lowerRow + leftColumn;
      const fourth = lowerRow + rightColumn;
      const red = reds[first] + reds[second] + reds[third] + reds[fourth];
      const green =
        greens[first] + greens[second] + greens[third] + greens[fourth];
      const blue = blues[first] + blues[second] + blues[third] + blues[fourth];
      luma[index] = (red + 2 * green + blue) / 16;
      blueness[index] = NEUTRAL_BLUENESS + (2 * blue - red - green) / 8;
    }
  }
  return {
    luma: { width, height, pixels: luma },
    blueness: { width, height, pixels: new Uint8Array(blueness.buffer) },
  };
}

/** Returns the byte offsets of two evenly spaced source samples for each target position. */
function getSampleOffsets(
  sourceLength: number,
  targetLength: number,
  byteStride: number,
): number[] {
  const sampleCount = 2 * targetLength;
  return Array.from(
    { length: sampleCount },
    (_, index) =>
      Math.floor(((index + 0.5) * sourceLength) / sampleCount) * byteStride,
  );
}
