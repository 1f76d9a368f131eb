import { getDistanceKm } from '../../../domain/coordinates';
import type { Journey } from '../../../domain/journey';
import type {
  JourneyDetails,
  JourneyFormValues,
} from '../../../domain/journey-form';
import { EMPTY_PLACE, isSamePlace, type Place } from '../../../domain/place';
import type { VehicleType } from '../../../domain/vehicle';

/** A driver within this distance of a destination's centre has arrived there. */
const ARRIVAL_RADIUS_KM = 15;

export function isJourneyComplete(journey: Journey): boolean {
  return journey.originText !== '' && journey.destText !== '';
}

export function getJourneyDetails(journey: Journey): JourneyDetails {
  return {
    origin: readPlace(journey.originText, journey.originLat, journey.originLng),
    destination: readPlace(journey.destText, journey.destLat, journey.destLng),
    departAt: journey.departAt,
    vehicleType: journey.vehicleType,
    capacityKg: journey.capacityKg,
    capacityPallets: journey.capacityPallets,
  };
}

export function getJourneyFormValues(journey: Journey): JourneyFormValues {
  return {
    ...getJourneyDetails(journey),
    capacityKg: String(journey.capacityKg),
    capacityPallets: String(journey.capacityPallets),
  };
}

interface DefaultSources {
  origin: Place;
  lastJourney: Journey | null;
  driverVehicleType: VehicleType;
  now: Date;
}

/** Returns the details of a one-tap journey. */
export function getDefaultDetails({
  origin,
  lastJourney,
  driverVehicleType,
  now,
}: DefaultSources): JourneyDetails {
  if (lastJourney === null) {
    return {
      origin,
      destination: EMPTY_PLACE,
      departAt: now,
      vehicleType: driverVehicleType,
      capacityKg: 0,
      capacityPallets: 0,
    };
  }
  const lastDetails = getJourneyDetails(lastJourney);
  const destination = hasArrived(origin, lastDetails)
    ? lastDetails.origin
    : lastDetails.destination;
  return {
    ...lastDetails,
    origin,
    destination: isSamePlace(origin, destination) ? EMPTY_PLACE : destination,
    departAt: now,
  };
}

function hasArrived(
  currentPlace: Place,
  { origin, destination }: JourneyDetails,
): boolean {
  // A short journey starts inside the radius, so the destination must also be the nearer end.
  return (
    isSamePlace(currentPlace, destination) ||
    getPlaceDistanceKm(currentPlace, destination) <
      Math.min(ARRIVAL_RADIUS_KM, getPlaceDistanceKm(currentPlace, origin))
  );
}

function getPlaceDistanceKm(first: Place, second: Place): number {
  return first.coordinates && second.coordinates
    ? getDistanceKm(first.coordinates, second.coordinates)
    : Infinity;
}

function readPlace(
  text: string,
  lat: number | null,
  lng: number | null,
): Place {
  return {
    text,
    coordinates: lat === null || lng === null ? null : { lat, lng },
  };
}
