import {
  BASE_TIME,
  buildAcceptedBooking,
  buildDriver,
  buildLoadAlert,
  buildMilestoneEvent,
} from '../../../test/support/builders';
import {
  buildAlertStatusDraft,
  buildMilestoneDraft,
} from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { bookingCollection } from '../../domain/booking';
import { driverCollection } from '../../domain/driver';
import { loadAlertCollection } from '../../domain/load-alert';
import { milestoneEventCollection } from '../../domain/milestone';

let fixture;

beforeEach(async () => {
  fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [buildAcceptedBooking()]);
  fixture.database.isWriteRefused = write => write.path.endsWith('-1');
});

async function sendDrafts(...drafts) {
  const { queue } = fixture.session;
  await queue.enqueue(() => drafts);
  await queue.replay();
}

function getLocalEvent(id = 'event-1') {
  return fixture.session.records.getRecord(milestoneEventCollection, id);
}

it('marks a refused record as failed', async () => {
  await sendDrafts(buildMilestoneDraft());

  expect(getLocalEvent().syncState).toBe('failed');
});

it('sends the entries behind a refused one', async () => {
  await sendDrafts(
    buildMilestoneDraft(),
    buildMilestoneDraft({ id: 'event-2' }),
  );

  expect(getLocalEvent('event-2').syncState).toBe('synced');
});

it('treats a refused write that the server already holds as sent', async () => {
  fixture.database.putRecords(milestoneEventCollection, [
    buildMilestoneEvent(),
  ]);

  await sendDrafts(buildMilestoneDraft());

  expect(getLocalEvent().syncState).toBe('synced');
});

it('treats a refused write that a later revision supersedes as sent', async () => {
  await fixture.downloadRecords(loadAlertCollection, [
    buildLoadAlert({ revision: 9 }),
  ]);

  await sendDrafts(buildAlertStatusDraft('saved', 5));

  expect(fixture.session.queue.getEntries()).toEqual([]);
});

it('treats an acceptance that the server holds with another time as sent', async () => {
  await sendDrafts({
    kind: 'offer-response',
    title: 'Booking accepted',
    detail: 'MP-48213',
    writes: [
      {
        path: 'bookings/booking-1',
        fields: { offerResponse: 'accepted', respondedAt: new Date(0) },
      },
    ],
  });

  expect(fixture.session.queue.getEntries()).toEqual([]);
});

it('keeps a refused entry pending if the server cannot be read', async () => {
  jest
    .spyOn(fixture.database, 'getDocument')
    .mockRejectedValue(new Error('Connection reset'));

  await sendDrafts(buildMilestoneDraft());

  expect(getLocalEvent().syncState).toBe('pending');
});

it('sends a failed entry on retry', async () => {
  await sendDrafts(buildMilestoneDraft());
  fixture.database.isWriteRefused = () => false;

  await fixture.session.queue.retryEntry(getLocalEvent().queueEntry.id);
  await fixture.session.queue.replay();

  expect(getLocalEvent().syncState).toBe('synced');
});

it('removes the record of a failed entry that is removed', async () => {
  await sendDrafts(buildMilestoneDraft());

  await fixture.session.queue.removeEntry(getLocalEvent().queueEntry.id);

  expect(getLocalEvent()).toBeNull();
});

describe('when the booking is cancelled', () => {
  beforeEach(async () => {
    fixture.database.putRecords(bookingCollection, [
      buildAcceptedBooking({ status: 'cancelled', cancelledAt: BASE_TIME }),
    ]);
    await sendDrafts(buildMilestoneDraft());
  });

  it('keeps the event visible as discarded', () => {
    expect(getLocalEvent().syncState).toBe('discarded');
  });

  it('does not count the event as unsent', () => {
    expect(fixture.session.queue.getUnsentEntries()).toEqual([]);
  });

  it('stores the cancellation without waiting for a listener', () => {
    expect(
      fixture.session.records.getRecord(bookingCollection, 'booking-1').status,
    ).toBe('cancelled');
  });
});

describe('when approval has been withdrawn', () => {
  beforeEach(async () => {
    fixture.database.putRecords(driverCollection, [
      buildDriver({ approved: false }),
    ]);
    await sendDrafts(buildMilestoneDraft());
    await fixture.sessions.restoreSession();
  });

  it('signs the driver out', () => {
    expect(fixture.sessions.getState()).toEqual({
      status: 'signed-out',
      problem: 'not-approved',
    });
  });

  it('sends the entry once the driver is approved and signs in again', async () => {
    fixture.database.putRecords(driverCollection, [buildDriver()]);
    fixture.database.isWriteRefused = () => false;

    await fixture.signIn();
    await fixture.session.queue.replay();

    expect(getLocalEvent().syncState).toBe('synced');
  });
});
