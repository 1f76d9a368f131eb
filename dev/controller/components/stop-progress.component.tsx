import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { Booking } from '../../../src/domain/booking';
import { isStopCompleted } from '../../../src/domain/milestone';
import type { Pod } from '../../../src/domain/pod';
import { getStopName, type Stop } from '../../../src/domain/stop';
import {
  getMilestoneLabel,
  STOP_KIND_LABELS,
} from '../../../src/modules/bookings/utils/booking-text.util';
import { formatDay } from '../../../src/shared/utils/date-format.util';
import { MediaFigure } from './media-figure.component';

interface StopProgressProps {
  booking: Booking;
  stop: Stop;
  pod?: Pod;
  now: Date;
}

export function StopProgress({
  booking,
  stop,
  pod,
  now,
}: StopProgressProps): ReactElement {
  const milestones = booking.milestones.filter(
    ({ stopId }) => stopId === stop.id,
  );
  return (
    <li className="stop">
      <span
        className="stop-number"
        data-completed={isStopCompleted(stop, milestones)}
      >
        {stop.seq}
      </span>
      <div className="lines grow">
        <strong>{getStopName(stop)}</strong>
        <small>
          {STOP_KIND_LABELS[stop.kind]} · {stop.address}
        </small>
        {milestones.map(milestone => (
          <p key={milestone.type} className="milestone">
            <span>{getMilestoneLabel(booking, milestone)}</span>
            <time dateTime={milestone.occurredAt.toISOString()}>
              {formatDay(milestone.occurredAt, now)}{' '}
              {format(milestone.occurredAt, 'HH:mm:ss')}
            </time>
          </p>
        ))}
      </div>
      {pod?.deliveryOutcome === 'signed' && (
        <MediaFigure
          remoteKey={pod.signatureKey}
          title={`Signed by ${pod.signerName}`}
          caption={pod.caption}
        />
      )}
      {pod?.deliveryOutcome === 'refused' && (
        <MediaFigure
          remoteKey={pod.photoKey}
          title="Delivery refused"
          caption={pod.caption}
        />
      )}
    </li>
  );
}
