import { BASE_TIME, buildPod } from '../../../../test/support/builders';
import {
  buildLocalBooking,
  THREE_STOPS,
} from '../../../../test/support/booking-fixtures';
import { getBookingOutcome } from './booking-outcome.util';
import { getStatusBadge } from './booking-text.util';

it.each([
  ['Delivered', 'Completed', 4, {}],
  ['Delivery refused', 'Refused', 4, { refusedStopIds: ['delivery-1'] }],
  [
    '1 of 2 deliveries refused',
    'Part refused',
    6,
    { stops: THREE_STOPS, refusedStopIds: ['delivery-1'] },
  ],
  ['Booking cancelled', 'Cancelled', 1, { cancelledAt: BASE_TIME }],
  ['Offer declined', 'Declined', 0, { offerResponse: 'declined' }],
])(
  'reads "%s" with the badge "%s"',
  (title, label, milestoneCount, overrides) => {
    const booking = buildLocalBooking(milestoneCount, overrides);

    expect(getBookingOutcome(booking, BASE_TIME).title).toBe(title);
    expect(getStatusBadge(booking).label).toBe(label);
  },
);

it('names the signer of a single delivery', () => {
  const booking = buildLocalBooking(4, {}, { pods: [buildPod()] });

  expect(getBookingOutcome(booking, BASE_TIME).detail).toMatch(
    /^Signed by Sam Rowe at /,
  );
});
