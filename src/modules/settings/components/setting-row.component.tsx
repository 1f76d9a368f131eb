import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  type IconName,
} from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import type { ColorName } from '../../../shared/theme/colors';
import { sizes, spacing } from '../../../shared/theme/tokens';

interface SettingRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  value?: string;
  valueColor?: ColorName;
  trailingIcon?: IconName;
  /** Given only when the row is one option of a radio group. */
  isSelected?: boolean;
}

export function SettingRow({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  value,
  valueColor = 'textSecondary',
  trailingIcon,
  isSelected,
}: SettingRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={value ? `${label}, ${value}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={color} />
      <Text color={color} isFlexible>
        {label}
      </Text>
      {value ? (
        <Text variant="caption" color={valueColor}>
          {value}
        </Text>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} />}
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
