import { screen, waitFor } from '@testing-library/react-native';
import { encodeRecord } from '../../src/core/storage/record-codec';
import { HOUR_MS } from '../../src/domain/duration';
import { createLapseNotice } from '../../src/domain/notice';
import { FakeDatabase } from '../fakes/fake-database';
import { openBooking } from '../support/booking-steps';
import {
  BASE_TIME,
  buildAcceptedBooking,
  buildDriver,
  buildJourney,
  buildLoadAlert,
  buildMediaItem,
  buildMilestoneEvent,
  buildPod,
  buildPosition,
  DRIVER_ID,
  omitId,
} from '../support/builders';
import { buildMilestoneDraft } from '../support/entry-drafts';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { openTab, pressButton } from '../support/interactions';
import { waitForThumbnails } from '../support/media-steps';
import {
  buildConversation,
  buildIncomingMessage,
  CONTROLLER_CONVERSATION_ID,
  controllerMessageCollection,
} from '../support/message-fixtures';
import { openThread } from '../support/message-steps';

const KEY_PREFIX = `v1/drivers/${DRIVER_ID}`;
const COWORKER = { id: 'tomasz', name: 'Tomasz Kowal' };

/** For each collection, a valid record and the fields that make a copy of it malformed. The copy still matches the queries. */
const RECORD_KINDS = [
  ['bookings', buildAcceptedBooking(), { stops: null }],
  ['milestoneEvents', buildMilestoneEvent(), { occurredAt: 'noon' }],
  ['pods', buildPod(), { deliveryOutcome: 'lost' }],
  ['mediaItems', buildMediaItem(), { takenAt: null }],
  [
    'journeys',
    buildJourney({ departAt: new Date(Date.now() + HOUR_MS) }),
    { originText: 7 },
  ],
  ['loadAlerts', buildLoadAlert(), { collectAt: 'soon' }],
  ['conversations', buildConversation(1), { lastMessage: null }],
  [
    controllerMessageCollection.path,
    buildIncomingMessage(1),
    { body: { text: 'Hello' } },
  ],
  [
    'notifications',
    createLapseNotice(DRIVER_ID, BASE_TIME),
    { type: 'unknown' },
  ],
  [
    'driverProfiles',
    {
      ...COWORKER,
      companyName: 'Northern Freight',
      sortName: 'tomasz kowal',
      searchPrefixes: [],
    },
    { name: null },
  ],
] as const;

/** The stored records that have a fixed id or exist only on the phone. */
const OTHER_STORED_PATHS = [
  `driverLocations/${DRIVER_ID}`,
  `conversations/${CONTROLLER_CONVERSATION_ID}/readReceipts/${DRIVER_ID}`,
  'phoneDrafts/controller',
  'phoneNoticeDelivery/current',
  'phonePhotoDrafts/media-2',
  'phoneSeenCancellations/booking-1',
  'phoneStopChoices/booking-1',
  'phoneTracking/current',
];

let database;
let phone;

beforeEach(async () => {
  database = new FakeDatabase();
  RECORD_KINDS.forEach(([path, record]) =>
    database.putRecords({ path }, [record]),
  );
  phone = await signInToFakeDatabase(database);
  phone.logger.logError.mockImplementation();
  await screen.findAllByText('MP-48213');
});

/** Visits each list, starting from Home. */
async function expectValidRecordsListed() {
  await screen.findAllByText('MP-48213');
  await openBooking();
  await waitForThumbnails('Sent', 1);
  await pressButton('Back');
  await openTab('Journeys');
  expect(await screen.findByTestId('journey-journey-1')).toBeVisible();
  await openTab('Alerts');
  expect(await screen.findByTestId('load-alert-alert-1')).toBeVisible();
  await openThread('Controller');
  expect(await screen.findByTestId('message-body')).toHaveTextContent(
    'Message 1',
  );
}

function putMalformedDocuments() {
  for (const [path, record, malformedFields] of RECORD_KINDS) {
    database.putRecords({ path }, [
      { ...record, ...malformedFields, id: 'malformed' },
    ]);
  }
  database.putRecords({ path: 'driverLocations' }, [
    {
      ...buildPosition(),
      id: DRIVER_ID,
      driverId: DRIVER_ID,
      revision: 'first',
    },
  ]);
}

async function restartWithStoredText(textByKey: Record<string, string>) {
  await phone.killApp();
  await phone.storage.setMany(textByKey);
  phone.launchApp();
}

/** Returns one stored record of each kind that is valid JSON but has wrong or missing fields. */
function buildMalformedStoredRecords() {
  const documents = [
    ...RECORD_KINDS.map(([path, record, malformedFields]) => [
      `${path}/malformed`,
      { ...omitId(record), ...malformedFields },
    ]),
    ...OTHER_STORED_PATHS.map(path => [path, {}]),
  ];
  return [
    ...documents.map(([path, fields]) => [
      `${KEY_PREFIX}/documents/${path}`,
      encodeRecord({ fields, acknowledgedWrites: [] }),
    ]),
    [`${KEY_PREFIX}/outbox/malformed`, encodeRecord(buildMilestoneDraft())],
  ];
}

describe('malformed server documents', () => {
  it('leave the valid records in every list', async () => {
    putMalformedDocuments();

    await expectValidRecordsListed();
  });

  it('leave the valid profiles in the co-worker directory', async () => {
    putMalformedDocuments();

    await openTab('Messages');
    await pressButton('New message');

    expect(await screen.findByText(COWORKER.name)).toBeVisible();
  });

  it('do not replace the driver’s record or an open booking', async () => {
    database.putRecords({ path: 'drivers' }, [
      buildDriver({ vehicleType: 'bicycle' }),
    ]);
    database.putRecords({ path: 'bookings' }, [
      buildAcceptedBooking({ stops: [] }),
    ]);

    await phone.restartApp();

    await expectValidRecordsListed();
  });
});

describe('stored records', () => {
  it('with wrong fields leave the valid records in every list', async () => {
    await restartWithStoredText(
      Object.fromEntries(buildMalformedStoredRecords()),
    );

    await expectValidRecordsListed();
  });

  it('with truncated text leave the valid records in every list', async () => {
    await restartWithStoredText(
      Object.fromEntries(
        buildMalformedStoredRecords().map(([key, text]) => [
          key,
          text.slice(0, -5),
        ]),
      ),
    );

    await expectValidRecordsListed();
  });
});

it('downloads the driver’s record again if its stored copy is unreadable', async () => {
  await restartWithStoredText({
    [`${KEY_PREFIX}/documents/drivers/${DRIVER_ID}`]: '{',
  });

  await expectValidRecordsListed();
});

it('sends unsent work after a new sign-in if the stored session is unreadable', async () => {
  phone.network.setMode('offline');
  await phone.session.queue.enqueue(() => [
    buildMilestoneDraft({ id: 'event-2' }),
  ]);
  await restartWithStoredText({ 'v1/phone/session/current': '{' });
  phone.network.setMode('online');

  await phone.signIn({
    email: `${DRIVER_ID}@example.com`,
    password: 'password',
  });

  await waitFor(() =>
    expect(database.fieldsByPath.has('milestoneEvents/event-2')).toBe(true),
  );
});
