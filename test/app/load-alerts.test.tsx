import { fireEvent, screen, within } from '@testing-library/react-native';
import { loadAlertCollection } from '../../src/domain/load-alert';
import { FakeDatabase } from '../fakes/fake-database';
import { buildLoadAlert, getTimeAtMinute } from '../support/builders';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { enterText, openTab, pressButton } from '../support/interactions';
import { swipeCard } from '../support/swipe';
import { waitUntil } from '../support/wait-until';

const CARD_ID = 'load-alert-alert-1';

async function openAlerts(alerts = [buildLoadAlert()]) {
  const database = new FakeDatabase();
  database.putRecords(loadAlertCollection, alerts);
  const phone = await signInToFakeDatabase(database);
  await openTab('Alerts');
  return { database, phone };
}

function waitForServerStatus(database: FakeDatabase, status: string) {
  return waitUntil(() =>
    expect(database.fieldsByPath.get('loadAlerts/alert-1')).toMatchObject({
      status,
    }),
  );
}

function getStoredAlerts(phone) {
  return phone.session.records.getRecords(loadAlertCollection);
}

describe('the list', () => {
  it('says "No alerts" when empty', async () => {
    await openAlerts([]);

    expect(await screen.findByText('No alerts')).toBeVisible();
  });

  it('shows only saved alerts under Saved', async () => {
    await openAlerts([
      buildLoadAlert(),
      buildLoadAlert({ id: 'alert-2', status: 'saved' }),
    ]);

    await openTab('Saved');

    expect(await screen.findByTestId('load-alert-alert-2')).toBeVisible();
    expect(screen.queryByTestId(CARD_ID)).toBeNull();
  });

  it('reads 500 alerts one page at a time', async () => {
    const { phone } = await openAlerts(
      Array.from({ length: 500 }, (_, index) =>
        buildLoadAlert({
          id: `alert-${index}`,
          receivedAt: getTimeAtMinute(index),
        }),
      ),
    );
    await screen.findByTestId('load-alert-alert-499');
    expect(screen.getByLabelText('Alerts, 20+ new')).toBeVisible();

    fireEvent(screen.getByTestId('alert-list'), 'endReached');

    await waitUntil(() => expect(getStoredAlerts(phone)).toHaveLength(40));
  });
});

describe('a swipe', () => {
  it('does nothing below the threshold', async () => {
    const { phone } = await openAlerts();

    await swipeCard(CARD_ID, 'left', 40);

    expect(phone.haptics.playEffect).not.toHaveBeenCalled();
    expect(getStoredAlerts(phone)).toMatchObject([{ status: 'new' }]);
  });

  it('gives haptic feedback', async () => {
    const { phone } = await openAlerts();

    await swipeCard(CARD_ID, 'right');

    expect(phone.haptics.playEffect).toHaveBeenCalledWith('impact');
  });

  it('lowers the tab’s count of new alerts', async () => {
    await openAlerts([buildLoadAlert(), buildLoadAlert({ id: 'alert-2' })]);

    await swipeCard(CARD_ID, 'right');

    expect(await screen.findByLabelText('Alerts, 1 new')).toBeVisible();
  });

  it.each([
    ['Save', 'saved'],
    ['Delete', 'deleted'],
  ])(
    'is available as the accessibility action %s',
    async (actionName, status) => {
      const { database } = await openAlerts();
      const card = await screen.findByTestId(CARD_ID);
      expect(card.props.accessibilityActions).toContainEqual({
        name: actionName,
        label: actionName,
      });

      fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });

      await waitForServerStatus(database, status);
    },
  );

  it('leaves the alert in the list when the disk is full', async () => {
    const { phone } = await openAlerts();
    phone.storage.isFull = true;

    await swipeCard(CARD_ID, 'left');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByTestId(CARD_ID)).toBeVisible();
  });
});

describe('Undo', () => {
  it.each(['new', 'saved'] as const)(
    'restores a %s alert whose deletion has reached the server',
    async status => {
      const { database } = await openAlerts([buildLoadAlert({ status })]);
      await swipeCard(CARD_ID, 'left');
      await waitForServerStatus(database, 'deleted');

      await pressButton('Undo');

      await waitForServerStatus(database, status);
      expect(await screen.findByTestId(CARD_ID)).toBeVisible();
    },
  );

  it('restores an alert without signal', async () => {
    const { phone } = await openAlerts();
    phone.network.setMode('offline');
    await swipeCard(CARD_ID, 'left');

    await pressButton('Undo');

    const card = await screen.findByTestId(CARD_ID);
    expect(within(card).getByText('New')).toBeVisible();
  });
});

describe('the detail', () => {
  const QUOTE = /Load Salford M5 → Leicester LE3 \([^)]+, 180 kg\):/.source;
  let database: FakeDatabase;

  beforeEach(async () => {
    ({ database } = await openAlerts());
    await pressButton(/^Salford M5 to Leicester LE3/);
  });

  it('saves the alert', async () => {
    await pressButton('Save');

    await waitForServerStatus(database, 'saved');
  });

  it('deletes the alert and returns to the list', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('No alerts')).toBeVisible();
    await waitForServerStatus(database, 'deleted');
  });

  it('opens the controller’s thread with the load quoted in the draft', async () => {
    await pressButton('Message controller');

    expect(
      await screen.findByDisplayValue(new RegExp(`^${QUOTE}$`)),
    ).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Controller' })).toBeVisible();
  });

  it('adds the quote to an existing draft', async () => {
    await pressButton('Message controller');
    await enterText('Message', 'Empty at 13:00.');
    await pressButton('Back');

    await pressButton('Message controller');

    expect(
      await screen.findByDisplayValue(new RegExp(`^Empty at 13:00. ${QUOTE}$`)),
    ).toBeVisible();
  });
});

describe('the detail of an alert that is not on the phone', () => {
  function openFromNotice(phone) {
    phone.push.system.pressNotification({
      id: 'notice-1',
      type: 'load_alert',
      targetId: 'alert-1',
      title: 'New load',
      body: 'Salford M5',
    });
  }

  it('says so if the server lacks it too', async () => {
    const { phone } = await openAlerts([]);

    openFromNotice(phone);

    expect(await screen.findByText('Alert not available')).toBeVisible();
  });

  it('appears when the signal returns', async () => {
    const { database, phone } = await openAlerts([]);
    phone.network.setMode('offline');
    database.areSnapshotsPaused = true;
    database.putRecords(loadAlertCollection, [buildLoadAlert()]);
    openFromNotice(phone);
    await screen.findByText('Not downloaded yet');

    phone.network.setMode('online');

    expect(await screen.findByText('Leicester LE3')).toBeVisible();
  });
});
