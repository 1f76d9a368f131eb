import { screen } from '@testing-library/react-native';
import {
  DEMO_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulator-config';
import { ports } from '../../dev/emulators/ports';
import { enterText, pressButton } from '../support/interactions';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const GREETING = /, Alex$/;

describe('signing in', () => {
  it('says that registration is required', async () => {
    createTestPhone().launchApp();

    expect(await screen.findByText('Registration required')).toBeVisible();
  });

  it('opens Home for an approved driver', async () => {
    await createTestPhone().submitSignIn(await server.registerDriver());

    expect(await screen.findByText(GREETING)).toBeVisible();
  });

  it('ignores case and surrounding spaces in the e-mail address', async () => {
    const driver = await server.registerDriver();

    await createTestPhone().submitSignIn({
      ...driver,
      email: ` ${driver.email.toUpperCase()} `,
    });

    expect(await screen.findByText(GREETING)).toBeVisible();
  });

  it('shows "Wrong details" for an incorrect password', async () => {
    const driver = await server.registerDriver();

    await createTestPhone().submitSignIn({ ...driver, password: 'incorrect' });

    expect(await screen.findByText('Wrong details')).toBeVisible();
  });

  it('names the cause beside a malformed e-mail address', async () => {
    await createTestPhone().submitSignIn({
      email: 'alex@',
      password: 'incorrect',
    });

    expect(
      await screen.findByText('Enter an e-mail address like name@example.com.'),
    ).toBeVisible();
  });

  it('signs a pending driver out with "Account not approved"', async () => {
    const phone = createTestPhone();

    await phone.submitSignIn(await server.registerDriver({ approved: false }));

    expect(await screen.findByText('Account not approved')).toBeVisible();
    expect(await phone.services.auth.getUserId()).toBeNull();
  });

  it('offers a retry after a network failure', async () => {
    const phone = createTestPhone();
    phone.network.setMode('offline');
    await phone.submitSignIn(await server.registerDriver());
    await screen.findByText('No connection');

    phone.network.setMode('online');
    await pressButton(/Retry/);

    expect(await screen.findByText(GREETING)).toBeVisible();
  });

  it('shows the password on request', async () => {
    createTestPhone().launchApp();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('the session', () => {
  it.each(['online', 'offline', 'stalled'] as const)(
    'survives a restart while the network is %s',
    async mode => {
      const phone = createTestPhone();
      await phone.signIn(await server.registerDriver());
      phone.network.setMode(mode);

      await phone.restartApp();
      await phone.services.auth.getUserId();

      expect(await screen.findByText(GREETING)).toBeVisible();
    },
  );

  it('ends when approval is withdrawn', async () => {
    const driver = await server.registerDriver();
    await createTestPhone().signIn(driver);

    await server.controller.setDriverApproval({
      driverId: driver.driverId,
      approved: false,
    });

    expect(await screen.findByText('Account not approved')).toBeVisible();
  });
});

describe('resetting the password', () => {
  async function requestResetLink(email) {
    createTestPhone().launchApp();
    await enterText('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
  }

  it('sends a link to the address typed on the sign-in screen', async () => {
    const { email } = await server.registerDriver();

    await requestResetLink(email);
    await screen.findByText('Check your e-mail');

    const response = await fetch(
      `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`,
    );
    const { oobCodes } = await response.json();
    expect(oobCodes).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('does not reveal that an address has no account', async () => {
    await requestResetLink('unknown@example.com');

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });
});
