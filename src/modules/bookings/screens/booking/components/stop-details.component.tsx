import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStopName, type Stop } from '../../../../../domain/stop';
import {
  Column,
  Row,
} from '../../../../../shared/components/layout/stack.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import { Divider } from '../../../../../shared/components/ui/card.component';
import { IconButton } from '../../../../../shared/components/ui/icon-button.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { useNow } from '../../../../../shared/hooks/use-now.hook';
import { spacing } from '../../../../../shared/theme/tokens';
import { formatMoment } from '../../../../../shared/utils/date-format.util';
import { useStopLinks } from '../../../hooks/use-stop-links.hook';
import {
  getStopMilestones,
  type LocalBooking,
} from '../../../utils/local-booking.util';
import {
  describeDueTime,
  formatAddress,
  formatContact,
  formatTimeOnSite,
  isAwaitingArrival,
} from '../../../utils/stop-text.util';
import { MilestoneRow } from './milestone-row.component';
import { StopMap } from './stop-map.component';

interface StopDetailsProps {
  booking: LocalBooking;
  stop: Stop;
  /** The current stop has no header above its details, so they include its name. */
  isCurrent?: boolean;
}

/** The content of an expanded stop. `children` are its further actions. */
export function StopDetails({
  booking,
  stop,
  isCurrent,
  children,
}: PropsWithChildren<StopDetailsProps>): ReactElement {
  const now = useNow();
  const { navigateToStop, callContact } = useStopLinks(stop);
  const dueTime = describeDueTime(booking, stop, now);
  const isAhead = isAwaitingArrival(booking, stop);
  const isOnSite = isCurrent && !isAhead;
  const callLabel = `Call ${stop.contactName}`;

  return (
    <>
      {isAhead && (
        <StopMap
          stop={stop}
          previousStop={booking.stops.find(({ seq }) => seq === stop.seq - 1)}
          now={now}
        />
      )}
      <View style={styles.details}>
        <Row gap="sm">
          <Column gap="xs" isFlexible>
            <Text
              variant="label"
              color={dueTime.hasPassed ? 'danger' : 'primary'}
            >
              {dueTime.text}
            </Text>
            {isCurrent && (
              <Text variant="title" role="heading">
                {getStopName(stop)}
              </Text>
            )}
            <Text
              variant={isOnSite ? 'caption' : 'body'}
              color="textSecondary"
              selectable
            >
              {formatAddress(stop)}
            </Text>
            <Text variant="caption" weight="medium" selectable>
              {formatContact(stop)}
            </Text>
          </Column>
          {isOnSite && callContact && (
            <IconButton
              icon="call"
              label={callLabel}
              tone="primary"
              onPress={callContact}
            />
          )}
        </Row>
        {!isOnSite && (
          <Row gap="sm" align="stretch">
            <Button
              label="Navigate"
              icon="navigate"
              variant="tinted"
              size="medium"
              flex={3}
              onPress={navigateToStop}
            />
            {callContact && (
              <Button
                label="Call"
                accessibilityLabel={callLabel}
                icon="call"
                variant="tinted"
                size="medium"
                flex={2}
                onPress={callContact}
              />
            )}
          </Row>
        )}
        <StopMilestones booking={booking} stop={stop} now={now} />
        {children}
      </View>
    </>
  );
}

function StopMilestones({
  booking,
  stop,
  now,
}: StopDetailsProps & { now: Date }): ReactElement | null {
  const { arrival, completion } = getStopMilestones(booking, stop);
  if (!arrival && !completion) {
    return null;
  }
  const timeOnSite = formatTimeOnSite(booking, stop, now);
  const arrivalDetail = [
    timeOnSite && `${timeOnSite} on site`,
    stop.etaAt && `ETA was ${formatMoment(stop.etaAt, now)}`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Column gap="sm">
      <Divider />
      {arrival && (
        <MilestoneRow
          booking={booking}
          milestone={arrival}
          detail={arrivalDetail}
          now={now}
        />
      )}
      {completion && (
        <MilestoneRow booking={booking} milestone={completion} now={now} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg },
});
