import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii } from '../../theme/tokens';

interface GroupedRowProps {
  index: number;
  rowCount: number;
}

/** Draws the rows of a virtualised list as one card. The list must have no gap. */
export function GroupedRow({
  index,
  rowCount,
  children,
}: PropsWithChildren<GroupedRowProps>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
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
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
