import type { ReactElement } from 'react';
import { bookingCollection } from '../../../../../domain/booking';
import { EmptyState } from '../../../../../shared/components/feedback/empty-state.component';
import { Skeleton } from '../../../../../shared/components/feedback/skeleton.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import { useAppNavigation } from '../../../../../shared/hooks/use-app-navigation.hook';
import { useRecordDownload } from '../../../../../shared/hooks/use-record-download.hook';

/** Downloads a booking that is not on the phone, as when a notice opens it, and shows how that is going. */
export function MissingBooking({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const download = useRecordDownload(bookingCollection, bookingId);

  if (download.status === 'not-found') {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title="Booking not found"
        message="It’s no longer assigned to you."
      >
        <Button
          label="See your bookings"
          onPress={() => navigation.popTo('Tabs', { screen: 'Bookings' })}
        />
      </EmptyState>
    );
  }
  if (download.status === 'loading') {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="warning"
      title="Not downloaded yet"
      message="This booking will open as soon as you have signal."
    >
      <Button
        label="Try again"
        isLoading={download.isFetching}
        onPress={download.retry}
      />
    </EmptyState>
  );
}
