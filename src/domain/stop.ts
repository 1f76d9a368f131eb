import * as v from 'valibot';
import {
  countSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
} from './fields';

export const stopSchema = v.object({
  id: idSchema,
  /** The 1-based index in the booking. */
  seq: countSchema,
  kind: v.picklist(['pickup', 'delivery']),
  contactName: createTextSchema(1, MAX_NAME_LENGTH),
  contactPhone: createTextSchema(0, 40),
  companyName: v.nullish(createTextSchema(1, MAX_NAME_LENGTH), null),
  address: createTextSchema(1, 300),
  /** The town and postcode district, for example "Derby DE21". */
  locality: v.nullish(createTextSchema(1, MAX_NAME_LENGTH), null),
  lat: latitudeSchema,
  lng: longitudeSchema,
  dueAt: v.nullish(v.date(), null),
  etaAt: v.nullish(v.date(), null),
});

export type Stop = v.InferOutput<typeof stopSchema>;

export function getStopName(stop: Stop): string {
  return stop.companyName ?? stop.contactName;
}
