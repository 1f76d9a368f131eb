import { Images } from 'react-native-nitro-image';
import {
  createCapturedPhoto,
  nativeImageProcessor,
} from './image-processor.adapter';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromRawPixelDataAsync: jest.fn() },
}));

const SIZE = { width: 1, height: 1 };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const PIXEL_IMAGE = {
  ...SIZE,
  pixels: Uint8Array.of(1, 2, 3, 255),
  pixelFormat: 'BGRA',
};

function createImage(pixelFormat = 'BGRA') {
  return {
    ...SIZE,
    resizeAsync: jest.fn(),
    toEncodedImageDataAsync: jest.fn(async () => ({
      buffer: JPEG_BYTES.buffer,
    })),
    toRawPixelDataAsync: async () => ({
      ...SIZE,
      buffer: PIXEL_IMAGE.pixels.buffer,
      pixelFormat,
    }),
    dispose: jest.fn(),
  };
}

function createPhoto(resizedImage = createImage()) {
  const image = createImage();
  image.resizeAsync.mockResolvedValue(resizedImage);
  return { image, resizedImage, photo: createCapturedPhoto(image) };
}

describe('a captured photo', () => {
  it('is resized even to its own size, which applies the orientation on iOS', async () => {
    const { image, photo } = createPhoto();

    await photo.encodeJpeg(SIZE, 0.7);

    expect(image.resizeAsync).toHaveBeenCalledWith(1, 1);
    expect(image.toEncodedImageDataAsync).not.toHaveBeenCalled();
  });

  it('passes the quality on a scale of 0 to 100', async () => {
    const { resizedImage, photo } = createPhoto();

    await photo.encodeJpeg(SIZE, 0.7);

    expect(resizedImage.toEncodedImageDataAsync).toHaveBeenCalledWith(
      'jpg',
      70,
    );
  });

  it('reports pixels in the format of the platform', async () => {
    expect(await createPhoto().photo.readPixels(SIZE)).toEqual(PIXEL_IMAGE);
  });

  it('rejects pixels of an unknown format', async () => {
    const { photo } = createPhoto(createImage('unknown'));

    await expect(photo.readPixels(SIZE)).rejects.toThrow('unknown');
  });

  it('disposes a resized image only together with its source', async () => {
    const { image, resizedImage, photo } = createPhoto();
    await photo.encodeJpeg(SIZE, 0.7);
    expect(resizedImage.dispose).not.toHaveBeenCalled();

    photo.dispose();

    expect(resizedImage.dispose).toHaveBeenCalled();
    expect(image.dispose).toHaveBeenCalled();
  });
});

describe('encoding pixels', () => {
  it('loads them in their own format', async () => {
    Images.loadFromRawPixelDataAsync.mockResolvedValue(createImage());

    expect(await nativeImageProcessor.encodeJpeg(PIXEL_IMAGE, 0.7)).toEqual(
      JPEG_BYTES,
    );
    expect(Images.loadFromRawPixelDataAsync).toHaveBeenLastCalledWith({
      ...SIZE,
      buffer: PIXEL_IMAGE.pixels.buffer,
      pixelFormat: 'BGRA',
    });
  });

  it('disposes the image after a failure', async () => {
    const image = createImage();
    image.toEncodedImageDataAsync.mockRejectedValue(new Error('Out of memory'));
    Images.loadFromRawPixelDataAsync.mockResolvedValue(image);

    await expect(
      nativeImageProcessor.encodeJpeg(PIXEL_IMAGE, 0.7),
    ).rejects.toThrow('Out of memory');

    expect(image.dispose).toHaveBeenCalled();
  });
});
