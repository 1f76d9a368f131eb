import type { ReactElement } from 'react';
import {
  AVAILABILITIES,
  type Availability,
} from '../../../domain/availability';
import { Card, Divider } from '../../../shared/components/ui/card.component';
import {
  SegmentedControl,
  type Segment,
} from '../../../shared/components/ui/segmented-control.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { AVAILABILITY_LABELS } from '../availability.constant';
import { useAvailability } from '../hooks/use-availability.hook';
import { useTrackingSwitch } from '../hooks/use-tracking-switch.hook';
import { setAvailability } from '../repositories/availability.repository';
import { AvailabilitySummary } from './availability-summary.component';
import { LocationBanner } from './location-banner.component';
import { TrackingDisclosure } from './tracking-disclosure.component';
import { TrackingRow } from './tracking-row.component';

const SEGMENTS = AVAILABILITIES.map<Segment<Availability>>(value => ({
  value,
  label: AVAILABILITY_LABELS[value],
  selectedColors:
    value === 'unavailable'
      ? undefined
      : { foreground: 'onPrimary', background: 'success' },
}));

/** Home's availability control and tracking switch, followed by the location banner. */
export function AvailabilityCard(): ReactElement {
  const session = useSession();
  const { availability, expiryText, syncState } = useAvailability();
  const tracking = useTrackingSwitch();
  const isAvailable = availability !== 'unavailable';

  const selectAvailability = useAction(async (choice: Availability) => {
    await setAvailability(session, choice);
    if (!isAvailable && choice !== 'unavailable' && !tracking.state.isOn) {
      tracking.openDisclosure();
    }
  });

  return (
    <>
      <Card>
        <AvailabilitySummary
          isAvailable={isAvailable}
          expiryText={expiryText}
          syncState={syncState}
        />
        <SegmentedControl
          role="radio"
          label="Availability"
          segments={SEGMENTS}
          selectedValue={availability}
          onSelect={selectAvailability.run}
        />
        <Divider />
        <TrackingRow
          state={tracking.state}
          isBusy={tracking.isBusy}
          onToggle={tracking.toggleTracking}
        />
      </Card>
      <LocationBanner state={tracking.state} />
      {tracking.isDisclosureOpen && (
        <TrackingDisclosure
          onAccept={tracking.acceptDisclosure}
          onDecline={tracking.closeDisclosure}
        />
      )}
    </>
  );
}
