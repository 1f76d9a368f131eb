const message = 'Neither Hermes nor React Native implements this API.';

const MISSING_GLOBALS = [
  'FinalizationRegistry',
  'Iterator',
  'structuredClone',
  'Temporal',
  'TextDecoder',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  URL: ['canParse', 'parse'],
};

// Matches `map.values().filter(…)`, but not `Object.values(object).filter(…)`.
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/]';

/** Rejects APIs that exist in Node and Chromium, where the tests run, but not on the phone. */
export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    { property: 'throwIfAborted', message },
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message },
  ],
};
