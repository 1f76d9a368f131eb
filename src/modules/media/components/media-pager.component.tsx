import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/feedback/empty-state.component';
import { ScreenContent } from '../../../shared/components/layout/screen.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import { useColors } from '../../../shared/theme/theme';
import { useMediaFile } from '../hooks/use-media-file.hook';
import { MEDIA_KINDS, type LocalMediaItem } from '../utils/media-item.util';
import { ZoomableImage } from './zoomable-image.component';

interface MediaPagerProps {
  items: readonly LocalMediaItem[];
  index: number;
  onSelect: (itemId: string) => void;
}

/** Shows `items[index]` in the free space, with zoom. A swipe selects its neighbour. */
export function MediaPager({
  items,
  index,
  onSelect,
}: MediaPagerProps): ReactElement {
  const colors = useColors();
  const item = items[index];
  const { title, noun } = MEDIA_KINDS[item.kind];
  const { status, uri, retryDownload } = useMediaFile(
    item.bookingId,
    item.remoteKey,
  );

  function selectNeighbor(indexOffset: number): void {
    onSelect((items[index + indexOffset] ?? item).id);
  }

  if (uri !== null) {
    return (
      <ZoomableImage
        key={item.id}
        uri={uri}
        label={title}
        onSwipe={selectNeighbor}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator
          size="large"
          color={colors.textSecondary}
          aria-label="Loading"
        />
      </View>
    );
  }
  return (
    <ScreenContent>
      {item.syncState === 'synced' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="Not downloaded"
          message={`Your controller has this ${noun}. Showing it here needs signal.`}
        >
          <Button label="Try again" onPress={retryDownload} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="image-outline"
          tone="danger"
          title={`${title} missing`}
          message="It was removed from this phone before it could be sent. Please take it again."
        />
      )}
    </ScreenContent>
  );
}

/** The alternative to swiping. Renders nothing for a single item. */
export function PagerButtons({
  items,
  index,
  onSelect,
}: MediaPagerProps): ReactElement | null {
  if (items.length < 2) {
    return null;
  }
  return (
    <Row>
      <IconButton
        icon="arrow-back"
        label="Previous"
        tone="neutral"
        isDisabled={index === 0}
        onPress={() => onSelect(items[index - 1].id)}
      />
      <IconButton
        icon="arrow-forward"
        label="Next"
        tone="neutral"
        isDisabled={index === items.length - 1}
        onPress={() => onSelect(items[index + 1].id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
