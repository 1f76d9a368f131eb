import { compareDesc } from 'date-fns/compareDesc';
import type { ComponentProps, ReactElement } from 'react';
import { createId } from '../../../src/core/utils/id.util';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../src/domain/load-alert';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { formatDayAndTime } from '../../../src/shared/utils/date-format.util';
import { formatWeight } from '../../../src/shared/utils/number-format.util';
import { useController } from '../hooks/use-controller.hook';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { DateTimeField, Field, WeightField } from './field.component';
import { Pill } from './pill.component';
import { RequestForm, type FormFields } from './request-form.component';

const STATUS_PILLS: Record<LoadAlert['status'], ComponentProps<typeof Pill>> = {
  new: { label: 'Sent', tone: 'primary' },
  saved: { label: 'Saved', tone: 'success' },
  deleted: { label: 'Deleted', tone: 'neutral' },
};

export function LoadAlerts({
  driverId,
}: Pick<LoadAlert, 'driverId'>): ReactElement {
  const controller = useController();
  const now = useNow();
  const loadAlerts = useLiveRecords(loadAlertCollection, [
    ['driverId', '==', driverId],
  ]).toSorted((first, second) =>
    compareDesc(first.receivedAt, second.receivedAt),
  );

  function sendLoadAlert(fields: FormFields): Promise<unknown> {
    return controller.createLoadAlert({
      loadAlertId: createId(),
      driverId,
      fromText: fields.fromText,
      toText: fields.toText,
      weightKg: Number(fields.weightKg),
      collectAt: new Date(fields.collectAt).toISOString(),
    });
  }

  return (
    <>
      <RequestForm
        className="card stack"
        submitLabel="Send load alert"
        sendRequest={sendLoadAlert}
      >
        <div className="row">
          <Field label="From" name="fromText" defaultValue="Stockport SK4" />
          <Field label="To" name="toText" defaultValue="Leicester LE3" />
        </div>
        <div className="row">
          <DateTimeField label="Collection" name="collectAt" />
          <WeightField />
        </div>
      </RequestForm>
      <ul className="stack">
        {loadAlerts.map(
          ({ id, fromText, toText, collectAt, weightKg, status }) => (
            <li key={id} className="card row">
              <span className="lines grow">
                <strong>
                  {fromText} → {toText}
                </strong>
                <small>
                  {formatDayAndTime(collectAt, now)} · {formatWeight(weightKg)}
                </small>
              </span>
              <Pill {...STATUS_PILLS[status]} />
            </li>
          ),
        )}
      </ul>
    </>
  );
}
