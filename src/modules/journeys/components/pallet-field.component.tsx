import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { stepPalletText } from '../../../domain/journey-form';
import {
  Field,
  FieldBox,
} from '../../../shared/components/form/field.component';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import { createStyleHook, useScheme } from '../../../shared/theme/theme';
import { MAX_FONT_SCALE, typography } from '../../../shared/theme/tokens';
import type { JourneyFieldProps } from '../journey-form.interface';

/** A stepper whose count can also be typed, since a trailer holds dozens of pallets. */
export function PalletField({ control }: JourneyFieldProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const { field, fieldState } = useController({
    control,
    name: 'capacityPallets',
  });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label="Pallets" error={fieldState.error?.message}>
      <FieldBox isFocused={isFocused} isInvalid={fieldState.invalid}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label="Fewer pallets"
            onPress={() => field.onChange(stepPalletText(field.value, -1))}
          />
          <TextInput
            ref={field.ref}
            aria-label="Pallets"
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="numeric"
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            selectTextOnFocus
            style={styles.input}
          />
          <IconButton
            icon="add"
            label="More pallets"
            onPress={() => field.onChange(stepPalletText(field.value, 1))}
          />
        </View>
      </FieldBox>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  // Covers the box's padding: on a small phone, two buttons and two digits need its whole width.
  stepper: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
