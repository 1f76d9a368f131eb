import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldBox } from '../../../shared/components/form/field.component';
import {
  Icon,
  type IconName,
} from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { sizes, spacing } from '../../../shared/theme/tokens';

interface PickerBoxProps {
  icon: IconName;
  /** The field's label and its value. */
  accessibilityLabel: string;
  isInvalid: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

/** A field box that shows its value, `children`, and opens a picker when pressed. */
export function PickerBox({
  icon,
  accessibilityLabel,
  isInvalid,
  onPress,
  trailing,
  children,
}: PropsWithChildren<PickerBoxProps>): ReactElement {
  return (
    <FieldBox isInvalid={isInvalid}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name={icon} />
        <Text isFlexible>{children}</Text>
      </Touchable>
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
