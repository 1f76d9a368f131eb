import { useEffect } from 'react';
import { bookingCollection } from '../../../domain/booking';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useListener } from '../../../shared/hooks/use-listener.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import {
  getActiveBookingsQuery,
  getClosedBookingsQuery,
} from '../repositories/booking.repository';
import { pruneBookingRecords } from '../repositories/pruning.repository';

/** Mirrors the active and the recently closed bookings, and prunes whenever the set of stored bookings changes. */
export function useBookingSync(): void {
  const session = useSession();
  const { logger } = useServices();
  useListener(getActiveBookingsQuery(session.driverId));
  useListener(getClosedBookingsQuery(session.driverId));
  const bookingIds = useRecordSelection(bookingCollection, bookings =>
    bookings.map(booking => booking.id),
  );

  useEffect(() => {
    pruneBookingRecords(session, new Date()).catch(error =>
      logger.logError('Cannot prune the booking records', error),
    );
  }, [session, logger, bookingIds]);
}
