import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStopCompleted } from '../../../../../domain/milestone';
import { getStopName, type Stop } from '../../../../../domain/stop';
import { Row } from '../../../../../shared/components/layout/stack.component';
import { SyncBadge } from '../../../../../shared/components/sync/sync-badge.component';
import { Button } from '../../../../../shared/components/ui/button.component';
import {
  Card,
  Divider,
} from '../../../../../shared/components/ui/card.component';
import { Circle } from '../../../../../shared/components/ui/circle.component';
import {
  Icon,
  IconCircle,
} from '../../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../../shared/components/ui/list-row.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { Touchable } from '../../../../../shared/components/ui/touchable.component';
import { useSession } from '../../../../../shared/context/session.context';
import { useAction } from '../../../../../shared/hooks/use-action.hook';
import { useNow } from '../../../../../shared/hooks/use-now.hook';
import { spacing } from '../../../../../shared/theme/tokens';
import { chooseNextStop } from '../../../repositories/booking.repository';
import type { LocalBooking } from '../../../utils/local-booking.util';
import { summarizeStop } from '../../../utils/stop-text.util';
import { PodRecord } from './pod-record.component';
import { StopDetails } from './stop-details.component';

const MARKER_DIAMETER = 32;

interface StopCardProps {
  booking: LocalBooking;
  stop: Stop;
}

/** A stop other than the current one. It expands on a press. */
export const StopCard = memo(function StopCardContent({
  booking,
  stop,
}: StopCardProps): ReactElement {
  const session = useSession();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const chooseStop = useAction(() =>
    chooseNextStop(session, booking.id, stop.id),
  );
  const pod = booking.podByStopId.get(stop.id);
  const isAllowedNext = booking.allowedMilestones.some(
    milestone => milestone.stop.id === stop.id,
  );

  return (
    <Card layout="flush">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Summary
          title={getStopName(stop)}
          subtitle={summarizeStop(booking, stop, now)}
          leading={<StopMarker booking={booking} stop={stop} />}
          trailing={
            <Row gap="sm">
              <StopSyncMark booking={booking} stop={stop} />
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </Row>
          }
        />
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <StopDetails booking={booking} stop={stop}>
            {isAllowedNext && (
              <Button
                label="Deliver here next"
                icon="swap-vertical"
                variant="tinted"
                size="medium"
                onPress={chooseStop.run}
              />
            )}
          </StopDetails>
        </>
      )}
      {pod && (isExpanded || booking.nextMilestone === null) && (
        <PodRecord pod={pod} />
      )}
    </Card>
  );
});

function StopMarker({ booking, stop }: StopCardProps): ReactElement {
  if (booking.refusedStopIds.includes(stop.id)) {
    return (
      <IconCircle name="alert" tone="warning" diameter={MARKER_DIAMETER} />
    );
  }
  if (isStopCompleted(stop, booking.milestones)) {
    return (
      <IconCircle name="checkmark" tone="success" diameter={MARKER_DIAMETER} />
    );
  }
  return (
    <Circle tone="neutral" diameter={MARKER_DIAMETER}>
      <Text
        variant="caption"
        weight="bold"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
      >
        {stop.seq}
      </Text>
    </Circle>
  );
}

function StopSyncMark({ booking, stop }: StopCardProps): ReactElement | null {
  const syncStates = booking.unsentEvents
    .filter(event => event.stopId === stop.id)
    .map(event => event.syncState);
  if (syncStates.includes('failed')) {
    return <SyncBadge syncState="failed" />;
  }
  return syncStates.includes('pending') ? (
    <View role="img" aria-label="Not sent">
      <Icon name="cloud-upload-outline" color="warning" />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
});
