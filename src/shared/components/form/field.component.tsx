import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';

interface FieldProps {
  label: string;
  error?: string;
}

/** Puts a label above a control and its error below it. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={useStyles().field}>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          variant="caption"
          color="danger"
          role="alert"
          accessibilityLiveRegion="polite"
        >
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  icon?: IconName;
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The bordered box of a text input, or of a value that opens a picker. */
export function FieldBox({
  icon,
  isFocused,
  isInvalid,
  children,
}: PropsWithChildren<FieldBoxProps>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
