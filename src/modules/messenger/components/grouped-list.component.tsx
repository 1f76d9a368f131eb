import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { NextPageControl } from '../../../shared/components/feedback/list-state.component';
import { useContentStyle } from '../../../shared/components/layout/screen.component';
import type { ListenerControls } from '../../../shared/hooks/use-listener.hook';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';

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
  const styles = useStyles();
  const contentStyle = useContentStyle({ reachesBottomEdge });
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <NextPageControl listener={paging} label={nextPageLabel} />
      }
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

const useStyles = createStyleHook(colors => ({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
