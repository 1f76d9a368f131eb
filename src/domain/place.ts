import type { Coordinates } from './coordinates';
import { normalizeSearchText } from './search-text';

/** One end of a journey. */
export interface Place {
  /** A name, optionally followed by a comma and its area: "Newport, Isle of Wight". */
  text: string;
  /** Null for text that the driver kept as typed. */
  coordinates: Coordinates | null;
}

export const EMPTY_PLACE: Place = { text: '', coordinates: null };

export function splitPlaceText(text: string): { name: string; area: string } {
  const [name, ...areaParts] = text.split(',');
  return { name: name.trim(), area: areaParts.join(',').trim() };
}

/**
 * Compares names, and also areas when both places have one. Coordinates cannot decide:
 * postcode districts share them, and a phone's position differs from its town's centre.
 */
export function isSamePlace(first: Place, second: Place): boolean {
  const [firstParts, secondParts] = [first, second].map(({ text }) => {
    const { name, area } = splitPlaceText(text);
    return { name: normalizeSearchText(name), area: normalizeSearchText(area) };
  });
  return (
    firstParts.name === secondParts.name &&
    (firstParts.area === secondParts.area ||
      firstParts.area === '' ||
      secondParts.area === '')
  );
}
