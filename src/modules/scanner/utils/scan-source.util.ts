import { fromByteArray } from 'base64-js';
import type { CapturedPhoto } from '../../../core/interfaces/camera.interface';
import type { PixelImage } from '../../../core/interfaces/image.interface';
import type { Quadrilateral } from '../../../domain/quadrilateral';
import { limitLongEdge } from '../../media/utils/image-size.util';
import { encodePhoto } from '../../media/utils/photo-encoding.util';
import {
  DETECTION_LONG_EDGE,
  detectPageInPhoto,
} from '../detection/detect-page';
import { getUsableCorners } from './page-corners.util';

/** A page that fills two thirds of the photo still gives a crop of 1,600 pixels. */
const SOURCE_LONG_EDGE = 2400;

/** A photo of a page. It exists only in memory: the crop alone is stored. */
export interface ScanSource {
  image: PixelImage;
  previewUri: string;
  /** Null if no page was found. */
  detectedCorners: Quadrilateral | null;
}

export async function readScanSource(
  photo: CapturedPhoto,
): Promise<ScanSource> {
  const detectionImage = await photo.readPixels(
    limitLongEdge(photo, DETECTION_LONG_EDGE),
  );
  const previewBytes = await encodePhoto(photo);
  return {
    image: await photo.readPixels(limitLongEdge(photo, SOURCE_LONG_EDGE)),
    previewUri: `data:image/jpeg;base64,${fromByteArray(previewBytes)}`,
    detectedCorners: getUsableCorners(detectPageInPhoto(detectionImage)),
  };
}
