import { openConsole } from '../support/browser/console-page';
import { expectText } from '../support/browser/expect-text';
import {
  openControllerThread,
  sendMessage,
} from '../support/browser/message-steps';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const browser = setUpTestBrowser();

let driver;
let phone;

beforeEach(async () => {
  driver = await server.registerDriver();
  phone = await browser.openPhone(driver);
});

it('ticks the driver’s message as read once the console shows it', async () => {
  await openControllerThread(phone);
  await sendMessage(phone, 'Loaded and on my way.');
  await phone.getControl('img', 'Sent').waitFor();

  const controller = await openConsole(browser, driver);

  await expectText(controller.chat, 'Loaded and on my way.');
  await phone.getControl('img', 'Read').waitFor();
});

it('marks the controller’s message as read once the driver opens its notice', async () => {
  const controller = await openConsole(browser, driver);
  await controller.sendMessage('Can you take a pallet to Leeds?');
  await expectText(controller.chat, '· Sent');

  await phone.pressButton('View');

  await expectText(
    phone.page.getByTestId('message-body'),
    'Can you take a pallet to Leeds?',
  );
  await expectText(controller.chat, '· Read');
});

it('shows markup as text on both sides', async () => {
  const controller = await openConsole(browser, driver);
  await openControllerThread(phone);

  await controller.sendMessage('<b>Gate 3</b> &amp; bay 2');
  await sendMessage(phone, '<i>Understood</i>');

  await phone.waitForText('<b>Gate 3</b> &amp; bay 2');
  await expectText(controller.chat, '<i>Understood</i>');
});
