export type NumberProblem = 'empty' | 'negative' | 'ambiguous' | 'malformed';

type ParsedNumber = { value: number } | { problem: NumberProblem };

/** Each captures the integer part and the fraction. A fraction has at most 2 digits, so it never resembles a group of 3. */
const NUMBER_FORMATS = [
  // 1200, 12.5, 12,5
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  // 1,200 and 1,200.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  // 1 200, 1'200 and 1 200,5
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
  // 1.200,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

/** "1.200" is 1.2 in Britain and 1200 in most of Europe. */
const AMBIGUOUS_FORMAT = /^[1-9]\d{0,2}\.\d{3}$/;

const NEGATIVE_FORMAT = /^[-−–]\s*[.,]?\d/;

/** Parses a non-negative number in British or continental notation, ignoring a suffix that matches `unitPattern`. */
export function parseNumberInput(
  input: string,
  unitPattern: RegExp,
): ParsedNumber {
  const text = input.trim().replace(unitPattern, '').trim();
  if (text === '') {
    return { problem: 'empty' };
  }
  if (NEGATIVE_FORMAT.test(text)) {
    return { problem: 'negative' };
  }
  if (AMBIGUOUS_FORMAT.test(text)) {
    return { problem: 'ambiguous' };
  }
  const match = NUMBER_FORMATS.map(format => format.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) {
    return { problem: 'malformed' };
  }
  const [, integerPart, fraction = ''] = match;
  return { value: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}
