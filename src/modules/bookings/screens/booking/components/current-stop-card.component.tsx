import type { ReactElement } from 'react';
import { getStopName, type Stop } from '../../../../../domain/stop';
import { Button } from '../../../../../shared/components/ui/button.component';
import {
  Card,
  Divider,
} from '../../../../../shared/components/ui/card.component';
import { useControllerThread } from '../../../hooks/use-controller-thread.hook';
import type { LocalBooking } from '../../../utils/local-booking.util';
import { PodPanel } from './pod-panel.component';
import { StopDetails } from './stop-details.component';

export function CurrentStopCard({
  booking,
  stop,
}: {
  booking: LocalBooking;
  stop: Stop;
}): ReactElement {
  const messageController = useControllerThread(booking);
  return (
    <Card layout="flush" isHighlighted>
      <StopDetails booking={booking} stop={stop} isCurrent>
        {stop.kind === 'pickup' && (
          <Button
            label="Can’t collect"
            icon="alert-circle-outline"
            variant="secondary"
            size="medium"
            onPress={() =>
              messageController(`I can’t collect from ${getStopName(stop)}. `)
            }
          />
        )}
        {booking.nextMilestone?.type === 'pod' && (
          <>
            <Divider />
            <PodPanel bookingId={booking.id} stopId={stop.id} />
          </>
        )}
      </StopDetails>
    </Card>
  );
}
