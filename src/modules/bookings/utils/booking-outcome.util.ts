import type { IconName } from '../../../shared/components/ui/icon.component';
import type { Tone } from '../../../shared/theme/colors';
import { formatMoment } from '../../../shared/utils/date-format.util';
import { getClosingTime } from './booking-order.util';
import { countStops, isDeclined } from './booking-text.util';
import type { LocalBooking } from './local-booking.util';

interface BookingOutcome {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** Describes how a closed booking ended. */
export function getBookingOutcome(
  booking: LocalBooking,
  now: Date,
): BookingOutcome {
  const moment = formatMoment(getClosingTime(booking), now);
  if (isDeclined(booking)) {
    return {
      icon: 'close',
      tone: 'neutral',
      title: 'Offer declined',
      detail: `You declined it at ${moment}`,
    };
  }
  if (booking.status === 'cancelled') {
    return {
      icon: 'close',
      tone: 'danger',
      title: 'Booking cancelled',
      detail: `By your controller at ${moment}`,
    };
  }

  const deliveryCount = countStops(booking, 'delivery');
  const refusedCount = booking.refusedStopIds.length;
  if (refusedCount > 0) {
    return {
      icon: 'alert',
      tone: 'warning',
      title:
        deliveryCount === 1
          ? 'Delivery refused'
          : `${refusedCount} of ${deliveryCount} deliveries refused`,
      detail: `Finished at ${moment}`,
    };
  }
  return {
    icon: 'checkmark',
    tone: 'success',
    title: 'Delivered',
    detail: `${describeSignatures(booking, deliveryCount)} at ${moment}`,
  };
}

function describeSignatures(
  booking: LocalBooking,
  deliveryCount: number,
): string {
  if (deliveryCount > 1) {
    return `${deliveryCount} deliveries signed, the last`;
  }
  const signerName = [...booking.podByStopId.values()].at(0)?.signerName;
  return signerName ? `Signed by ${signerName}` : 'Signed';
}
