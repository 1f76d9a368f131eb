import type { Locator, Page } from 'playwright-core';
import { createControllerAccount } from '../../../dev/emulators/controller-account';
import { ports } from '../../../dev/emulators/ports';
import { createTestLogin } from '../../../dev/test-logins';
import { createId } from '../../../src/core/utils/id.util';
import type { TestDriver } from '../test-server';

/** The controller console, with one driver selected. */
class ConsolePage {
  readonly chat: Locator;
  readonly driverRow: Locator;
  readonly mapMarker: Locator;
  readonly work: Locator;

  constructor(
    readonly page: Page,
    driverId: string,
  ) {
    const driverLink = `a[href="#${driverId}"]`;
    this.chat = page.getByRole('region', { name: 'Chat' });
    this.driverRow = page.getByRole('navigation').locator(driverLink);
    this.mapMarker = page
      .getByRole('region', { name: 'Availability map' })
      .locator(driverLink);
    this.work = page.getByRole('main');
  }

  pressButton(name: string) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  getBooking(reference = 'MP-48213') {
    return this.page.getByLabel(`Booking ${reference}`);
  }

  /** The pickups come first. `journey` is an option's label, such as "Manchester → Leicester". */
  async sendBooking({
    reference = 'MP-48213',
    stopCount = 2,
    pickupCount = 1,
    journey = 'None',
  } = {}) {
    await this.pressButton('New booking');
    await this.page.getByLabel('Reference').fill(reference);
    await this.page
      .getByLabel('Linked journey')
      .selectOption({ label: journey });
    for (let seq = 3; seq <= stopCount; seq++) {
      await this.pressButton('Add stop');
    }
    for (let seq = 2; seq <= pickupCount; seq++) {
      await this.page.getByLabel(`Stop ${seq} type`).selectOption('pickup');
    }
    await this.pressButton('Send booking');
  }

  async sendMessage(body: string) {
    await this.chat.getByRole('textbox').fill(body);
    await this.pressButton('Send');
  }
}

/** Opens the console as a new controller. */
export async function openConsole(browser, { driverId }: TestDriver) {
  const controllerId = createId();
  const { email, password } = createTestLogin(controllerId);
  await createControllerAccount(ports, controllerId, { email, password });
  const query = new URLSearchParams({ email, password });
  const page = await browser.openPage(`/controller/?${query}#${driverId}`);
  return new ConsolePage(page, driverId);
}

/** Waits for an image inside `container`, and returns its width in pixels. Rejects if it cannot be decoded. */
export function getImageWidth(container: Locator, name: string | RegExp) {
  return container
    .getByRole('img', { name })
    .evaluate(image => image.decode().then(() => image.naturalWidth));
}
