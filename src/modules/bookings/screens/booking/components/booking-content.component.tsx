import { Fragment, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useContentStyle } from '../../../../../shared/components/layout/screen.component';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { ConnectionBanner } from '../../../../../shared/components/sync/connection-banner.component';
import { SectionTitle } from '../../../../../shared/components/ui/list-row.component';
import { isActiveStatus } from '../../../../../domain/booking';
import { formatCount } from '../../../../../shared/utils/number-format.util';
import { MediaGallery } from '../../../../media/components/media-gallery.component';
import { useCurrentStopScroll } from '../../../hooks/use-current-stop-scroll.hook';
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
  const { listRef, handleCurrentStopLayout } = useCurrentStopScroll(booking);
  const { completedStops, currentStop, remainingStops } = groupStops(booking);
  const listedStops = currentStop ? remainingStops : booking.stops;
  const isClosed = !isActiveStatus(booking.status);
  const isPodNext = booking.nextMilestone?.type === 'pod';
  const consignment = <ConsignmentCard booking={booking} />;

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
          {!isClosed && !isPodNext && consignment}
          {currentStop && (
            <Fragment key={currentStop.id}>
              <CompletedStops booking={booking} stops={completedStops} />
              <View onLayout={handleCurrentStopLayout}>
                <CurrentStopCard booking={booking} stop={currentStop} />
              </View>
            </Fragment>
          )}
          <MediaGallery bookingId={booking.id} />
          {isPodNext && consignment}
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
      ListFooterComponent={isClosed ? consignment : null}
    />
  );
}
