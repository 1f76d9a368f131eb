import fc from 'fast-check';
import {
  BASE_TIME,
  buildAcceptedBooking,
  buildBooking,
  buildStop,
} from '../../test/support/builders';
import { getBookingStatus } from './booking';
import { getAllowedMilestones } from './booking-progress';
import { STOP_MILESTONES } from './milestone';

/** Returns an accepted booking whose stops have the ids `stop-1`, `stop-2`… */
function buildBookingWithStops(kinds) {
  const stops = kinds.map((kind, index) =>
    buildStop({ id: `stop-${index + 1}`, seq: index + 1, kind }),
  );
  return buildAcceptedBooking({ stops });
}

function buildMilestone({ stop, type }) {
  return { stopId: stop.id, type, occurredAt: BASE_TIME };
}

function buildStopMilestones(stop) {
  return Object.values(STOP_MILESTONES[stop.kind]).map(type =>
    buildMilestone({ stop, type }),
  );
}

function listAllowedMilestones(booking, milestones) {
  return getAllowedMilestones(booking, milestones).map(
    ({ stop, type }) => `${stop.id} ${type}`,
  );
}

describe('getAllowedMilestones', () => {
  const booking = buildBookingWithStops([
    'pickup',
    'delivery',
    'delivery',
    'pickup',
    'delivery',
  ]);
  const pickupMilestones = buildStopMilestones(booking.stops[0]);

  it.each([
    ['an offered', buildBooking()],
    ['a declined', buildBooking({ offerResponse: 'declined' })],
    ['a cancelled', buildAcceptedBooking({ cancelledAt: BASE_TIME })],
  ])('offers nothing on %s booking', (_, uncommittedBooking) => {
    expect(getAllowedMilestones(uncommittedBooking, [])).toEqual([]);
  });

  it('offers no delivery before the first pickup', () => {
    expect(listAllowedMilestones(booking, [])).toEqual([
      'stop-1 on_site_pickup',
    ]);
  });

  it('offers consecutive pickups one at a time', () => {
    const twoPickupBooking = buildBookingWithStops([
      'pickup',
      'pickup',
      'delivery',
    ]);

    expect(listAllowedMilestones(twoPickupBooking, [])).toEqual([
      'stop-1 on_site_pickup',
    ]);
  });

  it('offers each delivery whose earlier pickups are loaded', () => {
    expect(listAllowedMilestones(booking, pickupMilestones)).toEqual([
      'stop-2 on_site_delivery',
      'stop-3 on_site_delivery',
    ]);
  });

  it('offers only the completion of the stop where the driver is', () => {
    const [arrival] = buildStopMilestones(booking.stops[2]);

    expect(
      listAllowedMilestones(booking, [...pickupMilestones, arrival]),
    ).toEqual(['stop-3 pod']);
  });

  it('returns to a skipped delivery before the next pickup', () => {
    const milestones = [
      ...pickupMilestones,
      ...buildStopMilestones(booking.stops[2]),
    ];

    expect(listAllowedMilestones(booking, milestones)).toEqual([
      'stop-2 on_site_delivery',
    ]);
  });

  it('completes any route in two milestones a stop, whichever the driver chooses', () => {
    const middleKinds = fc.array(fc.constantFrom('pickup', 'delivery'));
    const choices = fc.infiniteStream(fc.nat());

    fc.assert(
      fc.property(middleKinds, choices, (kinds, choiceStream) => {
        const route = buildBookingWithStops(['pickup', ...kinds, 'delivery']);
        const milestones = [];
        while (milestones.length < 2 * route.stops.length) {
          const allowed = getAllowedMilestones(route, milestones);
          milestones.push(
            buildMilestone(allowed[choiceStream.next().value % allowed.length]),
          );
        }

        expect(getBookingStatus(route, milestones)).toBe('completed');
      }),
      { seed: 1 },
    );
  });
});

describe('a booking with one pickup and one delivery', () => {
  const booking = buildAcceptedBooking();
  const milestones = booking.stops.flatMap(buildStopMilestones);

  it.each([
    ['on_site_pickup', 0],
    ['loaded', 1],
    ['on_site_delivery', 2],
    ['pod', 3],
  ])('offers %s after %d milestones', (type, milestoneCount) => {
    expect(
      getAllowedMilestones(booking, milestones.slice(0, milestoneCount)),
    ).toMatchObject([{ type }]);
  });

  it('offers nothing once it is completed', () => {
    expect(getAllowedMilestones(booking, milestones)).toEqual([]);
  });
});
