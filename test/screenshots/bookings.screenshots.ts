import { MAX_STOP_COUNT } from '../../src/domain/booking';
import { MINUTE_MS } from '../../src/domain/duration';
import {
  drawStroke,
  openBooking,
  recordMilestone,
  signForDelivery,
} from '../support/browser/booking-steps';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { buildDeliveryStop, buildStop } from '../support/builders';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

function getTimeFromNow(minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS);
}

function buildTimedStops() {
  return [
    buildStop({ dueAt: getTimeFromNow(-10), etaAt: getTimeFromNow(-22) }),
    buildDeliveryStop({ dueAt: getTimeFromNow(78), etaAt: getTimeFromNow(43) }),
  ];
}

function buildOffer() {
  return {
    reference: 'MP-48240',
    consignmentDesc: 'Exhibition catalogues',
    pieces: 14,
    weightKg: 182.5,
    specialInstructions: 'Keep dry. Call 30 minutes before each delivery.',
    stops: [
      buildStop({
        companyName: 'Bellis Print',
        address: '12 Crossley Road, Heaton Chapel, Stockport SK4 5BF',
        locality: 'Stockport SK4',
        dueAt: getTimeFromNow(110),
      }),
      buildDeliveryStop({ dueAt: getTimeFromNow(170) }),
      buildDeliveryStop({
        id: 'delivery-2',
        companyName: 'Wyvern Events',
        address: '3 Stanier Way, Chaddesden, Derby DE21 6BF',
        locality: 'Derby DE21',
        dueAt: getTimeFromNow(290),
      }),
    ],
  };
}

function buildLongBooking() {
  return {
    reference: 'DE-2027-000048213-RETOURE-NACHLIEFERUNG',
    consignmentDesc:
      'Temperature-controlled laboratory reagents in insulated shippers, do not stack',
    pieces: 1240,
    weightKg: 12450.5,
    specialInstructions:
      'Report to the gatehouse with photo ID. Hi-vis and safety boots are compulsory. Reverse only with a banksman.',
    stops: Array.from({ length: MAX_STOP_COUNT }, (_, index) =>
      index === 0
        ? buildStop()
        : buildDeliveryStop({
            id: `delivery-${index}`,
            companyName: `Niederrheinische Laborbedarf GmbH & Co. KG, Filiale ${index}`,
            contactName: 'Dr. Annemarie Schulze-Wettendorf',
            contactPhone: '+49 (0)221 4710 123',
            address:
              'Halle 14, Tor 3, Hanns-Martin-Schleyer-Straße 128, 41199 Mönchengladbach',
            locality: 'Mönchengladbach 41199',
            dueAt: getTimeFromNow((index - 13) * 20),
            etaAt: getTimeFromNow((index - 13) * 20 + 12),
          }),
    ),
  };
}

async function scrollTo(phone, text) {
  await phone.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

it('captures the empty lists', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.openTab('Bookings');
  await phone.waitForText('No bookings assigned');
  await captureScreen(phone, 'bookings-empty');
  await phone.openTab('Completed');
  await captureScreen(phone, 'bookings-completed-empty');
  await phone.openTab('Offline-pending');
  await captureScreen(phone, 'bookings-pending-empty');

  await phone.setNetworkMode('stalled');
  await phone.restartApp();
  await phone.waitForText('Checking for bookings');
  await captureScreen(phone, 'home-loading');
  await phone.openTab('Bookings');
  await captureScreen(phone, 'bookings-loading');
});

it('captures a booking from the road to its signature', async () => {
  const driver = await server.registerDriver();
  await server.createAcceptedBooking(driver, { stops: buildTimedStops() }, 2);
  await server.offerBooking(driver, buildOffer());
  const phone = await browser.openPhone(driver);
  await phone.getControl('switch', 'Tracking').click();
  await phone.pressButton('Turn on tracking');
  await phone.waitForText('Northgate Motors');
  await captureScreen(phone, 'home-next-stop');
  await phone.openTab('Bookings');
  await captureScreen(phone, 'bookings');
  await openBooking(phone);
  await captureScreen(phone, 'booking-on-the-way');

  await phone.setNetworkMode('offline');
  await captureScreen(phone, 'booking-map-fallback');
  await phone.pressButton('On Site (delivery)');
  await captureScreen(phone, 'booking-confirm-milestone');
  await phone.pressButton('Confirm');
  await phone.waitForText('Proof of delivery');
  await captureScreen(phone, 'booking-pod-panel');

  await phone.pressButton('Take signature');
  await captureScreen(phone, 'signature-empty');
  await phone.pressButton('Use contact');
  await drawStroke(phone);
  await captureScreen(phone, 'signature');
  await phone.pressButton('Add remarks');
  await phone.enterText('Remarks', 'One carton is crushed at the corner.');
  await captureScreen(phone, 'signature-remarks');
  await phone.pressButton('Accept');
  await phone.getControl('button', 'Register journey').click({ trial: true });
  await captureScreen(phone, 'booking-completed-offline');

  await phone.setNetworkMode('online');
  await phone.waitForText('Your controller has everything');
  await captureScreen(phone, 'booking-completed');
  await phone.pressButton(/^Loaded/);
  await captureScreen(phone, 'booking-cannot-undo');
  await phone.pressButton('Close');
  await scrollTo(phone, 'Printed name');
  await captureScreen(phone, 'booking-completed-signature');
});

