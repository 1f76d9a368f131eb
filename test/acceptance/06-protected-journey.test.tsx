import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  createJourney,
  waitForServerJourney,
} from '../support/journey-fixtures';
import { openJourneysTab } from '../support/journey-steps';
import { swipeCard } from '../support/swipe';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

it('refuses to delete a journey that is linked to an accepted booking, and names the booking', async () => {
  const driver = await server.registerDriver();
  const journey = await createJourney(server, driver);
  await server.createAcceptedBooking(driver, {
    reference: 'MP-48255',
    journeyId: journey.id,
  });
  const phone = await openJourneysTab(driver);
  await screen.findByRole('button', { name: /linked to MP-48255/ });

  await swipeCard(`journey-${journey.id}`, 'left');

  expect(
    await screen.findByText('This journey can’t be deleted'),
  ).toBeVisible();
  expect(screen.getByText(/linked to booking MP-48255/)).toBeVisible();
  await pressButton('OK');
  expect(await screen.findByTestId(`journey-${journey.id}`)).toBeVisible();
  expect(phone.session.queue.getEntries()).toEqual([]);
  await waitForServerJourney(server, driver, { deleted: false });
});
