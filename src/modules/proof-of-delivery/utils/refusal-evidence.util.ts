import { MAX_CAPTION_LENGTH } from '../../../domain/fields';
import {
  getUsableItems,
  isLimitReached,
  type LocalMediaItem,
} from '../../media/utils/media-item.util';

export const COMMON_CAPTIONS = [
  'Gate closed',
  'Nobody on site',
  'Goods refused',
  'Goods damaged',
];

/** Returns the photos that may support a refusal: those of the stop or, once no more can be taken, any of the booking. */
export function getEligiblePhotos(
  bookingItems: readonly LocalMediaItem[],
  stopId: string,
): LocalMediaItem[] {
  const photos = getUsableItems(bookingItems, 'photo');
  return isLimitReached(bookingItems, 'photo')
    ? photos
    : photos.filter(photo => photo.stopId === stopId);
}

/** Returns the driver's choice, or else the stop's newest photo. A photo of another stop is never a default. */
export function getSelectedPhoto(
  eligiblePhotos: readonly LocalMediaItem[],
  stopId: string,
  chosenPhotoId: string | null,
): LocalMediaItem | undefined {
  return (
    eligiblePhotos.find(photo => photo.id === chosenPhotoId) ??
    eligiblePhotos.filter(photo => photo.stopId === stopId).at(-1)
  );
}

/** Returns null when the refusal can be recorded. */
export function getMissingEvidenceMessage(
  hasPhoto: boolean,
  caption: string,
): string | null {
  const missingParts = [
    !hasPhoto && 'a photo',
    caption.trim() === '' && 'a caption',
  ].filter(Boolean);
  return missingParts.length > 0
    ? `Add ${missingParts.join(' and ')} to continue.`
    : null;
}

/** Starts `caption` with `commonCaption`, in place of any earlier one. What the driver has typed is kept after it. */
export function applyCommonCaption(
  caption: string,
  commonCaption: string,
): string {
  const earlierCaption =
    COMMON_CAPTIONS.find(option => caption.startsWith(option)) ?? '';
  const typedText = caption
    .slice(earlierCaption.length)
    .replace(/^[.,\s]+/, '');
  return [commonCaption, typedText]
    .filter(Boolean)
    .join('. ')
    .slice(0, MAX_CAPTION_LENGTH);
}
