import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, useColors, useScheme } from '../../theme/theme';
import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme/tokens';
import type { IconName } from '../ui/icon.component';
import { Field, FieldBox } from './field.component';

interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input whose `label` is for screen readers only, as in a search bar. */
export function TextBox({
  label,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox icon={icon} isFocused={isFocused} isInvalid={Boolean(error)}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {trailing}
    </FieldBox>
  );
}

export function TextField(textBoxProps: TextBoxProps): ReactElement {
  return (
    <Field label={textBoxProps.label} error={textBoxProps.error}>
      <TextBox {...textBoxProps} />
    </Field>
  );
}

interface ControlledTextFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function ControlledTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...textBoxProps
}: ControlledTextFieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textBoxProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  // No lineHeight: iOS misaligns a single-line input that has one. `FieldBox` draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
