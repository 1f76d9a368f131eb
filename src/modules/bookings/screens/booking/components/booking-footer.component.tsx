import type { ReactElement } from 'react';
import { ScreenFooter } from '../../../../../shared/components/layout/screen.component';
import { Row } from '../../../../../shared/components/layout/stack.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import { Icon } from '../../../../../shared/components/ui/icon.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { Touchable } from '../../../../../shared/components/ui/touchable.component';
import { useAppNavigation } from '../../../../../shared/hooks/use-app-navigation.hook';
import { createStyleHook } from '../../../../../shared/theme/theme';
import { radii, sizes, spacing } from '../../../../../shared/theme/tokens';
import { UnsentResponseBadge } from '../../../components/unsent-response-badge.component';
import { useOfferResponse } from '../../../hooks/use-offer-response.hook';
import type { LocalBooking } from '../../../utils/local-booking.util';
import { MilestoneSteps } from './milestone-steps.component';
import { PrimaryAction } from './primary-action.component';

const CAPTURE_BUTTONS = [
  {
    routeName: 'Camera',
    icon: 'camera',
    label: 'Photo',
    accessibilityLabel: 'Photo',
  },
  {
    routeName: 'Scan',
    icon: 'scan',
    label: 'Scan',
    accessibilityLabel: 'Scan document',
  },
] as const;

export function BookingFooter({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { declineOffer } = useOfferResponse(booking);
  const captureParams = {
    bookingId: booking.id,
    stopId: booking.nextMilestone?.stop.id ?? null,
  };
  return (
    <ScreenFooter>
      <UnsentResponseBadge booking={booking} />
      {booking.nextMilestone && <MilestoneSteps booking={booking} />}
      {booking.status === 'offered' && (
        <Row gap="sm">
          <Text weight="semibold" isFlexible>
            Can you take this booking?
          </Text>
          <Button
            label="Decline"
            variant="secondary"
            size="medium"
            onPress={declineOffer.run}
          />
        </Row>
      )}
      <Row gap="sm" align="stretch">
        {CAPTURE_BUTTONS.map(
          ({ routeName, icon, label, accessibilityLabel }) => (
            <Touchable
              key={routeName}
              aria-label={accessibilityLabel}
              onPress={() => navigation.navigate(routeName, captureParams)}
              style={styles.captureButton}
            >
              <Icon name={icon} size={22} color="primary" />
              <Text
                variant="small"
                weight="semibold"
                color="primary"
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          ),
        )}
        <PrimaryAction booking={booking} />
      </Row>
    </ScreenFooter>
  );
}

const useStyles = createStyleHook(colors => ({
  captureButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.primaryAction,
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
}));
