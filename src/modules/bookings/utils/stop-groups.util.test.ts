import {
  buildLocalBooking,
  THREE_STOPS,
} from '../../../../test/support/booking-fixtures';
import { getMilestoneSteps, groupStops } from './stop-groups.util';

it('keeps a skipped delivery among the remaining stops', () => {
  const booking = buildLocalBooking(
    2,
    { stops: THREE_STOPS },
    { chosenStopId: 'delivery-2' },
  );

  expect(groupStops(booking)).toEqual({
    completedStops: [THREE_STOPS[0]],
    currentStop: THREE_STOPS[2],
    remainingStops: [THREE_STOPS[1]],
  });
});

it('shows all four milestones of a two-stop booking', () => {
  expect(getMilestoneSteps(buildLocalBooking(1))).toEqual([
    { label: 'On Site', state: 'recorded' },
    { label: 'Loaded', state: 'next' },
    { label: 'On Site', state: 'later' },
    { label: 'POD', state: 'later' },
  ]);
});

it('shows each neighbouring stop of a longer booking as one step', () => {
  const booking = buildLocalBooking(3, { stops: THREE_STOPS });

  expect(getMilestoneSteps(booking)).toEqual([
    { label: 'Stop 1', state: 'recorded' },
    { label: 'On Site', state: 'recorded' },
    { label: 'POD', state: 'next' },
    { label: 'Stop 3', state: 'later' },
  ]);
});
