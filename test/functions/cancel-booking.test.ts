import { randomUUID } from 'node:crypto';
import { fetchRecord } from '../../functions/src/firestore/records';
import { bookingCollection } from '../../src/domain/booking';
import { fetchNotices, storeNewDriver } from './admin-project';
import { storeAllMilestones, storeNewBooking } from './booking-fixtures';
import { matchFieldError, setUpController } from './callable-client';

const { callFunction } = setUpController();

let driverId: string;

function cancelBooking(bookingId: unknown) {
  return callFunction('cancelBooking', { bookingId });
}

beforeEach(async () => {
  driverId = await storeNewDriver();
});

it.each([
  { status: 'offered', offerResponse: null },
  { status: 'accepted', offerResponse: 'accepted' },
])('cancels an $status booking', async fields => {
  const { id } = await storeNewBooking({ driverId, ...fields });

  await cancelBooking(id);

  expect(await fetchRecord(bookingCollection, id)).toMatchObject({
    status: 'cancelled',
    cancelledAt: expect.any(Date),
  });
});

it('raises a notice', async () => {
  const { id } = await storeNewBooking({ driverId });

  await cancelBooking(id);

  expect(await fetchNotices(driverId)).toMatchObject([
    { type: 'booking_cancelled', targetId: id, title: 'Booking cancelled' },
  ]);
});

it('leaves the booking unchanged on a repeated call', async () => {
  const { id } = await storeNewBooking({ driverId });
  await cancelBooking(id);
  const cancelledBooking = await fetchRecord(bookingCollection, id);

  await cancelBooking(id);

  expect(await fetchRecord(bookingCollection, id)).toEqual(cancelledBooking);
});

it('raises no notice for a booking that the driver declined', async () => {
  const { id } = await storeNewBooking({ driverId, offerResponse: 'declined' });

  await cancelBooking(id);

  expect(await fetchNotices(driverId)).toEqual([]);
});

it('refuses a booking from the moment that its last milestone is stored', async () => {
  const booking = await storeNewBooking({ driverId });
  await storeAllMilestones(booking);

  await expect(cancelBooking(booking.id)).rejects.toMatchObject(
    matchFieldError('bookingId', 'failed-precondition'),
  );
});

it('refuses an unknown booking', async () => {
  await expect(cancelBooking(randomUUID())).rejects.toMatchObject(
    matchFieldError('bookingId', 'not-found'),
  );
});

it('refuses a bookingId that is not an id', async () => {
  await expect(cancelBooking(7)).rejects.toMatchObject(
    matchFieldError('bookingId'),
  );
});
