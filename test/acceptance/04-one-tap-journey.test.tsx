import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { waitForServerJourney } from '../support/journey-fixtures';
import { openJourneysTab } from '../support/journey-steps';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

it('creates a journey from the current location and opens it for editing', async () => {
  const driver = await server.registerDriver();
  const phone = await openJourneysTab(driver);
  phone.location.coordinates = { lat: 52.451, lng: -1.21 };
  await screen.findByText('No journeys yet');

  await pressButton('Register journey');

  expect(await screen.findByText('Edit journey')).toBeVisible();
  await waitForServerJourney(server, driver, {
    originText: 'Lutterworth, Leicestershire',
    originLat: 52.451,
    originLng: -1.21,
    deleted: false,
  });
});
