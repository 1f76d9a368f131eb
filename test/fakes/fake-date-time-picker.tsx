import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/core/interfaces/date-time-picker.interface';

export function FakeDateTimePicker({ mode }: DateTimePickerProps) {
  return <View testID={`${mode}-picker`} />;
}

/** Chooses `value` in the open picker. */
export async function confirmPicker(
  mode: DateTimePickerProps['mode'],
  value: Date,
) {
  fireEvent(await screen.findByTestId(`${mode}-picker`), 'confirm', value);
}
