import type { Booking } from '../../src/domain/booking';
import { createLocalBooking } from '../../src/modules/bookings/utils/local-booking.util';
import {
  buildAcceptedBooking,
  buildDeliveryStop,
  buildStop,
  listRouteMilestones,
  getTimeAtMinute,
} from './builders';

/** `pickup-1`, `delivery-1` and `delivery-2`. */
export const THREE_STOPS = [
  buildStop(),
  buildDeliveryStop(),
  buildDeliveryStop({
    id: 'delivery-2',
    seq: 3,
    companyName: 'Wyvern Events',
    contactName: 'Jo Patel',
    address: '3 Stanier Way, Chaddesden, Derby DE21 6BF',
    locality: 'Derby DE21',
  }),
];

/** An accepted booking with its first `milestoneCount` milestones, ten minutes apart from `BASE_TIME`. */
export function buildProgressedBooking(
  milestoneCount: number,
  overrides: Partial<Booking> = {},
) {
  const booking = buildAcceptedBooking(overrides);
  const milestones = listRouteMilestones(booking.stops)
    .slice(0, milestoneCount)
    .map((milestone, index) => ({
      ...milestone,
      occurredAt: getTimeAtMinute(index * 10),
    }));
  return { ...booking, milestones };
}

export function buildLocalBooking(
  milestoneCount: number,
  overrides = {},
  records = {},
) {
  return createLocalBooking(
    {
      syncState: 'synced',
      queueEntry: null,
      ...buildProgressedBooking(milestoneCount, overrides),
    },
    { events: [], ...records },
  );
}
