import {
  BASE_TIME,
  buildAcceptedBooking,
  buildBooking,
  buildMilestoneEvent,
} from '../../test/support/builders';
import { getBookingStatus, isActiveStatus, isCommittedStatus } from './booking';

const STATUSES = [
  'offered',
  'accepted',
  'in_progress',
  'completed',
  'cancelled',
];
const MILESTONES = [
  buildMilestoneEvent({ stopId: 'pickup-1', type: 'on_site_pickup' }),
  buildMilestoneEvent({ stopId: 'pickup-1', type: 'loaded' }),
  buildMilestoneEvent({ stopId: 'delivery-1', type: 'on_site_delivery' }),
  buildMilestoneEvent({ stopId: 'delivery-1', type: 'pod' }),
];

describe('getBookingStatus', () => {
  it('is offered until the driver responds', () => {
    expect(getBookingStatus(buildBooking(), [])).toBe('offered');
  });

  it('is cancelled once the driver declines', () => {
    expect(
      getBookingStatus(buildBooking({ offerResponse: 'declined' }), []),
    ).toBe('cancelled');
  });

  it.each([
    ['accepted', 0],
    ['in_progress', 1],
    ['in_progress', 3],
    ['completed', 4],
  ])('is %s after %d of 4 milestones', (status, milestoneCount) => {
    expect(
      getBookingStatus(
        buildAcceptedBooking(),
        MILESTONES.slice(0, milestoneCount),
      ),
    ).toBe(status);
  });

  it('stays in progress while an earlier stop lacks its final milestone', () => {
    expect(getBookingStatus(buildAcceptedBooking(), MILESTONES.slice(2))).toBe(
      'in_progress',
    );
  });

  it('stays cancelled whatever the milestones', () => {
    expect(
      getBookingStatus(
        buildAcceptedBooking({ cancelledAt: BASE_TIME }),
        MILESTONES,
      ),
    ).toBe('cancelled');
  });
});

it('treats a booking as active until it is completed or cancelled', () => {
  expect(STATUSES.filter(isActiveStatus)).toEqual([
    'offered',
    'accepted',
    'in_progress',
  ]);
});

it('treats an active booking as committed once it is accepted', () => {
  expect(STATUSES.filter(isCommittedStatus)).toEqual([
    'accepted',
    'in_progress',
  ]);
});
