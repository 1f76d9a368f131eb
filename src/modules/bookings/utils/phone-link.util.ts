/** A slash after nine digits starts a second number; an earlier one follows an area code. */
const FIRST_NUMBER_PATTERN = /\+?(\d{9,}|\d[\d/]{4,})/;

/** Returns the `tel:` URL of the first number in `contactPhone` without its extension, or null if there is none. */
export function getPhoneUrl(contactPhone: string): string | null {
  const match = contactPhone
    // The trunk prefix in "+44 (0)20…" is not dialled after a country code.
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '')
    .match(FIRST_NUMBER_PATTERN);
  return match && `tel:${match[0].replaceAll('/', '')}`;
}
