import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { journeyCollection } from '../../src/domain/journey';
import { enterText, openTab, pressButton } from '../support/interactions';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { openJourneysTab } from '../support/journey-steps';
import { swipeCard } from '../support/swipe';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

async function openListWithJourney() {
  const driver = await server.registerDriver();
  const journey = await createJourney(server, driver);
  const phone = await openJourneysTab(driver);
  const cardId = `journey-${journey.id}`;
  await screen.findByTestId(cardId);
  return { driver, journey, phone, cardId };
}

function getStoredJourneys(phone) {
  return phone.session.records.getRecords(journeyCollection);
}

it('marks an offline edit until it is sent', async () => {
  const { phone } = await openListWithJourney();
  phone.network.setMode('offline');
  await pressButton(/^Manchester to Leicester/);
  await enterText('Empty space', '1 200');
  await pressButton('Save journey');
  await screen.findByText('1,200 kg · 3 pallets');
  expect(screen.getByText('Not sent')).toBeVisible();

  phone.network.setMode('online');

  await waitFor(() =>
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen(),
  );
});

describe('deleting', () => {
  it('soft-deletes on the server after the confirmation', async () => {
    const { driver, cardId } = await openListWithJourney();

    await swipeCard(cardId, 'left');
    await pressButton('Delete');

    expect(await screen.findByText('No journeys yet')).toBeVisible();
    await waitForServerJourney(server, driver, { deleted: true });
  });

  it('keeps the journey on Cancel', async () => {
    const { phone, cardId } = await openListWithJourney();

    await swipeCard(cardId, 'left');
    await pressButton('Cancel');

    expect(await screen.findByTestId(cardId)).toBeVisible();
    expect(getStoredJourneys(phone)).toMatchObject([{ deleted: false }]);
  });

  it('refuses while the linked booking’s acceptance is still queued', async () => {
    const { driver, journey, phone, cardId } = await openListWithJourney();
    await server.offerBooking(driver, {
      reference: 'MP-48255',
      journeyId: journey.id,
    });
    await openTab('Bookings');
    await screen.findByLabelText('Accept MP-48255');
    phone.network.setMode('offline');
    await pressButton('Accept MP-48255');
    await screen.findByText('Acceptance not sent');
    await openTab('Journeys');

    await swipeCard(cardId, 'left');

    expect(await screen.findByText(/linked to booking MP-48255/)).toBeVisible();
  });

  it('lists the journey again when the server refuses its deletion', async () => {
    const { driver, journey, phone, cardId } = await openListWithJourney();
    phone.network.setMode('offline');
    await swipeCard(cardId, 'left');
    await pressButton('Delete');
    const booking = await server.createAcceptedBooking(driver, {
      journeyId: journey.id,
    });
    await waitForServerJourney(server, driver, {
      linkedBookingIds: [booking.id],
    });

    phone.network.setMode('online');

    expect(
      await screen.findByText(/This journey wasn’t deleted/),
    ).toBeVisible();
  });
});

it('keeps the link of an edited journey', async () => {
  const { driver, journey, phone } = await openListWithJourney();
  const booking = await server.createAcceptedBooking(driver, {
    journeyId: journey.id,
  });
  await waitUntil(() =>
    expect(getStoredJourneys(phone)).toMatchObject([
      { linkedBookingIds: [booking.id] },
    ]),
  );

  await pressButton(/^Manchester to Leicester/);
  await pressButton('Fewer pallets');
  await pressButton('Save journey');

  await waitForServerJourney(server, driver, {
    capacityPallets: 2,
    linkedBookingIds: [booking.id],
  });
});

it('prunes a past journey at launch once a newer one exists', async () => {
  const driver = await server.registerDriver();
  const lastWeek = new Date(Date.now() - 7 * DAY_MS);
  await createJourney(server, driver, {
    departAt: lastWeek,
    createdAt: lastWeek,
  });
  const phone = await openJourneysTab(driver);
  await waitUntil(() => expect(getStoredJourneys(phone)).toHaveLength(1));
  const { id } = await createJourney(server, driver);
  await screen.findByTestId(`journey-${id}`);

  await phone.restartApp();

  await waitUntil(() =>
    expect(getStoredJourneys(phone)).toMatchObject([{ id }]),
  );
});

it('downloads journeys beyond the first 20 on demand', async () => {
  const driver = await server.registerDriver();
  await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      createJourney(server, driver, {
        departAt: new Date(Date.now() + index * HOUR_MS),
        createdAt: new Date(Date.now() - index * HOUR_MS),
      }),
    ),
  );
  const phone = await openJourneysTab(driver);
  await screen.findByText('Show later journeys');
  expect(getStoredJourneys(phone)).toHaveLength(20);

  await pressButton('Show later journeys');

  await waitUntil(() => expect(getStoredJourneys(phone)).toHaveLength(25));
});
