import fc from 'fast-check';
import { buildMilestoneEvent, buildStop } from '../../test/support/builders';
import { getEarliestMilestones, isStopCompleted } from './milestone';

function buildEventAt(timeMs, overrides = {}) {
  return buildMilestoneEvent({ occurredAt: new Date(timeMs), ...overrides });
}

describe('getEarliestMilestones', () => {
  it('keeps the earliest event of each stop and type, in any order of arrival', () => {
    const earliestEvents = [
      buildEventAt(1),
      buildEventAt(3, { type: 'loaded' }),
      buildEventAt(5, { stopId: 'pickup-2' }),
    ];
    const events = [
      ...earliestEvents,
      buildEventAt(2),
      buildEventAt(6, { type: 'loaded' }),
    ];

    fc.assert(
      fc.property(
        fc.shuffledSubarray(events, { minLength: events.length }),
        shuffledEvents => {
          expect(getEarliestMilestones(shuffledEvents)).toEqual(earliestEvents);
        },
      ),
      { seed: 1 },
    );
  });

  it('puts an arrival before a completion with the same time', () => {
    const arrival = buildEventAt(1);
    const completion = buildEventAt(1, { type: 'loaded' });

    expect(getEarliestMilestones([completion, arrival])).toEqual([
      arrival,
      completion,
    ]);
  });
});

describe('isStopCompleted', () => {
  it.each([
    [false, 'on_site_pickup', 'pickup-1'],
    [false, 'loaded', 'pickup-2'],
    [true, 'loaded', 'pickup-1'],
  ])('is %p for pickup-1 after %s at %s', (expected, type, stopId) => {
    expect(
      isStopCompleted(buildStop(), [buildMilestoneEvent({ type, stopId })]),
    ).toBe(expected);
  });
});
