import * as v from 'valibot';
import type { Collection } from './collection';
import {
  countSchema,
  createTextSchema,
  idSchema,
  MAX_PLACE_LENGTH,
  weightKgSchema,
} from './fields';

export const loadAlertSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  fromText: createTextSchema(1, MAX_PLACE_LENGTH),
  toText: createTextSchema(1, MAX_PLACE_LENGTH),
  collectAt: v.date(),
  weightKg: weightKgSchema,
  status: v.picklist(['new', 'saved', 'deleted']),
  revision: countSchema,
  receivedAt: v.date(),
});

export type LoadAlert = v.InferOutput<typeof loadAlertSchema>;

export const loadAlertCollection: Collection<LoadAlert> = {
  path: 'loadAlerts',
  schema: loadAlertSchema,
};
