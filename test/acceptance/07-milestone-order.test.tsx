import { screen } from '@testing-library/react-native';
import { launchIntoBooking, recordMilestone } from '../support/booking-steps';
import { pressButton } from '../support/interactions';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

it('does not offer On Site (delivery) before the pickup', async () => {
  await launchIntoBooking(server);

  await pressButton('Northgate Motors');

  expect(await screen.findByLabelText('Call Sam Rowe')).toBeVisible();
  expect(screen.getByLabelText('On Site (pickup)')).toBeVisible();
  expect(screen.queryByText('On Site (delivery)')).toBeNull();
  expect(screen.queryByText('Deliver here next')).toBeNull();
});

it('creates a stamped event for each pickup milestone, in order', async () => {
  const { booking } = await launchIntoBooking(server);
  const startTimeMs = Date.now();

  await recordMilestone('On Site (pickup)');
  await recordMilestone('Loaded');

  const endTimeMs = Date.now();
  const events = await waitUntil(async () => {
    const records = await server.findRecords('milestoneEvents', {
      bookingId: booking.id,
    });
    expect(records).toHaveLength(2);
    return records.sort(
      (first, second) => first.occurredAt - second.occurredAt,
    );
  });
  expect(events).toMatchObject([
    { type: 'on_site_pickup', stopId: 'pickup-1' },
    { type: 'loaded', stopId: 'pickup-1' },
  ]);
  expect(events[0].occurredAt.getTime()).toBeGreaterThanOrEqual(startTimeMs);
  expect(events[1].occurredAt.getTime()).toBeLessThanOrEqual(endTimeMs);
  expect(screen.getByLabelText('On Site (delivery)')).toBeVisible();
});
