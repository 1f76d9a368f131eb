import { DAY_MS } from '../../../domain/duration';
import { getDiscardedEvents, type LocalBooking } from './local-booking.util';

/** Returns whether a cancellation discarded unsent work, or ended an accepted booking within the last day. */
export function needsCancellationNotice(
  booking: LocalBooking,
  now: Date,
): boolean {
  const { cancelledAt, offerResponse, syncState } = booking;
  if (syncState === 'discarded' || getDiscardedEvents(booking).length > 0) {
    return true;
  }
  return (
    cancelledAt !== null &&
    offerResponse === 'accepted' &&
    now.getTime() - cancelledAt.getTime() < DAY_MS
  );
}
