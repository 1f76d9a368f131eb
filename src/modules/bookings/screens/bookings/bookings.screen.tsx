import type { ReactElement } from 'react';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import {
  EmptyListState,
  NextPageControl,
} from '../../../../shared/components/feedback/list-state.component';
import { BookingList } from '../../components/booking-list.component';
import { usePendingBookingIds } from '../../hooks/use-bookings.hook';
import {
  useActiveBookingsViewModel,
  useCompletedBookingsViewModel,
} from './bookings.view-model';

export function ActiveBookingsScreen(): ReactElement {
  const { bookingIds, listener } = useActiveBookingsViewModel();
  return (
    <BookingList
      bookingIds={bookingIds}
      emptyState={
        <EmptyListState listener={listener}>
          <EmptyState
            icon="cube-outline"
            title="No bookings assigned"
            message="Go available or register a journey, and offers from your controller will appear here."
          />
        </EmptyListState>
      }
    />
  );
}

export function CompletedBookingsScreen(): ReactElement {
  const { bookingIds, listener } = useCompletedBookingsViewModel();
  return (
    <BookingList
      bookingIds={bookingIds}
      emptyState={
        <EmptyListState listener={listener}>
          <EmptyState
            icon="checkmark-done-outline"
            title="No completed bookings"
            message="Finished and cancelled bookings are kept here, with their times and signatures."
          />
        </EmptyListState>
      }
      footer={
        <NextPageControl listener={listener} label="Show earlier bookings" />
      }
    />
  );
}

export function PendingBookingsScreen(): ReactElement {
  return (
    <BookingList
      bookingIds={usePendingBookingIds()}
      emptyState={
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title="No bookings waiting"
          message="Bookings that you update without signal wait here until they’re sent."
        />
      }
    />
  );
}
