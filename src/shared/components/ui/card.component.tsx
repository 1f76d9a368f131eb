import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface CardProps {
  /** `flush` has no padding or gap, for rows and maps that reach the edge. */
  layout?: 'padded' | 'flush';
  isHighlighted?: boolean;
}

export function Card({
  layout = 'padded',
  isHighlighted,
  children,
}: PropsWithChildren<CardProps>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, styles[layout], isHighlighted && styles.highlighted]}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
  divider: { height: 1, backgroundColor: colors.border },
}));
