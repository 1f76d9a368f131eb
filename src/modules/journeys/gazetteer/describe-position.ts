import { getDistanceKm, type Coordinates } from '../../../domain/coordinates';
import type { Place } from '../../../domain/place';
import { rows as townRows } from '../data/towns.json';
import {
  createPlace,
  parseGazetteerRow,
  type GazetteerEntry,
} from './gazetteer-row';

const MAX_TOWN_DISTANCE_KM = 30;
const KM_PER_LATITUDE_DEGREE = 111;
const MAX_LATITUDE_DELTA = MAX_TOWN_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;

/** Returns a place at exactly these coordinates, named after the nearest town or, far from any, in degrees. */
export function describePosition({ lat, lng }: Coordinates): Place {
  const coordinates = { lat, lng };
  const town = findNearestTown(coordinates);
  return town === null
    ? { text: formatCoordinates(coordinates), coordinates }
    : createPlace({ ...town, coordinates });
}

function findNearestTown(coordinates: Coordinates): GazetteerEntry | null {
  let nearestTown: GazetteerEntry | null = null;
  let nearestDistanceKm = MAX_TOWN_DISTANCE_KM;
  // A row starts with its latitude, so most rows are rejected without being split.
  const candidateRows = townRows.filter(
    row => Math.abs(parseFloat(row) - coordinates.lat) <= MAX_LATITUDE_DELTA,
  );
  for (const town of candidateRows.map(parseGazetteerRow)) {
    const distanceKm = getDistanceKm(coordinates, town.coordinates);
    if (distanceKm < nearestDistanceKm) {
      nearestTown = town;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestTown;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(3)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}
