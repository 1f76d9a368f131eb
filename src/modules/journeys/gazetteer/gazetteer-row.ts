import type { Coordinates } from '../../../domain/coordinates';
import type { Place } from '../../../domain/place';

export const COLUMN_SEPARATOR = '|';

export interface GazetteerEntry {
  name: string;
  /** A county, a country or both: enough to tell entries of one name apart. */
  area: string;
  coordinates: Coordinates;
  aliases: string[];
}

/** Parses `latitude|longitude|name|area`, followed by any number of `|alias`. */
export function parseGazetteerRow(row: string): GazetteerEntry {
  const [lat, lng, name, area, ...aliases] = row.split(COLUMN_SEPARATOR);
  return {
    name,
    area,
    coordinates: { lat: Number(lat), lng: Number(lng) },
    aliases,
  };
}

export function createPlace({
  name,
  area,
  coordinates,
}: GazetteerEntry): Place {
  return { text: `${name}, ${area}`, coordinates };
}
