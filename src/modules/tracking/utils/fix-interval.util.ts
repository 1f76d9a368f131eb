import { SECOND_MS } from '../../../domain/duration';
import { FIX_INTERVAL_MS } from '../../../domain/location-fix';

const MAX_TOLERANCE_MS = 10 * SECOND_MS;

interface FixTimes {
  capturedAt: Date;
  lastFixAt: Date;
  /** The `capturedAt` of the previous position, whether or not it was stored. */
  previousPositionAt: Date;
  now: Date;
}

/** Returns whether the position captured at `capturedAt` is stored as the next fix. */
export function isFixDue({
  capturedAt,
  lastFixAt,
  previousPositionAt,
  now,
}: FixTimes): boolean {
  const elapsedMs = capturedAt.getTime() - lastFixAt.getTime();
  if (elapsedMs < 0) {
    // The position is stale, unless the clock has been set back.
    return lastFixAt > now;
  }
  // An early position counts if it is nearer to the due time than the next one is likely to be.
  // Otherwise a position at 119 s would double the gap.
  const positionIntervalMs = Math.abs(
    capturedAt.getTime() - previousPositionAt.getTime(),
  );
  const toleranceMs = Math.min(positionIntervalMs / 2, MAX_TOLERANCE_MS);
  return elapsedMs >= FIX_INTERVAL_MS - toleranceMs;
}
