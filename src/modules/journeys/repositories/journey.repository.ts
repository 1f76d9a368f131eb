import { startOfDay } from 'date-fns/startOfDay';
import { ActionError } from '../../../core/errors';
import type {
  QueryFilter,
  RemoteQuery,
} from '../../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import type { EntryDraft } from '../../../core/sync/queue-entry';
import { createId } from '../../../core/utils/id.util';
import { bookingCollection } from '../../../domain/booking';
import { journeyCollection, type Journey } from '../../../domain/journey';
import {
  getEarliestDeparture,
  PAST_DEPARTURE_MESSAGE,
  type JourneyDetails,
} from '../../../domain/journey-form';
import type { Place } from '../../../domain/place';
import { getNextRevision } from '../../../domain/revision';
import {
  getDefaultDetails,
  getJourneyDetails,
} from '../utils/journey-details.util';
import {
  formatDeletionRefusal,
  formatRoute,
} from '../utils/journey-format.util';
import {
  findLastJourney,
  getLinkedReferences,
  selectObsoleteJourneys,
} from '../utils/journey-selection.util';

const JOURNEY_PAGE_SIZE = 20;

/** The cutoff changes once a day, so callers share one listener. */
export function getUpcomingJourneysQuery(session: DriverSession): RemoteQuery {
  return {
    collectionPath: journeyCollection.path,
    filters: [
      ...getOwnJourneyFilters(session),
      ['departAt', '>=', startOfDay(getEarliestDeparture(new Date()))],
    ],
    page: { orderBy: ['departAt'], direction: 'asc', size: JOURNEY_PAGE_SIZE },
  };
}

/** Downloads the journey that supplies the defaults. Rejects without a connection. */
export function fetchLastJourney(session: DriverSession): Promise<void> {
  return session.mirror.fetchRecords({
    collectionPath: journeyCollection.path,
    filters: getOwnJourneyFilters(session),
    page: { orderBy: ['createdAt'], direction: 'desc', size: 1 },
  });
}

export function pruneJourneys({ records }: DriverSession): Promise<void> {
  const journeys = records.getRecords(journeyCollection);
  return records.removeRecords(
    journeyCollection,
    selectObsoleteJourneys(journeys, new Date()).map(journey => journey.id),
  );
}

/** Creates a journey that leaves `origin` now, and returns its id. */
export async function registerJourney(
  session: DriverSession,
  origin: Place,
): Promise<string> {
  const id = createId();
  await session.queue.enqueue(() => {
    const now = new Date();
    const details = getDefaultDetails({
      origin,
      lastJourney: findLastJourney(
        session.records.getRecords(journeyCollection),
      ),
      driverVehicleType: session.getDriver().vehicleType,
      now,
    });
    const metadata = {
      id,
      driverId: session.driverId,
      createdAt: now,
      revision: 0,
    };
    return [createJourneyDraft(createNextVersion(metadata, details, now))];
  });
  return id;
}

export function saveJourney(
  session: DriverSession,
  journey: Journey,
  details: JourneyDetails,
): Promise<void> {
  return session.queue.enqueue(() => {
    const now = new Date();
    // The rules compare departAt with this updatedAt, which is later than the form's validation.
    if (details.departAt < getEarliestDeparture(now)) {
      throw new ActionError(PAST_DEPARTURE_MESSAGE);
    }
    const currentVersion = getCurrentVersion(session, journey);
    return [
      createJourneyDraft(createNextVersion(currentVersion, details, now)),
    ];
  });
}

/** Returns why `journey` cannot be deleted, in the driver's words, or null if it can. */
export function getDeletionRefusal(
  session: DriverSession,
  journey: Journey,
): string | null {
  const references = getLinkedReferences(
    getCurrentVersion(session, journey),
    session.records.getRecords(bookingCollection),
  );
  return references && formatDeletionRefusal(references);
}

export function deleteJourney(
  session: DriverSession,
  journey: Journey,
): Promise<void> {
  return session.queue.enqueue(() => {
    const refusal = getDeletionRefusal(session, journey);
    if (refusal !== null) {
      throw new ActionError(refusal);
    }
    const currentVersion = getCurrentVersion(session, journey);
    const nextVersion = createNextVersion(
      currentVersion,
      getJourneyDetails(currentVersion),
      new Date(),
    );
    return [createJourneyDraft({ ...nextVersion, deleted: true })];
  });
}

function getOwnJourneyFilters({ driverId }: DriverSession): QueryFilter[] {
  return [
    ['driverId', '==', driverId],
    ['deleted', '==', false],
  ];
}

/** The listener may have pruned `journey` since it was opened, if it lies beyond the first page. */
function getCurrentVersion(session: DriverSession, journey: Journey): Journey {
  return session.records.getRecord(journeyCollection, journey.id) ?? journey;
}

/** Returns every field except `linkedBookingIds`, which only the server writes. */
function createNextVersion(
  {
    id,
    driverId,
    createdAt,
    revision,
  }: Pick<Journey, 'id' | 'driverId' | 'createdAt' | 'revision'>,
  { origin, destination, ...otherDetails }: JourneyDetails,
  now: Date,
): Journey {
  return {
    ...otherDetails,
    id,
    driverId,
    originText: origin.text,
    originLat: origin.coordinates?.lat ?? null,
    originLng: origin.coordinates?.lng ?? null,
    destText: destination.text,
    destLat: destination.coordinates?.lat ?? null,
    destLng: destination.coordinates?.lng ?? null,
    createdAt,
    updatedAt: now,
    deleted: false,
    revision: getNextRevision(revision, now),
  };
}

/** A write holds the whole journey, so it replaces the journey's unsent or failed entry. */
function createJourneyDraft(journey: Journey): EntryDraft {
  return {
    id: `journey-${journey.id}`,
    kind: 'journey',
    title: journey.deleted ? 'Journey deletion' : 'Journey',
    detail: formatRoute(journey),
    writes: [createRecordWrite(journeyCollection, journey)],
  };
}
