import { setUpTestBrowser } from '../support/browser/test-browser';
import { setUpTestServer } from '../support/test-server';
import { captureScreen } from './capture-screen';

const server = setUpTestServer();
const browser = setUpTestBrowser();

it('captures sign-in', async () => {
  const pendingDriver = await server.registerDriver({ approved: false });
  const phone = await browser.openPhone();
  await phone.waitForText('Registration required');
  await captureScreen(phone, 'sign-in');

  await phone.pressButton('Sign in');
  await phone.waitForText('Enter your password.');
  await captureScreen(phone, 'sign-in-invalid');

  await phone.submitSignIn({ ...pendingDriver, password: 'incorrect' });
  await phone.waitForText('Wrong details');
  await captureScreen(phone, 'sign-in-wrong-details');

  await phone.submitSignIn(pendingDriver);
  await phone.waitForText('Account not approved');
  await captureScreen(phone, 'sign-in-not-approved');

  await phone.setNetworkMode('offline');
  await phone.pressButton('Sign in');
  await phone.waitForText('No connection');
  await captureScreen(phone, 'sign-in-offline');
});

it('captures the password reset', async () => {
  const phone = await browser.openPhone();
  await phone.pressButton('Forgot password?');
  await phone.enterText('E-mail', 'name@example.com');
  await captureScreen(phone, 'reset-password');

  await phone.pressButton('Send reset link');
  await phone.waitForText('Check your e-mail');
  await captureScreen(phone, 'reset-password-sent');
});

it('captures Home after the first sign-in', async () => {
  const phone = await browser.openPhone(await server.registerDriver());
  await captureScreen(phone, 'home-empty');
});
