import { buildJourney } from '../../../../test/support/builders';
import { openTestSession } from '../../../../test/support/test-session';
import { DAY_MS, HOUR_MS } from '../../../domain/duration';
import { journeyCollection } from '../../../domain/journey';
import { EMPTY_PLACE } from '../../../domain/place';
import { getNextRevision } from '../../../domain/revision';
import { getJourneyDetails } from '../utils/journey-details.util';
import {
  deleteJourney,
  getUpcomingJourneysQuery,
  registerJourney,
  saveJourney,
} from './journey.repository';

function buildDetails(overrides = {}) {
  return getJourneyDetails(
    buildJourney({ departAt: new Date(), ...overrides }),
  );
}

async function openOfflineSession(storedJourneys = []) {
  const fixture = await openTestSession();
  await fixture.downloadRecords(journeyCollection, storedJourneys);
  fixture.network.setMode('offline');
  return fixture.session;
}

describe('getUpcomingJourneysQuery', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) }));
  afterEach(() => jest.useRealTimers());

  it('stays equal within a day', async () => {
    const session = await openOfflineSession();
    const firstQuery = getUpcomingJourneysQuery(session);

    jest.setSystemTime(Date.now() + HOUR_MS);

    expect(getUpcomingJourneysQuery(session)).toEqual(firstQuery);
  });

  it('advances its cutoff in a session that lasts for days', async () => {
    const session = await openOfflineSession();
    getUpcomingJourneysQuery(session);

    jest.setSystemTime(Date.now() + 14 * DAY_MS);

    expect(getUpcomingJourneysQuery(session).filters).toContainEqual([
      'departAt',
      '>=',
      new Date(2027, 0, 22),
    ]);
  });
});

it.each([
  [
    'a save',
    (session, journey) => saveJourney(session, journey, buildDetails()),
  ],
  ['a deletion', deleteJourney],
])(
  'writes every field except linkedBookingIds in %s',
  async (_, changeJourney) => {
    const journey = buildJourney({ linkedBookingIds: [] });
    const session = await openOfflineSession([journey]);

    await changeJourney(session, journey);

    const [{ fields }] = session.queue.getEntries()[0].writes;
    expect(Object.keys(journey).filter(name => !(name in fields))).toEqual([
      'id',
      'linkedBookingIds',
    ]);
  },
);

it('replaces the unsent registration with a later edit', async () => {
  const session = await openOfflineSession();
  const journeyId = await registerJourney(session, EMPTY_PLACE);

  await saveJourney(
    session,
    session.records.getRecord(journeyCollection, journeyId),
    buildDetails(),
  );

  expect(session.queue.getEntries()).toMatchObject([
    { title: 'Journey', detail: 'Manchester → Leicester' },
  ]);
});

it('supersedes a revision that arrived after the journey was opened', async () => {
  const revision = Date.now() + HOUR_MS;
  const session = await openOfflineSession([buildJourney({ revision })]);

  await saveJourney(session, buildJourney({ revision: 1 }), buildDetails());

  expect(
    session.records.getRecord(journeyCollection, 'journey-1').revision,
  ).toBe(getNextRevision(revision, new Date()));
});

it('saves a journey that was pruned while it was open', async () => {
  const session = await openOfflineSession();

  await saveJourney(session, buildJourney(), buildDetails({ capacityKg: 50 }));

  expect(
    session.records.getRecord(journeyCollection, 'journey-1').capacityKg,
  ).toBe(50);
});

it('refuses a departure that the rules would refuse', async () => {
  const session = await openOfflineSession();
  const details = buildDetails({
    departAt: new Date(Date.now() - HOUR_MS - 1),
  });

  await expect(saveJourney(session, buildJourney(), details)).rejects.toThrow(
    'no more than 1 hour ago',
  );
});

it('refuses a deletion when the linked booking is not on the phone', async () => {
  const session = await openOfflineSession([
    buildJourney({ linkedBookingIds: ['booking-9'] }),
  ]);

  await expect(deleteJourney(session, buildJourney())).rejects.toThrow(
    'linked to a booking',
  );
});
