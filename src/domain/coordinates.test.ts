import { getDistanceKm } from './coordinates';

const LONDON = { lat: 51.5074, lng: -0.1278 };

it.each([
  ['a point and itself', 0, LONDON, LONDON],
  ['London and Paris', 344, LONDON, { lat: 48.8566, lng: 2.3522 }],
  [
    'the two sides of the antimeridian',
    111,
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
  ],
  ['the poles', 20015, { lat: 90, lng: 0 }, { lat: -90, lng: 0 }],
])('puts %s %d km apart', (_, expectedKm, from, to) => {
  expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
});
