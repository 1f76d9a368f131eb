import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import { Card, Divider } from '../../../shared/components/ui/card.component';
import { Icon } from '../../../shared/components/ui/icon.component';
import { Pill } from '../../../shared/components/ui/pill.component';
import { RouteSummary } from '../../../shared/components/ui/route-summary.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useUnsentCounts } from '../../../shared/hooks/use-sync.hook';
import { spacing } from '../../../shared/theme/tokens';
import { formatCount } from '../../../shared/utils/number-format.util';
import { useBooking } from '../hooks/use-bookings.hook';
import { useOfferResponse } from '../hooks/use-offer-response.hook';
import {
  formatLoad,
  getRouteEnds,
  getStatusBadge,
} from '../utils/booking-text.util';
import type { LocalBooking } from '../utils/local-booking.util';
import { UnsentResponseBadge } from './unsent-response-badge.component';

export const BookingCard = memo(function BookingCardContent({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const booking = useBooking(bookingId);
  const now = useNow();
  if (booking === null) {
    return null;
  }
  return (
    <Card layout="flush">
      <Touchable
        onPress={() => navigation.navigate('Booking', { bookingId })}
        style={styles.summary}
      >
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="heading" isShrinkable>
            {booking.reference}
          </Text>
          <Row gap="xs">
            <UnsentCountBadge bookingId={bookingId} />
            <Pill {...getStatusBadge(booking)} />
          </Row>
        </Row>
        <RouteSummary {...getRouteEnds(booking, now)} />
        <Divider />
        <Row gap="sm">
          <Icon name="cube-outline" size={18} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            isFlexible
          >
            {formatLoad(booking)} · {booking.consignmentDesc}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Row>
        <UnsentResponseBadge booking={booking} />
      </Touchable>
      {booking.status === 'offered' && <OfferButtons booking={booking} />}
    </Card>
  );
});

function UnsentCountBadge({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const { unsentCount, failedCount } = useUnsentCounts(bookingId);
  if (unsentCount === 0) {
    return null;
  }
  return (
    <Pill
      label={String(unsentCount)}
      accessibilityLabel={`${formatCount(unsentCount, 'update')} not sent`}
      tone={failedCount > 0 ? 'danger' : 'warning'}
      icon={failedCount > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
    />
  );
}

function OfferButtons({ booking }: { booking: LocalBooking }): ReactElement {
  const { acceptOffer, declineOffer } = useOfferResponse(booking);
  return (
    <View style={styles.offerButtons}>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${booking.reference}`}
        variant="secondary"
        size="medium"
        flex={1}
        onPress={declineOffer.run}
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${booking.reference}`}
        size="medium"
        flex={1}
        onPress={acceptOffer.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  offerButtons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
