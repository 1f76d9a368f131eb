import { mediaItemCollection } from '../../../domain/media-item';
import { useSession } from '../../../shared/context/session.context';
import { useListener } from '../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { getBookingMediaQuery } from '../repositories/media-item.repository';
import { getBookingItems, type LocalMediaItem } from '../utils/media-item.util';

/** Mirrors a booking's photos and scans, and returns them oldest first. */
export function useBookingMedia(bookingId: string): LocalMediaItem[] {
  useListener(getBookingMediaQuery(useSession().driverId, bookingId));
  return useRecordSelection(mediaItemCollection, items =>
    getBookingItems(items, bookingId),
  );
}
