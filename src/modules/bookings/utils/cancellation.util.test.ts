import {
  BASE_TIME,
  buildMilestoneEvent,
  getTimeAtMinute,
} from '../../../../test/support/builders';
import { buildLocalBooking } from '../../../../test/support/booking-fixtures';
import { needsCancellationNotice } from './cancellation.util';

const CANCELLATION = { status: 'cancelled', cancelledAt: BASE_TIME };
const TWO_DAYS_LATER = getTimeAtMinute(48 * 60);

it('announces the cancellation of an accepted booking', () => {
  const booking = buildLocalBooking(0, CANCELLATION);

  expect(needsCancellationNotice(booking, BASE_TIME)).toBe(true);
});

it('stops announcing a cancellation after a day', () => {
  const booking = buildLocalBooking(0, CANCELLATION);

  expect(needsCancellationNotice(booking, TWO_DAYS_LATER)).toBe(false);
});

it('announces discarded work however late', () => {
  const events = [buildMilestoneEvent({ syncState: 'discarded' })];
  const booking = buildLocalBooking(0, CANCELLATION, { events });

  expect(needsCancellationNotice(booking, TWO_DAYS_LATER)).toBe(true);
});

it('does not announce a withdrawn offer', () => {
  const booking = buildLocalBooking(0, {
    ...CANCELLATION,
    offerResponse: null,
  });

  expect(needsCancellationNotice(booking, BASE_TIME)).toBe(false);
});
