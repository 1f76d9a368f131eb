import type { Place } from '../../../domain/place';
import { createPlace } from './gazetteer-row';
import { searchPostcodes } from './search-postcodes';
import { searchTowns } from './search-towns';

const MAX_RESULT_COUNT = 10;

/** Returns the postcode districts or towns that match `query`, best first. */
export function searchPlaces(query: string): Place[] {
  const districts = searchPostcodes(query, MAX_RESULT_COUNT);
  const entries =
    districts.length > 0 ? districts : searchTowns(query, MAX_RESULT_COUNT);
  return entries.map(createPlace);
}
