import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_VARIANTS, type ButtonVariant } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is for the screen's fixed action, `medium` for actions inside cards. */
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** This button's share of the width of a `Row`. */
  flex?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  flex,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { flex, backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        isShrinkable
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  medium: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
});
