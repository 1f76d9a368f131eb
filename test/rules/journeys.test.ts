import { MAX_DEPARTURE_AGE_MS } from '../../src/domain/journey';
import { BASE_TIME, buildJourney } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import { buildJourneyWrite, OTHER_DRIVER_ID } from './writes';

const { admin, driver, otherDriver } = setUpRulesProject('demo-rules-journeys');

function canSaveJourney(overrides: object) {
  return driver.canWrite(buildJourneyWrite(overrides));
}

describe('a new journey', () => {
  const { originText, originLat, originLng } = buildJourney();
  const earliestDepartureMs = BASE_TIME.getTime() - MAX_DEPARTURE_AGE_MS;

  it('may have neither origin nor destination', async () => {
    expect(
      await canSaveJourney({
        originText: '',
        originLat: null,
        originLng: null,
        destText: '',
        destLat: null,
        destLng: null,
      }),
    ).toBe(true);
  });

  it('may have a destination without coordinates', async () => {
    expect(await canSaveJourney({ destLat: null, destLng: null })).toBe(true);
  });

  it('may join two towns that share a name', async () => {
    expect(await canSaveJourney({ destText: originText })).toBe(true);
  });

  it('is refused with a latitude but no longitude', async () => {
    expect(await canSaveJourney({ destLng: null })).toBe(false);
  });

  it('is refused when the destination is the origin', async () => {
    expect(
      await canSaveJourney({
        destText: originText,
        destLat: originLat,
        destLng: originLng,
      }),
    ).toBe(false);
  });

  it('may depart 1 hour before it was saved', async () => {
    expect(
      await canSaveJourney({ departAt: new Date(earliestDepartureMs) }),
    ).toBe(true);
  });

  it('is refused when it departs over 1 hour before it was saved', async () => {
    expect(
      await canSaveJourney({ departAt: new Date(earliestDepartureMs - 1) }),
    ).toBe(false);
  });

  it('is accepted years after it was saved', async () => {
    const savedAt = new Date('2020-01-01T00:00:00Z');

    expect(
      await canSaveJourney({
        departAt: savedAt,
        createdAt: savedAt,
        updatedAt: savedAt,
      }),
    ).toBe(true);
  });

  it('can be created and deleted in one batch', async () => {
    expect(
      await driver.canWrite(
        buildJourneyWrite(),
        buildJourneyWrite({ deleted: true, revision: 2 }),
      ),
    ).toBe(true);
  });
});

describe('a stored journey', () => {
  beforeEach(() =>
    admin.commitWrites(
      buildJourneyWrite({ revision: 5, linkedBookingIds: [] }),
    ),
  );

  it.each([4, 5])(
    'is not changed from revision 5 by revision %d',
    async revision => {
      expect(await canSaveJourney({ capacityKg: 1, revision })).toBe(false);
    },
  );

  it('refuses an invalid edit', async () => {
    expect(await canSaveJourney({ capacityKg: -1, revision: 6 })).toBe(false);
  });

  it('cannot be given to another driver', async () => {
    expect(
      await canSaveJourney({ driverId: OTHER_DRIVER_ID, revision: 6 }),
    ).toBe(false);
  });

  it('cannot be taken by another driver', async () => {
    const write = buildJourneyWrite({ driverId: OTHER_DRIVER_ID, revision: 6 });

    expect(await otherDriver.canWrite(write)).toBe(false);
  });

  it('can be deleted long after its departure', async () => {
    expect(
      await canSaveJourney({
        deleted: true,
        departAt: new Date(0),
        revision: 6,
      }),
    ).toBe(true);
  });
});

describe('a journey linked to a booking', () => {
  beforeEach(() =>
    admin.commitWrites(buildJourneyWrite({ linkedBookingIds: ['booking-1'] })),
  );

  it('can be edited', async () => {
    expect(await canSaveJourney({ capacityKg: 1, revision: 2 })).toBe(true);
  });

  it('accepts a replay of the save that preceded the link', async () => {
    expect(await canSaveJourney({})).toBe(true);
  });

  it('cannot be deleted', async () => {
    expect(await canSaveJourney({ deleted: true, revision: 2 })).toBe(false);
  });

  it('cannot be unlinked by the driver', async () => {
    expect(await canSaveJourney({ linkedBookingIds: [], revision: 2 })).toBe(
      false,
    );
  });
});
