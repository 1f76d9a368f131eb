import { screen, within } from '@testing-library/react-native';
import { openTab } from '../support/interactions';
import {
  sendLoadAlert,
  waitForAlertStatus,
} from '../support/load-alert-fixtures';
import { swipeCard } from '../support/swipe';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function openTwoNewAlerts() {
  const driver = await server.registerDriver();
  const firstId = await sendLoadAlert(server, driver);
  const secondId = await sendLoadAlert(server, driver, {
    toText: 'Rugby CV21',
  });
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openTab('Alerts, 2 new');
  return { phone, firstId, secondId };
}

describe('acceptance check 12: load alert swipe', () => {
  it('saves the alert swiped right and removes the alert swiped left', async () => {
    const { firstId, secondId } = await openTwoNewAlerts();

    await swipeCard(`load-alert-${firstId}`, 'right');
    await swipeCard(`load-alert-${secondId}`, 'left');

    await waitForAlertStatus(server, firstId, 'saved');
    await waitForAlertStatus(server, secondId, 'deleted');
    const firstCard = screen.getByTestId(`load-alert-${firstId}`);
    expect(within(firstCard).getByText('Saved')).toBeVisible();
    expect(screen.queryByTestId(`load-alert-${secondId}`)).toBeNull();
  });

  it('keeps offline swipes through a restart, and sends them once online', async () => {
    const { phone, firstId, secondId } = await openTwoNewAlerts();
    phone.network.setMode('offline');
    await swipeCard(`load-alert-${firstId}`, 'right');
    await swipeCard(`load-alert-${secondId}`, 'left');
    await screen.findByText('Alert deleted');

    await phone.restartApp();
    await openTab('Alerts');

    const firstCard = await screen.findByTestId(`load-alert-${firstId}`);
    expect(within(firstCard).getByText('Saved')).toBeVisible();
    expect(within(firstCard).getByText('Not sent')).toBeVisible();
    expect(screen.queryByTestId(`load-alert-${secondId}`)).toBeNull();

    phone.network.setMode('online');

    await waitForAlertStatus(server, firstId, 'saved');
    await waitForAlertStatus(server, secondId, 'deleted');
  });
});
