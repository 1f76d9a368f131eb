import * as v from 'valibot';
import type { Collection } from './collection';
import { idSchema } from './fields';

const driverProfileSchema = v.object({
  id: idSchema,
  name: v.string(),
  companyName: v.string(),
  /** `name` after `normalizeSearchText`; the directory's sort key. */
  sortName: v.string(),
  /** `getSearchPrefixes` of the name and the company name. */
  searchPrefixes: v.array(v.string()),
});

/** The part of an approved driver's record that co-workers can read. */
export type DriverProfile = v.InferOutput<typeof driverProfileSchema>;

export const driverProfileCollection: Collection<DriverProfile> = {
  path: 'driverProfiles',
  schema: driverProfileSchema,
};
