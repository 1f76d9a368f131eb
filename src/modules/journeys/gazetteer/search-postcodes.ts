import { normalizeSearchText } from '../../../domain/search-text';
import { rows as districtRows } from '../data/postcode-districts.json';
import {
  COLUMN_SEPARATOR,
  parseGazetteerRow,
  type GazetteerEntry,
} from './gazetteer-row';

/** Captures the outward code ("LE17") and as much of the inward code ("4XN") as has been typed. */
const TRAILING_POSTCODE_PATTERN =
  /\b([A-Z]{1,2} ?\d[A-Z\d]?)(?: ?(\d[A-Z]{0,2}))?$/;

const INWARD_CODE_LENGTH = 3;

/** Returns the districts of the UK postcode that ends `query`. A complete postcode is kept in the name. */
export function searchPostcodes(
  query: string,
  limit: number,
): GazetteerEntry[] {
  const match = TRAILING_POSTCODE_PATTERN.exec(
    normalizeSearchText(query).toUpperCase(),
  );
  if (match === null) {
    return [];
  }
  const [, typedOutwardCode, inwardCode = ''] = match;
  // Until the inward code begins, "LE1" may still become "LE17".
  const rowPrefix =
    typedOutwardCode.replace(' ', '') + (inwardCode ? COLUMN_SEPARATOR : '');
  const nameSuffix =
    inwardCode.length === INWARD_CODE_LENGTH ? ` ${inwardCode}` : '';
  return districtRows
    .filter(row => row.startsWith(rowPrefix))
    .slice(0, limit)
    .map(row => {
      const [outwardCode] = row.split(COLUMN_SEPARATOR);
      const district = parseGazetteerRow(row.slice(outwardCode.length + 1));
      return {
        ...district,
        name: `${district.name} ${outwardCode}${nameSuffix}`,
      };
    });
}
