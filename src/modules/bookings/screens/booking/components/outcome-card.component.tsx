import type { ReactElement } from 'react';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { Card } from '../../../../../shared/components/ui/card.component';
import { IconCircle } from '../../../../../shared/components/ui/icon.component';
import { Pill } from '../../../../../shared/components/ui/pill.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { useNow } from '../../../../../shared/hooks/use-now.hook';
import { useUnsentCounts } from '../../../../../shared/hooks/use-sync.hook';
import { formatCount } from '../../../../../shared/utils/number-format.util';
import { DiscardedWork } from '../../../components/discarded-work.component';
import { getBookingOutcome } from '../../../utils/booking-outcome.util';
import type { LocalBooking } from '../../../utils/local-booking.util';

/** How a closed booking ended. */
export function OutcomeCard({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement {
  const { icon, tone, title, detail } = getBookingOutcome(booking, useNow());
  return (
    <Card>
      <Column gap="md" align="center">
        <IconCircle name={icon} tone={tone} diameter={64} />
        <Column>
          <Text variant="title" align="center" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {detail}
          </Text>
        </Column>
        {booking.status === 'completed' && (
          <SyncSummary bookingId={booking.id} />
        )}
      </Column>
      <DiscardedWork booking={booking} />
    </Card>
  );
}

function SyncSummary({ bookingId }: { bookingId: string }): ReactElement {
  const { unsentCount, failedCount } = useUnsentCounts(bookingId);
  if (failedCount > 0) {
    return (
      <Pill
        label={`Your controller is missing ${formatCount(unsentCount, 'update')}`}
        tone="danger"
        icon="alert-circle-outline"
      />
    );
  }
  if (unsentCount > 0) {
    return (
      <Pill
        label={`${formatCount(unsentCount, 'update')} waiting to send`}
        tone="warning"
        icon="cloud-upload-outline"
      />
    );
  }
  return (
    <Pill
      label="Your controller has everything"
      tone="success"
      icon="cloud-done-outline"
    />
  );
}
