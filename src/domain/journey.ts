import * as v from 'valibot';
import type { Collection } from './collection';
import { HOUR_MS } from './duration';
import {
  countSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_LENGTH,
  weightKgSchema,
} from './fields';
import { vehicleTypeSchema } from './vehicle';

export const MAX_PALLET_COUNT = 66;

/** How far `departAt` may precede the time at which the journey is saved. */
export const MAX_DEPARTURE_AGE_MS = HOUR_MS;

// A place is empty text until it is chosen, and has null coordinates unless the gazetteer lists it.
const journeySchema = v.object({
  id: idSchema,
  driverId: idSchema,
  originText: createTextSchema(0, MAX_PLACE_LENGTH),
  originLat: v.nullable(latitudeSchema),
  originLng: v.nullable(longitudeSchema),
  destText: createTextSchema(0, MAX_PLACE_LENGTH),
  destLat: v.nullable(latitudeSchema),
  destLng: v.nullable(longitudeSchema),
  departAt: v.date(),
  vehicleType: vehicleTypeSchema,
  capacityKg: weightKgSchema,
  capacityPallets: v.pipe(countSchema, v.maxValue(MAX_PALLET_COUNT)),
  createdAt: v.date(),
  updatedAt: v.date(),
  deleted: v.boolean(),
  revision: countSchema,
  /** The accepted or in-progress bookings. Absent until the server, its only writer, links one. */
  linkedBookingIds: v.optional(v.array(idSchema)),
});

export type Journey = v.InferOutput<typeof journeySchema>;

export const journeyCollection: Collection<Journey> = {
  path: 'journeys',
  schema: journeySchema,
};
