import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Text } from './text.component';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeCount {
  count: number;
  /** There are more than `count`, but the phone does not know how many. */
  isLowerBound?: boolean;
}

export function formatBadgeCount({ count, isLowerBound }: BadgeCount): string {
  return count > MAX_DISPLAYED_COUNT || isLowerBound
    ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+`
    : String(count);
}

/** A red count of things that need the driver. Renders nothing for zero. */
export function CountBadge(badge: BadgeCount): ReactElement | null {
  const styles = useStyles();
  if (badge.count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="small"
        weight="bold"
        color="onBadge"
        maxFontSizeMultiplier={1.2}
      >
        {formatBadgeCount(badge)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
}));
