import type { ExternalLinks } from '../../src/core/interfaces/external-links.interface';

export const DEVICE_SETTINGS_URL = 'app-settings:';

/** Records links instead of opening them. */
export class FakeLinks implements ExternalLinks {
  readonly openedUrls: string[] = [];
  /** URL schemes that no installed app handles, for example "waze". */
  missingSchemes: string[] = [];

  canOpenURL(url: string): Promise<boolean> {
    return Promise.resolve(
      !this.missingSchemes.some(scheme => url.startsWith(`${scheme}:`)),
    );
  }

  async openURL(url: string): Promise<void> {
    if (!(await this.canOpenURL(url))) {
      throw new Error(`No app handles ${url}`);
    }
    this.openedUrls.push(url);
  }

  openSettings(): Promise<void> {
    return this.openURL(DEVICE_SETTINGS_URL);
  }
}
