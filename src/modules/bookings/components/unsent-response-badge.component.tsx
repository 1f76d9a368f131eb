import type { ReactElement } from 'react';
import { Row } from '../../../shared/components/layout/stack.component';
import { Pill } from '../../../shared/components/ui/pill.component';
import type { LocalBooking } from '../utils/local-booking.util';

/** Appears while the controller does not have the driver's response to the offer. */
export function UnsentResponseBadge({
  booking: { syncState, offerResponse },
}: {
  booking: LocalBooking;
}): ReactElement | null {
  if (syncState === 'synced' || syncState === 'discarded') {
    return null;
  }
  return (
    <Row>
      <Pill
        label={
          offerResponse === 'accepted'
            ? 'Acceptance not sent'
            : 'Decline not sent'
        }
        tone={syncState === 'failed' ? 'danger' : 'warning'}
        icon="cloud-upload-outline"
      />
    </Row>
  );
}
