import type { ReactElement } from 'react';
import type { Booking } from '../../../../../domain/booking';
import { Banner } from '../../../../../shared/components/feedback/banner.component';
import { Card } from '../../../../../shared/components/ui/card.component';
import { IconCircle } from '../../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../../shared/components/ui/list-row.component';
import { formatLoad } from '../../../utils/booking-text.util';

/** Repeats the reference, because the app bar truncates a long one. */
export function ConsignmentCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  return (
    <Card>
      <Summary
        leading={<IconCircle name="cube-outline" />}
        title={booking.consignmentDesc}
        subtitle={`${formatLoad(booking)} · ${booking.reference}`}
      />
      {booking.specialInstructions !== '' && (
        <Banner
          tone="warning"
          icon="information-circle"
          message={booking.specialInstructions}
        />
      )}
    </Card>
  );
}
