import { swipeCard } from '../support/browser/swipe';
import { setUpTestBrowser } from '../support/browser/test-browser';
import {
  sendLoadAlert,
  waitForAlertStatus,
} from '../support/load-alert-fixtures';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();
const browser = setUpTestBrowser();

async function openNewAlert() {
  const driver = await server.registerDriver();
  const alertId = await sendLoadAlert(server, driver);
  const phone = await browser.openPhone(driver);
  await phone.openTab('Alerts');
  return { phone, alertId, cardId: `load-alert-${alertId}` };
}

it('saves an alert that is dragged right, without opening it', async () => {
  const { phone, alertId, cardId } = await openNewAlert();

  await swipeCard(phone.page, cardId, 'right');

  await waitForAlertStatus(server, alertId, 'saved');
  expect(await phone.getControl('button', 'Message controller').count()).toBe(
    0,
  );
});

it('returns a released card to its position', async () => {
  const { phone, cardId } = await openNewAlert();
  const card = phone.page.getByTestId(cardId);
  const { x } = await card.boundingBox();

  await swipeCard(phone.page, cardId, 'right');

  await waitUntil(async () =>
    expect(await card.boundingBox()).toMatchObject({ x }),
  );
});

it('deletes an alert that is dragged left', async () => {
  const { phone, alertId, cardId } = await openNewAlert();

  await swipeCard(phone.page, cardId, 'left');

  await phone.waitForText('No alerts');
  await waitForAlertStatus(server, alertId, 'deleted');
});

it('opens an alert that is clicked', async () => {
  const { phone, cardId } = await openNewAlert();

  await phone.page.getByTestId(cardId).click();

  await waitUntil(async () =>
    expect(
      await phone.getControl('button', 'Message controller').isVisible(),
    ).toBe(true),
  );
});
