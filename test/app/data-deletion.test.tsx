import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEMO_PROJECT_ID } from '../../dev/emulators/emulator-config';
import { purgeDeletedDrivers } from '../../functions/src/jobs/purge-deleted-drivers';
import { createId } from '../../src/core/utils/id.util';
import { getConversationId } from '../../src/domain/conversation';
import { DAY_MS } from '../../src/domain/duration';
import { setUpAdminProject } from '../functions/admin-project';
import { openBooking, signForDelivery } from '../support/booking-steps';
import { buildFixDraft, enqueuePhoto } from '../support/entry-drafts';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { choosePlace } from '../support/journey-steps';
import { sendLoadAlert } from '../support/load-alert-fixtures';
import { swipeCard } from '../support/swipe';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { openThread, submitMessage } from '../support/message-steps';
import { readMapEntry, switchTrackingOn } from '../support/tracking-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
setUpAdminProject(DEMO_PROJECT_ID);

let driver;
let phone;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = createTestPhone();
});

async function openDataDeletion() {
  await pressButton('Settings');
  await pressButton('Request data deletion');
  await screen.findByText('Removed within 30 days');
}

async function openDeletionDialog() {
  await openDataDeletion();
  await pressButton('Request data deletion');
}

async function requestDeletion() {
  await openDeletionDialog();
  await pressButton('Delete my data');
  await screen.findByText('Deletion under way');
}

async function fetchDeletionRequestedAt() {
  const fields = await server.database.getDocument(
    `drivers/${driver.driverId}`,
  );
  return fields.deletionRequestedAt;
}

describe('a deletion request', () => {
  beforeEach(() => phone.signIn(driver));

  it('is on the server before the driver is signed out', async () => {
    await requestDeletion();

    expect(await fetchDeletionRequestedAt()).toBeInstanceOf(Date);
  });

  it('stops tracking and takes the driver off the map', async () => {
    await switchTrackingOn();
    await waitUntil(async () =>
      expect((await readMapEntry(server, driver)).isOnMap).toBe(true),
    );

    await requestDeletion();

    expect((await readMapEntry(server, driver)).isOnMap).toBe(false);
    await waitUntil(() =>
      expect(phone.location.status.isCapturing).toBe(false),
    );
  });

  it('is explained at the next sign-in', async () => {
    await requestDeletion();
    await phone.restartApp();

    await phone.submitSignIn(driver);

    expect(await screen.findByText('Deletion under way')).toBeVisible();
  });

  it('changes nothing while offline', async () => {
    phone.network.setMode('offline');
    await openDataDeletion();

    await pressButton('Request data deletion');
    await screen.findByText(
      'Deletion needs a connection. Nothing has changed.',
    );
    phone.network.setMode('online');
    await phone.session.queue.replay();

    expect(await fetchDeletionRequestedAt()).toBeNull();
  });
});

describe('with unsent work', () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = (await server.createAcceptedBooking(driver)).id;
    await phone.signIn(driver);
  });

  it('sends it first', async () => {
    phone.mediaStore.delayMs = 2000;
    await enqueuePhoto(phone, { id: createId(), bookingId });

    await requestDeletion();

    expect(await server.findRecords('mediaItems', { bookingId })).toHaveLength(
      1,
    );
  });

  describe('that cannot be sent', () => {
    beforeEach(async () => {
      phone.mediaStore.behavior = 'refuse';
      await enqueuePhoto(phone, { id: createId(), bookingId });
      await openDeletionDialog();
      await screen.findByText('Discard and delete');
    });

    it('requests nothing until the driver agrees to discard it', async () => {
      expect(await fetchDeletionRequestedAt()).toBeNull();
    });

    it('goes ahead once the driver agrees', async () => {
      await pressButton('Discard and delete');

      expect(await screen.findByText('Deletion under way')).toBeVisible();
    });
  });
});

describe('for a driver who has used every feature', () => {
  async function exerciseEveryFeature() {
    const { driverId } = driver;
    const loadAlertId = await sendLoadAlert(server, driver);
    const booking = await server.createAcceptedBooking(driver, {}, 3);
    phone.usesReleaseMediaStore = true;
    await phone.signIn(driver);

    await switchTrackingOn();
    await pressControl('radio', 'Available');
    await phone.session.queue.enqueue(() => [
      buildFixDraft(createId(), driverId),
    ]);
    await openBooking();
    await enqueuePhoto(phone, { id: createId(), bookingId: booking.id });
    await signForDelivery();
    await pressButton('Back');
    await openTab('Journeys');
    await pressButton('Register journey');
    await choosePlace('To', 'Leicester', /^Leicester, England/);
    await pressButton('Save journey');
    await openTab('Alerts');
    await swipeCard(`load-alert-${loadAlertId}`, 'right');
    await openThread('Controller');
    await submitMessage('This is my last day.');
    await screen.findByLabelText('Sent');
    await pressButton('Back');
    await openTab('Home');
    await phone.session.queue.replay();
  }

  /** Returns the collections that hold a document of the driver. */
  async function findDriverCollections() {
    const { driverId } = driver;
    const firestore = getFirestore();
    const queries = [
      ...(await firestore.listCollections()).map(collection =>
        collection.where('driverId', '==', driverId),
      ),
      firestore.collectionGroup('messages').where('senderId', '==', driverId),
    ];
    const snapshots = [
      ...(await Promise.all(queries.map(query => query.get()))).flatMap(
        ({ docs }) => docs,
      ),
      ...(await firestore.getAll(
        firestore.doc(`drivers/${driverId}`),
        firestore.doc(`driverProfiles/${driverId}`),
        firestore.doc(
          `conversations/${getConversationId('controller', driverId)}`,
        ),
      )),
    ];
    return [
      ...new Set(
        snapshots
          .filter(({ exists }) => exists)
          .map(({ ref }) => ref.parent.id),
      ),
    ].sort();
  }

  beforeEach(async () => {
    await exerciseEveryFeature();
    await waitUntil(async () =>
      expect(await findDriverCollections()).toEqual([
        'bookings',
        'conversations',
        'driverLocations',
        'driverProfiles',
        'drivers',
        'journeys',
        'loadAlerts',
        'locationFixes',
        'mediaChunks',
        'mediaItems',
        'messages',
        'milestoneEvents',
        'notifications',
        'pods',
      ]),
    );
    await requestDeletion();
  });

  it('leaves nothing on the phone', () => {
    expect([
      ...phone.storage.textByKey.keys(),
      ...phone.files.bytesByPath.keys(),
    ]).toEqual([]);
  });

  it('leaves no document and no Auth user after 28 days', async () => {
    // A purge with a later clock would also remove the drivers of other test files.
    await server.database.commitWrites([
      {
        path: `drivers/${driver.driverId}`,
        fields: { deletionRequestedAt: new Date(Date.now() - 28 * DAY_MS) },
      },
    ]);

    await purgeDeletedDrivers(new Date());

    expect(await findDriverCollections()).toEqual([]);
    await expect(getAuth().getUser(driver.driverId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});
