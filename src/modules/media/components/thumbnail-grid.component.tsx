import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme/tokens';

export function ThumbnailGrid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, child =>
        child ? <View style={cellStyle}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
