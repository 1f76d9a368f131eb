import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { createJourney } from '../support/journey-fixtures';
import { choosePlace, openJourneysTab } from '../support/journey-steps';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

it.each([
  ['picked from the suggestions', 'Manchester, England'],
  ['typed in lower case', /^Use “manchester”/],
])(
  'saves nothing when the origin is %s as the destination',
  async (_, rowName) => {
    const driver = await server.registerDriver();
    const journey = await createJourney(server, driver);
    const phone = await openJourneysTab(driver);
    await pressButton(/^Manchester to Leicester/);

    await choosePlace('To', 'manchester', rowName);
    await pressButton('Save journey');

    expect(
      await screen.findByText(
        'Choose a destination that differs from the origin.',
      ),
    ).toBeVisible();
    expect(phone.session.queue.getEntries()).toEqual([]);
    expect(
      await server.findRecords('journeys', { driverId: driver.driverId }),
    ).toEqual([journey]);
  },
);
