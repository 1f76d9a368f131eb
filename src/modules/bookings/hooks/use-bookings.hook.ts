import { useMemo } from 'react';
import { bookingCollection } from '../../../domain/booking';
import { milestoneEventCollection } from '../../../domain/milestone';
import { podCollection } from '../../../domain/pod';
import {
  useRecord,
  useRecords,
  useRecordSelection,
} from '../../../shared/hooks/use-records.hook';
import { useUnsentSelection } from '../../../shared/hooks/use-sync.hook';
import { stopChoiceCollection } from '../repositories/booking.repository';
import {
  createLocalBooking,
  type LocalBooking,
} from '../utils/local-booking.util';

/** Returns null if the booking is not on the phone. Changes to other bookings cause no render. */
export function useBooking(bookingId: string): LocalBooking | null {
  const booking = useRecord(bookingCollection, bookingId);
  const events = useRecordSelection(milestoneEventCollection, records =>
    filterByBooking(records, bookingId),
  );
  const pods = useRecordSelection(podCollection, records =>
    filterByBooking(records, bookingId),
  );
  const chosenStopId = useRecord(stopChoiceCollection, bookingId)?.stopId;
  return useMemo(
    () =>
      booking && createLocalBooking(booking, { events, pods, chosenStopId }),
    [booking, events, pods, chosenStopId],
  );
}

/** Returns every booking on the phone, in no particular order. */
export function useBookings(): LocalBooking[] {
  const bookings = useRecords(bookingCollection);
  const events = useRecords(milestoneEventCollection);
  const pods = useRecords(podCollection);
  const stopChoices = useRecords(stopChoiceCollection);
  return useMemo(() => {
    const eventsByBookingId = groupByBooking(events);
    const podsByBookingId = groupByBooking(pods);
    return bookings.map(booking =>
      createLocalBooking(booking, {
        events: eventsByBookingId.get(booking.id) ?? [],
        pods: podsByBookingId.get(booking.id),
        chosenStopId: stopChoices.find(({ id }) => id === booking.id)?.stopId,
      }),
    );
  }, [bookings, events, pods, stopChoices]);
}

/** Returns the ids of the bookings that have unsent work, the longest waiting first. */
export function usePendingBookingIds(): string[] {
  return useUnsentSelection(entries => [
    ...new Set(entries.flatMap(entry => entry.bookingId ?? [])),
  ]);
}

function filterByBooking<TRecord extends { bookingId: string }>(
  records: readonly TRecord[],
  bookingId: string,
): TRecord[] {
  return records.filter(record => record.bookingId === bookingId);
}

function groupByBooking<TRecord extends { bookingId: string }>(
  records: readonly TRecord[],
): Map<string, TRecord[]> {
  const recordsByBookingId = new Map<string, TRecord[]>();
  for (const record of records) {
    const group = recordsByBookingId.get(record.bookingId) ?? [];
    group.push(record);
    recordsByBookingId.set(record.bookingId, group);
  }
  return recordsByBookingId;
}
