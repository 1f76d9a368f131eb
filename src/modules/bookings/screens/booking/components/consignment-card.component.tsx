import type { ReactElement } from 'react';
import type { Booking } from '../../../../../domain/booking';
import { Banner } from '../../../../../shared/components/feedback/banner.component';
import { Card } from '../../../../../shared/components/ui/card.component';
import { IconCircle } from '../../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../../shared/components/ui/list-row.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { formatLoad } from '../../../utils/booking-text.util';

/** The app bar may truncate a longer reference, so this card repeats it. */
const MAX_APP_BAR_REFERENCE_LENGTH = 8;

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
        subtitle={formatLoad(booking)}
      />
      {booking.reference.length > MAX_APP_BAR_REFERENCE_LENGTH && (
        <Text variant="caption" weight="medium" selectable>
          Reference {booking.reference}
        </Text>
      )}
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
