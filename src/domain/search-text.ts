export const MAX_SEARCH_PREFIX_LENGTH = 12;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
};

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[łßøæœđðħıþ]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns each prefix of each normalized word, for an `array-contains` query. */
export function getSearchPrefixes(text: string): string[] {
  const prefixes = normalizeSearchText(text)
    .split(' ')
    .flatMap(word => {
      const letters = [...word].slice(0, MAX_SEARCH_PREFIX_LENGTH);
      return letters.map((_, index) => letters.slice(0, index + 1).join(''));
    });
  return [...new Set(prefixes)];
}
