import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/components/ui/text.component';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';

/** Gives the free space to a camera view, with `hint` over its lower edge. */
export function Viewfinder({
  hint,
  children,
}: PropsWithChildren<{ hint: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.hint}>
        <Text
          variant="caption"
          weight="medium"
          align="center"
          accessibilityLiveRegion="polite"
        >
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  viewfinder: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  hint: {
    alignSelf: 'center',
    margin: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
}));
