import type { ReactElement } from 'react';
import { getEffectiveAvailability } from '../../../src/domain/availability';
import {
  CONTROLLER_PARTICIPANT_ID,
  type Conversation,
} from '../../../src/domain/conversation';
import { getAccountProblem, type Driver } from '../../../src/domain/driver';
import { VEHICLE_LABELS } from '../../../src/domain/vehicle';
import { AVAILABILITY_LABELS } from '../../../src/modules/tracking/availability.constant';
import { useNow } from '../../../src/shared/hooks/use-now.hook';
import { AVAILABILITY_TONES } from '../availability.constant';
import { Pill } from './pill.component';

interface DriverRowProps {
  driver: Driver;
  conversation?: Conversation;
  isSelected: boolean;
}

export function DriverRow({
  driver,
  conversation,
  isSelected,
}: DriverRowProps): ReactElement {
  const unreadCount =
    conversation?.unreadCounts[CONTROLLER_PARTICIPANT_ID] ?? 0;
  return (
    <a className="driver" href={`#${driver.id}`} aria-current={isSelected}>
      <span className="row">
        <strong className="grow">{driver.name}</strong>
        <small>{VEHICLE_LABELS[driver.vehicleType]}</small>
      </span>
      <span className="row">
        <DriverStatus driver={driver} />
        {unreadCount > 0 && (
          <Pill label={`${unreadCount} unread`} tone="solid" />
        )}
      </span>
    </a>
  );
}

function DriverStatus({ driver }: { driver: Driver }): ReactElement {
  const availability = getEffectiveAvailability(driver, useNow());
  switch (getAccountProblem(driver)) {
    case null:
      return (
        <Pill
          label={AVAILABILITY_LABELS[availability]}
          tone={AVAILABILITY_TONES[availability]}
        />
      );
    case 'deletion-requested':
      return <Pill label="Deletion requested" tone="danger" />;
    default:
      return <Pill label="Not approved" tone="warning" />;
  }
}
