import { isSamePlace, splitPlaceText } from './place';

const LONDON = { lat: 51.508, lng: -0.126 };

it('splits the text at its first comma', () => {
  expect(splitPlaceText('Lille, Hauts-de-France, France')).toEqual({
    name: 'Lille',
    area: 'Hauts-de-France, France',
  });
});

it.each([
  ['Manchester', ' manchester '],
  ['Manchester, England', 'MANCHESTER'],
  ['Köln, Germany', 'koln, germany'],
  ['St Albans', 'st. albans'],
])('treats "%s" and "%s" as the same place', (firstText, secondText) => {
  expect(
    isSamePlace(
      { text: firstText, coordinates: LONDON },
      { text: secondText, coordinates: null },
    ),
  ).toBe(true);
});

it.each([
  ['Newport, Wales', 'Newport, Isle of Wight'],
  ['London EC1A, Greater London', 'London EC2A, Greater London'],
])(
  'tells "%s" from "%s" despite equal coordinates',
  (firstText, secondText) => {
    expect(
      isSamePlace(
        { text: firstText, coordinates: LONDON },
        { text: secondText, coordinates: LONDON },
      ),
    ).toBe(false);
  },
);
