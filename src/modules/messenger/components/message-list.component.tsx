import { memo, useEffect, useRef, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  type ListRenderItemInfo,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextPageControl } from '../../../shared/components/feedback/list-state.component';
import type { ListenerControls } from '../../../shared/hooks/use-listener.hook';
import { spacing } from '../../../shared/theme/tokens';
import type { ThreadRow } from '../utils/thread-rows.util';
import { MessageRow } from './message-row.component';

/** A new message moves the list only if the driver is within 120 points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps extends Pick<
  ListenerControls,
  'nextPage' | 'loadNextPage'
> {
  /** Newest first. */
  rows: ThreadRow[];
}

/** Memoised, so that typing in the composer does not render it. */
export const MessageList = memo(function MessageList({
  rows,
  nextPage,
  loadNextPage,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const newestSendingId = rows.find(row => row.deliveryState === 'sending')
    ?.message.id;

  useEffect(() => {
    if (newestSendingId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestSendingId]);

  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={rows}
      keyExtractor={row => row.message.id}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
      initialNumToRender={15}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Android cannot select text in a list that clips its subviews.
      removeClippedSubviews={false}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onEndReached={nextPage === 'available' ? loadNextPage : undefined}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        <NextPageControl
          listener={{ nextPage, loadNextPage }}
          label="Show earlier messages"
        />
      }
      contentContainerStyle={styles.content}
    />
  );
});

function renderRow({ item }: ListRenderItemInfo<ThreadRow>): ReactElement {
  return <MessageRow {...item} />;
}

function renderScrollView(
  scrollViewProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <ChatScrollView {...scrollViewProps} />;
}

function ChatScrollView(scrollViewProps: ScrollViewProps): ReactElement {
  // The keyboard covers this much of `ScreenFooter`'s bottom padding.
  const offset = Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
  return (
    <KeyboardChatScrollView
      {...scrollViewProps}
      inverted
      offset={offset}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
