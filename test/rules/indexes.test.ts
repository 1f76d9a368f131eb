/** The emulator serves any query without an index; production does not. */
import path from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { APP_QUERIES } from './app-queries';

/** A field is ascending unless its name is followed by "desc" or "contains". */
function buildIndex(collectionGroup: string, ...fieldTexts: string[]) {
  const fields = fieldTexts.map(fieldText => {
    const [fieldPath, mode] = fieldText.split(' ');
    return mode === 'contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: mode === 'desc' ? 'DESCENDING' : 'ASCENDING' };
  });
  return { collectionGroup, queryScope: 'COLLECTION', fields };
}

/** Returns the index that serves a query: its other filters, then its sort keys. */
function getQueryIndex({ collectionPath, filters, page }) {
  const sortKeys = page?.orderBy ?? [];
  return buildIndex(
    path.posix.basename(collectionPath),
    ...filters
      .filter(([field]) => !sortKeys.includes(field))
      .map(([field, operator]) =>
        operator === 'array-contains' ? `${field} contains` : field,
      ),
    ...sortKeys.map(field => `${field} ${page.direction}`),
  );
}

function getFieldNames({ collectionGroup, fields }) {
  return fields.map(({ fieldPath }) => `${collectionGroup}.${fieldPath}`);
}

const COMPOSITE_INDEXES = [
  // Firestore merges single-field indexes for a query that has only equality filters.
  ...Object.entries(APP_QUERIES)
    .filter(
      ([, { filters, page }]) =>
        page || filters.some(([, operator]) => operator === '>='),
    )
    .map(([name, query]) => [name, getQueryIndex(query)])
    .filter(([, index]) => index.fields.length > 1),
  [
    'the count of unread messages from a driver',
    buildIndex('messages', 'senderId', 'receivedAt'),
  ],
  [
    'the count of unread messages from the controllers',
    buildIndex('messages', 'receivedAt', 'senderId'),
  ],
  [
    "a controller's list of journeys",
    buildIndex('journeys', 'deleted', 'departAt'),
  ],
  [
    "a controller's list of a driver's fixes",
    buildIndex('locationFixes', 'driverId', 'capturedAt desc'),
  ],
];

it.each(COMPOSITE_INDEXES)('has the index for %s', (_, index) => {
  expect(indexes).toContainEqual(index);
});

it('has no index without a query', () => {
  expect(COMPOSITE_INDEXES.map(([, index]) => index)).toEqual(
    expect.arrayContaining(indexes),
  );
});

it('exempts no field that the app queries', () => {
  const queriedFields = Object.values(APP_QUERIES)
    .map(getQueryIndex)
    .flatMap(getFieldNames);

  expect(
    fieldOverrides.filter(({ collectionGroup, fieldPath }) =>
      queriedFields.includes(`${collectionGroup}.${fieldPath}`),
    ),
  ).toEqual([]);
});
