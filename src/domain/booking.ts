import * as v from 'valibot';
import type { Collection } from './collection';
import {
  countSchema,
  createTextSchema,
  idSchema,
  weightKgSchema,
} from './fields';
import { isStopCompleted, milestoneSchema, type Milestone } from './milestone';
import { stopSchema } from './stop';

export const MAX_STOP_COUNT = 50;

export const ACTIVE_BOOKING_STATUSES = [
  'offered',
  'accepted',
  'in_progress',
] as const;
export const CLOSED_BOOKING_STATUSES = ['completed', 'cancelled'] as const;

export const bookingSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  reference: createTextSchema(1, 40),
  consignmentDesc: createTextSchema(1, 500),
  pieces: v.pipe(countSchema, v.maxValue(100_000)),
  weightKg: weightKgSchema,
  specialInstructions: createTextSchema(0, 2000),
  /** In `seq` order. */
  stops: v.pipe(v.array(stopSchema), v.minLength(1)),
  journeyId: v.nullable(idSchema),
  offerResponse: v.nullable(v.picklist(['accepted', 'declined'])),
  respondedAt: v.nullable(v.date()),
  cancelledAt: v.nullable(v.date()),
  /** The server's result of `getBookingStatus`. */
  status: v.picklist([...ACTIVE_BOOKING_STATUSES, ...CLOSED_BOOKING_STATUSES]),
  /** The earliest `occurredAt` that the server holds for each stop and type. */
  milestones: v.array(milestoneSchema),
  /** The stops whose earliest pod has the outcome `refused`. */
  refusedStopIds: v.array(idSchema),
  createdAt: v.date(),
  updatedAt: v.date(),
});

export type Booking = v.InferOutput<typeof bookingSchema>;

export type BookingStatus = Booking['status'];

export const bookingCollection: Collection<Booking> = {
  path: 'bookings',
  schema: bookingSchema,
};

/** Derives the status. The server stores the result; the app recomputes it with unsent work included. */
export function getBookingStatus(
  booking: Pick<Booking, 'stops' | 'offerResponse' | 'cancelledAt'>,
  milestones: readonly Milestone[],
): BookingStatus {
  if (booking.cancelledAt !== null || booking.offerResponse === 'declined') {
    return 'cancelled';
  }
  if (booking.offerResponse === null) {
    return 'offered';
  }
  if (booking.stops.every(stop => isStopCompleted(stop, milestones))) {
    return 'completed';
  }
  return milestones.length > 0 ? 'in_progress' : 'accepted';
}

export function isActiveStatus(status: BookingStatus): boolean {
  return ACTIVE_BOOKING_STATUSES.some(activeStatus => activeStatus === status);
}

/** Returns whether the driver has accepted the booking and it is still open. */
export function isCommittedStatus(status: BookingStatus): boolean {
  return status === 'accepted' || status === 'in_progress';
}
