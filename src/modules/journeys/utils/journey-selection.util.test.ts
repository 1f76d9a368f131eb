import {
  BASE_TIME,
  buildBooking,
  buildJourney,
} from '../../../../test/support/builders';
import { HOUR_MS } from '../../../domain/duration';
import {
  findNextJourney,
  getLinkedReferences,
  selectObsoleteJourneys,
  selectRecentPlaces,
  selectUpcomingJourneys,
} from './journey-selection.util';

/** Returns a journey that was registered, and departs, `hourOffset` hours after `BASE_TIME`. */
function buildLocalJourney(hourOffset: number, overrides = {}) {
  const time = new Date(BASE_TIME.getTime() + hourOffset * HOUR_MS);
  return {
    ...buildJourney({ departAt: time, createdAt: time }),
    syncState: 'synced' as const,
    queueEntry: null,
    ...overrides,
  };
}

describe('selectUpcomingJourneys', () => {
  it('lists departures from 1 hour ago, soonest first', () => {
    const [later, past, recent] = [5, -1.1, -1].map(offset =>
      buildLocalJourney(offset),
    );

    expect(selectUpcomingJourneys([later, past, recent], BASE_TIME)).toEqual([
      recent,
      later,
    ]);
  });

  it('omits a journey whose deletion is queued', () => {
    const journey = buildLocalJourney(1, {
      deleted: true,
      syncState: 'pending',
    });

    expect(selectUpcomingJourneys([journey], BASE_TIME)).toEqual([]);
  });

  it('lists a past journey until it is sent', () => {
    const journey = buildLocalJourney(-5, { syncState: 'pending' });

    expect(selectUpcomingJourneys([journey], BASE_TIME)).toEqual([journey]);
  });
});

it('does not offer a past, unsent journey as the next one', () => {
  expect(
    findNextJourney(
      [buildLocalJourney(-5, { syncState: 'pending' })],
      BASE_TIME,
    ),
  ).toBeNull();
});

it('lists each recent place once, newest first', () => {
  const journeys = [
    buildLocalJourney(0),
    buildLocalJourney(1, { destText: 'Leeds' }),
    buildLocalJourney(2, { destText: '' }),
  ];

  expect(selectRecentPlaces(journeys).map(place => place.text)).toEqual([
    'Manchester',
    'Leeds',
    'Leicester',
  ]);
});

describe('selectObsoleteJourneys', () => {
  it('selects past and deleted journeys, except the last registered one', () => {
    const older = buildLocalJourney(-48);
    const last = buildLocalJourney(-24);
    const deleted = buildLocalJourney(2, { deleted: true });

    expect(selectObsoleteJourneys([older, last, deleted], BASE_TIME)).toEqual([
      older,
      deleted,
    ]);
  });

  it('keeps an unsent journey', () => {
    const journeys = [
      buildLocalJourney(-48, { syncState: 'pending' }),
      buildLocalJourney(1),
    ];

    expect(selectObsoleteJourneys(journeys, BASE_TIME)).toEqual([]);
  });
});

describe('getLinkedReferences', () => {
  it.each([
    ['only offered', { journeyId: 'journey-1' }],
    [
      'cancelled',
      {
        journeyId: 'journey-1',
        offerResponse: 'accepted',
        cancelledAt: BASE_TIME,
      },
    ],
    [
      'for another journey',
      { journeyId: 'journey-2', offerResponse: 'accepted' },
    ],
  ] as const)('ignores a booking that is %s', (_, overrides) => {
    expect(
      getLinkedReferences(buildJourney(), [buildBooking(overrides)]),
    ).toBeNull();
  });

  it('names an accepted booking before the server has linked it', () => {
    const booking = buildBooking({
      journeyId: 'journey-1',
      offerResponse: 'accepted',
    });

    expect(getLinkedReferences(buildJourney(), [booking])).toEqual([
      'MP-48213',
    ]);
  });
});
