import { documentId, orderBy, where } from 'firebase/firestore/lite';
import { APP_QUERIES } from './app-queries';
import { setUpRulesProject } from './rules-project';

const { driver, controller } = setUpRulesProject('demo-rules-queries');

describe('a driver', () => {
  it.each(Object.entries(APP_QUERIES))(
    'can run the query for %s',
    async (_, { collectionPath, filters, page }) => {
      const sortKeys = page ? [...page.orderBy, documentId()] : [];
      const constraints = [
        ...filters.map(filter => where(...filter)),
        ...sortKeys.map(sortKey => orderBy(sortKey, page.direction)),
      ];

      expect(await driver.canList(collectionPath, ...constraints)).toBe(true);
    },
  );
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
