/** Interleaves a trigger with the writes and triggers that can run between its reads and its write. */
import { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { recomputeBooking } from '../../functions/src/triggers/recompute-booking';
import { recomputeConversation } from '../../functions/src/triggers/recompute-conversation';
import { recomputeJourneyLinks } from '../../functions/src/triggers/recompute-journey-links';
import { bookingCollection } from '../../src/domain/booking';
import { conversationCollection } from '../../src/domain/conversation';
import { driverCollection } from '../../src/domain/driver';
import { journeyCollection } from '../../src/domain/journey';
import { milestoneEventCollection } from '../../src/domain/milestone';
import {
  BASE_TIME,
  buildAcceptedBooking,
  buildDriver,
  buildJourney,
  buildMilestoneEvent,
  DRIVER_ID,
} from '../support/builders';
import {
  buildIncomingMessage,
  CONTROLLER_CONVERSATION_ID,
  controllerMessageCollection,
} from '../support/message-fixtures';
import {
  fetchDocumentIds,
  setUpIsolatedProject,
  storeRecords,
} from './admin-project';
import { storeAllMilestones } from './booking-fixtures';

setUpIsolatedProject('demo-concurrent-triggers');

const JOURNEY = buildJourney();
const BOOKING = buildAcceptedBooking({ journeyId: JOURNEY.id });

/** Runs `action` after a trigger has derived its update, and before that update is sent. */
function runBeforeNextUpdate(action: () => Promise<unknown>) {
  jest
    .spyOn(DocumentReference.prototype, 'update')
    .mockImplementationOnce(async function (...parameters) {
      await action();
      return this.update(...parameters);
    });
}

/** Runs `action` inside the next transaction, after its first read. */
function runAfterNextRead(action: () => Promise<unknown>) {
  jest
    .spyOn(Transaction.prototype, 'get')
    .mockImplementationOnce(async function (reference) {
      const snapshot = await this.get(reference);
      await action();
      return snapshot;
    });
}

function storeCancellation() {
  return storeRecords(bookingCollection, {
    ...BOOKING,
    status: 'cancelled',
    cancelledAt: BASE_TIME,
  });
}

async function fetchBookingStatus() {
  return (await fetchRecord(bookingCollection, BOOKING.id)).status;
}

afterEach(() => jest.restoreAllMocks());

describe('recomputeBooking', () => {
  beforeEach(async () => {
    await storeRecords(bookingCollection, BOOKING);
    await storeRecords(milestoneEventCollection, buildMilestoneEvent());
  });

  it('does not lock the booking that it reads', async () => {
    runAfterNextRead(storeCancellation);

    await recomputeBooking(BOOKING.id);

    expect(await fetchBookingStatus()).toBe('cancelled');
  });

  it('does not overwrite the result of a later trigger', async () => {
    runBeforeNextUpdate(async () => {
      await storeAllMilestones(BOOKING);
      await recomputeBooking(BOOKING.id);
    });

    await recomputeBooking(BOOKING.id);

    expect(await fetchBookingStatus()).toBe('completed');
  });

  it("stores its result after a controller's concurrent edit", async () => {
    runBeforeNextUpdate(() =>
      storeRecords(bookingCollection, { ...BOOKING, reference: 'MP-2' }),
    );

    await recomputeBooking(BOOKING.id);

    expect(await fetchRecord(bookingCollection, BOOKING.id)).toMatchObject({
      reference: 'MP-2',
      status: 'in_progress',
    });
  });

  it('rejects after a failed write, so that its event is delivered again', async () => {
    runBeforeNextUpdate(() => Promise.reject(new Error('Unavailable')));

    await expect(recomputeBooking(BOOKING.id)).rejects.toThrow('Unavailable');
  });
});

describe('recomputeJourneyLinks', () => {
  beforeEach(async () => {
    await storeRecords(bookingCollection, BOOKING);
    await storeRecords(journeyCollection, JOURNEY);
  });

  it('leaves no link to a booking that is cancelled concurrently', async () => {
    runBeforeNextUpdate(async () => {
      await storeCancellation();
      await recomputeJourneyLinks(JOURNEY.id);
    });

    await recomputeJourneyLinks(JOURNEY.id);

    expect(await fetchRecord(journeyCollection, JOURNEY.id)).toMatchObject({
      linkedBookingIds: [],
    });
  });

  it('does not recreate a journey that is purged concurrently', async () => {
    runBeforeNextUpdate(() =>
      getDocumentReference(journeyCollection, JOURNEY.id).delete(),
    );

    await recomputeJourneyLinks(JOURNEY.id);

    expect(await fetchDocumentIds(journeyCollection)).toEqual([]);
  });
});

describe('recomputeConversation', () => {
  it('creates the summary when the first messages arrive in one batch', async () => {
    const messages = [1, 2, 3].map(minute => buildIncomingMessage(minute));
    await storeRecords(driverCollection, buildDriver());
    await storeRecords(controllerMessageCollection, ...messages);

    await Promise.all(
      messages.map(() => recomputeConversation(CONTROLLER_CONVERSATION_ID)),
    );

    expect(
      await fetchRecord(conversationCollection, CONTROLLER_CONVERSATION_ID),
    ).toMatchObject({ unreadCounts: { [DRIVER_ID]: 3 } });
  });
});
