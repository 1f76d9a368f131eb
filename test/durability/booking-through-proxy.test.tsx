import { screen } from '@testing-library/react-native';
import { ports } from '../../dev/emulators/ports';
import { fetchMediaBytes } from '../../src/core/firebase/chunked-media-store.adapter';
import { getMediaPath } from '../../src/core/utils/media-path.util';
import { getConversationId } from '../../src/domain/conversation';
import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import { getMessageCollection } from '../../src/domain/message';
import {
  openBooking,
  recordMilestone,
  signForDelivery,
} from '../support/booking-steps';
import { pressButton } from '../support/interactions';
import { addPhotos } from '../support/media-steps';
import { shiftPhoneClock } from '../support/phone-clock';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { submitMessage } from '../support/message-steps';
import { waitUntil } from '../support/wait-until';
import { FaultProxy, type ProxyFault } from './fault-proxy';

const server = setUpTestServer();

let bookingId;
let driver;
let phone;
let proxy: FaultProxy;

beforeEach(async () => {
  driver = await server.registerDriver();
  bookingId = (await server.offerBooking(driver)).id;
  proxy = new FaultProxy(ports.firestore);
  phone = createTestPhone();
  phone.emulatorPorts = { ...ports, firestore: await proxy.start() };
  phone.usesReleaseMediaStore = true;
  await phone.signIn(driver);
  await openBooking();
});

afterEach(async () => {
  await phone.killApp();
  await proxy.stop();
});

function applyFaultToAllRequests(fault: ProxyFault | null) {
  proxy.selectFault = () => fault;
}

function applyFaultToFirstWriteOfEachDocument(fault: ProxyFault) {
  const writtenNames = new Set<string>();
  proxy.selectFault = requestText => {
    const previousCount = writtenNames.size;
    requestText
      .match(/"update":\{"name":"[^"]+"/g)
      ?.forEach(name => writtenNames.add(name));
    return writtenNames.size > previousCount ? fault : null;
  };
}

async function arriveAtPickup() {
  await pressButton('Accept');
  await recordMilestone('On Site (pickup)');
}

async function completeBooking() {
  await arriveAtPickup();
  await addPhotos(1);
  await recordMilestone('Loaded');
  await pressButton('Message controller');
  await submitMessage('On my way.');
  await pressButton('Back');
  await recordMilestone('On Site (delivery)');
  await signForDelivery();
}

function waitForEntryStates(expectedStates: string[]) {
  return waitUntil(() =>
    expect(phone.session.queue.getEntries().map(entry => entry.state)).toEqual(
      expectedStates,
    ),
  );
}

/** Moves the clock and triggers replay, so that the test does not wait for the backoff and the upload delays. */
function replayUntilSent() {
  return waitUntil(async () => {
    shiftPhoneClock(MINUTE_MS);
    await phone.session.queue.replay();
    expect(phone.session.queue.getEntries()).toEqual([]);
  });
}

async function expectBookingStoredOnce() {
  const events = await server.findRecords('milestoneEvents', { bookingId });
  const pods = await server.findRecords('pods', { bookingId });
  const photos = await server.findRecords('mediaItems', { bookingId });
  const messages = await server.findRecords(
    getMessageCollection(getConversationId(driver.driverId, 'controller')).path,
  );
  expect(events.map(event => event.type).sort()).toEqual([
    'loaded',
    'on_site_delivery',
    'on_site_pickup',
    'pod',
  ]);
  expect(pods).toMatchObject([{ signerName: 'Sam Rowe' }]);
  expect(photos).toHaveLength(1);
  expect(messages).toMatchObject([{ body: 'On my way.' }]);
  for (const remoteKey of [pods[0].signatureKey, photos[0].remoteKey]) {
    expect(await fetchMediaBytes(server.database, remoteKey)).toEqual(
      await phone.files.readBytes(getMediaPath(driver.driverId, remoteKey)),
    );
  }
  await waitUntil(async () =>
    expect(
      await server.database.getDocument(`bookings/${bookingId}`),
    ).toMatchObject({ status: 'completed' }),
  );
}

describe('a whole booking is stored once', () => {
  it.each<ProxyFault>(['reset', 'drop-response'])(
    'when the first write of each document meets a %s fault',
    async fault => {
      applyFaultToFirstWriteOfEachDocument(fault);

      await completeBooking();
      await replayUntilSent();

      expect(proxy.faultCount).toBeGreaterThanOrEqual(4);
      await expectBookingStoredOnce();
      expect(
        await screen.findByText(/Your controller has everything/),
      ).toBeVisible();
    },
  );

  it('when the app is killed during a stall, and the stalled requests arrive last', async () => {
    applyFaultToAllRequests('stall');
    await completeBooking();
    await phone.killApp();

    applyFaultToAllRequests(null);
    phone.launchApp();
    await replayUntilSent();
    await proxy.deliverStalledRequests();

    await expectBookingStoredOnce();
  });

  it('when the disk is full as the acknowledgements arrive', async () => {
    applyFaultToAllRequests('reset');
    await completeBooking();
    phone.logger.logError.mockImplementation();
    phone.storage.isFull = true;
    applyFaultToAllRequests(null);
    await phone.session.queue.replay();

    phone.storage.isFull = false;
    await replayUntilSent();

    await expectBookingStoredOnce();
  });

  it('when the clock is set back and another driver uses the phone first', async () => {
    const secondDriver = await server.registerDriver();
    applyFaultToAllRequests('reset');
    await completeBooking();
    await phone.services.sessions.signOut();
    shiftPhoneClock(-DAY_MS);
    applyFaultToAllRequests(null);
    await phone.signIn(secondDriver);
    await phone.services.sessions.signOut();

    await phone.signIn(driver);
    await replayUntilSent();

    await expectBookingStoredOnce();
  });
});

it('resumes after a stall without a connectivity event', async () => {
  applyFaultToAllRequests('stall');
  await arriveAtPickup();
  await waitUntil(() => expect(proxy.faultCount).toBeGreaterThan(0));

  applyFaultToAllRequests(null);

  await waitForEntryStates([]);
  expect(
    await server.findRecords('milestoneEvents', { bookingId }),
  ).toHaveLength(1);
});

describe('when the booking is cancelled', () => {
  async function cancelAfterArrival(fault: ProxyFault) {
    applyFaultToAllRequests(fault);
    await arriveAtPickup();
    await phone.session.queue.replay();
    await server.controller.cancelBooking({ bookingId });
    applyFaultToAllRequests(null);
    await phone.session.queue.replay();
  }

  it('discards the work that had not reached the server', async () => {
    await cancelAfterArrival('reset');

    await waitForEntryStates(['discarded', 'discarded']);
  });

  it('does not discard work of which only the response was lost', async () => {
    await cancelAfterArrival('drop-response');

    await waitForEntryStates([]);
  });
});
