import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** For example "Departure date". */
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The platform's modal picker. It is open while mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
