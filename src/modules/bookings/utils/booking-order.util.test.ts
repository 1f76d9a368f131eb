import {
  buildDeliveryStop,
  buildStop,
  getTimeAtMinute,
} from '../../../../test/support/builders';
import { buildLocalBooking } from '../../../../test/support/booking-fixtures';
import { getActiveBookings, getClosedBookings } from './booking-order.util';

function buildDueBooking(id, dueMinute, offerResponse) {
  const stops = [
    buildStop({ dueAt: getTimeAtMinute(dueMinute) }),
    buildDeliveryStop(),
  ];
  return buildLocalBooking(0, { id, stops, offerResponse });
}

function getIds(bookings) {
  return bookings.map(booking => booking.id);
}

it('orders active bookings by progress', () => {
  const bookings = [
    buildLocalBooking(0, { id: 'accepted' }),
    buildLocalBooking(2, { id: 'between-stops' }),
    buildLocalBooking(3, { id: 'on-site' }),
    buildLocalBooking(4, { id: 'completed' }),
  ];

  expect(getIds(getActiveBookings(bookings))).toEqual([
    'on-site',
    'between-stops',
    'accepted',
  ]);
});

it.each([null, 'accepted'])(
  'orders by due time when the offerResponse is %s',
  offerResponse => {
    const bookings = [
      buildDueBooking('third', 90, null),
      buildDueBooking('second', 60, offerResponse),
      buildDueBooking('first', 30, null),
    ];

    expect(getIds(getActiveBookings(bookings))).toEqual([
      'first',
      'second',
      'third',
    ]);
  },
);

it('orders closed bookings newest first', () => {
  const bookings = [
    buildLocalBooking(0, { id: 'declined', offerResponse: 'declined' }),
    buildLocalBooking(4, { id: 'completed' }),
    buildLocalBooking(1, {
      id: 'cancelled',
      cancelledAt: getTimeAtMinute(60),
    }),
    buildLocalBooking(1, { id: 'active' }),
  ];

  expect(getIds(getClosedBookings(bookings))).toEqual([
    'cancelled',
    'completed',
    'declined',
  ]);
});
