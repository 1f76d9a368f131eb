import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/use-app-navigation.hook';
import { createStyleHook } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/icon-button.component';
import { Text } from '../ui/text.component';
import { Column, Row } from './stack.component';
import { ThemedStatusBar } from './themed-status-bar.component';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Omitted on a tab's root screen, which has a large title instead. */
  dismissal?: keyof typeof DISMISS_BUTTONS;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** `children` appear under the title row. */
export function AppBar({
  title,
  subtitle,
  dismissal,
  leading,
  trailing,
  children,
}: PropsWithChildren<AppBarProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <ThemedStatusBar />
      <View style={[styles.titleRow, dismissal && styles.dismissibleTitleRow]}>
        {dismissal && (
          <IconButton
            {...DISMISS_BUTTONS[dismissal]}
            onPress={() => navigation.goBack()}
          />
        )}
        <Row gap="sm" isFlexible>
          {leading}
          <Column isFlexible>
            <Text
              variant={dismissal ? 'heading' : 'title'}
              role="heading"
              numberOfLines={1}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {trailing}
        </Row>
      </View>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.primaryAction,
    paddingLeft: spacing.lg,
    paddingRight: 14,
    paddingVertical: spacing.xs,
  },
  dismissibleTitleRow: { paddingLeft: spacing.xs },
  accessory: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
