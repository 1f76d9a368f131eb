import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../../core/interfaces/date-time-picker.interface';
import { getEarliestDeparture } from '../../../domain/journey-form';
import { Field } from '../../../shared/components/form/field.component';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useServices } from '../../../shared/context/services.context';
import { formatDate, formatTime } from '../../../shared/utils/date-format.util';
import type { JourneyFieldProps } from '../journey-form.interface';
import { combineDayAndTime } from '../utils/departure.util';
import { PickerBox } from './picker-box.component';

type PickerMode = DateTimePickerProps['mode'];

const PICKER_FIELDS = [
  {
    mode: 'date',
    label: 'Date',
    icon: 'calendar-outline',
    formatValue: formatDate,
  },
  {
    mode: 'time',
    label: 'Time',
    icon: 'time-outline',
    formatValue: formatTime,
  },
] as const;

export function DepartureFields({ control }: JourneyFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'departAt' });
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const now = new Date();

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function applyPickerValue(value: Date): void {
    setPickerMode(null);
    field.onChange(
      pickerMode === 'date'
        ? combineDayAndTime(value, field.value)
        : combineDayAndTime(field.value, value),
    );
  }

  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start">
        {PICKER_FIELDS.map(({ mode, label, icon, formatValue }) => (
          <Column key={mode} isFlexible>
            <Field label={label}>
              <PickerBox
                icon={icon}
                accessibilityLabel={`${label}, ${formatValue(field.value, now)}`}
                isInvalid={fieldState.invalid}
                onPress={() => openPicker(mode)}
              >
                {formatValue(field.value, now)}
              </PickerBox>
            </Field>
          </Column>
        ))}
      </Row>
      {fieldState.error && (
        <Text
          variant="caption"
          color="danger"
          role="alert"
          accessibilityLiveRegion="polite"
        >
          {fieldState.error.message}
        </Text>
      )}
      {pickerMode !== null && (
        <DateTimePicker
          mode={pickerMode}
          title={`Departure ${pickerMode}`}
          initialValue={field.value}
          minimumDate={
            pickerMode === 'date'
              ? startOfDay(getEarliestDeparture(now))
              : undefined
          }
          onConfirm={applyPickerValue}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </Column>
  );
}
