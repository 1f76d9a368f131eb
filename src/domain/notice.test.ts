import { createLapseNotice } from './notice';

const NOTICE = createLapseNotice('driver-1', new Date(1000));

it('gives the phone and the server the same notice for one lapse', () => {
  expect(createLapseNotice('driver-1', new Date(1000))).toEqual(NOTICE);
});

it.each([
  ['a later lapse', 'driver-1', new Date(2000)],
  ["another driver's lapse", 'driver-2', new Date(1000)],
])('gives %s another id', (_, driverId, availabilityUntil) => {
  expect(createLapseNotice(driverId, availabilityUntil).id).not.toBe(NOTICE.id);
});
