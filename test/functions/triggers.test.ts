/** Runs each trigger in the emulator. The recompute suites cover the results in detail. */
import { DEMO_PROJECT_ID } from '../../dev/emulators/emulator-config';
import {
  fetchRecord,
  getDocumentReference,
} from '../../functions/src/firestore/records';
import { bookingCollection } from '../../src/domain/booking';
import {
  conversationCollection,
  getConversationId,
} from '../../src/domain/conversation';
import { driverCollection } from '../../src/domain/driver';
import { driverLocationCollection } from '../../src/domain/driver-location';
import { driverProfileCollection } from '../../src/domain/driver-profile';
import { journeyCollection } from '../../src/domain/journey';
import { getMessageCollection } from '../../src/domain/message';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';
import { BASE_TIME, buildMessage, buildPosition } from '../support/builders';
import { waitUntil } from '../support/wait-until';
import {
  fetchNoticeTypes,
  FUTURE_TIME,
  setUpAdminProject,
  storeNewDriver,
  storeRecords,
} from './admin-project';
import {
  storeAllMilestones,
  storeNewBooking,
  storeNewJourney,
} from './booking-fixtures';

setUpAdminProject(DEMO_PROJECT_ID);

const OFFER_FIELDS = {
  status: 'offered',
  offerResponse: null,
  respondedAt: null,
};

let driverId: string;

function waitForFields(collection, id: string, expectedFields: object) {
  return waitUntil(async () =>
    expect(await fetchRecord(collection, id)).toMatchObject(expectedFields),
  );
}

function waitForDeletion(collection, id: string) {
  return waitUntil(async () =>
    expect(await fetchRecord(collection, id)).toBeNull(),
  );
}

beforeEach(async () => {
  driverId = await storeNewDriver({ name: 'Zoë Łoś', companyName: 'ZL' });
});

describe('onDriverWritten', () => {
  function updateDriver(fields: object) {
    return getDocumentReference(driverCollection, driverId).update(fields);
  }

  it('lists an approved driver in the directory', async () => {
    await waitForFields(driverProfileCollection, driverId, {
      name: 'Zoë Łoś',
      companyName: 'ZL',
      sortName: 'zoe los',
      searchPrefixes: ['z', 'zo', 'zoe', 'l', 'lo', 'los', 'zl'],
    });
  });

  it("follows a change of the driver's name", async () => {
    await waitForFields(driverProfileCollection, driverId, { name: 'Zoë Łoś' });

    await updateDriver({ name: 'Zoë Hart' });

    await waitForFields(driverProfileCollection, driverId, {
      sortName: 'zoe hart',
    });
  });

  describe.each([
    ['a withdrawn approval', { approved: false }],
    ['a deletion request', { deletionRequestedAt: FUTURE_TIME }],
  ])('after %s', (_, fields) => {
    it('takes the driver out of the directory', async () => {
      await waitForFields(driverProfileCollection, driverId, { id: driverId });

      await updateDriver(fields);

      await waitForDeletion(driverProfileCollection, driverId);
    });

    it('takes the driver off the map', async () => {
      await storeRecords(driverLocationCollection, {
        id: driverId,
        driverId,
        ...buildPosition(),
        revision: 1,
      });

      await updateDriver(fields);

      await waitForDeletion(driverLocationCollection, driverId);
    });
  });

  it('cancels open bookings after a deletion request', async () => {
    const { id } = await storeNewBooking({ driverId });

    await updateDriver({ deletionRequestedAt: FUTURE_TIME });

    await waitForFields(bookingCollection, id, { status: 'cancelled' });
  });
});

describe('onBookingWritten', () => {
  function updateBooking(bookingId: string, fields: object) {
    return getDocumentReference(bookingCollection, bookingId).update(fields);
  }

  async function storeLinkedBooking() {
    const journeyId = await storeNewJourney({ driverId });
    const booking = await storeNewBooking({ driverId, journeyId });
    await waitForFields(journeyCollection, journeyId, {
      linkedBookingIds: [booking.id],
    });
    return booking;
  }

  it.each([
    ['accepted', 'accepted'],
    ['declined', 'cancelled'],
  ])(
    'gives an offer that is %s the status %s',
    async (offerResponse, status) => {
      const { id } = await storeNewBooking({ driverId, ...OFFER_FIELDS });

      await updateBooking(id, { offerResponse });

      await waitForFields(bookingCollection, id, { status });
    },
  );

  it('links the journey when its booking is accepted', async () => {
    const journeyId = await storeNewJourney({ driverId });
    const { id } = await storeNewBooking({
      driverId,
      journeyId,
      ...OFFER_FIELDS,
    });

    await updateBooking(id, { offerResponse: 'accepted' });

    await waitForFields(journeyCollection, journeyId, {
      linkedBookingIds: [id],
    });
  });

  it('unlinks the journey when its booking is completed', async () => {
    const booking = await storeLinkedBooking();

    await storeAllMilestones(booking);

    await waitForFields(journeyCollection, booking.journeyId, {
      linkedBookingIds: [],
    });
  });

  it('unlinks the journey that a booking no longer names', async () => {
    const { id, journeyId } = await storeLinkedBooking();

    await updateBooking(id, { journeyId: null });

    await waitForFields(journeyCollection, journeyId, { linkedBookingIds: [] });
  });
});

describe('onMilestoneEventCreated', () => {
  it('completes a booking whose milestones arrive in one batch', async () => {
    const booking = await storeNewBooking({ driverId });

    await storeAllMilestones(booking);

    await waitForFields(bookingCollection, booking.id, { status: 'completed' });
  });
});

describe('onThreadWritten', () => {
  let conversationId: string;

  function waitForUnreadCount(unreadCount: number) {
    return waitForFields(conversationCollection, conversationId, {
      unreadCounts: { [driverId]: unreadCount },
    });
  }

  beforeEach(async () => {
    conversationId = getConversationId(driverId, 'controller');
    await storeRecords(
      getMessageCollection(conversationId),
      buildMessage({
        conversationId,
        senderId: 'controller-user-1',
        receivedAt: BASE_TIME,
      }),
    );
  });

  it('raises a notice for a message', async () => {
    await waitUntil(async () =>
      expect(await fetchNoticeTypes(driverId)).toEqual(['message']),
    );
  });

  it('counts a message as unread until its receipt arrives', async () => {
    await waitForUnreadCount(1);

    await storeRecords(getReadReceiptCollection(conversationId), {
      id: driverId,
      readUntil: BASE_TIME,
      revision: BASE_TIME.getTime(),
    });

    await waitForUnreadCount(0);
  });
});
