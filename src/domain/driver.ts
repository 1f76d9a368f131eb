import * as v from 'valibot';
import { AVAILABILITIES } from './availability';
import type { Collection } from './collection';
import { countSchema, idSchema } from './fields';
import { vehicleTypeSchema } from './vehicle';

export const NAVIGATION_APPS = ['system', 'google', 'waze', 'apple'] as const;

export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export const NAVIGATION_APP_LABELS: Record<NavigationApp, string> = {
  system: 'Phone default',
  google: 'Google Maps',
  waze: 'Waze',
  apple: 'Apple Maps',
};

const driverSchema = v.object({
  id: idSchema,
  authId: idSchema,
  name: v.string(),
  companyName: v.string(),
  country: v.string(),
  vehicleType: vehicleTypeSchema,
  approved: v.boolean(),
  availability: v.picklist(AVAILABILITIES),
  availabilityUntil: v.nullable(v.date()),
  availabilityRevision: countSchema,
  trackingOn: v.boolean(),
  trackingRevision: countSchema,
  preferredNavApp: v.picklist(NAVIGATION_APPS),
  navAppRevision: countSchema,
  deletionRequestedAt: v.nullable(v.date()),
});

export type Driver = v.InferOutput<typeof driverSchema>;

export const driverCollection: Collection<Driver> = {
  path: 'drivers',
  schema: driverSchema,
};

export type AccountProblem =
  'not-registered' | 'not-approved' | 'deletion-requested';

/** Returns why the account of a driver document cannot use the app, or null if it can. */
export function getAccountProblem(
  driverFields: { approved?: unknown; deletionRequestedAt?: unknown } | null,
): AccountProblem | null {
  if (driverFields === null) {
    return 'not-registered';
  }
  if (driverFields.deletionRequestedAt) {
    return 'deletion-requested';
  }
  return driverFields.approved === true ? null : 'not-approved';
}
