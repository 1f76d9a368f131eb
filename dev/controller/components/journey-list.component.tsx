import type { ReactElement } from 'react';
import type { Journey } from '../../../src/domain/journey';
import { VEHICLE_LABELS } from '../../../src/domain/vehicle';
import {
  formatEmptySpace,
  formatRoute,
} from '../../../src/modules/journeys/utils/journey-format.util';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { formatDayAndTime } from '../../../src/shared/utils/date-format.util';
import { formatCount } from '../../../src/shared/utils/number-format.util';
import { Pill } from './pill.component';

export function JourneyList({
  journeys,
}: {
  journeys: Journey[];
}): ReactElement {
  const now = useNow();
  if (journeys.length === 0) {
    return <p className="card">No journeys yet</p>;
  }
  return (
    <ul className="stack">
      {journeys.map(journey => {
        const linkedCount = journey.linkedBookingIds?.length ?? 0;
        return (
          <li key={journey.id} className="card row">
            <span className="lines grow">
              <strong>{formatRoute(journey)}</strong>
              <small>
                {formatDayAndTime(journey.departAt, now)} ·{' '}
                {VEHICLE_LABELS[journey.vehicleType]} ·{' '}
                {formatEmptySpace(journey)}
              </small>
            </span>
            {linkedCount > 0 && (
              <Pill
                label={formatCount(linkedCount, 'linked booking')}
                tone="primary"
              />
            )}
          </li>
        );
      })}
    </ul>
  );
}
