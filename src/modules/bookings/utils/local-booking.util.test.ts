import {
  buildMilestoneEvent,
  buildPod,
  getTimeAtMinute,
} from '../../../../test/support/builders';
import {
  buildLocalBooking,
  THREE_STOPS,
} from '../../../../test/support/booking-fixtures';

it.each([
  ['pending', 'in_progress'],
  ['failed', 'in_progress'],
  ['discarded', 'accepted'],
])('derives the status from a %s event as %s', (syncState, expectedStatus) => {
  const events = [buildMilestoneEvent({ syncState })];

  expect(buildLocalBooking(0, {}, { events }).status).toBe(expectedStatus);
});

it('ignores an event whose stop the controller has removed', () => {
  const events = [
    buildMilestoneEvent({ stopId: 'removed', syncState: 'pending' }),
  ];

  expect(buildLocalBooking(0, {}, { events })).toMatchObject({
    milestones: [],
    unsentEvents: [],
  });
});

it('stays cancelled under a discarded acceptance', () => {
  const booking = buildLocalBooking(0, {
    status: 'cancelled',
    syncState: 'discarded',
  });

  expect(booking).toMatchObject({ status: 'cancelled', nextMilestone: null });
});

it.each([
  ['before the pickup', 0, 'pickup-1'],
  ['once loaded', 2, 'delivery-2'],
  ['on site at another delivery', 3, 'delivery-1'],
])(
  'applies the chosen stop only if it is allowed: %s',
  (_case, milestoneCount, expectedStopId) => {
    const booking = buildLocalBooking(
      milestoneCount,
      { stops: THREE_STOPS },
      { chosenStopId: 'delivery-2' },
    );

    expect(booking.nextMilestone.stop.id).toBe(expectedStopId);
  },
);

it('counts an unsent refusal', () => {
  const pods = [buildPod({ deliveryOutcome: 'refused' })];

  expect(buildLocalBooking(4, {}, { pods }).refusedStopIds).toEqual([
    'delivery-1',
  ]);
});

it('lets the earliest pod of a stop decide its outcome', () => {
  const pods = [
    buildPod(),
    buildPod({
      id: 'pod-2',
      deliveryOutcome: 'refused',
      signedAt: getTimeAtMinute(1),
    }),
  ];

  expect(buildLocalBooking(4, {}, { pods }).refusedStopIds).toEqual([]);
});
