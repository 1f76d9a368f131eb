import type { PixelImage } from '../../../core/interfaces/image.interface';
import {
  isConvexQuadrilateral,
  scaleQuadrilateral,
  type Quadrilateral,
} from '../../../domain/quadrilateral';
import { getCropSize } from './crop-size';
import { createHomography, type Homography } from './homography';

const BYTES_PER_PIXEL = 4;
const PIXELS_PER_BAND = 40_000;

/** Fills one row of `target` by bilinear interpolation. Positions outside `source` take its nearest pixel. */
function warpRow(
  source: PixelImage,
  target: PixelImage,
  { origin, horizontal, vertical }: Homography,
  row: number,
): void {
  const { pixels: sourcePixels } = source;
  const { pixels: targetPixels, width: targetWidth } = target;
  const maxX = source.width - 1;
  const maxY = source.height - 1;
  const bytesPerRow = source.width * BYTES_PER_PIXEL;
  const stepX = horizontal.x / targetWidth;
  const stepY = horizontal.y / targetWidth;
  const stepW = horizontal.w / targetWidth;
  const v = (row + 0.5) / target.height;
  const startX = origin.x + v * vertical.x;
  const startY = origin.y + v * vertical.y;
  const startW = origin.w + v * vertical.w;
  let targetIndex = row * targetWidth * BYTES_PER_PIXEL;

  // Pixel centres lie at half-integer positions in both images.
  for (let column = 0.5; column < targetWidth; column++) {
    const w = startW + column * stepW;
    let x = (startX + column * stepX) / w - 0.5;
    let y = (startY + column * stepY) / w - 0.5;
    x = x < 0 ? 0 : x > maxX ? maxX : x;
    y = y < 0 ? 0 : y > maxY ? maxY : y;
    const left = Math.floor(x);
    const top = Math.floor(y);
    const rightWeight = x - left;
    const bottomWeight = y - top;
    const rightOffset = left < maxX ? BYTES_PER_PIXEL : 0;
    const bottomOffset = top < maxY ? bytesPerRow : 0;
    const firstIndex = top * bytesPerRow + left * BYTES_PER_PIXEL;

    for (
      let index = firstIndex;
      index < firstIndex + BYTES_PER_PIXEL;
      index++
    ) {
      const topLeft = sourcePixels[index];
      const bottomLeft = sourcePixels[index + bottomOffset];
      const upper =
        topLeft + (sourcePixels[index + rightOffset] - topLeft) * rightWeight;
      const lower =
        bottomLeft +
        (sourcePixels[index + bottomOffset + rightOffset] - bottomLeft) *
          rightWeight;
      targetPixels[targetIndex++] =
        upper + (lower - upper) * bottomWeight + 0.5;
    }
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns the page inside `corners` as an upright rectangle in the pixel format of `image`.
 * `corners` are fractions of the width and height. `onProgress` is called after each band of rows, last with 1.
 */
export async function cropPage(
  image: PixelImage,
  corners: Quadrilateral,
  onProgress: (fraction: number) => void,
): Promise<PixelImage> {
  if (!isConvexQuadrilateral(corners)) {
    throw new Error(
      `corners must be convex and clockwise, received ${JSON.stringify(corners)}`,
    );
  }
  const pixelCorners = scaleQuadrilateral(corners, image.width, image.height);
  const homography = createHomography(pixelCorners);
  const { width, height } = getCropSize(pixelCorners, image);
  const page: PixelImage = {
    width,
    height,
    pixels: new Uint8Array(width * height * BYTES_PER_PIXEL),
    pixelFormat: image.pixelFormat,
  };
  const rowsPerBand = Math.ceil(PIXELS_PER_BAND / width);

  for (let firstRow = 0; firstRow < height; firstRow += rowsPerBand) {
    await yieldToEventLoop();
    const endRow = Math.min(height, firstRow + rowsPerBand);
    for (let row = firstRow; row < endRow; row++) {
      warpRow(image, page, homography, row);
    }
    onProgress(endRow / height);
  }
  return page;
}
