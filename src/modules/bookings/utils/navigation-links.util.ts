import { Platform } from 'react-native';
import { ActionError } from '../../../core/errors';
import type { ExternalLinks } from '../../../core/interfaces/external-links.interface';
import { NAVIGATION_APPS, type NavigationApp } from '../../../domain/driver';

/** Returns the apps that this platform offers. */
export function getSupportedNavigationApps(): NavigationApp[] {
  return NAVIGATION_APPS.filter(
    app => app !== 'apple' || Platform.OS === 'ios',
  );
}

export function isNavigationAppInstalled(
  links: ExternalLinks,
  app: NavigationApp,
): Promise<boolean> {
  return links.canOpenURL(getAppUrl(app, ''));
}

/** Opens directions to `address` in `app`, or else in the system maps app, or else in the browser. */
export async function openNavigation(
  links: ExternalLinks,
  app: NavigationApp,
  address: string,
): Promise<void> {
  const query = encodeURIComponent(address);
  const urls = new Set([
    getAppUrl(app, query),
    getAppUrl('system', query),
    `https://www.google.com/maps/dir/?api=1&destination=${query}&travelmode=driving`,
  ]);
  for (const url of urls) {
    try {
      await links.openURL(url);
      return;
    } catch {
      // No installed app handles this URL.
    }
  }
  throw new ActionError('No maps app found. Install one and try again.');
}

function getAppUrl(app: NavigationApp, query: string): string {
  const isIos = Platform.OS === 'ios';
  switch (app) {
    case 'google':
      return isIos
        ? `comgooglemaps://?daddr=${query}&directionsmode=driving`
        : `google.navigation:q=${query}&mode=d`;
    case 'waze':
      return `waze://?q=${query}&navigate=yes`;
    case 'apple':
    case 'system':
      return isIos ? `maps://?daddr=${query}&dirflg=d` : `geo:0,0?q=${query}`;
  }
}
