import { BASE_TIME, buildBooking } from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { bookingCollection } from '../../../domain/booking';
import { respondToOffer } from './booking.repository';

async function openOfflineSession(booking = buildBooking()) {
  const fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [booking]);
  fixture.network.setMode('offline');
  return fixture.session;
}

it('queues one acceptance for a repeated call', async () => {
  const session = await openOfflineSession();

  await Promise.all([
    respondToOffer(session, 'booking-1', 'accepted'),
    respondToOffer(session, 'booking-1', 'accepted'),
  ]);

  expect(session.queue.getEntries()).toMatchObject([
    { title: 'Booking accepted', detail: 'MP-48213' },
  ]);
});

it('refuses to decline an accepted booking', async () => {
  const session = await openOfflineSession();
  await respondToOffer(session, 'booking-1', 'accepted');

  await expect(
    respondToOffer(session, 'booking-1', 'declined'),
  ).rejects.toThrow('no longer open');
});

it('refuses to accept a withdrawn offer', async () => {
  const session = await openOfflineSession(
    buildBooking({ status: 'cancelled', cancelledAt: BASE_TIME }),
  );

  await expect(
    respondToOffer(session, 'booking-1', 'accepted'),
  ).rejects.toThrow('no longer open');
});
