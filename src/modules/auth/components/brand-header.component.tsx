import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../shared/components/layout/stack.component';
import { Logo } from '../../../shared/components/ui/logo.component';
import { Text } from '../../../shared/components/ui/text.component';
import { createStyleHook } from '../../../shared/theme/theme';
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
