import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from '../../test/support/app-state';
import { buildConfig } from '../config/build-config';
import { NativeMapView } from './map-view.adapter';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const LOAD_TIMEOUT_MS = 10_000;
const MARKERS = [
  { kind: 'destination', label: '2', lat: 53.5, lng: -2.5 },
  { kind: 'driver', lat: 52.5, lng: -1.5 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMap(os, apiKey = 'key') {
  jest.replaceProperty(Platform, 'OS', os);
  jest.replaceProperty(buildConfig, 'googleMapsAndroidApiKey', apiKey);
  const onFailure = jest.fn();
  render(<NativeMapView markers={MARKERS} onFailure={onFailure} />);
  return onFailure;
}

function getMap() {
  return screen.root.findByType('MapView');
}

it('shows traffic in a region that contains every marker', () => {
  renderMap('ios');

  const { showsTraffic, region } = getMap().props;
  expect(showsTraffic).toBe(true);
  expect(region).toMatchObject({ latitude: 53, longitude: -2 });
  expect(Math.min(region.latitudeDelta, region.longitudeDelta)).toBeGreaterThan(
    1,
  );
});

it('fails without mounting a map on Android without a key', () => {
  const onFailure = renderMap('android', '');

  expect(screen.toJSON()).toBeNull();
  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('needs no key on iOS', () => {
  expect(renderMap('ios', '')).not.toHaveBeenCalled();
});

it.each([
  ['ios', 'mapReady', 0],
  ['android', 'mapLoaded', 0],
  ['android', 'mapReady', 1],
])('on %s after %s reports %i failures', (os, eventName, expectedCount) => {
  const onFailure = renderMap(os);

  fireEvent(getMap(), eventName);
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(expectedCount);
});

it('counts only foreground time towards the timeout', () => {
  const onFailure = renderMap('android');

  setAppState('background');
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  expect(onFailure).not.toHaveBeenCalled();

  setAppState('active');
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  expect(onFailure).toHaveBeenCalledTimes(1);
});
