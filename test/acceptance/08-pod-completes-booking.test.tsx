import { screen } from '@testing-library/react-native';
import { launchIntoBooking, signForDelivery } from '../support/booking-steps';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

it('stores the pod, stamps its milestone and completes the booking', async () => {
  const {
    phone,
    booking: { id: bookingId },
  } = await launchIntoBooking(server, 3);

  await signForDelivery('Sam Rowe');

  expect(await screen.findByText('Delivered')).toBeVisible();
  await screen.findByText('Your controller has everything');
  const pods = await server.findRecords('pods', { bookingId });
  expect(pods).toMatchObject([
    { stopId: 'delivery-1', signerName: 'Sam Rowe', deliveryOutcome: 'signed' },
  ]);
  const [{ signatureKey, signedAt }] = pods;
  expect(phone.mediaStore.readUpload(signatureKey).toString()).toMatch(
    /^<svg .*<path d="M.+Q.+L/,
  );
  await waitUntil(async () => {
    const booking = await server.database.getDocument(`bookings/${bookingId}`);
    expect(booking.status).toBe('completed');
    expect(booking.milestones).toContainEqual({
      stopId: 'delivery-1',
      type: 'pod',
      occurredAt: signedAt,
    });
  });
});
