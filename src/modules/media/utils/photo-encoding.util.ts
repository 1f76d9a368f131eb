import type { CapturedPhoto } from '../../../core/interfaces/camera.interface';
import { limitLongEdge } from './image-size.util';

const PHOTO_LONG_EDGE = 1600;

export const JPEG_QUALITY = 0.7;

export function encodePhoto(photo: CapturedPhoto): Promise<Uint8Array> {
  return photo.encodeJpeg(limitLongEdge(photo, PHOTO_LONG_EDGE), JPEG_QUALITY);
}
