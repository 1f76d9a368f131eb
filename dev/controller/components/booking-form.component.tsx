import { useState, type ReactElement } from 'react';
import { createId } from '../../../src/core/utils/id.util';
import type { Journey } from '../../../src/domain/journey';
import { formatRoute } from '../../../src/modules/journeys/utils/journey-format.util';
import { scheduleStops, type RouteStop } from '../../seed/route-schedule';
import { useController } from '../hooks/use-controller.hook';
import { DateTimeField, Field, WeightField } from './field.component';
import { RequestForm, type FormFields } from './request-form.component';
import { RouteEditor } from './route-editor.component';

const DEFAULT_ROUTE: RouteStop[] = [
  { kind: 'pickup', siteId: 'lutterworth' },
  { kind: 'delivery', siteId: 'derby' },
];

interface BookingFormProps {
  driverId: string;
  journeys: Journey[];
  onSent: () => void;
}

export function BookingForm({
  driverId,
  journeys,
  onSent,
}: BookingFormProps): ReactElement {
  const controller = useController();
  const [bookingId] = useState(createId);
  const [defaultReference] = useState(
    () => `MP-${String(Date.now()).slice(-5)}`,
  );
  const [route, setRoute] = useState(DEFAULT_ROUTE);

  async function sendBooking(fields: FormFields): Promise<void> {
    await controller.saveBooking({
      bookingId,
      driverId,
      reference: fields.reference,
      consignmentDesc: fields.consignmentDesc,
      pieces: Number(fields.pieces),
      weightKg: Number(fields.weightKg),
      specialInstructions: fields.specialInstructions,
      journeyId: fields.journeyId || null,
      stops: scheduleStops(route, new Date(fields.firstArrivalAt)),
    });
    onSent();
  }

  return (
    <RequestForm
      className="card stack"
      submitLabel="Send booking"
      sendRequest={sendBooking}
    >
      <div className="row">
        <Field
          label="Reference"
          name="reference"
          defaultValue={defaultReference}
        />
        <Field
          label="Consignment"
          name="consignmentDesc"
          defaultValue="Machine parts"
        />
      </div>
      <div className="row">
        <Field
          label="Pieces"
          name="pieces"
          type="number"
          min={0}
          defaultValue={2}
        />
        <WeightField />
        <DateTimeField label="First pickup" name="firstArrivalAt" />
      </div>
      <Field
        label="Special instructions"
        name="specialInstructions"
        required={false}
      />
      <label>
        Linked journey
        <select name="journeyId">
          <option value="">None</option>
          {journeys.map(journey => (
            <option key={journey.id} value={journey.id}>
              {formatRoute(journey)}
            </option>
          ))}
        </select>
      </label>
      <RouteEditor route={route} onChange={setRoute} />
    </RequestForm>
  );
}
