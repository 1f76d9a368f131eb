import { buildPosition } from '../../test/support/builders';
import { isDriverOnMap } from './driver-location';

const TRACKING_DRIVER = { trackingOn: true };
const NOW = createTime('10:10:00');

function createTime(time) {
  return new Date(`2027-01-08T${time}Z`);
}

function buildLocation(capturedTime, receivedTime = capturedTime) {
  return {
    ...buildPosition({ capturedAt: createTime(capturedTime) }),
    receivedAt: createTime(receivedTime),
  };
}

it('shows a driver whose fix is exactly 10 minutes old', () => {
  expect(isDriverOnMap(TRACKING_DRIVER, buildLocation('10:00:00'), NOW)).toBe(
    true,
  );
});

it('hides a driver whose fix is over 10 minutes old', () => {
  expect(isDriverOnMap(TRACKING_DRIVER, buildLocation('09:59:59'), NOW)).toBe(
    false,
  );
});

it('hides a driver whose tracking is off', () => {
  expect(
    isDriverOnMap({ trackingOn: false }, buildLocation('10:10:00'), NOW),
  ).toBe(false);
});

it('hides a driver without a fix', () => {
  expect(isDriverOnMap(TRACKING_DRIVER, null, NOW)).toBe(false);
});

it('hides an old fix that has only just arrived', () => {
  expect(
    isDriverOnMap(TRACKING_DRIVER, buildLocation('08:00:00', '10:10:00'), NOW),
  ).toBe(false);
});

it('hides an old fix from a phone whose clock runs ahead', () => {
  expect(
    isDriverOnMap(TRACKING_DRIVER, buildLocation('12:00:00', '09:00:00'), NOW),
  ).toBe(false);
});

it('uses capturedAt while receivedAt is unknown', () => {
  expect(
    isDriverOnMap(TRACKING_DRIVER, buildPosition({ capturedAt: NOW }), NOW),
  ).toBe(true);
});
