import {
  buildLocalBooking,
  THREE_STOPS,
} from '../../../../test/support/local-booking';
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

it('shows the previous and the current stop of a longer booking', () => {
  const booking = buildLocalBooking(4, {
    stops: THREE_STOPS,
    refusedStopIds: ['delivery-1'],
  });

  expect(getMilestoneSteps(booking).map(step => step.label)).toEqual([
    '2. On Site',
    '2. Refused',
    '3. On Site',
    '3. POD',
  ]);
});
