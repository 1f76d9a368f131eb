import { Platform } from 'react-native';
import { FakeLinks } from '../../../../dev/fakes/fake-links';
import {
  getSupportedNavigationApps,
  isNavigationAppInstalled,
  openNavigation,
} from './navigation-links.util';

afterEach(() => jest.restoreAllMocks());

async function getOpenedUrls(os, app, missingSchemes = [], address = 'Derby') {
  jest.replaceProperty(Platform, 'OS', os);
  const links = Object.assign(new FakeLinks(), { missingSchemes });
  await openNavigation(links, app, address);
  return links.openedUrls;
}

it.each([
  ['android', 'google', 'google.navigation:q=Derby&mode=d'],
  ['android', 'waze', 'waze://?q=Derby&navigate=yes'],
  ['android', 'system', 'geo:0,0?q=Derby'],
  ['android', 'apple', 'geo:0,0?q=Derby'],
  ['ios', 'google', 'comgooglemaps://?daddr=Derby&directionsmode=driving'],
  ['ios', 'apple', 'maps://?daddr=Derby&dirflg=d'],
  ['ios', 'system', 'maps://?daddr=Derby&dirflg=d'],
])('on %s opens %s with %s', async (os, app, expectedUrl) => {
  expect(await getOpenedUrls(os, app)).toEqual([expectedUrl]);
});

it('encodes the address', async () => {
  expect(await getOpenedUrls('android', 'system', [], 'B&Q #2, Köln')).toEqual([
    'geo:0,0?q=B%26Q%20%232%2C%20K%C3%B6ln',
  ]);
});

it('falls back to the system maps app', async () => {
  expect(await getOpenedUrls('android', 'waze', ['waze'])).toEqual([
    'geo:0,0?q=Derby',
  ]);
});

it('falls back to the browser without any maps app', async () => {
  expect(await getOpenedUrls('android', 'waze', ['waze', 'geo'])).toEqual([
    expect.stringMatching(/^https:.*destination=Derby/),
  ]);
});

it('rejects if no app opens any link', async () => {
  await expect(
    getOpenedUrls('ios', 'system', ['maps', 'https']),
  ).rejects.toThrow('No maps app found');
});

it.each([
  ['ios', true],
  ['android', false],
])('on %s offers Apple Maps: %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(getSupportedNavigationApps().includes('apple')).toBe(expected);
});

it('detects which apps are installed', async () => {
  const links = Object.assign(new FakeLinks(), { missingSchemes: ['waze'] });

  expect(await isNavigationAppInstalled(links, 'waze')).toBe(false);
  expect(await isNavigationAppInstalled(links, 'google')).toBe(true);
});
