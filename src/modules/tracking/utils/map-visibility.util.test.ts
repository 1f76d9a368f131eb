import { buildPosition, DRIVER_ID } from '../../../../test/support/builders';
import { getVisibilityLine } from './map-visibility.util';

const createTime = (minutes: number) => new Date(2027, 0, 8, 10, minutes);

function buildFix(capturedMinutes: number, receivedMinutes = capturedMinutes) {
  return {
    ...buildPosition({ capturedAt: createTime(capturedMinutes) }),
    id: DRIVER_ID,
    driverId: DRIVER_ID,
    revision: 1,
    receivedAt: createTime(receivedMinutes),
  };
}

const ON_MAP = {
  isOn: true,
  trackingOn: true,
  isSwitchUnsent: false,
  isOnline: true,
  problem: null,
  lastFix: buildFix(41),
  now: createTime(42),
};
const OFF = { isOn: false, trackingOn: false };

it.each([
  ['a recent fix', {}, 'Last fix 10:41 · on the company map'],
  ['a late upload', { lastFix: buildFix(33, 42) }, '· on the company map'],
  ['an unsent switch', { isSwitchUnsent: true }, '· sending'],
  ['no fix', { lastFix: null }, 'No fix yet'],
  ['a fix older than 10 minutes', { lastFix: buildFix(31) }, 'too old'],
  ['no signal', { isOnline: false }, 'no signal'],
  ['a clock that is behind', { lastFix: buildFix(41, 56) }, 'clock is wrong'],
  ['a clock that is ahead', { lastFix: buildFix(41, 26) }, 'clock is wrong'],
  ['tracking off', OFF, 'Off · not on the company map · last fix 10:41'],
  ['location off', { ...OFF, problem: 'location-off' }, 'Location off'],
  ['no permission', { ...OFF, problem: 'background-denied' }, 'No permission'],
  ['an unsent switch-off', { ...OFF, isSwitchUnsent: true }, 'up to 10 min'],
  ['tracking on another phone', { isOn: false }, 'Off on this phone'],
] as const)('describes %s', (_state, overrides, expectedText) => {
  expect(getVisibilityLine({ ...ON_MAP, ...overrides }).text).toContain(
    expectedText,
  );
});
