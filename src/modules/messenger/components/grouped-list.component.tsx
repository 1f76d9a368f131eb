import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NextPageControl } from '../../../shared/components/feedback/list-state.component';
import { useContentStyle } from '../../../shared/components/layout/screen.component';
import { GroupedRow } from '../../../shared/components/ui/grouped-row.component';
import type { ListenerControls } from '../../../shared/hooks/use-listener.hook';
import { spacing } from '../../../shared/theme/tokens';

interface GroupedListProps<TItem> {
  items: TItem[];
  getKey: (item: TItem) => string;
  renderRow: (item: TItem) => ReactElement;
  paging: Pick<ListenerControls, 'nextPage' | 'loadNextPage'>;
  nextPageLabel: string;
  header?: ReactElement;
  emptyState: ReactElement;
  reachesBottomEdge?: boolean;
}

/** A paged, virtualised list whose rows are drawn as one card. */
export function GroupedList<TItem>({
  items,
  getKey,
  renderRow,
  paging,
  nextPageLabel,
  header,
  emptyState,
  reachesBottomEdge,
}: GroupedListProps<TItem>): ReactElement {
  const contentStyle = useContentStyle({ reachesBottomEdge });
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={items.length}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <NextPageControl listener={paging} label={nextPageLabel} />
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={
        paging.nextPage === 'available' ? paging.loadNextPage : undefined
      }
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
