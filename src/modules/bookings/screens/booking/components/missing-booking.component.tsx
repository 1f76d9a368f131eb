import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefusedRequestError } from '../../../../../core/errors';
import { bookingCollection } from '../../../../../domain/booking';
import { EmptyState } from '../../../../../shared/components/feedback/empty-state.component';
import { Skeleton } from '../../../../../shared/components/feedback/skeleton.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import { useSession } from '../../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../../shared/hooks/use-app-navigation.hook';
import { useIsOnline } from '../../../../../shared/hooks/use-sync.hook';

/** Downloads a booking that is not on the phone, as when a notice opens it, and shows how that is going. */
export function MissingBooking({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const { mirror, records } = useSession();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const download = useQuery({
    queryKey: ['booking-download', bookingId],
    queryFn: async () => {
      await mirror.fetchRecord(bookingCollection, bookingId);
      return records.getRecord(bookingCollection, bookingId);
    },
    enabled: isOnline,
  });

  if (download.data === null || download.error instanceof RefusedRequestError) {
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
  if (isOnline && !download.isError) {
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
        onPress={() => void download.refetch()}
      />
    </EmptyState>
  );
}
