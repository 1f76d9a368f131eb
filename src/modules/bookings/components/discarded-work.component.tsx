import type { ReactElement } from 'react';
import { getStopName } from '../../../domain/stop';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Divider } from '../../../shared/components/ui/card.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { formatMoment } from '../../../shared/utils/date-format.util';
import { getMilestoneLabel } from '../utils/booking-text.util';
import {
  getDiscardedEvents,
  getStop,
  type LocalBooking,
} from '../utils/local-booking.util';

/** Lists the milestones that a cancellation discarded. Their times support a claim for a cancellation fee. */
export function DiscardedWork({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement | null {
  const now = useNow();
  const events = getDiscardedEvents(booking);
  if (events.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Divider />
      <Text variant="caption" color="textSecondary">
        These updates didn’t reach your controller. They stay on this phone for
        30 days.
      </Text>
      <Column gap="sm">
        {events.map(event => (
          <Row key={event.id} gap="md" align="flex-start">
            <Text variant="caption" weight="medium" isFlexible>
              {getMilestoneLabel(booking, event)} ·{' '}
              {getStopName(getStop(booking, event.stopId))}
            </Text>
            <Text variant="caption" weight="semibold" isTabular>
              {formatMoment(event.occurredAt, now)}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
