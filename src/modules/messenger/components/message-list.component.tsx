import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  FlatList,
  StyleSheet,
  type ListRenderItemInfo,
  type ScrollViewProps,
} from 'react-native';
import {
  KeyboardChatScrollView,
  type KeyboardChatScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextPageControl } from '../../../shared/components/feedback/list-state.component';
import { Text } from '../../../shared/components/ui/text.component';
import type { ListenerControls } from '../../../shared/hooks/use-listener.hook';
import { spacing } from '../../../shared/theme/tokens';
import { PREFETCH_PAGE_SIZE } from '../repositories/message.repository';
import type { ThreadRow } from '../utils/thread-rows.util';
import { MessageRow } from './message-row.component';

/**
 * Keeps earlier messages still while new ones arrive. It has no `autoscrollToTopThreshold`,
 * which scrolls to offset 0 and so puts the newest message under an open keyboard.
 */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

interface MessageListProps extends Pick<
  ListenerControls,
  'nextPage' | 'loadNextPage'
> {
  /** Newest first. */
  rows: ThreadRow[];
  isOffline: boolean;
}

/** Memoised, so that typing in the composer does not render it. */
export const MessageList = memo(
  ({
    rows,
    isOffline,
    nextPage,
    loadNextPage,
  }: MessageListProps): ReactElement => {
    const listRef = useRef<FlatList<ThreadRow>>(null);
    const keyboardInsetRef = useRef(0);
    const [isNewestVisible, setIsNewestVisible] = useState(true);
    const newestSendingId = rows.find(row => row.deliveryState === 'sending')
      ?.message.id;
    // A listener that starts offline cannot tell whether a stored page is the whole thread.
    const isHistoryUnknown =
      isOffline && nextPage === 'none' && rows.length >= PREFETCH_PAGE_SIZE;

    useEffect(() => {
      if (newestSendingId !== undefined) {
        listRef.current?.scrollToOffset({ offset: -keyboardInsetRef.current });
      }
    }, [newestSendingId]);

    const renderScrollView = useCallback(
      (scrollViewProps: ScrollViewProps) => (
        <ChatScrollView
          {...scrollViewProps}
          onEndVisible={setIsNewestVisible}
          onContentInsetChange={({ top }) => {
            keyboardInsetRef.current = top;
          }}
        />
      ),
      [],
    );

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
        maintainVisibleContentPosition={
          isNewestVisible ? undefined : SCROLL_ANCHOR
        }
        // Android cannot select text in a list that clips its subviews.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onEndReached={nextPage === 'available' ? loadNextPage : undefined}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          isHistoryUnknown ? (
            <Text variant="caption" color="textSecondary" align="center">
              Any earlier messages will load when you have signal.
            </Text>
          ) : (
            <NextPageControl
              listener={{ nextPage, loadNextPage }}
              label="Show earlier messages"
            />
          )
        }
        contentContainerStyle={styles.content}
      />
    );
  },
);

function renderRow({ item }: ListRenderItemInfo<ThreadRow>): ReactElement {
  return <MessageRow {...item} />;
}

function ChatScrollView(
  scrollViewProps: KeyboardChatScrollViewProps,
): ReactElement {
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
