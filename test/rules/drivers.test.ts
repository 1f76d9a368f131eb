import { serverTimestamp } from 'firebase/firestore/lite';
import {
  AVAILABILITIES,
  getAvailabilityUntil,
} from '../../src/domain/availability';
import { NAVIGATION_APPS } from '../../src/domain/driver';
import { DAY_MS } from '../../src/domain/duration';
import { BASE_TIME, DRIVER_ID } from '../support/builders';
import { setUpRulesProject } from './rules-project';

const { admin, driver } = setUpRulesProject('demo-rules-drivers');

function buildUpdate(fields: object) {
  return { path: `drivers/${DRIVER_ID}`, fields };
}

describe.each([
  {
    revisionKey: 'availabilityRevision',
    values: { availability: 'available', availabilityUntil: BASE_TIME },
  },
  { revisionKey: 'trackingRevision', values: { trackingOn: true } },
  { revisionKey: 'navAppRevision', values: { preferredNavApp: 'waze' } },
])('the field group of $revisionKey', ({ revisionKey, values }) => {
  const buildGroupUpdate = (revision: unknown) =>
    buildUpdate({ ...values, [revisionKey]: revision });

  beforeEach(() => admin.commitWrites(buildUpdate({ [revisionKey]: 5 })));

  it('changes with a greater revision', async () => {
    expect(await driver.canWrite(buildGroupUpdate(6))).toBe(true);
  });

  it.each([5, 4, 6.5, '6', undefined])(
    'does not change from revision 5 with %p',
    async revision => {
      expect(await driver.canWrite(buildGroupUpdate(revision))).toBe(false);
    },
  );

  it('refuses a lower revision on its own', async () => {
    expect(await driver.canWrite(buildUpdate({ [revisionKey]: 4 }))).toBe(
      false,
    );
  });

  it('accepts an identical rewrite', async () => {
    await driver.commitWrites(buildGroupUpdate(6));

    expect(await driver.canWrite(buildGroupUpdate(6))).toBe(true);
  });
});

describe('settings', () => {
  const revisions = {
    availabilityRevision: 1,
    trackingRevision: 1,
    navAppRevision: 1,
  };

  it.each(AVAILABILITIES)('accepts the availability %s', async availability => {
    const availabilityUntil = getAvailabilityUntil(availability, new Date());

    expect(
      await driver.canWrite(
        buildUpdate({ ...revisions, availability, availabilityUntil }),
      ),
    ).toBe(true);
  });

  it.each(NAVIGATION_APPS)(
    'accepts the navigation app %s',
    async preferredNavApp => {
      expect(
        await driver.canWrite(buildUpdate({ ...revisions, preferredNavApp })),
      ).toBe(true);
    },
  );

  it.each([
    { availability: 'busy', availabilityUntil: BASE_TIME },
    { availability: 'available', availabilityUntil: null },
    { availability: 'available', availabilityUntil: 'tomorrow' },
    { availability: 'unavailable', availabilityUntil: BASE_TIME },
    { trackingOn: 'true' },
    { preferredNavApp: 'here' },
  ])('refuses the invalid values %j', async values => {
    expect(
      await driver.canWrite(buildUpdate({ ...revisions, ...values })),
    ).toBe(false);
  });

  it('refuses an availability that ends in 8 days', async () => {
    const update = buildUpdate({
      ...revisions,
      availability: 'extended',
      availabilityUntil: new Date(Date.now() + 8 * DAY_MS),
    });

    expect(await driver.canWrite(update)).toBe(false);
  });

  it.each([
    { authId: 'driver-2' },
    { name: 'Controller' },
    { companyName: 'Other Ltd' },
    { country: 'FR' },
    { vehicleType: 'artic' },
    { approved: false },
    { role: 'controller' },
  ])('refuses the server-only or unknown field %j', async fields => {
    expect(
      await driver.canWrite(buildUpdate({ ...revisions, ...fields })),
    ).toBe(false);
  });

  it('does not let a pending driver approve themselves', async () => {
    await admin.commitWrites(buildUpdate({ approved: false }));

    expect(await driver.canWrite(buildUpdate({ approved: true }))).toBe(false);
  });
});

describe('a deletion request', () => {
  function buildRequest(overrides = {}) {
    return buildUpdate({
      deletionRequestedAt: serverTimestamp(),
      trackingOn: false,
      trackingRevision: 1,
      availability: 'unavailable',
      availabilityUntil: null,
      availabilityRevision: 1,
      ...overrides,
    });
  }

  it('is accepted', async () => {
    expect(await driver.canWrite(buildRequest())).toBe(true);
  });

  it('is accepted although another phone stored greater revisions', async () => {
    await admin.commitWrites(
      buildUpdate({ trackingOn: true, trackingRevision: 9 }),
    );

    expect(await driver.canWrite(buildRequest())).toBe(true);
  });

  it.each([
    { deletionRequestedAt: BASE_TIME },
    { trackingOn: true },
    { availability: 'available' },
    { availabilityUntil: BASE_TIME },
    { trackingRevision: 'x' },
    { availabilityRevision: 'x' },
    { name: 'Nobody' },
  ])('is refused with %j', async overrides => {
    expect(await driver.canWrite(buildRequest(overrides))).toBe(false);
  });

  it('cannot be repeated', async () => {
    await driver.commitWrites(buildRequest());

    expect(await driver.canWrite(buildRequest())).toBe(false);
  });

  it('cannot be withdrawn', async () => {
    await driver.commitWrites(buildRequest());

    expect(
      await driver.canWrite(buildUpdate({ deletionRequestedAt: null })),
    ).toBe(false);
  });
});
