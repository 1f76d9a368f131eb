import townIndex from '../../src/modules/journeys/data/town-index.json';
import { rows as townRows } from '../../src/modules/journeys/data/towns.json';
import { buildTownIndex } from './town-index';

it('indexes the spellings, aliases and later words of a row', () => {
  expect(buildTownIndex(['51.75|-0.333|St Albans|Hertfordshire|Verulam'])).toBe(
    '=stalbans;=saintalbans;=verulam;+albans;#0\n',
  );
});

it('matches the committed town-index.json', () => {
  expect(townIndex).toBe(buildTownIndex(townRows));
});
