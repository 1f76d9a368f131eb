import { Images, type Image } from 'react-native-nitro-image';
import * as v from 'valibot';
import type { CapturedPhoto } from '../core/interfaces/camera.interface';
import type { ImageProcessor } from '../core/interfaces/image-processor.interface';
import type { Size } from '../domain/quadrilateral';

const pixelFormatSchema = v.picklist(['RGBA', 'BGRA', 'ARGB', 'ABGR']);

export const nativeImageProcessor: ImageProcessor = {
  async encodeJpeg({ pixels, ...layout }, quality) {
    const image = await Images.loadFromRawPixelDataAsync({
      ...layout,
      // `pixels` may be a view into a larger buffer.
      buffer: pixels.slice().buffer,
    });
    try {
      return await encodeImage(image, quality);
    } finally {
      image.dispose();
    }
  },
};

/** Takes ownership of `image`. */
export function createCapturedPhoto(image: Image): CapturedPhoto {
  // On Android a resize to the same size shares the source's bitmap, so all are disposed together.
  const ownedImages = [image];

  /** On iOS only a resize applies the image's orientation flag, so it runs even for an equal size. */
  async function resizeImage({ width, height }: Size): Promise<Image> {
    const resizedImage = await image.resizeAsync(width, height);
    ownedImages.push(resizedImage);
    return resizedImage;
  }

  return {
    width: image.width,
    height: image.height,
    encodeJpeg: async (size, quality) =>
      encodeImage(await resizeImage(size), quality),
    async readPixels(size) {
      const resizedImage = await resizeImage(size);
      const { buffer, width, height, pixelFormat } =
        await resizedImage.toRawPixelDataAsync();
      return {
        width,
        height,
        pixels: new Uint8Array(buffer),
        pixelFormat: v.parse(pixelFormatSchema, pixelFormat),
      };
    },
    dispose: () => ownedImages.forEach(ownedImage => ownedImage.dispose()),
  };
}

async function encodeImage(image: Image, quality: number): Promise<Uint8Array> {
  // The library's quality is 0 to 100.
  const { buffer } = await image.toEncodedImageDataAsync(
    'jpg',
    Math.round(quality * 100),
  );
  return new Uint8Array(buffer);
}
