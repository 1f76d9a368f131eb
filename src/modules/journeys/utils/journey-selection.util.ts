import type { LocalRecord } from '../../../core/sync/local-records';
import {
  getBookingStatus,
  isCommittedStatus,
  type Booking,
} from '../../../domain/booking';
import type { Journey } from '../../../domain/journey';
import { getEarliestDeparture } from '../../../domain/journey-form';
import type { Place } from '../../../domain/place';
import { getJourneyDetails } from './journey-details.util';

const MAX_RECENT_PLACE_COUNT = 6;

export type LocalJourney = LocalRecord<Journey>;

/** A journey whose deletion the server refused still exists. */
function isJourneyDeleted(journey: LocalJourney): boolean {
  return journey.deleted && journey.syncState !== 'failed';
}

/** Returns the journeys to list, soonest first. An unsent one stays listed after its departure. */
export function selectUpcomingJourneys(
  journeys: readonly LocalJourney[],
  now: Date,
): LocalJourney[] {
  return journeys
    .filter(
      journey =>
        !isJourneyDeleted(journey) &&
        (!isJourneyPast(journey, now) || journey.syncState !== 'synced'),
    )
    .sort(
      (first, second) => first.departAt.getTime() - second.departAt.getTime(),
    );
}

export function findNextJourney(
  journeys: readonly LocalJourney[],
  now: Date,
): LocalJourney | null {
  return (
    selectUpcomingJourneys(journeys, now).find(
      journey => !isJourneyPast(journey, now),
    ) ?? null
  );
}

/** Returns the most recently registered journey. */
export function findLastJourney(
  journeys: readonly LocalJourney[],
): LocalJourney | null {
  return selectNewestFirst(journeys).at(0) ?? null;
}

export function selectRecentPlaces(journeys: readonly LocalJourney[]): Place[] {
  const places = selectNewestFirst(journeys)
    .map(getJourneyDetails)
    .flatMap(({ origin, destination }) => [destination, origin])
    .filter(place => place.text !== '');
  const placeByText = new Map(places.map(place => [place.text, place]));
  return [...placeByText.values()].slice(0, MAX_RECENT_PLACE_COUNT);
}

/** Returns the synced journeys that are neither listed nor needed for defaults. */
export function selectObsoleteJourneys(
  journeys: readonly LocalJourney[],
  now: Date,
): LocalJourney[] {
  const lastJourney = findLastJourney(journeys);
  return journeys.filter(
    journey =>
      journey.syncState === 'synced' &&
      journey !== lastJourney &&
      (journey.deleted || isJourneyPast(journey, now)),
  );
}

/**
 * Returns the references of the accepted bookings that protect `journey` from deletion, or null
 * if none does. The array omits a linked booking that is not on the phone, so it may be empty.
 * Queued milestones are ignored: the server keeps the link until it has received them.
 */
export function getLinkedReferences(
  journey: Journey,
  bookings: readonly Booking[],
): string[] | null {
  const linkedIds = journey.linkedBookingIds ?? [];
  const references = bookings
    .filter(
      booking =>
        linkedIds.includes(booking.id) ||
        (booking.journeyId === journey.id &&
          isCommittedStatus(getBookingStatus(booking, booking.milestones))),
    )
    .map(booking => booking.reference)
    .sort();
  return references.length > 0 || linkedIds.length > 0 ? references : null;
}

function isJourneyPast(journey: Journey, now: Date): boolean {
  return journey.departAt < getEarliestDeparture(now);
}

function selectNewestFirst(journeys: readonly LocalJourney[]): LocalJourney[] {
  return journeys
    .filter(journey => !isJourneyDeleted(journey))
    .sort(
      (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
    );
}
