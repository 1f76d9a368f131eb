import * as v from 'valibot';
import type { Collection } from './collection';
import { DAY_MS, MINUTE_MS } from './duration';
import { idSchema, latitudeSchema, longitudeSchema } from './fields';

export const FIX_INTERVAL_MS = 2 * MINUTE_MS;

/** The server deletes a fix this long after `capturedAt`. */
export const FIX_RETENTION_MS = 30 * DAY_MS;

export const positionSchema = v.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: v.pipe(v.number(), v.minValue(0)),
  capturedAt: v.date(),
});

export type Position = v.InferOutput<typeof positionSchema>;

const locationFixSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  ...positionSchema.entries,
});

type LocationFix = v.InferOutput<typeof locationFixSchema>;

export const locationFixCollection: Collection<LocationFix> = {
  path: 'locationFixes',
  schema: locationFixSchema,
};
