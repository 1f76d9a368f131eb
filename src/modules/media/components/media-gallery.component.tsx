import { memo, type ReactElement } from 'react';
import { Banner } from '../../../shared/components/feedback/banner.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Card } from '../../../shared/components/ui/card.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { formatTime } from '../../../shared/utils/date-format.util';
import { formatCount } from '../../../shared/utils/number-format.util';
import { useBookingMedia } from '../hooks/use-booking-media.hook';
import { useRetake } from '../hooks/use-retake.hook';
import { UPLOAD_STATE_BADGES } from '../upload-state.constant';
import {
  formatItemCounts,
  getUploadState,
  MEDIA_KINDS,
  type LocalMediaItem,
} from '../utils/media-item.util';
import { MediaThumbnail } from './media-thumbnail.component';
import { ThumbnailGrid } from './thumbnail-grid.component';

/** A booking's photos and scans with their upload states. Renders nothing if there are none. */
export function MediaGallery({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const { queue } = useSession();
  const items = useBookingMedia(bookingId);
  const failedItems = items.filter(item => getUploadState(item) === 'failed');
  const missingItem = items.find(
    item => getUploadState(item) === 'file-missing',
  );
  const retakeItem = useRetake('push');
  const retryUploads = useAction(async () => {
    for (const entry of failedItems.flatMap(item => item.queueEntry ?? [])) {
      await queue.retryEntry(entry.id);
    }
  });

  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="heading" role="heading">
          Photos and documents
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatItemCounts(items)}
        </Text>
      </Row>
      <ThumbnailGrid columnCount={4}>
        {items.map(item => (
          <GalleryItem key={item.id} item={item} />
        ))}
      </ThumbnailGrid>
      {failedItems.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatCount(failedItems.length, 'upload')} failed.`}
          action={{
            label: 'Retry',
            onPress: retryUploads.run,
          }}
        />
      )}
      {missingItem && (
        <Banner
          tone="danger"
          icon="image-outline"
          message={`The ${MEDIA_KINDS[missingItem.kind].noun} from ${formatTime(missingItem.takenAt)} is no longer on this phone.`}
          action={{
            label: 'Retake',
            onPress: () => retakeItem.run(missingItem),
          }}
        />
      )}
    </Card>
  );
}

const GalleryItem = memo(function GalleryItemView({
  item,
}: {
  item: LocalMediaItem;
}): ReactElement {
  const navigation = useAppNavigation();
  const { label, icon, tone } = UPLOAD_STATE_BADGES[getUploadState(item)];
  const name = `${MEDIA_KINDS[item.kind].title} from ${formatTime(item.takenAt)}`;
  return (
    <Touchable
      aria-label={[name, item.caption, label].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('MediaViewer', {
          bookingId: item.bookingId,
          mediaId: item.id,
        })
      }
    >
      <MediaThumbnail item={item}>
        <IconCircle name={icon} tone={tone} diameter={26} />
      </MediaThumbnail>
    </Touchable>
  );
});
