import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStopName, type Stop } from '../../../domain/stop';
import { Banner } from '../../../shared/components/feedback/banner.component';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import { Card } from '../../../shared/components/ui/card.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Summary } from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useSession } from '../../../shared/context/session.context';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { useListenerControls } from '../../../shared/hooks/use-listener.hook';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useIsOnline } from '../../../shared/hooks/use-sync.hook';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useBookingInProgress } from '../hooks/use-booking-in-progress.hook';
import { useBookings } from '../hooks/use-bookings.hook';
import { useStopLinks } from '../hooks/use-stop-links.hook';
import { getActiveBookingsQuery } from '../repositories/booking.repository';
import { getActiveBookings } from '../utils/booking-order.util';
import { getStopTime, STOP_KIND_LABELS } from '../utils/booking-text.util';
import {
  getStopMilestones,
  type LocalBooking,
} from '../utils/local-booking.util';
import { formatAddress } from '../utils/stop-text.util';
import { BookingCard } from './booking-card.component';
import { UnsentResponseBadge } from './unsent-response-badge.component';

/** Shows the next stop, or else a waiting offer, or else that there is no work. */
export function NextStopCard(): ReactElement {
  const booking = useBookingInProgress();
  return booking?.nextMilestone ? (
    <NextStop booking={booking} stop={booking.nextMilestone.stop} />
  ) : (
    <NextOffer />
  );
}

function NextStop({
  booking,
  stop,
}: {
  booking: LocalBooking;
  stop: Stop;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { navigateToStop } = useStopLinks(stop);
  const { time, timeCaption } = getStopTime(booking, stop, useNow());
  const isOnSite = getStopMilestones(booking, stop).arrival !== undefined;
  return (
    <View style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label" color="accent">
          {isOnSite ? 'On site' : 'Next stop'} · {STOP_KIND_LABELS[stop.kind]}
        </Text>
        <Text variant="caption" color="onBrandSecondary" isShrinkable>
          {booking.reference}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text variant="title" color="onBrand" numberOfLines={2}>
            {getStopName(stop)}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {formatAddress(stop)}
          </Text>
        </Column>
        {time !== undefined && (
          <Column align="flex-end">
            <Text variant="title" color="onBrand" isTabular>
              {time}
            </Text>
            <Text variant="caption" color="onBrandSecondary">
              {timeCaption}
            </Text>
          </Column>
        )}
      </Row>
      <UnsentResponseBadge booking={booking} />
      <Row gap="sm" align="stretch">
        {!isOnSite && (
          <Button
            label="Navigate"
            icon="navigate"
            variant="onBrand"
            size="medium"
            flex={1}
            onPress={navigateToStop}
          />
        )}
        <Button
          label={booking.status === 'in_progress' ? 'Resume' : 'Open'}
          variant="accent"
          size="medium"
          flex={1}
          onPress={() =>
            navigation.navigate('Booking', { bookingId: booking.id })
          }
        />
      </Row>
    </View>
  );
}

function NextOffer(): ReactElement {
  const { driverId } = useSession();
  const offer = getActiveBookings(useBookings()).at(0);
  const { status, restart } = useListenerControls(
    getActiveBookingsQuery(driverId),
  );
  const isLoading = useIsOnline() && status === 'loading';
  if (offer) {
    return <BookingCard key={offer.id} bookingId={offer.id} />;
  }
  if (status === 'error') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message="Couldn’t check for bookings."
        action={{ label: 'Retry', onPress: restart }}
      />
    );
  }
  return (
    <Card>
      <Summary
        leading={<IconCircle name="flag-outline" tone="neutral" />}
        title={isLoading ? 'Checking for bookings…' : 'No next stop'}
        subtitle="Offers from your controller appear here."
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
}));
