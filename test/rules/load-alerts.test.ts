import { setUpRulesProject } from './rules-project';
import { buildLoadAlertWrite, OTHER_DRIVER_ID } from './writes';

const { admin, driver } = setUpRulesProject('demo-rules-load-alerts');

function canUpdateAlert(fields: object) {
  return driver.canWrite({ path: 'loadAlerts/alert-1', fields });
}

beforeEach(() => admin.commitWrites(buildLoadAlertWrite({ revision: 5 })));

it.each([
  ['new', 'saved'],
  ['new', 'deleted'],
  ['saved', 'deleted'],
  ['deleted', 'new'],
  ['deleted', 'saved'],
])('changes the status from %s to %s', async (storedStatus, status) => {
  await admin.commitWrites(buildLoadAlertWrite({ status: storedStatus }));

  expect(await canUpdateAlert({ status, revision: 6 })).toBe(true);
});

it('refuses an unknown status', async () => {
  expect(await canUpdateAlert({ status: 'booked', revision: 6 })).toBe(false);
});

it.each([4, 5, '6'])(
  'refuses a change from revision 5 with %p',
  async revision => {
    expect(await canUpdateAlert({ status: 'saved', revision })).toBe(false);
  },
);

it('accepts an identical rewrite', async () => {
  expect(await canUpdateAlert({ status: 'new', revision: 5 })).toBe(true);
});

it.each([
  { driverId: OTHER_DRIVER_ID },
  { fromText: 'Hull' },
  { toText: 'Hull' },
  { collectAt: new Date(0) },
  { weightKg: 1 },
  { receivedAt: new Date(0) },
  { synced: true },
])('refuses the server-only or unknown field %j', async fields => {
  expect(
    await canUpdateAlert({ status: 'saved', revision: 6, ...fields }),
  ).toBe(false);
});
