import type { ReactElement } from 'react';
import { createStyleHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given only when the chip is one option of a radio group. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text weight="medium" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
