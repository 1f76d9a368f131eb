import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column } from '../../../shared/components/layout/stack.component';
import { Text } from '../../../shared/components/ui/text.component';
import { createStyleHook, useColors } from '../../../shared/theme/theme';
import { spacing } from '../../../shared/theme/tokens';

/** Below this window height the header is one row, which leaves room for the form. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function BrandHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTallWindow =
    useWindowDimensions().height - insets.top >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.header, isTallWindow ? styles.tall : styles.compact]}>
      <Logo size={isTallWindow ? 64 : 44} />
      <Column gap="sm">
        <Text variant="display" color="onBrand" role="heading">
          Milepost
        </Text>
        {isTallWindow && (
          <Text color="onBrandSecondary">
            {
              'Bookings, journeys and proof of delivery.\nWith or without signal.'
            }
          </Text>
        )}
      </Column>
    </View>
  );
}

function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Path d="M18 52V27a14 14 0 0 1 28 0v25z" fill={onAccent} />
      <Path
        d="M25 33l7-7 7 7M25 43l7-7 7 7"
        fill="none"
        stroke={accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.brandSurface,
  },
  tall: { paddingTop: 48, paddingBottom: spacing.xxl },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
  },
}));
