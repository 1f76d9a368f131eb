import { useState, type ReactElement } from 'react';
import {
  STOP_MILESTONES,
  type Milestone,
} from '../../../../../domain/milestone';
import { getStopName } from '../../../../../domain/stop';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import { Card } from '../../../../../shared/components/ui/card.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { useNow } from '../../../../../shared/hooks/use-now.hook';
import { getStop, type LocalBooking } from '../../../utils/local-booking.util';
import { formatTimeOnSite } from '../../../utils/stop-text.util';
import { MilestoneRow } from './milestone-row.component';

const COLLAPSED_ROW_COUNT = 8;

export function TimelineCard({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement | null {
  const now = useNow();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const { milestones } = booking;
  if (milestones.length === 0) {
    return null;
  }

  function getDetail({ stopId, type }: Milestone): string {
    const stop = getStop(booking, stopId);
    const timeOnSite = formatTimeOnSite(booking, stop, now);
    return type === STOP_MILESTONES[stop.kind].completion && timeOnSite
      ? `After ${timeOnSite} on site`
      : getStopName(stop);
  }

  return (
    <Card>
      <Column gap="sm">
        <Text variant="heading" role="heading">
          Timeline
        </Text>
        {milestones.slice(0, rowLimit).map(milestone => (
          <MilestoneRow
            key={`${milestone.stopId}/${milestone.type}`}
            booking={booking}
            milestone={milestone}
            detail={getDetail(milestone)}
            now={now}
          />
        ))}
        {milestones.length > rowLimit && (
          <Button
            label={`Show all ${milestones.length} milestones`}
            variant="text"
            size="medium"
            onPress={() => setRowLimit(Infinity)}
          />
        )}
      </Column>
    </Card>
  );
}
