import { getConversationId } from '../../src/domain/conversation';
import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import { setUpTestBrowser } from '../support/browser/test-browser';
import { storeMessage } from '../support/message-fixtures';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

const COWORKERS = [
  {
    name: 'Tomasz Kowal',
    companyName: 'Kowal Express',
    body: 'M6 is clear again past J19',
    ageMs: 88 * MINUTE_MS,
  },
  {
    name: 'Jo Okafor',
    companyName: 'Okafor Couriers',
    body: 'Thanks, found it',
    ageMs: DAY_MS,
  },
  {
    name: 'Dan Mercer',
    companyName: 'Mercer Haulage',
    body: 'Straps are back in the depot',
    ageMs: 4 * DAY_MS,
  },
];

async function createDriverWithConversations() {
  const driver = await server.registerDriver();
  const { driverId } = driver;
  for (const { body, ageMs, ...profile } of COWORKERS) {
    const { driverId: coworkerId } = await server.registerDriver(profile);
    const [senderId, recipientId] =
      ageMs < DAY_MS ? [coworkerId, driverId] : [driverId, coworkerId];
    await storeMessage(server, senderId, recipientId, {
      body,
      receivedAt: new Date(Date.now() - ageMs),
    });
  }
  await server.controller.sendMessage(driverId, 'MP-48213 is ready at bay 2.');
  await storeMessage(server, driverId, 'controller', {
    body: 'Loaded and on my way.',
  });
  await server.controller.markMessagesRead(driverId, new Date());
  await server.controller.sendMessage(
    driverId,
    'Northgate close for lunch at 12:30.',
  );
  await server.controller.sendMessage(
    driverId,
    'Can you take Stockport at 13:30?',
  );
  return driver;
}

it('captures the conversations and a thread', async () => {
  const phone = await browser.openPhone(await createDriverWithConversations());
  await phone.openTab('Messages');
  await phone.waitForText('Can you take Stockport');
  await captureScreen(phone, 'messages');

  await phone.pressButton(/^Controller/);
  await captureScreen(phone, 'thread');

  await phone.setNetworkMode('offline');
  await phone.enterText('Message', 'Yes, I’ll be empty by then.');
  await phone.pressButton('Send');
  await phone.waitForText('Sending');
  await captureScreen(phone, 'thread-offline');

  await phone.pressButton('Back');
  await captureScreen(phone, 'messages-offline');
});

it('captures the driver directory', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  // These names sort before those of the drivers that other files register.
  for (const [name, companyName] of [
    ['Aaron Duarte', 'Duarte Transportes'],
    ['Abbie Lennox', 'Lennox Sameday'],
    ['Abdul Rahman', 'Rahman Freight'],
    ['Adam Mercer', 'Mercer Haulage'],
    ['Adèle Fournier', 'Fournier Express'],
    ['Agata Kowal', 'Kowal Transport'],
    ['Aidan Byrne', 'Byrne Couriers'],
    ['Aisha Okafor', 'Okafor Logistics'],
    ['Alan Pritchard', 'Pritchard & Son'],
  ]) {
    await server.registerDriver({ name, companyName });
  }
  await phone.openTab('Messages');
  await phone.setNetworkMode('offline');
  await phone.pressButton('New message');
  await captureScreen(phone, 'new-message-offline');

  await phone.setNetworkMode('online');
  await phone.waitForText('Aaron Duarte');
  await captureScreen(phone, 'new-message');

  await phone.enterText('Search drivers', 'Zebedee');
  await phone.waitForText('No drivers found');
  await captureScreen(phone, 'new-message-no-match');
});

it('captures long content and a refused message', async () => {
  const driver = await server.registerDriver();
  const coworker = await server.registerDriver({
    name: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await storeMessage(server, coworker.driverId, driver.driverId, {
    body: `The booking-in page is https://example.com/${'dock-schedule/'.repeat(4)} 🚚`,
  });
  const phone = await browser.openPhone(driver);
  await phone.openTab('Messages');
  await phone.waitForText('Maximiliane');
  await captureScreen(phone, 'messages-long');

  await phone.pressButton(/^Maximiliane/);
  await phone.enterText('Message', 'The gate is closed. '.repeat(101));
  await captureScreen(phone, 'thread-too-long');

  // The rules refuse a message to a driver who does not exist.
  await phone.page.evaluate(
    `window.phone.push.system.pressNotification({ type: 'message', targetId: '${getConversationId(driver.driverId, 'missing')}' })`,
  );
  await phone.pressButton('Running late');
  await phone.waitForText('Failed');
  await captureScreen(phone, 'thread-refused');
});

it('captures the states without messages', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await phone.openTab('Messages');
  await phone.waitForText('No co-worker chats');
  await captureScreen(phone, 'messages-empty');

  await phone.setNetworkMode('stalled');
  await phone.pressButton(/^Controller/);
  await captureScreen(phone, 'thread-loading');

  await phone.setNetworkMode('online');
  await phone.waitForText('Ask about a job');
  await captureScreen(phone, 'thread-empty');

  await phone.setNetworkMode('stalled');
  await phone.restartApp();
  await phone.openTab('Messages');
  await captureScreen(phone, 'messages-loading');
});
