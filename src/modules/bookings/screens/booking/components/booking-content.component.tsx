import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Stop } from '../../../../../domain/stop';
import { useContentStyle } from '../../../../../shared/components/layout/screen.component';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { ConnectionBanner } from '../../../../../shared/components/sync/connection-banner.component';
import { SectionTitle } from '../../../../../shared/components/ui/list-row.component';
import { isActiveStatus } from '../../../../../domain/booking';
import { formatCount } from '../../../../../shared/utils/number-format.util';
import { MediaGallery } from '../../../../media/components/media-gallery.component';
import type { LocalBooking } from '../../../utils/local-booking.util';
import { groupStops } from '../../../utils/stop-groups.util';
import { CompletedStops } from './completed-stops.component';
import { ConsignmentCard } from './consignment-card.component';
import { CurrentStopCard } from './current-stop-card.component';
import { OutcomeCard } from './outcome-card.component';
import { StopCard } from './stop-card.component';
import { TimelineCard } from './timeline-card.component';

/** In screen heights. It bounds how many signatures of a long booking are loaded at once. */
const RENDER_WINDOW_SIZE = 5;

export function BookingContent({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement {
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<Stop>>(null);
  const { completedStops, currentStop, remainingStops } = groupStops(booking);
  const listedStops = currentStop ? remainingStops : booking.stops;
  const isClosed = !isActiveStatus(booking.status);
  const isConsignmentFirst = !isClosed && booking.nextMilestone?.type !== 'pod';

  // The next stop and the outcome both appear at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [currentStop?.id, isClosed]);

  return (
    <FlatList
      ref={listRef}
      data={listedStops}
      renderItem={({ item }) => <StopCard booking={booking} stop={item} />}
      windowSize={RENDER_WINDOW_SIZE}
      // Android would detach a map that scrolls out of view, and load it again.
      removeClippedSubviews={false}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column gap="md">
          <ConnectionBanner />
          {isClosed && <OutcomeCard booking={booking} />}
          {isClosed && <TimelineCard booking={booking} />}
          {isConsignmentFirst && <ConsignmentCard booking={booking} />}
          {currentStop && (
            <Column key={currentStop.id} gap="md">
              <CompletedStops booking={booking} stops={completedStops} />
              <CurrentStopCard booking={booking} stop={currentStop} />
            </Column>
          )}
          <MediaGallery bookingId={booking.id} />
          {!isConsignmentFirst && <ConsignmentCard booking={booking} />}
          {listedStops.length > 0 && (
            <SectionTitle
              title={formatCount(
                listedStops.length,
                currentStop ? 'more stop' : 'stop',
              )}
            />
          )}
        </Column>
      }
    />
  );
}
