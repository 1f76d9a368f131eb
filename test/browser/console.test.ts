import { MAX_FIX_AGE_MS } from '../../src/domain/driver-location';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { openBooking } from '../support/browser/booking-steps';
import { addPhoto, refuseDelivery } from '../support/browser/camera-steps';
import { getImageWidth, openConsole } from '../support/browser/console-page';
import { expectText } from '../support/browser/expect-text';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { createJourney } from '../support/journey-fixtures';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

let driver;
let controller;

beforeEach(async () => {
  driver = await server.registerDriver();
  controller = await openConsole(browser, driver);
});

describe('an available driver with tracking on', () => {
  let phone;

  beforeEach(async () => {
    await controller.page.clock.install();
    await controller.page.reload();
    phone = await browser.openPhone(driver);
    await phone.getControl('radio', 'Available').click();
    await phone.pressButton('Turn on tracking');
    await expectText(controller.mapMarker, 'Alex Hart, Available');
  });

  it('leaves the map when tracking is switched off', async () => {
    await phone.getControl('switch', 'Tracking').click();

    await waitUntil(async () =>
      expect(await controller.mapMarker.count()).toBe(0),
    );
  });

  it('leaves the map when the last fix is over 10 minutes old', async () => {
    await controller.page.clock.fastForward(MAX_FIX_AGE_MS + MINUTE_MS);

    await waitUntil(async () =>
      expect(await controller.mapMarker.count()).toBe(0),
    );
  });

  it('is listed as unavailable after 12 hours', async () => {
    await controller.page.clock.fastForward(12 * HOUR_MS + MINUTE_MS);

    await expectText(controller.driverRow, 'Unavailable');
  });
});

describe('a booking at its delivery', () => {
  let phone;

  beforeEach(async () => {
    await server.createAcceptedBooking(driver, {}, 3);
    phone = await browser.openPhone(driver);
    await openBooking(phone);
  });

  it('is cancelled on both sides', async () => {
    await controller.pressButton('Cancel booking');

    await expectText(controller.getBooking(), 'Cancelled');
    await phone.waitForText('By your controller at');
  });

  it('shows an uploaded photo', async () => {
    await addPhoto(phone);

    expect(await getImageWidth(controller.getBooking(), /^Photo/)).toBe(1200);
  });

  it('reads as refused, not delivered, after a refusal', async () => {
    const booking = controller.getBooking();

    await refuseDelivery(phone);

    await expectText(booking.locator('summary'), 'Refused');
    await expectText(booking, 'Gate closed');
    expect(await booking.textContent()).not.toMatch(/Delivered|Completed/);
  });
});

it('links a journey to a booking once the driver accepts it', async () => {
  await createJourney(server, driver);
  await controller.sendBooking({ journey: 'Manchester → Leicester' });
  const phone = await browser.openPhone(driver);

  await phone.openTab('Bookings');
  await phone.pressButton('Accept MP-48213');

  await controller.pressButton('Journeys');
  await expectText(controller.work, /Manchester → Leicester.*1 linked booking/);
});

it('shows why the server refuses a booking', async () => {
  await controller.sendBooking({ stopCount: 2, pickupCount: 2 });

  await expectText(
    controller.work.getByRole('alert'),
    'the last stop must be a delivery',
  );
});

it('signs a driver out by withdrawing approval', async () => {
  const phone = await browser.openPhone(driver);

  await controller.pressButton('Withdraw approval');

  await expectText(controller.driverRow, 'Not approved');
  await phone.waitForText('Account not approved');
});
