import * as v from 'valibot';
import { ActionError } from '../../../core/errors';
import type { RemoteQuery } from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createFieldWrite } from '../../../core/sync/document-write';
import {
  ACTIVE_BOOKING_STATUSES,
  bookingCollection,
  CLOSED_BOOKING_STATUSES,
} from '../../../domain/booking';
import type { Collection } from '../../../domain/collection';
import { idSchema } from '../../../domain/fields';
import { milestoneEventCollection } from '../../../domain/milestone';
import { podCollection } from '../../../domain/pod';
import {
  createLocalBooking,
  type LocalBooking,
} from '../utils/local-booking.util';

const CLOSED_PAGE_SIZE = 20;

/** The stop that the driver has chosen to visit next. The id is the booking's. */
export const stopChoiceCollection: Collection<{ id: string; stopId: string }> =
  {
    path: 'phoneStopChoices',
    schema: v.object({ id: idSchema, stopId: idSchema }),
  };

export function getActiveBookingsQuery(driverId: string): RemoteQuery {
  return {
    collectionPath: bookingCollection.path,
    filters: [
      ['driverId', '==', driverId],
      ['status', 'in', ACTIVE_BOOKING_STATUSES],
    ],
  };
}

export function getClosedBookingsQuery(driverId: string): RemoteQuery {
  return {
    collectionPath: bookingCollection.path,
    filters: [
      ['driverId', '==', driverId],
      ['status', 'in', CLOSED_BOOKING_STATUSES],
    ],
    page: { orderBy: ['updatedAt'], direction: 'desc', size: CLOSED_PAGE_SIZE },
  };
}

export function getPodsQuery(driverId: string, bookingId: string): RemoteQuery {
  return {
    collectionPath: podCollection.path,
    filters: [
      ['driverId', '==', driverId],
      ['bookingId', '==', bookingId],
    ],
  };
}

/** Returns the booking against which an action is validated. It omits the pods and the chosen stop. */
export function getBookingForAction(
  { records }: DriverSession,
  bookingId: string,
): LocalBooking {
  const booking = records.getRecord(bookingCollection, bookingId);
  if (booking === null) {
    throw new ActionError('This booking is no longer on your phone.');
  }
  const events = records
    .getRecords(milestoneEventCollection)
    .filter(event => event.bookingId === bookingId);
  return createLocalBooking(booking, { events });
}

export function respondToOffer(
  session: DriverSession,
  bookingId: string,
  offerResponse: 'accepted' | 'declined',
): Promise<void> {
  return session.queue.enqueue(() => {
    const booking = getBookingForAction(session, bookingId);
    if (booking.offerResponse === offerResponse) {
      return [];
    }
    if (booking.status !== 'offered') {
      throw new ActionError('This offer is no longer open.');
    }
    return [
      {
        kind: 'offer-response',
        title: `Booking ${offerResponse}`,
        detail: booking.reference,
        bookingId,
        writes: [
          createFieldWrite(bookingCollection, bookingId, {
            offerResponse,
            respondedAt: new Date(),
          }),
        ],
      },
    ];
  });
}

export function chooseNextStop(
  { records }: DriverSession,
  bookingId: string,
  stopId: string,
): Promise<void> {
  return records.savePhoneRecord(stopChoiceCollection, {
    id: bookingId,
    stopId,
  });
}
