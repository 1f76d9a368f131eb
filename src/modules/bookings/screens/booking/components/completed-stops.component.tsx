import { useState, type ReactElement } from 'react';
import type { Stop } from '../../../../../domain/stop';
import { Button } from '../../../../../shared/components/ui/button.component';
import { formatCount } from '../../../../../shared/utils/number-format.util';
import type { LocalBooking } from '../../../utils/local-booking.util';
import { StopCard } from './stop-card.component';

/** Shows the last of `stops` and any with a failed milestone, so the current stop stays near the top. */
export function CompletedStops({
  booking,
  stops,
}: {
  booking: LocalBooking;
  stops: Stop[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const pinnedStops = stops.filter(
    stop =>
      stop === stops.at(-1) ||
      booking.unsentEvents.some(
        event => event.stopId === stop.id && event.syncState === 'failed',
      ),
  );
  const earlierCount = stops.length - pinnedStops.length;
  return (
    <>
      {earlierCount > 0 && (
        <Button
          label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(earlierCount, 'earlier stop')}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="secondary"
          size="medium"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded ? stops : pinnedStops).map(stop => (
        <StopCard key={stop.id} booking={booking} stop={stop} />
      ))}
    </>
  );
}
