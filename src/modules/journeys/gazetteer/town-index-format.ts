import { normalizeSearchText } from '../../../domain/search-text';

/**
 * The town index is one string with a line for each row of towns.json, for example
 * `=stalbans;=saintalbans;+albans;#912`. The engine's native `indexOf` scans it, so a search
 * builds no data structure and runs no interpreted loop over the towns.
 */
export const INDEX_MARKERS = {
  /** Precedes the key of a whole name or alias. */
  name: '=',
  /** Precedes the key of a name without its first words. */
  laterWords: '+',
  keyEnd: ';',
  rowIndex: '#',
  lineEnd: '\n',
};

/** Returns only letters and digits, so a key never contains a marker. */
export function getSearchKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}
