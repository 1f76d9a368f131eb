import { screen } from '@testing-library/react-native';
import { driverProfileCollection } from '../../src/domain/driver-profile';
import {
  getSearchPrefixes,
  normalizeSearchText,
} from '../../src/domain/search-text';
import { FakeDatabase } from '../fakes/fake-database';
import { DRIVER_ID } from '../support/builders';
import { signInToFakeDatabase } from '../support/in-memory-phone';
import { enterText, openTab, pressButton } from '../support/interactions';
import { submitMessage } from '../support/message-steps';

let database: FakeDatabase;

beforeEach(() => {
  database = new FakeDatabase();
});

describe('the driver directory', () => {
  function putProfile(
    id: string,
    name: string,
    companyName = 'Northern Freight',
  ) {
    database.putRecords(driverProfileCollection, [
      {
        id,
        name,
        companyName,
        sortName: normalizeSearchText(name),
        searchPrefixes: getSearchPrefixes(`${name} ${companyName}`),
      },
    ]);
  }

  async function openDirectory() {
    await openTab('Messages');
    await pressButton('New message');
  }

  let phone;

  beforeEach(async () => {
    putProfile(DRIVER_ID, 'Alex Hart');
    putProfile('tomasz', 'Tomasz Kowal');
    phone = await signInToFakeDatabase(database);
  });

  it('omits the signed-in driver', async () => {
    await openDirectory();

    expect(await screen.findByText('Tomasz Kowal')).toBeVisible();
    expect(screen.queryByText('Alex Hart')).toBeNull();
  });

  it('lists the other drivers when one profile is malformed', async () => {
    database.putRecords(driverProfileCollection, [
      { id: 'malformed', name: 7, sortName: 'a' },
    ]);

    await openDirectory();

    expect(await screen.findByText('Tomasz Kowal')).toBeVisible();
  });

  it('finds a match for two words beyond the first page', async () => {
    for (let index = 0; index < 60; index += 1) {
      putProfile(`coworker-${index}`, `Driver ${index}`);
    }
    await openDirectory();

    await enterText('Search drivers', 'tom northern');

    expect(await screen.findByText('Tomasz Kowal')).toBeVisible();
    expect(screen.queryByText('Driver 0')).toBeNull();
  });

  it('says when no driver matches', async () => {
    await openDirectory();

    await enterText('Search drivers', 'zebedee');

    expect(await screen.findByText('No drivers found')).toBeVisible();
  });

  it('explains that it needs signal, and loads once online', async () => {
    phone.network.setMode('offline');
    await openDirectory();
    expect(
      await screen.findByText(/^Finding a driver needs signal/),
    ).toBeVisible();

    phone.network.setMode('online');

    expect(await screen.findByText('Tomasz Kowal')).toBeVisible();
  });

  it('offers a retry after a failed read', async () => {
    jest
      .spyOn(database, 'getDocuments')
      .mockRejectedValueOnce(new Error('unavailable'));
    await openDirectory();

    await pressButton('Try again');

    expect(await screen.findByText('Tomasz Kowal')).toBeVisible();
  });

  it('names the thread of an unsent first message after a restart', async () => {
    await openDirectory();
    await pressButton(/^Tomasz Kowal/);
    phone.network.setMode('offline');
    await submitMessage('Is the M6 clear?');

    await phone.restartApp();
    await openTab('Messages');

    expect(
      await screen.findByLabelText(
        'Tomasz Kowal, You: Is the M6 clear?, Sending',
      ),
    ).toBeVisible();
  });
});
