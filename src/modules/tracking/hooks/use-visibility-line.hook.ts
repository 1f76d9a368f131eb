import { driverLocationCollection } from '../../../domain/driver-location';
import { useListener } from '../../../shared/hooks/use-listener.hook';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useDriver, useRecord } from '../../../shared/hooks/use-records.hook';
import {
  useIsOnline,
  useUnsentSelection,
} from '../../../shared/hooks/use-sync.hook';
import { getDriverLocationQuery } from '../repositories/location.repository';
import { TRACKING_ENTRY_ID } from '../repositories/tracking.repository';
import type { TrackerState } from '../tracker';
import {
  getVisibilityLine,
  type VisibilityLine,
} from '../utils/map-visibility.util';

export function useVisibilityLine({
  isOn,
  problem,
}: TrackerState): VisibilityLine {
  const { id: driverId, trackingOn } = useDriver();
  // The server's copy has `receivedAt`, which reveals a wrong clock.
  useListener(getDriverLocationQuery(driverId));
  return getVisibilityLine({
    isOn,
    problem,
    trackingOn,
    isSwitchUnsent: useUnsentSelection(entries =>
      entries.some(({ id }) => id === TRACKING_ENTRY_ID),
    ),
    isOnline: useIsOnline(),
    lastFix: useRecord(driverLocationCollection, driverId),
    now: useNow(),
  });
}
