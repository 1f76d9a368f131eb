import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { DateTimePickerProps } from '../core/interfaces/date-time-picker.interface';
import { PickerSheet } from '../shared/components/form/picker-sheet.component';
import { useColors, useScheme } from '../shared/theme/theme';
import { spacing } from '../shared/theme/tokens';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  // Opening the dialog again on a render would reset the driver's selection.
  const openDialog = useLatestCallback(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      is24Hour: true,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, openDialog]);
  return null;
}

function IosPicker({
  mode,
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const [value, setValue] = useState(initialValue);
  // UIDatePicker shows `minimumDate` in place of an earlier value, and reports no change.
  const visibleValue = minimumDate && value < minimumDate ? minimumDate : value;

  // iOS presents one modal at a time, and a notification press can open a confirmation dialog.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => onDismiss());
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <PickerSheet
      title={title}
      onConfirm={() => onConfirm(visibleValue)}
      onDismiss={onDismiss}
    >
      <View style={styles.picker}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={visibleValue}
          minimumDate={minimumDate}
          locale="en-GB"
          accentColor={colors.primary}
          themeVariant={scheme}
          onValueChange={(_event, newValue) => setValue(newValue)}
        />
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  // The calendar needs the whole width of a small phone, including the sheet's padding.
  picker: { alignItems: 'center', marginHorizontal: -spacing.xl },
});
