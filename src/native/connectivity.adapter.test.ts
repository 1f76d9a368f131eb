import NetInfo from '@react-native-community/netinfo';
import { setAppState } from '../../test/support/app-state';
import { createNativeConnectivity } from './connectivity.adapter';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

it.each([
  [true, true, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %p and isInternetReachable %p to isOnline %p',
  (isConnected, isInternetReachable, expected) => {
    const connectivity = createNativeConnectivity();

    emitState({ type: 'wifi', isConnected, isInternetReachable });

    expect(connectivity.isOnline()).toBe(expected);
  },
);

it.each([
  ['network type', { ...WIFI, type: 'cellular' }, 1],
  ['signal strength', { ...WIFI, details: { strength: 40 } }, 0],
])('handles a change of %s', (_change, state, expectedCallCount) => {
  const connectivity = createNativeConnectivity();
  const handler = jest.fn();
  emitState(WIFI);
  connectivity.onChange(handler);

  emitState(state);

  expect(handler).toHaveBeenCalledTimes(expectedCallCount);
});

it('refreshes the state when the app becomes active', () => {
  createNativeConnectivity();

  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
