import {
  getSearchPrefixes,
  MAX_SEARCH_PREFIX_LENGTH,
  normalizeSearchText,
} from './search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['Köln', 'koln'],
    ['Ko\u0308ln', 'koln'],
    ['ŁÓDŹ', 'lodz'],
    ['Gießen', 'giessen'],
    ['İzmir', 'izmir'],
    ['  St.  Albans ', 'st albans'],
    ['Stoke-on-Trent', 'stoke on trent'],
    ['King’s Lynn', 'kings lynn'],
    ['Αθήνα', 'αθηνα'],
    ['?!', ''],
  ])('turns %p into %p', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('getSearchPrefixes', () => {
  it('lists each prefix of each word once', () => {
    expect(getSearchPrefixes('Al Äm')).toEqual(['a', 'al', 'am']);
  });

  it('stops at MAX_SEARCH_PREFIX_LENGTH', () => {
    expect(getSearchPrefixes('Featherstonehaugh').at(-1)).toHaveLength(
      MAX_SEARCH_PREFIX_LENGTH,
    );
  });

  it('is empty for text without letters or digits', () => {
    expect(getSearchPrefixes(' - ')).toEqual([]);
  });
});
