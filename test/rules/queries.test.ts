import path from 'node:path';
import { documentId, orderBy, where } from 'firebase/firestore/lite';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import {
  ACTIVE_BOOKING_STATUSES,
  CLOSED_BOOKING_STATUSES,
} from '../../src/domain/booking';
import { BASE_TIME, DRIVER_ID } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import { CONVERSATION_ID } from './writes';

const { driver, controller } = setUpRulesProject('demo-rules-queries');

const OWN = ['driverId', '==', DRIVER_ID];
const UNDELETED = ['deleted', '==', false];

const APP_QUERIES = [
  {
    collectionPath: 'bookings',
    filters: [OWN, ['status', 'in', ACTIVE_BOOKING_STATUSES]],
    order: [],
  },
  {
    collectionPath: 'bookings',
    filters: [OWN, ['status', 'in', CLOSED_BOOKING_STATUSES]],
    order: [['updatedAt', 'desc']],
  },
  ...['milestoneEvents', 'pods', 'mediaItems'].map(collectionPath => ({
    collectionPath,
    filters: [OWN, ['bookingId', '==', 'booking-1']],
    order: [],
  })),
  {
    collectionPath: 'journeys',
    filters: [OWN, UNDELETED, ['departAt', '>=', BASE_TIME]],
    order: [['departAt', 'asc']],
  },
  {
    collectionPath: 'journeys',
    filters: [OWN, UNDELETED],
    order: [['createdAt', 'desc']],
  },
  {
    collectionPath: 'loadAlerts',
    filters: [OWN, ['status', 'in', ['new', 'saved']]],
    order: [['receivedAt', 'desc']],
  },
  {
    collectionPath: 'conversations',
    filters: [['participantIds', 'array-contains', DRIVER_ID]],
    order: [['lastMessageAt', 'desc']],
  },
  {
    collectionPath: `conversations/${CONVERSATION_ID}/messages`,
    filters: [],
    order: [
      ['receivedAt', 'desc'],
      ['sentAt', 'desc'],
    ],
  },
  {
    collectionPath: 'driverProfiles',
    filters: [],
    order: [['sortName', 'asc']],
  },
  {
    collectionPath: 'driverProfiles',
    filters: [['searchPrefixes', 'array-contains', 'al']],
    order: [['sortName', 'asc']],
  },
  {
    collectionPath: 'notifications',
    filters: [OWN, ['createdAt', '>=', BASE_TIME]],
    order: [['createdAt', 'desc']],
  },
];

/** Returns the index that serves a query: its other filters, then its sort keys. */
function getIndex({ collectionPath, filters, order }) {
  const filterFields = filters
    .filter(([field]) => !order.some(([sortField]) => sortField === field))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const sortFields = order.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  return {
    collectionGroup: path.posix.basename(collectionPath),
    queryScope: 'COLLECTION',
    fields: [...filterFields, ...sortFields],
  };
}

it.each(APP_QUERIES)(
  'allows app query %# on $collectionPath',
  async ({ collectionPath, filters, order }) => {
    const constraints = [
      ...filters.map(filter => where(...filter)),
      ...order.map(sortKey => orderBy(...sortKey)),
      orderBy(documentId(), order.at(-1)?.[1]),
    ];

    expect(await driver.canList(collectionPath, ...constraints)).toBe(true);
  },
);

// The emulator serves any query without an index; production does not.
describe('firestore.indexes.json', () => {
  // Firestore merges single-field indexes for a query that has only equality filters.
  const compositeQueries = APP_QUERIES.filter(
    appQuery =>
      appQuery.order.length > 0 && getIndex(appQuery).fields.length > 1,
  );

  it.each(compositeQueries)(
    'has composite index %# on $collectionPath',
    appQuery => {
      expect(indexes).toContainEqual(getIndex(appQuery));
    },
  );

  it('exempts no field that the app queries', () => {
    const queriedFields = APP_QUERIES.map(getIndex).flatMap(
      ({ collectionGroup, fields }) =>
        fields.map(({ fieldPath }) => `${collectionGroup}.${fieldPath}`),
    );

    expect(
      fieldOverrides.filter(({ collectionGroup, fieldPath }) =>
        queriedFields.includes(`${collectionGroup}.${fieldPath}`),
      ),
    ).toEqual([]);
  });
});

describe('a controller', () => {
  it.each([
    'drivers',
    'driverLocations',
    'locationFixes',
    'bookings',
    'journeys',
    'loadAlerts',
    'milestoneEvents',
    'pods',
    'mediaItems',
  ])('lists all of %s', async collectionPath => {
    expect(await controller.canList(collectionPath)).toBe(true);
  });

  it("lists the controllers' conversations", async () => {
    expect(
      await controller.canList(
        'conversations',
        where('participantIds', 'array-contains', 'controller'),
        orderBy('lastMessageAt', 'desc'),
      ),
    ).toBe(true);
  });
});
