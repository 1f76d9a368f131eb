import { DAY_MS } from '../../src/domain/duration';
import { dragCard, swipeCard } from '../support/browser/swipe';
import { setUpTestBrowser } from '../support/browser/test-browser';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('captures the list', async () => {
  const driver = await server.registerDriver();
  const journey = await createJourney(server, driver);
  const linkedJourney = await createJourney(server, driver, {
    originText: 'Coventry, England',
    destText: 'Calais, France',
    departAt: new Date(Date.now() + 2 * DAY_MS),
    capacityKg: 400,
    capacityPallets: 1,
  });
  await server.createAcceptedBooking(driver, {
    reference: 'MP-48255',
    journeyId: linkedJourney.id,
  });
  const phone = await browser.openPhone(driver);
  await phone.waitForText('Manchester → Leicester');
  await captureScreen(phone, 'home-next-journey');

  await phone.openTab('Journeys');
  await phone.getControl('button', /linked to MP-48255/).waitFor();
  await captureScreen(phone, 'journeys');

  await dragCard(phone.page, `journey-${journey.id}`, 'left');
  await captureScreen(phone, 'journeys-swipe');
  await phone.page.mouse.up();
  await phone.waitForText('Delete this journey?');
  await captureScreen(phone, 'journeys-delete');
  await phone.pressButton('Cancel');

  await swipeCard(phone.page, `journey-${linkedJourney.id}`, 'left');
  await phone.waitForText('This journey can’t be deleted');
  await captureScreen(phone, 'journeys-protected');
});

it('captures the form and the search', async () => {
  const driver = await server.registerDriver();
  await createJourney(server, driver);
  const phone = await browser.openPhone(driver);
  await phone.pressButton(/^Manchester → Leicester/);
  await phone.waitForText('Edit journey');
  await captureScreen(phone, 'journey-edit');

  await phone.pressButton(/^To,/);
  await captureScreen(phone, 'journey-search-recent');
  await phone.enterText('Where to?', 'newport');
  await captureScreen(phone, 'journey-search');
  await phone.enterText('Where to?', 'Heathrow cargo centre');
  await captureScreen(phone, 'journey-search-no-match');
  await phone.enterText('Where to?', 'manch');
  await phone.pressButton('Manchester, England');

  await phone.enterText('Empty space', '1.200');
  await phone.pressButton('Save journey');
  await phone.waitForText('differs from the origin');
  await captureScreen(phone, 'journey-edit-invalid');

  await phone.pressButton(/^Date,/);
  await captureScreen(phone, 'journey-edit-date');
});

it('captures a first journey without location or signal', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.openTab('Journeys');
  await phone.waitForText('No journeys yet');
  await captureScreen(phone, 'journeys-empty');

  await phone.setNetworkMode('stalled');
  await phone.restartApp();
  await phone.openTab('Journeys');
  await captureScreen(phone, 'journeys-loading');

  await phone.setNetworkMode('offline');
  await phone.waitForText('No journeys yet');
  await phone.page.evaluate("window.phone.location.grantedOnRequest = 'none'");
  await phone.pressButton('Register journey');
  await phone.waitForText('Allow location');
  await captureScreen(phone, 'journey-edit-no-location');

  await phone.pressButton('Back');
  await phone.waitForText('Keep this journey?');
  await captureScreen(phone, 'journey-edit-keep');

  await phone.pressButton('Keep');
  await phone.waitForText('Incomplete');
  await captureScreen(phone, 'journeys-offline');
});

it('captures long content and a refused deletion', async () => {
  const driver = await server.registerDriver();
  const journey = await createJourney(server, driver, {
    originText: 'Newcastle upon Tyne NE15 8NY, Tyne and Wear',
    destText:
      'Daventry International Rail Freight Terminal gatehouse 3, Crick, Northamptonshire NN6 7GZ',
    vehicleType: 'xlwb_van',
    capacityKg: 26_500.5,
    capacityPallets: 52,
  });
  const phone = await browser.openPhone(driver);
  await phone.openTab('Journeys');
  await phone.pressButton(/^Newcastle upon Tyne NE15 8NY to/);
  await phone.waitForText('Edit journey');
  await captureScreen(phone, 'journey-edit-long');

  await phone.setNetworkMode('offline');
  await phone.pressButton('Delete journey');
  await phone.pressButton('Delete');
  const booking = await server.createAcceptedBooking(driver, {
    journeyId: journey.id,
  });
  await waitForServerJourney(server, driver, {
    linkedBookingIds: [booking.id],
  });
  await phone.setNetworkMode('online');
  await phone.waitForText('This journey wasn’t deleted');
  // A restart removes the toast for the new booking.
  await phone.restartApp();
  await phone.openTab('Journeys');
  await captureScreen(phone, 'journeys-failed');
});
