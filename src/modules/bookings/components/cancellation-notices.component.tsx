import type { ReactElement } from 'react';
import { Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import { Card } from '../../../shared/components/ui/card.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Summary } from '../../../shared/components/ui/list-row.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useRecords } from '../../../shared/hooks/use-records.hook';
import { useBookings } from '../hooks/use-bookings.hook';
import {
  markCancellationSeen,
  seenCancellationCollection,
} from '../repositories/cancellation.repository';
import { getClosedBookings } from '../utils/booking-order.util';
import { getBookingOutcome } from '../utils/booking-outcome.util';
import { needsCancellationNotice } from '../utils/cancellation.util';
import type { LocalBooking } from '../utils/local-booking.util';
import { DiscardedWork } from './discarded-work.component';

/** Shows one notice for each cancellation that affects the driver's work, until it is dismissed. */
export function CancellationNotices(): ReactElement[] {
  const now = useNow();
  const seenCancellations = useRecords(seenCancellationCollection);
  return getClosedBookings(useBookings())
    .filter(
      booking =>
        needsCancellationNotice(booking, now) &&
        !seenCancellations.some(({ id }) => id === booking.id),
    )
    .map(booking => (
      <CancellationNotice key={booking.id} booking={booking} now={now} />
    ));
}

function CancellationNotice({
  booking,
  now,
}: {
  booking: LocalBooking;
  now: Date;
}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const dismissNotice = useAction(() =>
    markCancellationSeen(session, booking.id),
  );
  return (
    <Card>
      <Summary
        leading={<IconCircle name="close" tone="danger" />}
        title={`${booking.reference} was cancelled`}
        subtitle={getBookingOutcome(booking, now).detail}
      />
      <DiscardedWork booking={booking} />
      <Row gap="sm" align="stretch">
        <Button
          label="Got it"
          variant="secondary"
          size="medium"
          flex={1}
          onPress={dismissNotice.run}
        />
        <Button
          label="Details"
          accessibilityLabel={`Details of ${booking.reference}`}
          variant="tinted"
          size="medium"
          flex={1}
          onPress={() =>
            navigation.navigate('Booking', { bookingId: booking.id })
          }
        />
      </Row>
    </Card>
  );
}
