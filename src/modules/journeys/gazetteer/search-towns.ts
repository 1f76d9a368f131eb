import { normalizeSearchText } from '../../../domain/search-text';
import townIndex from '../data/town-index.json';
import { rows as townRows } from '../data/towns.json';
import { parseGazetteerRow, type GazetteerEntry } from './gazetteer-row';
import { getSearchKey, INDEX_MARKERS } from './town-index-format';

/** Bounds the number of scans for a long address. */
const MAX_LEADING_WORD_COUNT = 4;

/** Returns whole-name matches, then prefix matches, then matches of a later word; each group by population. */
export function searchTowns(query: string, limit: number): GazetteerEntry[] {
  const key = getSearchKey(query);
  if (key === '') {
    return [];
  }
  const towns = findTowns(
    [
      getWholeNamePattern(key),
      INDEX_MARKERS.name + key,
      INDEX_MARKERS.laterWords + key,
    ],
    limit,
  );
  return towns.length > 0 ? towns : searchByLeadingWords(query, limit);
}

/** Reads `query` as a name followed by an area, as in "newport isle of wight". Towns in that area come first. */
function searchByLeadingWords(query: string, limit: number): GazetteerEntry[] {
  const words = normalizeSearchText(query).split(' ');
  const maxWordCount = Math.min(words.length - 1, MAX_LEADING_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const nameKey = words.slice(0, wordCount).join('');
    const towns = findTowns([getWholeNamePattern(nameKey)], Infinity);
    if (towns.length > 0) {
      const areaQuery = words.slice(wordCount).join(' ');
      const townsInArea = towns.filter(town =>
        ` ${normalizeSearchText(town.area)}`.includes(` ${areaQuery}`),
      );
      return [...new Set([...townsInArea, ...towns])].slice(0, limit);
    }
  }
  return [];
}

function getWholeNamePattern(key: string): string {
  return INDEX_MARKERS.name + key + INDEX_MARKERS.keyEnd;
}

/** Returns the towns whose index line contains one of `patterns`, in the order of the patterns. */
function findTowns(patterns: string[], limit: number): GazetteerEntry[] {
  const rowIndexes = new Set<number>();
  for (const pattern of patterns) {
    let lineEnd = 0;
    while (rowIndexes.size < limit) {
      const matchStart = townIndex.indexOf(pattern, lineEnd);
      if (matchStart === -1) {
        break;
      }
      const markerStart = townIndex.indexOf(INDEX_MARKERS.rowIndex, matchStart);
      lineEnd = townIndex.indexOf(INDEX_MARKERS.lineEnd, markerStart);
      rowIndexes.add(Number(townIndex.slice(markerStart + 1, lineEnd)));
    }
  }
  return [...rowIndexes].map(rowIndex => parseGazetteerRow(townRows[rowIndex]));
}
