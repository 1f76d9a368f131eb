import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useReducer } from 'react';
import type { SyncState } from '../../../core/sync/local-records';
import {
  getEffectiveAvailability,
  type Availability,
} from '../../../domain/availability';
import { MINUTE_MS } from '../../../domain/duration';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useDriver } from '../../../shared/hooks/use-records.hook';
import {
  useIsOnline,
  useUnsentSelection,
} from '../../../shared/hooks/use-sync.hook';
import { formatMoment } from '../../../shared/utils/date-format.util';
import { AVAILABILITY_ENTRY_ID } from '../repositories/availability.repository';

interface CurrentAvailability {
  availability: Availability;
  expiryText: string;
  syncState: SyncState;
}

/** Returns the availability by the phone's clock, so that a lapse shows on time without signal. */
export function useAvailability(): CurrentAvailability {
  const driver = useDriver();
  const now = useNow();
  const isOnline = useIsOnline();
  const syncState = useUnsentSelection<SyncState>(
    entries =>
      entries.find(({ id }) => id === AVAILABILITY_ENTRY_ID)?.state ?? 'synced',
  );
  useRenderAt(driver.availabilityUntil, now);

  return {
    availability: getEffectiveAvailability(driver, now),
    expiryText: formatExpiry(driver.availabilityUntil, now),
    // With signal a choice is pending only briefly, and its badge would flicker.
    syncState: isOnline && syncState === 'pending' ? 'synced' : syncState,
  };
}

/** Renders again at `deadline` when it falls between two of the ticks of `useNow`. */
function useRenderAt(deadline: Date | null, now: Date): void {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const delayMs = deadline === null ? 0 : deadline.getTime() - now.getTime();
  useEffect(() => {
    if (delayMs <= 0 || delayMs > MINUTE_MS) {
      return undefined;
    }
    const timer = setTimeout(requestRender, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}

function formatExpiry(availabilityUntil: Date | null, now: Date): string {
  if (availabilityUntil === null) {
    return 'Go available to get work';
  }
  const moment = formatMoment(availabilityUntil, now);
  if (availabilityUntil <= now) {
    return `Ended at ${moment}`;
  }
  return isSameDay(availabilityUntil, now)
    ? `Until ${moment} today`
    : `Until ${moment}`;
}
