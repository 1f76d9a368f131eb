import { normalizeSearchText } from '../../src/domain/search-text';
import { parseGazetteerRow } from '../../src/modules/journeys/gazetteer/gazetteer-row';
import {
  getSearchKey,
  INDEX_MARKERS,
} from '../../src/modules/journeys/gazetteer/town-index-format';

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Other ways in which people write a listed name. */
const NAME_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/\b(sainte?|sankt|sint)\b/g, 'st'],
  [/\bst\b/g, 'saint'],
  [/\bupon\b/g, 'on'],
  [/\bon\b/g, 'upon'],
  // "Newcastle" for Newcastle upon Tyne, "Frankfurt" for Frankfurt am Main.
  [/ (upon|on|under|am|an|im|aan|sur) .*/, ''],
];

/** Returns the content of town-index.json for the rows of towns.json. */
export function buildTownIndex(townRows: string[]): string {
  return townRows.map(buildIndexLine).join('');
}

function buildIndexLine(row: string, rowIndex: number): string {
  const { name, aliases } = parseGazetteerRow(row);
  // A slash separates the names of a bilingual town, as in "Biel/Bienne".
  const spellings = [name, ...name.split('/'), ...aliases].flatMap(
    getSpellings,
  );
  const nameKeys = new Set(spellings.map(getSearchKey));
  const laterWordKeys = normalizeSearchText(name)
    .split(' ')
    .map((_, index, words) => words.slice(index).join(''))
    .filter(key => !nameKeys.has(key));
  return [
    ...[...nameKeys].map(key => INDEX_MARKERS.name + key),
    ...laterWordKeys.map(key => INDEX_MARKERS.laterWords + key),
    INDEX_MARKERS.rowIndex + rowIndex + INDEX_MARKERS.lineEnd,
  ].join(INDEX_MARKERS.keyEnd);
}

function getSpellings(name: string): string[] {
  const normalizedName = normalizeSearchText(name);
  return [
    normalizedName,
    name.toLowerCase().replace(/[äöü]/g, letter => UMLAUT_SPELLINGS[letter]),
    ...NAME_VARIANTS.map(([pattern, replacement]) =>
      normalizedName.replace(pattern, replacement),
    ),
  ];
}
