import { useMemo, type ReactElement } from 'react';
import {
  AVAILABILITIES,
  getEffectiveAvailability,
} from '../../../src/domain/availability';
import type { Driver } from '../../../src/domain/driver';
import {
  driverLocationCollection,
  isDriverOnMap,
} from '../../../src/domain/driver-location';
import { AVAILABILITY_LABELS } from '../../../src/modules/tracking/availability.constant';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { TONES } from '../../../src/shared/theme/colors';
import { formatTime } from '../../../src/shared/utils/date-format.util';
import { AVAILABILITY_TONES } from '../availability.constant';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import {
  createLandPathData,
  createProjection,
  MAP_SIZE,
} from '../map-geometry';
import { Pill } from './pill.component';

export function AvailabilityMap({
  drivers,
}: {
  drivers: Driver[];
}): ReactElement {
  const now = useNow();
  const locations = useLiveRecords(driverLocationCollection);
  const project = useMemo(() => createProjection(locations), [locations]);
  const landPathData = useMemo(() => createLandPathData(project), [project]);

  function renderMarker(driver: Driver): ReactElement | null {
    const location = locations.find(({ id }) => id === driver.id);
    if (!location || !isDriverOnMap(driver, location, now)) {
      return null;
    }
    const availability = getEffectiveAvailability(driver, now);
    const { foreground } = TONES[AVAILABILITY_TONES[availability]];
    const { x, y } = project(location);
    return (
      <a key={driver.id} href={`#${driver.id}`}>
        <title>{`${driver.name}, ${AVAILABILITY_LABELS[availability]}, last fix ${formatTime(location.capturedAt)}`}</title>
        <circle cx={x} cy={y} r={7} fill={`var(--${foreground})`} />
        <text x={x} y={y - 12}>
          {driver.name.split(' ')[0]}
        </text>
      </a>
    );
  }

  return (
    <section className="card stack map" aria-label="Availability map">
      <header className="row">
        <h2 className="grow">Availability map</h2>
        <small>GeoNames, CC BY 4.0</small>
      </header>
      <svg viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}>
        <path d={landPathData} />
        {drivers.map(renderMarker)}
      </svg>
      <footer className="row">
        {AVAILABILITIES.map(availability => (
          <Pill
            key={availability}
            label={`● ${AVAILABILITY_LABELS[availability]}`}
            tone={AVAILABILITY_TONES[availability]}
          />
        ))}
      </footer>
    </section>
  );
}
