import { randomUUID } from 'node:crypto';
import { bookingCollection, type Booking } from '../../src/domain/booking';
import { journeyCollection, type Journey } from '../../src/domain/journey';
import { milestoneEventCollection } from '../../src/domain/milestone';
import {
  buildAcceptedBooking,
  buildJourney,
  buildMilestoneEvent,
  listRouteMilestones,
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
  const events = listRouteMilestones(stops).map(milestone =>
    buildMilestoneEvent({
      ...milestone,
      id: randomUUID(),
      driverId,
      bookingId,
    }),
  );
  return storeRecords(milestoneEventCollection, ...events);
}
