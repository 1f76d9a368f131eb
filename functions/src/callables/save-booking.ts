import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import type * as v from 'valibot';
import { bookingCollection, type Booking } from '../../../src/domain/booking';
import type { saveBookingInputSchema } from '../../../src/domain/controller-input';
import { noticeCollection } from '../../../src/domain/notice';
import {
  readBookingProgress,
  writeBooking,
} from '../bookings/booking.repository';
import { hasFields } from '../firestore/has-fields';
import { readRecord, writeRecord } from '../firestore/records';
import { createBookingNotice } from '../notices/notices';
import { assertActiveDriver } from './assert-active-driver';
import {
  assertAllowedEdit,
  assertLinkableJourney,
  assertValidRoute,
} from './booking-validation';

type Input = v.InferOutput<typeof saveBookingInputSchema>;

/** The fields of a booking that the controller chooses. */
type BookingDetails = Pick<Booking, Exclude<keyof Input, 'bookingId'>>;

export async function saveBooking({
  bookingId,
  ...input
}: Input): Promise<void> {
  const details: BookingDetails = {
    ...input,
    stops: input.stops.map((stop, index) => ({ ...stop, seq: index + 1 })),
  };
  assertValidRoute(details.stops);
  await getFirestore().runTransaction(async transaction => {
    const stored = await readRecord(transaction, bookingCollection, bookingId);
    if (stored === null) {
      await offerBooking(transaction, bookingId, details);
    } else if (!hasFields(stored, details)) {
      await editBooking(transaction, stored, details);
    }
  });
}

async function offerBooking(
  transaction: Transaction,
  bookingId: string,
  details: BookingDetails,
): Promise<void> {
  const now = new Date();
  const booking: Booking = {
    ...details,
    id: bookingId,
    offerResponse: null,
    respondedAt: null,
    cancelledAt: null,
    status: 'offered',
    milestones: [],
    refusedStopIds: [],
    createdAt: now,
    updatedAt: now,
  };
  await assertActiveDriver(transaction, booking.driverId);
  await assertLinkableJourney(transaction, booking);
  writeBooking(transaction, booking);
  const notice = createBookingNotice('booking_offered', booking);
  writeRecord(transaction, noticeCollection, notice);
}

async function editBooking(
  transaction: Transaction,
  stored: Booking,
  details: BookingDetails,
): Promise<void> {
  // An appended stop reopens a completed booking, so the progress is derived again.
  const progress = await readBookingProgress(transaction, {
    ...stored,
    ...details,
  });
  const edited = { ...stored, ...details, ...progress, updatedAt: new Date() };
  assertAllowedEdit(stored, edited);
  await assertActiveDriver(transaction, edited.driverId);
  if (edited.journeyId !== stored.journeyId) {
    await assertLinkableJourney(transaction, edited);
  }
  writeBooking(transaction, edited);
  // ETAs change with the traffic, too often to interrupt the driver.
  if (!hasFields(clearEtas(stored), clearEtas(details))) {
    const notice = createBookingNotice('booking_changed', edited);
    writeRecord(transaction, noticeCollection, notice);
  }
}

function clearEtas(details: BookingDetails): BookingDetails {
  return {
    ...details,
    stops: details.stops.map(stop => ({ ...stop, etaAt: null })),
  };
}
