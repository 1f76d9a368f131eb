import { compareAsc } from 'date-fns/compareAsc';
import { useState, type ReactElement } from 'react';
import { isActiveStatus, type Booking } from '../../../src/domain/booking';
import { mediaItemCollection } from '../../../src/domain/media-item';
import { podCollection } from '../../../src/domain/pod';
import {
  formatLoad,
  getRouteEnds,
  getStatusBadge,
} from '../../../src/modules/bookings/utils/booking-text.util';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { formatMoment } from '../../../src/shared/utils/date-format.util';
import { useController } from '../hooks/use-controller.hook';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { MediaFigure } from './media-figure.component';
import { Pill } from './pill.component';
import { RequestForm } from './request-form.component';
import { StopProgress } from './stop-progress.component';

interface BookingCardProps {
  booking: Booking;
  isInitiallyOpen: boolean;
}

export function BookingCard({
  booking,
  isInitiallyOpen,
}: BookingCardProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { origin, destination } = getRouteEnds(booking, useNow());
  return (
    <details
      className="card booking"
      aria-label={`Booking ${booking.reference}`}
      open={isOpen}
      onToggle={event => setIsOpen(event.currentTarget.open)}
    >
      <summary className="row">
        <span className="lines grow">
          <strong>
            {booking.reference} · {origin.title} → {destination.title}
          </strong>
          <small>
            {booking.consignmentDesc} · {formatLoad(booking)}
          </small>
        </span>
        <Pill {...getStatusBadge(booking)} />
      </summary>
      {isOpen && <BookingProgress booking={booking} />}
    </details>
  );
}

function BookingProgress({ booking }: { booking: Booking }): ReactElement {
  const controller = useController();
  const now = useNow();
  // If two phones report a POD for one stop, the earlier one counts.
  const pods = useLiveRecords(podCollection, [
    ['bookingId', '==', booking.id],
  ]).toSorted((first, second) => compareAsc(first.signedAt, second.signedAt));
  const mediaItems = useLiveRecords(mediaItemCollection, [
    ['bookingId', '==', booking.id],
  ]).toSorted((first, second) => compareAsc(first.takenAt, second.takenAt));
  return (
    <div className="stack">
      {booking.specialInstructions && <p>{booking.specialInstructions}</p>}
      <ol className="stack">
        {booking.stops.map(stop => (
          <StopProgress
            key={stop.id}
            booking={booking}
            stop={stop}
            pod={pods.find(({ stopId }) => stopId === stop.id)}
            now={now}
          />
        ))}
      </ol>
      <div className="gallery">
        {mediaItems.map(({ id, kind, remoteKey, caption, takenAt }) => (
          <MediaFigure
            key={id}
            remoteKey={remoteKey}
            title={`${kind === 'photo' ? 'Photo' : 'Document'} ${formatMoment(takenAt, now)}`}
            caption={caption}
          />
        ))}
      </div>
      {isActiveStatus(booking.status) && (
        <RequestForm
          submitLabel="Cancel booking"
          sendRequest={() =>
            controller.cancelBooking({ bookingId: booking.id })
          }
        />
      )}
    </div>
  );
}
