import fc from 'fast-check';
import { rows as districtRows } from '../data/postcode-districts.json';
import { rows as townRows } from '../data/towns.json';
import { createPlace, parseGazetteerRow } from './gazetteer-row';
import { searchPlaces } from './search-places';

function searchTexts(query: string) {
  return searchPlaces(query).map(place => place.text);
}

describe('towns', () => {
  it.each([
    ['koln', 'Köln, Germany'],
    ['Koeln', 'Köln, Germany'],
    ['Cologne', 'Köln, Germany'],
    ['lodz', 'Łódź, Poland'],
    ['ŁÓDŹ', 'Łódź, Poland'],
    ['st. albans', 'St Albans, Hertfordshire'],
    ['Saint Albans', 'St Albans, Hertfordshire'],
    ['  manch', 'Manchester, England'],
    ['stoke on trent', 'Stoke-on-Trent, England'],
    ['stratford on avon', 'Stratford-upon-Avon, Warwickshire'],
    ['newcastle', 'Newcastle upon Tyne, England'],
    ['hull', 'Kingston upon Hull, England'],
    ['albans', 'St Albans, Hertfordshire'],
    ['bienne', 'Biel/Bienne, Switzerland'],
    ['newport, isle of w', 'Newport, Isle of Wight'],
    ['lille belgium', 'Lille, Flanders, Belgium'],
    ['Felixstowe docks', 'Felixstowe, Suffolk'],
  ])('finds "%s" first as %s', (query, expectedText) => {
    expect(searchTexts(query)[0]).toBe(expectedText);
  });

  it('returns the coordinates of a town', () => {
    expect(searchPlaces('Lutterworth')[0].coordinates).toEqual({
      lat: 52.456,
      lng: -1.202,
    });
  });

  it('ranks a whole name above a larger town that starts with it', () => {
    expect(searchTexts('Par')[0]).toBe('Par, Cornwall');
  });

  it('gives every town a distinct text', () => {
    const texts = townRows.map(row => createPlace(parseGazetteerRow(row)).text);

    expect(new Set(texts).size).toBe(texts.length);
  });

  it('finds a listed town by its name', () => {
    fc.assert(
      fc.property(fc.nat(townRows.length - 1), rowIndex => {
        const town = parseGazetteerRow(townRows[rowIndex]);

        expect(searchPlaces(town.name)).toContainEqual(createPlace(town));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('postcodes', () => {
  it.each([
    ['le17 4xn', 'Lutterworth LE17 4XN, Leicestershire'],
    ['LE174XN', 'Lutterworth LE17 4XN, Leicestershire'],
    ['le 17 4xn', 'Lutterworth LE17 4XN, Leicestershire'],
    ['Unit 4, Magna Park, LE17 4XN', 'Lutterworth LE17 4XN, Leicestershire'],
    ['le17', 'Lutterworth LE17, Leicestershire'],
    ['le174x', 'Lutterworth LE17, Leicestershire'],
    ['m11ae', 'Manchester M1 1AE, Greater Manchester'],
    ['m1 7', 'Manchester M1, Greater Manchester'],
    ['m17', 'Trafford Park M17, Greater Manchester'],
    ['ec1a1bb', 'London EC1A 1BB, Greater London'],
  ])('finds "%s" first as %s', (query, expectedText) => {
    expect(searchTexts(query)[0]).toBe(expectedText);
  });

  it('lists longer outward codes after the typed one', () => {
    expect(searchTexts('le1').slice(0, 2)).toEqual([
      expect.stringContaining(' LE1,'),
      expect.stringContaining(' LE10,'),
    ]);
  });

  it('finds every district from a postcode without a space', () => {
    const outwardCodes = districtRows.map(row => row.split('|')[0]);

    const missedCodes = outwardCodes.filter(
      code => !searchTexts(`${code}1AA`)[0]?.includes(` ${code} 1AA,`),
    );

    expect(missedCodes).toEqual([]);
  });
});

it.each([
  '',
  '  ',
  '=;#+',
  '.*',
  '🚚',
  'ZZ99 9ZZ',
  'Heathrow',
  'q '.repeat(100),
])('finds nothing for "%s"', query => {
  expect(searchPlaces(query)).toEqual([]);
});

it('returns at most 10 places', () => {
  expect(searchPlaces('s')).toHaveLength(10);
});
