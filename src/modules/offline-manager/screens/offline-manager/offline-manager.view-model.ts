import type { QueueEntry } from '../../../../core/sync/queue-entry';
import type { Booking } from '../../../../domain/booking';
import { locationFixCollection } from '../../../../domain/location-fix';
import { useSession } from '../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useRecordSelection } from '../../../../shared/hooks/use-records.hook';
import {
  useIsOnline,
  useUnsentSelection,
} from '../../../../shared/hooks/use-sync.hook';
import { useBookingInProgress } from '../../../bookings/hooks/use-booking-in-progress.hook';

interface OfflineManagerViewModel {
  isOnline: boolean;
  /** Only the sections that have entries. */
  sections: { title: string; data: QueueEntry[] }[];
  unsentFixCount: number;
  quarantinedRecordCount: number;
  bookingInProgress: Booking | null;
  sendNow: () => void;
  resumeBooking: (bookingId: string) => void;
}

export function useOfflineManagerViewModel(): OfflineManagerViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  const entries = useUnsentSelection(unsentEntries => unsentEntries);
  const sections = [
    {
      title: 'Needs attention',
      data: entries.filter(entry => entry.state === 'failed'),
    },
    {
      title: 'Waiting to send',
      data: entries.filter(entry => entry.state === 'pending'),
    },
  ];

  return {
    isOnline: useIsOnline(),
    sections: sections.filter(section => section.data.length > 0),
    // The phone keeps a fix only until it is sent.
    unsentFixCount: useRecordSelection(
      locationFixCollection,
      fixes => fixes.length,
    ),
    quarantinedRecordCount: session.quarantinedRecordCount,
    bookingInProgress: useBookingInProgress(),
    sendNow: () => session.resumeSync(),
    resumeBooking: bookingId => navigation.popTo('Booking', { bookingId }),
  };
}
