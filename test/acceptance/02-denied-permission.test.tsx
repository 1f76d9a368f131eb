import { screen } from '@testing-library/react-native';
import { DEVICE_SETTINGS_URL } from '../../dev/fakes/fake-links';
import { pressButton } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  findTrackingSwitch,
  readMapEntry,
  requestTracking,
} from '../support/tracking-steps';

const server = setUpTestServer();

it.each([
  ['none', 'Location permission needed'],
  ['foreground', 'Background location needed'],
] as const)(
  'shows the settings banner and keeps trackingOn false when the permission is %s',
  async (grantedPermission, expectedTitle) => {
    const driver = await server.registerDriver();
    const phone = createTestPhone();
    phone.location.grantedOnRequest = grantedPermission;
    await phone.signIn(driver);

    await requestTracking();

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(await findTrackingSwitch({ checked: false })).toBeVisible();
    expect(phone.location.status.isCapturing).toBe(false);
    await phone.session.queue.replay();
    expect((await readMapEntry(server, driver)).driver.trackingOn).toBe(false);
  },
);

it('opens the device settings from the banner', async () => {
  const phone = createTestPhone();
  phone.location.grantedOnRequest = 'none';
  await phone.signIn(await server.registerDriver());
  await requestTracking();

  await pressButton(/^Location permission needed/);

  expect(phone.links.openedUrls).toEqual([DEVICE_SETTINGS_URL]);
});
