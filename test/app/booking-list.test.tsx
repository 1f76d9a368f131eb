import { screen } from '@testing-library/react-native';
import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import { bookingCollection } from '../../src/domain/booking';
import { buildBooking, getTimeAtMinute } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function openListWithOffer() {
  const driver = await server.registerDriver();
  const booking = await server.offerBooking(driver);
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openTab('Bookings');
  await screen.findByText('New offer');
  return { phone, booking };
}

function waitForServerStatus({ id }, status) {
  return waitUntil(async () =>
    expect(await server.database.getDocument(`bookings/${id}`)).toMatchObject({
      status,
    }),
  );
}

it('reads "No bookings assigned" without bookings', async () => {
  await createTestPhone().signIn(await server.registerDriver());

  await openTab('Bookings');

  expect(await screen.findByText('No bookings assigned')).toBeVisible();
});

it('counts an offer on the Bookings tab', async () => {
  await openListWithOffer();

  expect(screen.getByLabelText('Bookings, 1 new')).toBeVisible();
});

it('makes an accepted offer the next stop on Home', async () => {
  const { booking } = await openListWithOffer();

  await pressButton('Accept MP-48213');
  await waitForServerStatus(booking, 'accepted');
  await openTab('Home');

  expect(await screen.findByText('Next stop · Pickup')).toBeVisible();
});

it('lists a declined offer under Completed', async () => {
  const { booking } = await openListWithOffer();

  await pressButton('Decline MP-48213');
  await pressButton('Decline booking');
  await waitForServerStatus(booking, 'cancelled');
  await openTab('Completed');

  expect(await screen.findByText('Declined')).toBeVisible();
});

it('keeps an offer whose decline is not confirmed', async () => {
  const { booking } = await openListWithOffer();

  await pressButton('Decline MP-48213');
  await pressButton('Keep offer');
  await pressButton('Accept MP-48213');

  await waitForServerStatus(booking, 'accepted');
});

it('lists an offline acceptance under Offline-pending until it is sent', async () => {
  const { phone } = await openListWithOffer();
  phone.network.setMode('offline');

  await pressButton('Accept MP-48213');
  await openTab('Offline-pending, 1');

  expect(await screen.findByText('Acceptance not sent')).toBeVisible();
  expect(screen.getByLabelText('1 update not sent')).toBeVisible();
  phone.network.setMode('online');
  expect(await screen.findByText('No bookings waiting')).toBeVisible();
});

it('tells the driver that an offer accepted offline was withdrawn', async () => {
  const { phone, booking } = await openListWithOffer();
  phone.network.setMode('offline');
  await pressButton('Accept MP-48213');
  await server.controller.cancelBooking({ bookingId: booking.id });

  phone.network.setMode('online');
  await openTab('Home');

  expect(await screen.findByText('MP-48213 was cancelled')).toBeVisible();
});

it.each(['offline', 'stalled'])(
  'shows the stored bookings after a cold start while %s',
  async mode => {
    const { phone } = await openListWithOffer();
    phone.network.setMode(mode);

    await phone.restartApp();
    await phone.services.auth.getUserId();
    await openTab('Bookings');

    expect(screen.getByText('MP-48213')).toBeVisible();
  },
);

it('loads completed bookings 20 at a time', async () => {
  const driver = await server.registerDriver();
  await server.database.commitWrites(
    Array.from({ length: 21 }, (_, index) =>
      createRecordWrite(
        bookingCollection,
        buildBooking({
          id: createId(),
          driverId: driver.driverId,
          status: 'cancelled',
          cancelledAt: getTimeAtMinute(index),
          updatedAt: getTimeAtMinute(index),
        }),
      ),
    ),
  );
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openTab('Bookings');
  await openTab('Completed');
  await screen.findByText('Show earlier bookings');
  expect(phone.session.records.getRecords(bookingCollection)).toHaveLength(20);

  await pressButton('Show earlier bookings');

  await waitUntil(() =>
    expect(screen.queryByText('Show earlier bookings')).not.toBeOnTheScreen(),
  );
  expect(phone.session.records.getRecords(bookingCollection)).toHaveLength(21);
});