it('captures an offer and its pickup', async () => {
  const driver = await server.registerDriver();
  await server.offerBooking(driver, buildOffer());
  const phone = await browser.openPhone(driver);
  await phone.waitForText('MP-48240');
  await captureScreen(phone, 'home-offer');
  await openBooking(phone, 'MP-48240');
  await captureScreen(phone, 'booking-offer');
  await phone.pressButton('Decline');
  await captureScreen(phone, 'booking-confirm-decline');
  await phone.pressButton('Keep offer');

  await phone.setNetworkMode('offline');
  await phone.pressButton('Accept');
  await captureScreen(phone, 'booking-acceptance-not-sent');
  await phone.pressButton('Back');
  await phone.openTab('Offline-pending');
  await captureScreen(phone, 'bookings-pending');

  await phone.setNetworkMode('online');
  await phone.waitForText('No bookings waiting');
  await openBooking(phone, 'MP-48240');
  await captureScreen(phone, 'booking-accepted');
  await recordMilestone(phone, 'On Site (pickup)');
  await captureScreen(phone, 'booking-on-site');
  await recordMilestone(phone, 'Loaded');
  await phone.pressButton(/Wyvern Events/);
  await scrollTo(phone, 'Deliver here next');
  await captureScreen(phone, 'booking-choose-delivery');
});

it('captures a cancellation', async () => {
  const driver = await server.registerDriver();
  await server.createAcceptedBooking(driver, buildOffer(), 6);
  const booking = await server.createAcceptedBooking(driver, {}, 2);
  const phone = await browser.openPhone(driver);
  await openBooking(phone);
  await phone.setNetworkMode('offline');
  await recordMilestone(phone, 'On Site (delivery)');
  await signForDelivery(phone);
  await server.controller.cancelBooking({ bookingId: booking.id });
  await phone.setNetworkMode('online');
  await phone.waitForText('POD · Northgate Motors');
  await phone.restartApp();
  await openBooking(phone, 'MP-48213', 'Completed');
  await captureScreen(phone, 'booking-cancelled');
  await phone.pressButton('Back');
  await phone.openTab('Completed');
  await captureScreen(phone, 'bookings-completed');
  await phone.openTab('Home');
  await captureScreen(phone, 'home-cancellation');
});

it('captures failures', async () => {
  const driver = await server.registerDriver();
  const booking = await server.createAcceptedBooking(driver, {}, 2);
  const phone = await browser.openPhone(driver);
  await openBooking(phone);
  await server.database.commitWrites([
    {
      path: `bookings/${booking.id}`,
      fields: { stopKinds: { 'delivery-1': 'pickup' } },
    },
  ]);
  await recordMilestone(phone, 'On Site (delivery)');
  await phone.waitForText('Failed');
  await captureScreen(phone, 'booking-failed-milestone');

  await phone.pressButton('Take signature');
  await phone.pressButton('Use contact');
  await drawStroke(phone);
  await phone.page.evaluate('window.phone.disk.isFull = true');
  await phone.pressButton('Accept');
  await phone.waitForText('Not saved');
  await captureScreen(phone, 'signature-disk-full');
});

it('captures a booking that is not on the phone', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.setNetworkMode('offline');
  await phone.page.evaluate(
    "window.phone.push.system.pressNotification({ type: 'booking_offered', targetId: 'unknown' })",
  );
  await phone.waitForText('Not downloaded yet');
  await captureScreen(phone, 'booking-not-downloaded');
  await phone.setNetworkMode('online');
  await phone.waitForText('Booking not found');
  await captureScreen(phone, 'booking-not-found');
});

it('captures 50 stops with long text', async () => {
  const driver = await server.registerDriver();
  await server.createAcceptedBooking(driver, buildLongBooking(), 24);
  const phone = await browser.openPhone(driver);
  await phone.waitForText('Filiale 12');
  await captureScreen(phone, 'home-next-stop-long');
  await phone.openTab('Bookings');
  await captureScreen(phone, 'bookings-long');
  await openBooking(phone, 'DE-2027');
  await captureScreen(phone, 'booking-long');
  await scrollTo(phone, 'more stops');
  await captureScreen(phone, 'booking-long-stops');
});
