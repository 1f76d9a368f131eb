import type { Page } from 'playwright-core';
import type { NetworkMode } from '../../../dev/fakes/fake-network';

export const PHONE_SIZES = {
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  regular: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
};

/** The app in the browser preview. In `page.evaluate`, `window.phone` holds its fakes. */
export class PhonePage {
  constructor(readonly page: Page) {}

  /** Of several matches it takes the last, which is a dialog's if one is open. */
  getControl(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  openTab(name: string) {
    return this.getControl('tab', new RegExp(`^${name}`)).click();
  }

  enterText(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  waitForText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  setNetworkMode(mode: NetworkMode) {
    return this.page.evaluate(`window.phone.network.setMode('${mode}')`);
  }

  async restartApp() {
    await this.page.reload();
  }

  async submitSignIn({ email, password }) {
    await this.enterText('E-mail', email);
    await this.enterText('Password', password);
    await this.pressButton('Sign in');
  }

  async signIn(login) {
    await this.submitSignIn(login);
    await this.getControl('button', 'Settings').waitFor();
  }
}
