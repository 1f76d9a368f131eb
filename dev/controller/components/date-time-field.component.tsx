import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { getTimeSlot } from '../../seed/route-schedule';

/** The value is a local time, which `new Date` parses. It defaults to about an hour from now. */
export function DateTimeField({
  label,
  name,
}: {
  label: string;
  name: string;
}): ReactElement {
  return (
    <label className="grow">
      {label}
      <input
        name={name}
        type="datetime-local"
        defaultValue={format(getTimeSlot(1), "yyyy-MM-dd'T'HH:mm")}
        required
      />
    </label>
  );
}
