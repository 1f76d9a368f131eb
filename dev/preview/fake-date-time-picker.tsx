import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/core/interfaces/date-time-picker.interface';
import { PickerSheet } from '../../src/shared/components/form/picker-sheet.component';
import { useColors, useScheme } from '../../src/shared/theme/theme';
import { radii, spacing, typography } from '../../src/shared/theme/tokens';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's date or time input, in the sheet that iOS uses. */
export function FakeDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, inputFormat));
  const inputStyle = {
    padding: spacing.lg,
    border: `1.5px solid ${colors.border}`,
    borderRadius: radii.field,
    background: colors.surface,
    color: colors.textPrimary,
    colorScheme: useScheme(),
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };
  return (
    <PickerSheet
      title={title}
      onConfirm={() =>
        onConfirm(text ? parse(text, inputFormat, initialValue) : initialValue)
      }
      onDismiss={onDismiss}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, inputFormat)}
        onChange={event => setText(event.target.value)}
        style={inputStyle}
      />
    </PickerSheet>
  );
}
