import { describePosition } from './describe-position';

it('names a position after the nearest town and keeps its coordinates', () => {
  const coordinates = { lat: 52.451, lng: -1.21 };

  expect(describePosition(coordinates)).toEqual({
    text: 'Lutterworth, Leicestershire',
    coordinates,
  });
});

it('names a position on the continent', () => {
  expect(describePosition({ lat: 50.966, lng: 1.862 }).text).toBe(
    'Calais, France',
  );
});

it('uses degrees for a position far from any town', () => {
  expect(describePosition({ lat: 46, lng: -6.5 }).text).toBe(
    '46.000° N 6.500° W',
  );
});
