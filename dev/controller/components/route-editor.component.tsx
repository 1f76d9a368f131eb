import type { ReactElement } from 'react';
import { MAX_STOP_COUNT } from '../../../src/domain/booking';
import { STOP_KIND_LABELS } from '../../../src/modules/bookings/utils/booking-text.util';
import type { RouteStop } from '../../seed/route-schedule';
import { SITES, type SiteId } from '../../seed/sites';

const SITE_IDS = Object.keys(SITES) as SiteId[];

interface RouteEditorProps {
  route: RouteStop[];
  onChange: (route: RouteStop[]) => void;
}

export function RouteEditor({
  route,
  onChange,
}: RouteEditorProps): ReactElement {
  function updateStop(index: number, update: Partial<RouteStop>): void {
    onChange(route.with(index, { ...route[index], ...update }));
  }

  function addStop(): void {
    onChange([
      ...route,
      { kind: 'delivery', siteId: SITE_IDS[route.length % SITE_IDS.length] },
    ]);
  }

  return (
    <>
      <h3>Stops</h3>
      {route.map(({ kind, siteId }, index) => (
        <div key={index} className="route-stop">
          <span className="stop-number">{index + 1}</span>
          <select
            aria-label={`Stop ${index + 1} type`}
            value={kind}
            onChange={({ target }) =>
              updateStop(index, { kind: target.value as RouteStop['kind'] })
            }
          >
            {Object.entries(STOP_KIND_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
          <select
            aria-label={`Stop ${index + 1} site`}
            value={siteId}
            onChange={({ target }) =>
              updateStop(index, { siteId: target.value as SiteId })
            }
          >
            {Object.entries(SITES).map(([value, { locality, companyName }]) => (
              <option
                key={value}
                value={value}
              >{`${companyName}, ${locality}`}</option>
            ))}
          </select>
          <button
            type="button"
            aria-label={`Remove stop ${index + 1}`}
            disabled={route.length <= 2}
            onClick={() => onChange(route.toSpliced(index, 1))}
          >
            Remove
          </button>
        </div>
      ))}
      <button
        type="button"
        disabled={route.length >= MAX_STOP_COUNT}
        onClick={addStop}
      >
        Add stop
      </button>
    </>
  );
}
