import { screen, waitFor } from '@testing-library/react-native';
import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import {
  mediaItemCollection,
  type MediaItem,
} from '../../src/domain/media-item';
import { openBooking } from './booking-steps';
import { buildMediaItem } from './builders';
import { pressButton } from './interactions';
import { createTestPhone } from './test-phone';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Signs a new driver in and opens a booking that is on site at `delivery-1` and already has `mediaItems` on the server. */
export async function openDelivery(
  server: TestServer,
  { phone = createTestPhone(), mediaItems = [] as Partial<MediaItem>[] } = {},
) {
  const driver = await server.registerDriver();
  const { id: bookingId } = await server.createAcceptedBooking(driver, {}, 3);
  await server.database.commitWrites(
    mediaItems.map(overrides =>
      createRecordWrite(
        mediaItemCollection,
        buildMediaItem({
          id: createId(),
          driverId: driver.driverId,
          bookingId,
          ...overrides,
        }),
      ),
    ),
  );
  await phone.signIn(driver);
  await openBooking();
  await waitForThumbnails('Sent', mediaItems.length);
  return { phone, driver, bookingId };
}

/** Presses the shutter of a camera that has no shots yet. */
export async function takeShots(shotCount: number) {
  for (let count = 1; count <= shotCount; count++) {
    await pressButton('Shutter');
    await screen.findByLabelText(new RegExp(`^Review ${count} photo`));
  }
}

/** Opens the camera with the button `cameraLabel`, takes photos and returns to the same screen. */
export async function addPhotos(photoCount: number, cameraLabel = 'Photo') {
  await pressButton(cameraLabel);
  await takeShots(photoCount);
  await pressButton('Done');
  await waitFor(() =>
    expect(screen.queryByText('Take photos')).not.toBeOnTheScreen(),
  );
}

/** `uploadLabel` is Sent, Not sent, Failed or Missing. */
export function waitForThumbnails(uploadLabel: string, expectedCount: number) {
  const label = new RegExp(`^(Photo|Scan) from .*, ${uploadLabel}$`);
  return waitFor(() =>
    expect(screen.queryAllByLabelText(label).length).toBe(expectedCount),
  );
}

/** Waits until the controller can read `expectedCount` items of the booking, and returns their fields, oldest first. */
export function waitForMediaItems(
  server: TestServer,
  bookingId: string,
  expectedCount: number,
) {
  return waitUntil(async () => {
    const documents = await server.controller.database.getDocuments({
      collectionPath: mediaItemCollection.path,
      filters: [['bookingId', '==', bookingId]],
    });
    expect(documents).toHaveLength(expectedCount);
    return documents
      .map(({ fields }) => fields as MediaItem)
      .sort(
        (first, second) => first.takenAt.getTime() - second.takenAt.getTime(),
      );
  });
}
