import { compareDesc } from 'date-fns/compareDesc';
import type { ReactElement } from 'react';
import { bookingCollection, type Booking } from '../../../src/domain/booking';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { BookingCard } from './booking-card.component';

export function BookingList({
  driverId,
}: Pick<Booking, 'driverId'>): ReactElement {
  const bookings = useLiveRecords(bookingCollection, [
    ['driverId', '==', driverId],
  ]).toSorted((first, second) =>
    compareDesc(first.createdAt, second.createdAt),
  );
  return (
    <>
      {bookings.length === 0 && <p className="card">No bookings yet</p>}
      {bookings.map((booking, index) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          isInitiallyOpen={index === 0 || booking.status === 'in_progress'}
        />
      ))}
    </>
  );
}
