import { screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { fetchMediaBytes } from '../../src/core/firebase/chunked-media-store.adapter';
import { stopChoiceCollection } from '../../src/modules/bookings/repositories/booking.repository';
import { seenCancellationCollection } from '../../src/modules/bookings/repositories/cancellation.repository';
import { getDraftText } from '../../src/modules/messenger/repositories/draft.repository';
import { isSwitchedOnByThisPhone } from '../../src/modules/tracking/repositories/tracking.repository';
import { getDeliveryState } from '../../src/shared/push/notice.repository';
import { openBooking } from '../support/booking-steps';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { restoreStoredPhone } from './stored-phone';

// Drivers update the app with work unsent. If a test here fails, migrate the data; never edit the fixture.

const server = setUpTestServer();

let driver;
let fixture;
let phone;

async function launchStoredPhone(networkMode) {
  ({ driver, fixture, phone } = await restoreStoredPhone(server));
  phone.usesReleaseMediaStore = true;
  phone.network.setMode(networkMode);
  phone.launchApp();
  await screen.findByLabelText('Settings');
}

function summarizeEntries(entries) {
  return entries.map(({ kind, title, state }) => ({ kind, title, state }));
}

function waitUntilNothingIsPending() {
  return waitUntil(() =>
    expect(
      phone.session.queue
        .getEntries()
        .filter(({ state }) => state === 'pending'),
    ).toEqual([]),
  );
}

async function expectEntriesOnServer(entries) {
  expect(entries).not.toEqual([]);
  for (const { path, fields, serverTimeField } of entries.flatMap(
    entry => entry.writes,
  )) {
    expect(await server.database.getDocument(path)).toMatchObject({
      ...fields,
      ...(serverTimeField && { [serverTimeField]: expect.anything() }),
    });
  }
  for (const uploadKey of entries.flatMap(entry => entry.uploadKey ?? [])) {
    const bytes = await fetchMediaBytes(server.database, uploadKey);
    expect(Buffer.from(bytes).toString('base64')).toBe(
      fixture.base64ByPath[`media/${driver.driverId}/${uploadKey}`],
    );
  }
}

describe('without signal', () => {
  beforeEach(() => launchStoredPhone('offline'));

  it('opens every queue entry, in its order and state', () => {
    expect(
      summarizeEntries(phone.session.queue.getEntries()).slice(
        0,
        fixture.entries.length,
      ),
    ).toEqual(summarizeEntries(fixture.entries));
  });

  it('quarantines nothing beyond the one record that already was', () => {
    expect(phone.session.quarantinedRecordCount).toBe(1);
    expect(phone.logger.logError).not.toHaveBeenCalled();
  });

  it('opens the records that exist only on the phone', () => {
    const { session } = phone;

    expect(getDraftText(session, 'controller')).toBe('Running ten minutes');
    expect(isSwitchedOnByThisPhone(session)).toBe(true);
    expect(getDeliveryState(session).handledIds).toHaveLength(1);
    expect(session.records.getRecords(stopChoiceCollection)).toMatchObject([
      { stopId: 'delivery-2' },
    ]);
    expect(session.records.getRecords(seenCancellationCollection)).toHaveLength(
      1,
    );
  });

  it('resumes the booking at the next milestone', async () => {
    await openBooking('MP-1001');

    expect(
      screen.getByRole('button', { name: 'On Site (delivery)' }),
    ).toBeVisible();
  });
});

describe('with signal', () => {
  beforeEach(() => launchStoredPhone('online'));

  it('sends every pending entry and its file', async () => {
    await waitUntilNothingIsPending();

    await expectEntriesOnServer(
      fixture.entries.filter(({ state }) => state === 'pending'),
    );
  });

  it('sends the photo that was still a draft', async () => {
    await waitUntil(async () =>
      expect(
        await server.findRecords('mediaItems', {
          driverId: driver.driverId,
          caption: 'Draft photo',
        }),
      ).toHaveLength(1),
    );
  });

  it('sends the failed entries on Retry', async () => {
    const failedEntries = fixture.entries.filter(
      ({ state, failure }) =>
        state === 'failed' && failure.reason !== 'file-missing',
    );

    for (const { id } of failedEntries) {
      await phone.session.queue.retryEntry(id);
    }
    await waitUntilNothingIsPending();

    await expectEntriesOnServer(failedEntries);
  });
});
