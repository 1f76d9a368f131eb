import { bookingCollection } from '../../../domain/booking';
import { getStopName } from '../../../domain/stop';
import { useRecord } from '../../../shared/hooks/use-records.hook';
import type { MediaTarget } from '../repositories/media-item.repository';

/** Returns, for example, "MP-48213 · Northgate Motors". */
export function useTargetLabel({ bookingId, stopId }: MediaTarget): string {
  const booking = useRecord(bookingCollection, bookingId);
  const stop = booking?.stops.find(({ id }) => id === stopId);
  return [booking?.reference, stop && getStopName(stop)]
    .filter(Boolean)
    .join(' · ');
}
