import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
} from '../../../../shared/components/layout/screen.component';
import { IconButton } from '../../../../shared/components/ui/icon-button.component';
import { Pill } from '../../../../shared/components/ui/pill.component';
import type { ScreenProps } from '../../../../shared/routes';
import { useBooking } from '../../hooks/use-bookings.hook';
import { getStatusBadge } from '../../utils/booking-text.util';
import type { LocalBooking } from '../../utils/local-booking.util';
import { useBookingViewModel } from './booking.view-model';
import { BookingContent } from './components/booking-content.component';
import { BookingFooter } from './components/booking-footer.component';
import { MissingBooking } from './components/missing-booking.component';

/** At font scale 1. On a narrower screen the status would leave no room for the reference. */
const MIN_WIDTH_FOR_STATUS = 320;

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const { bookingId } = route.params;
  const booking = useBooking(bookingId);
  if (booking) {
    return <StoredBooking key={bookingId} booking={booking} />;
  }
  return (
    <Screen>
      <AppBar title="Booking" dismissal="back" />
      <ScreenContent reachesBottomEdge>
        <MissingBooking bookingId={bookingId} />
      </ScreenContent>
    </Screen>
  );
}

function StoredBooking({ booking }: { booking: LocalBooking }): ReactElement {
  const viewModel = useBookingViewModel(booking);
  const { width, fontScale } = useWindowDimensions();
  return (
    <Screen>
      <AppBar
        title={booking.reference}
        subtitle={viewModel.subtitle}
        dismissal="back"
        trailing={
          <>
            {width / fontScale >= MIN_WIDTH_FOR_STATUS && (
              <Pill {...getStatusBadge(booking)} />
            )}
            <IconButton
              icon="chatbubble-outline"
              label="Message controller"
              tone="neutral"
              onPress={viewModel.messageController}
            />
          </>
        }
      />
      <BookingContent booking={booking} />
      <BookingFooter booking={booking} />
    </Screen>
  );
}
