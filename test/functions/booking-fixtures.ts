import { randomUUID } from 'node:crypto';
import { bookingCollection, type Booking } from '../../src/domain/booking';
import { journeyCollection, type Journey } from '../../src/domain/journey';
import {
  milestoneEventCollection,
  STOP_MILESTONES,
} from '../../src/domain/milestone';
import {
  buildAcceptedBooking,
  buildJourney,
  buildMilestoneEvent,
} from '../support/builders';
import { storeRecords } from './admin-project';

/** Stores an accepted booking under a unique id, and returns it. */
export async function storeNewBooking(overrides: Partial<Booking> = {}) {
  const booking = buildAcceptedBooking({ id: randomUUID(), ...overrides });
  await storeRecords(bookingCollection, booking);
  return booking;
}

/** Stores a journey under a unique id, and returns the id. */
export async function storeNewJourney(overrides: Partial<Journey> = {}) {
  const id = randomUUID();
  await storeRecords(journeyCollection, buildJourney({ id, ...overrides }));
  return id;
}

/** Stores an event for both milestones of every stop. */
export function storeAllMilestones({
  id: bookingId,
  driverId,
  stops,
}: Booking) {
  const events = stops.flatMap(stop =>
    Object.values(STOP_MILESTONES[stop.kind]).map(type =>
      buildMilestoneEvent({
        id: randomUUID(),
        driverId,
        bookingId,
        stopId: stop.id,
        type,
      }),
    ),
  );
  return storeRecords(milestoneEventCollection, ...events);
}
