import * as v from 'valibot';
import type { Collection } from './collection';
import { MINUTE_MS } from './duration';
import { countSchema, idSchema } from './fields';
import { positionSchema } from './location-fix';

export const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

const driverLocationSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  ...positionSchema.entries,
  revision: countSchema,
  /** Server time; absent until the server's copy has been read. */
  receivedAt: v.optional(v.date()),
});

/** A driver's newest position. The document id is the driver id. */
export type DriverLocation = v.InferOutput<typeof driverLocationSchema>;

export const driverLocationCollection: Collection<DriverLocation> = {
  path: 'driverLocations',
  schema: driverLocationSchema,
};

/** Returns whether the availability map shows the driver at `now`. */
export function isDriverOnMap(
  driver: { trackingOn: boolean },
  location: DriverLocation | null,
  now: Date,
): boolean {
  if (!driver.trackingOn || location === null) {
    return false;
  }
  // A fix is no newer than its arrival, so a phone clock that runs ahead cannot keep it fresh.
  const { capturedAt, receivedAt = capturedAt } = location;
  const fixTimeMs = Math.min(capturedAt.getTime(), receivedAt.getTime());
  return now.getTime() - fixTimeMs <= MAX_FIX_AGE_MS;
}
