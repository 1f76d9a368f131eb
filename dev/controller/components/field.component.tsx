import { format } from 'date-fns/format';
import type { ComponentProps, ReactElement } from 'react';
import { getTimeSlot } from '../../seed/route-schedule';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
}

/** A labelled input, required by default. */
export function Field({ label, ...inputProps }: FieldProps): ReactElement {
  return (
    <label className="grow">
      {label}
      <input required {...inputProps} />
    </label>
  );
}

/** The value is a local time, which `new Date` parses. It defaults to about an hour from now. */
export function DateTimeField(fieldProps: FieldProps): ReactElement {
  return (
    <Field
      type="datetime-local"
      defaultValue={format(getTimeSlot(1), "yyyy-MM-dd'T'HH:mm")}
      {...fieldProps}
    />
  );
}

export function WeightField(): ReactElement {
  return (
    <Field
      label="Weight (kg)"
      name="weightKg"
      type="number"
      min={0}
      step="any"
      defaultValue={340}
    />
  );
}
