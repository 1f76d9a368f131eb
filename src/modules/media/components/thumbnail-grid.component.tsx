import {
  Children,
  useDeferredValue,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme/tokens';

/** Later rows are filled after the first frame, so a full gallery does not delay its screen. */
const INITIAL_ROW_COUNT = 2;

export function ThumbnailGrid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const cellLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT * columnCount);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child, index) =>
        child ? (
          <View style={cellStyle}>{index < cellLimit && child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { aspectRatio: 1, padding: spacing.xs },
});
