import { HOUR_MS } from '../../src/domain/duration';
import { swipeCard } from '../support/browser/swipe';
import { setUpTestBrowser } from '../support/browser/test-browser';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('registers, edits and deletes a journey', async () => {
  const driver = await server.registerDriver();
  const phone = await browser.openPhone(driver);
  const day = `${new Date().getFullYear() + 1}-07-15`;
  await phone.openTab('Journeys');
  await phone.waitForText('No journeys yet');

  await phone.pressButton('Register journey');
  await phone.pressButton(/^To,/);
  await phone.enterText('Where to?', 'le17 4xn');
  await phone.pressButton(/^Lutterworth LE17 4XN/);
  await phone.pressButton('Save journey');
  const journey = await waitForServerJourney(server, driver, {
    originText: 'Manchester, England',
    destText: 'Lutterworth LE17 4XN, Leicestershire',
  });

  await phone.pressButton(/^Manchester to Lutterworth/);
  await phone.pressButton(/^Date,/);
  await phone.page.getByLabel('Departure date').fill(day);
  await phone.pressButton('Done');
  await phone.pressButton(/^Time,/);
  await phone.page.getByLabel('Departure time').fill('06:30');
  await phone.pressButton('Done');
  await phone.enterText('Empty space', '1,200');
  await phone.pressButton('Save journey');
  await phone.waitForText('1,200 kg · 0 pallets');
  await waitForServerJourney(server, driver, {
    capacityKg: 1200,
    departAt: new Date(`${day}T06:30:00+01:00`),
  });

  await swipeCard(phone.page, `journey-${journey.id}`, 'left');
  await phone.pressButton('Delete');
  await phone.waitForText('No journeys yet');
  await waitForServerJourney(server, driver, { deleted: true });
});

it('shows three suggestions above the keyboard of a small phone', async () => {
  const driver = await server.registerDriver();
  await createJourney(server, driver);
  const phone = await browser.openPhone(driver);
  // A 568-point screen without its status bar and a keyboard that has no prediction row.
  const viewport = { width: 320, height: 568 - 20 - 216 };
  await phone.page.setViewportSize(viewport);
  await phone.pressButton(/^Manchester → Leicester/);
  await phone.pressButton(/^To,/);

  await phone.enterText('Where to?', 'newport');

  const { y, height } = await phone.page
    .getByRole('button', { name: /^Newport/ })
    .nth(2)
    .boundingBox();
  expect(y + height).toBeLessThanOrEqual(viewport.height);
});

it('reaches the last of 200 journeys while rendering only some of them', async () => {
  const driver = await server.registerDriver();
  await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      createJourney(server, driver, {
        destText: `Depot ${index + 1}`,
        departAt: new Date(Date.now() + index * HOUR_MS),
        createdAt: new Date(Date.now() - index * HOUR_MS),
      }),
    ),
  );
  const phone = await browser.openPhone(driver);
  const { page } = phone;
  const nextPageButton = phone.getControl('button', 'Show later journeys');
  await phone.openTab('Journeys');

  for (let pageIndex = 0; pageIndex < 10; pageIndex += 1) {
    await nextPageButton.click();
    await page.locator('[aria-busy="true"]').waitFor({ state: 'hidden' });
  }

  await page.mouse.move(200, 400);
  await waitUntil(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText('Depot 200').count()).toBe(1);
  });
  expect(await page.getByTestId(/^journey-/).count()).toBeLessThan(60);
});
