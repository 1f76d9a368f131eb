import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Row } from '../../../../shared/components/layout/stack.component';
import { FailedEntryActions } from '../../../../shared/components/sync/failed-entry-actions.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Pill } from '../../../../shared/components/ui/pill.component';
import { Text } from '../../../../shared/components/ui/text.component';
import { useNow } from '../../../../shared/hooks/use-now.hook';
import type { ScreenProps } from '../../../../shared/routes';
import { ThemeProvider } from '../../../../shared/theme/theme';
import { formatDayAndTime } from '../../../../shared/utils/date-format.util';
import {
  MediaPager,
  PagerButtons,
} from '../../components/media-pager.component';
import { UPLOAD_STATE_BADGES } from '../../upload-state.constant';
import { getUploadState, MEDIA_KINDS } from '../../utils/media-item.util';
import { useMediaViewerViewModel } from './media-viewer.view-model';

type ViewerParams = ScreenProps<'MediaViewer'>['route']['params'];

export function MediaViewerScreen({
  route,
}: ScreenProps<'MediaViewer'>): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        <MediaViewer {...route.params} />
      </Screen>
    </ThemeProvider>
  );
}

function MediaViewer({
  bookingId,
  mediaId,
}: ViewerParams): ReactElement | null {
  const now = useNow();
  const { items, item, targetLabel, selectItem, retakeItem } =
    useMediaViewerViewModel(bookingId, mediaId);
  if (item === undefined) {
    return null;
  }
  const pagerProps = {
    items,
    index: items.indexOf(item),
    onSelect: selectItem,
  };
  const uploadState = getUploadState(item);

  return (
    <>
      <AppBar
        title={`${MEDIA_KINDS[item.kind].title} · ${pagerProps.index + 1} of ${items.length}`}
        subtitle={formatDayAndTime(item.takenAt, now)}
        dismissal="close"
        trailing={<PagerButtons {...pagerProps} />}
      />
      <MediaPager {...pagerProps} />
      <ScreenFooter>
        {item.caption !== '' && (
          <ScrollView alwaysBounceVertical={false} style={styles.caption}>
            <Text weight="medium">{item.caption}</Text>
          </ScrollView>
        )}
        <Row gap="md">
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            isFlexible
          >
            {targetLabel}
          </Text>
          <Pill {...UPLOAD_STATE_BADGES[uploadState]} />
        </Row>
        {item.queueEntry?.state === 'failed' && (
          <FailedEntryActions entry={item.queueEntry} />
        )}
        {uploadState === 'file-missing' && (
          <Button
            label="Retake"
            icon="camera"
            onPress={() => retakeItem.run(item)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // Four and a half lines, so that a longer caption visibly scrolls.
  caption: { flexGrow: 0, maxHeight: 100 },
});
