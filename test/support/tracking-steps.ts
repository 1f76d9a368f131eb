import { screen } from '@testing-library/react-native';
import {
  isDriverOnMap,
  type DriverLocation,
} from '../../src/domain/driver-location';
import type { Driver } from '../../src/domain/driver';
import { pressButton, pressControl } from './interactions';
import type { TestDriver, TestServer } from './test-server';

export function pressTrackingSwitch() {
  return pressControl('switch', 'Tracking');
}

export function findTrackingSwitch({ checked }: { checked: boolean }) {
  return screen.findByRole('switch', {
    name: 'Tracking',
    checked,
    busy: false,
  });
}

/** Presses Home's switch for the first time, and accepts the disclosure. */
export async function requestTracking() {
  await pressTrackingSwitch();
  await pressButton('Turn on tracking');
}

export async function switchTrackingOn() {
  await requestTracking();
  await findTrackingSwitch({ checked: true });
}

/** Reads, as a controller, what the availability map knows of a driver. */
export async function readMapEntry(
  { controller: { database } }: TestServer,
  { driverId }: TestDriver,
) {
  const driver = (await database.getDocument(`drivers/${driverId}`)) as Driver;
  const location = (await database.getDocument(
    `driverLocations/${driverId}`,
  )) as DriverLocation | null;
  return {
    driver,
    location,
    isOnMap: isDriverOnMap(driver, location, new Date()),
  };
}
