import { MINUTE_MS } from '../../src/domain/duration';
import {
  openBooking,
  recordMilestone,
  signForDelivery,
} from '../support/browser/booking-steps';
import { refuseDelivery } from '../support/browser/camera-steps';
import { getImageWidth, openConsole } from '../support/browser/console-page';
import { expectText } from '../support/browser/expect-text';
import {
  openControllerThread,
  sendMessage,
} from '../support/browser/message-steps';
import { swipeCard } from '../support/browser/swipe';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';

const TEST_TIMEOUT_MS = 5 * MINUTE_MS;
const WORKED_REFERENCE = 'MP-50001';
const CANCELLED_REFERENCE = 'MP-50002';

const server = setUpTestServer();
const browser = setUpTestBrowser();

let driver;
let phone;
let controller;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = await browser.openPhone(driver);
  controller = await openConsole(browser, driver);
});

it(
  'takes a driver and a controller through a working day',
  async () => {
    await goAvailable();
    await registerJourney();
    await saveLoadAlert();
    await exchangeMessages();
    await acceptOffer({ reference: CANCELLED_REFERENCE });
    await acceptOffer({
      reference: WORKED_REFERENCE,
      stopCount: 6,
      pickupCount: 2,
    });
    await completePickups();
    await completeDeliveriesWithoutSignal();
    await expectProofInConsole();
    await cancelOtherBooking();
    await signOut();
  },
  TEST_TIMEOUT_MS,
);

async function goAvailable() {
  await phone.getControl('radio', 'Available').click();
  await phone.pressButton('Turn on tracking');
  await expectText(controller.mapMarker, 'Alex Hart, Available');
}

async function registerJourney() {
  await phone.pressButton('Register journey');
  await phone.pressButton(/^To,/);
  await phone.enterText('Where to?', 'leicester');
  await phone.page
    .getByRole('button', { name: /^Leicester/ })
    .first()
    .click();
  await phone.pressButton('Save journey');
  await controller.pressButton('Journeys');
  await expectText(controller.work, 'Manchester → Leicester');
}

async function saveLoadAlert() {
  await controller.pressButton('Load alerts');
  await controller.pressButton('Send load alert');
  const alertRow = controller.work.getByRole('listitem');
  await expectText(alertRow, 'Sent');
  const [{ id }] = await server.findRecords('loadAlerts', {
    driverId: driver.driverId,
  });
  await phone.openTab('Alerts');
  await swipeCard(phone.page, `load-alert-${id}`, 'right');
  await expectText(alertRow, 'Saved');
}

async function exchangeMessages() {
  await openControllerThread(phone);
  await sendMessage(phone, 'I’m free from ten. Anything going south?');
  await expectText(controller.chat, 'Anything going south?');
  await controller.sendMessage('Two jobs on their way to you.');
  await phone.waitForText('Two jobs on their way to you.');
  await phone.pressButton('Back');
}

async function acceptOffer(offer) {
  await phone.openTab('Bookings');
  await controller.sendBooking(offer);
  await phone.pressButton(`Accept ${offer.reference}`);
  await expectText(controller.getBooking(offer.reference), 'Accepted');
}

async function completePickups() {
  await openBooking(phone, WORKED_REFERENCE);
  for (let pickupIndex = 0; pickupIndex < 2; pickupIndex++) {
    await recordMilestone(phone, 'On Site (pickup)');
    await recordMilestone(phone, 'Loaded');
  }
  await expectText(
    controller.getBooking(WORKED_REFERENCE),
    /In progress.*Loaded.*Loaded/,
  );
}

async function completeDeliveriesWithoutSignal() {
  await phone.setNetworkMode('stalled');
  await recordMilestone(phone, 'On Site (delivery)');
  await signForDelivery(phone, 'Sam Rowe');

  await phone.setNetworkMode('offline');
  await recordMilestone(phone, 'On Site (delivery)');
  await refuseDelivery(phone);

  await phone.restartApp();
  await phone.pressButton('Resume');
  await recordMilestone(phone, 'On Site (delivery)');
  await phone.pressButton('Scan document');
  await phone.waitForText('Page found');
  await phone.pressButton('Shutter');
  await phone.pressButton('Save scan');
  await signForDelivery(phone, 'Owen Price');

  await recordMilestone(phone, 'On Site (delivery)');
  await signForDelivery(phone, 'Grace Adeyemi');
  await phone.waitForText('1 of 4 deliveries refused');
  await phone.setNetworkMode('online');
  await phone.waitForText('Your controller has everything');
}

async function expectProofInConsole() {
  const booking = controller.getBooking(WORKED_REFERENCE);
  await expectText(booking, /Part refused.*Gate closed/);
  expect(await booking.locator('time').count()).toBe(12);
  for (const imageName of [
    'Signed by Sam Rowe',
    'Delivery refused',
    'Signed by Owen Price',
    'Signed by Grace Adeyemi',
    'Document',
  ]) {
    expect(await getImageWidth(booking, imageName)).toBeGreaterThan(200);
  }
}

async function cancelOtherBooking() {
  await phone.pressButton('Back');
  const booking = controller.getBooking(CANCELLED_REFERENCE);
  await booking.locator('summary').click();
  await booking.getByRole('button', { name: 'Cancel booking' }).click();
  await phone.waitForText(`${CANCELLED_REFERENCE} was cancelled`);
  await phone.pressButton('Got it');
  await phone.waitForText('No next stop');
}

async function signOut() {
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.waitForText('Sign out?');
  await phone.pressButton('Sign out');
  await phone.waitForText('Registration required');
  await expectText(controller.work, 'Tracking off');
  expect(await controller.mapMarker.count()).toBe(0);
}
