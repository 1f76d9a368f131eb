import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bookingCollection } from '../../../domain/booking';
import { VEHICLE_LABELS } from '../../../domain/vehicle';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { SyncBadge } from '../../../shared/components/sync/sync-badge.component';
import { Divider } from '../../../shared/components/ui/card.component';
import { Pill } from '../../../shared/components/ui/pill.component';
import { RouteSummary } from '../../../shared/components/ui/route-summary.component';
import { SwipeableCard } from '../../../shared/components/ui/swipeable-card.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { formatTime } from '../../../shared/utils/date-format.util';
import { isJourneyComplete } from '../utils/journey-details.util';
import { formatEmptySpace, getRouteEnds } from '../utils/journey-format.util';
import {
  getLinkedReferences,
  type LocalJourney,
} from '../utils/journey-selection.util';
import { JourneyFailure } from './journey-failure.component';

interface JourneyCardProps {
  journey: LocalJourney;
  /** The departure day, formatted by the list so that a card does not render on every minute. */
  dayLabel: string;
  onOpen: (journey: LocalJourney) => void;
  onDelete: (journey: LocalJourney) => void;
}

export const JourneyCard = memo(function JourneyCardContent({
  journey,
  dayLabel,
  onOpen,
  onDelete,
}: JourneyCardProps): ReactElement {
  const linkedReferences = useRecordSelection(
    bookingCollection,
    bookings => getLinkedReferences(journey, bookings) ?? [],
  );
  const { origin, destination } = getRouteEnds(journey);
  const time = formatTime(journey.departAt);
  const vehicle = VEHICLE_LABELS[journey.vehicleType];
  const emptySpace = formatEmptySpace(journey);
  const isIncomplete = !isJourneyComplete(journey);
  const labelParts = [
    `${origin.title} to ${destination.title}`,
    `${dayLabel} ${time}`,
    vehicle,
    `empty space ${emptySpace}`,
    ...linkedReferences.map(reference => `linked to ${reference}`),
    isIncomplete && 'incomplete',
    journey.syncState !== 'synced' && 'not sent',
  ];

  return (
    <Column gap="xs">
      <SwipeableCard
        testID={`journey-${journey.id}`}
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(journey)}
        leftSwipe={{
          label: 'Delete',
          icon: 'trash',
          tone: 'danger',
          onSwipe: () => onDelete(journey),
        }}
      >
        <Row gap="sm" isWrapping>
          <View style={styles.day}>
            <Text variant="label" color="textSecondary">
              {dayLabel}
            </Text>
          </View>
          <SyncBadge syncState={journey.syncState} />
          {isIncomplete && <Pill label="Incomplete" tone="warning" />}
          {linkedReferences.map((reference, index) => (
            <Pill
              key={index}
              label={reference}
              tone="neutral"
              icon="lock-closed"
            />
          ))}
        </Row>
        <RouteSummary origin={{ ...origin, time }} destination={destination} />
        <Divider />
        <Row gap="md" align="flex-start" isWrapping>
          <JourneyAttribute label="Vehicle" value={vehicle} />
          <JourneyAttribute label="Empty space" value={emptySpace} />
        </Row>
      </SwipeableCard>
      <JourneyFailure journey={journey} />
    </Column>
  );
});

function JourneyAttribute({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View style={styles.attribute}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1 },
  attribute: { minWidth: '38%' },
});
