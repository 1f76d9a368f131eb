import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import type { Driver } from '../../../src/domain/driver';
import { journeyCollection } from '../../../src/domain/journey';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { useController } from '../hooks/use-controller.hook';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { BookingForm } from './booking-form.component';
import { BookingList } from './booking-list.component';
import { JourneyList } from './journey-list.component';
import { LoadAlerts } from './load-alerts.component';
import { RequestForm } from './request-form.component';

const TAB_NAMES = [
  'Bookings',
  'New booking',
  'Journeys',
  'Load alerts',
] as const;

export function DriverWork({ driver }: { driver: Driver }): ReactElement {
  const { id: driverId, approved } = driver;
  const controller = useController();
  const [tabName, setTabName] =
    useState<(typeof TAB_NAMES)[number]>('Bookings');
  const journeys = useLiveRecords(
    journeyCollection,
    [
      ['driverId', '==', driverId],
      ['deleted', '==', false],
      ['departAt', '>=', startOfDay(useNow())],
    ],
    { orderBy: ['departAt'], direction: 'asc', size: 100 },
  );

  return (
    <>
      <header className="row">
        <div className="grow">
          <h2>{driver.name}</h2>
          <small>
            {driver.companyName} · {driver.country} · Tracking{' '}
            {driver.trackingOn ? 'on' : 'off'}
          </small>
        </div>
        <RequestForm
          submitLabel={approved ? 'Withdraw approval' : 'Approve'}
          sendRequest={() =>
            controller.setDriverApproval({ driverId, approved: !approved })
          }
        />
      </header>
      <div className="row">
        {TAB_NAMES.map(name => (
          <button
            key={name}
            aria-pressed={name === tabName}
            onClick={() => setTabName(name)}
          >
            {name}
          </button>
        ))}
      </div>
      {tabName === 'Bookings' && <BookingList driverId={driverId} />}
      {tabName === 'New booking' && (
        <BookingForm
          driverId={driverId}
          journeys={journeys}
          onSent={() => setTabName('Bookings')}
        />
      )}
      {tabName === 'Journeys' && <JourneyList journeys={journeys} />}
      {tabName === 'Load alerts' && <LoadAlerts driverId={driverId} />}
    </>
  );
}
