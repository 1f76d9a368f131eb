import { screen } from '@testing-library/react-native';
import { createId } from '../../src/core/utils/id.util';
import {
  buildFixDraft,
  buildMilestoneDraft,
  enqueuePhoto,
} from '../support/entry-drafts';
import { pressButton } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

let booking;
let phone;

beforeEach(async () => {
  const driver = await server.registerDriver();
  booking = await server.createAcceptedBooking(driver, {}, 1);
  phone = createTestPhone();
  await phone.signIn(driver);
  await screen.findAllByText(booking.reference);
});

async function openOfflineManager() {
  await pressButton('Settings');
  await pressButton(/^Offline manager/);
}

describe('with work waiting', () => {
  beforeEach(async () => {
    const { driverId, id: bookingId } = booking;
    phone.network.setMode('offline');
    await phone.session.queue.enqueue(() => [
      buildMilestoneDraft({
        id: createId(),
        driverId,
        bookingId,
        type: 'loaded',
      }),
      buildFixDraft(createId(), driverId),
      buildFixDraft(createId(), driverId),
    ]);
  });

  it('lists as many updates as Home counts', async () => {
    await pressButton(/No signal\. 2 updates saved/);

    expect(await screen.findByText('Loaded')).toBeVisible();
    expect(screen.getByText('2 fixes')).toBeVisible();
  });

  it('empties when the signal returns', async () => {
    await openOfflineManager();
    await screen.findByText('Waiting to send');

    phone.network.setMode('online');

    expect(
      await screen.findByRole('heading', { name: 'All sent' }),
    ).toBeVisible();
  });

  it('resumes the booking where the driver left off', async () => {
    await openOfflineManager();

    await pressButton(`Resume ${booking.reference}`);

    expect(
      await screen.findByRole('button', { name: 'On Site (delivery)' }),
    ).toBeVisible();
  });
});

describe('with a failed upload', () => {
  beforeEach(async () => {
    phone.mediaStore.behavior = 'refuse';
    await enqueuePhoto(phone, { id: createId(), bookingId: booking.id });
    await pressButton(/1 update couldn’t be sent/);
    await screen.findByText('Needs attention');
  });

  it('sends it on Retry', async () => {
    phone.mediaStore.behavior = 'succeed';

    await pressButton('Retry Photo');
    await screen.findByText('All sent');

    expect(
      await server.findRecords('mediaItems', { bookingId: booking.id }),
    ).toHaveLength(1);
  });

  it('keeps it when Discard is not confirmed', async () => {
    await pressButton('Discard Photo');
    await pressButton('Cancel');

    expect(phone.session.queue.getUnsentEntries()).toHaveLength(1);
  });

  it('drops it when Discard is confirmed', async () => {
    await pressButton('Discard Photo');
    await screen.findByText('Discard this update?');

    await pressButton('Discard');

    expect(await screen.findByText('All sent')).toBeVisible();
  });
});

it('reports a stored record that could not be read', async () => {
  phone.logger.logError.mockImplementation();
  phone.storage.textByKey.set(
    `v1/drivers/${booking.driverId}/outbox/damaged`,
    '{',
  );
  await phone.restartApp();

  await openOfflineManager();

  expect(
    await screen.findByText(/^1 saved record on this phone couldn’t be read/),
  ).toBeVisible();
});
