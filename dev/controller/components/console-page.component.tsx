import type { ReactElement } from 'react';
import logoUrl from '../../../assets/logo.svg';
import {
  CONTROLLER_PARTICIPANT_ID,
  conversationCollection,
} from '../../../src/domain/conversation';
import { driverCollection } from '../../../src/domain/driver';
import { useController } from '../hooks/use-controller.hook';
import { useLiveRecords } from '../hooks/use-live-records.hook';
import { useSelectedDriverId } from '../hooks/use-selected-driver-id.hook';
import { AvailabilityMap } from './availability-map.component';
import { Chat } from './chat.component';
import { DriverRow } from './driver-row.component';
import { DriverWork } from './driver-work.component';

export function ConsolePage(): ReactElement {
  const controller = useController();
  const drivers = useLiveRecords(driverCollection).toSorted((first, second) =>
    first.name.localeCompare(second.name),
  );
  const conversations = useLiveRecords(conversationCollection, [
    ['participantIds', 'array-contains', CONTROLLER_PARTICIPANT_ID],
  ]);
  const conversationByParticipantId = new Map(
    conversations.flatMap(conversation =>
      conversation.participantIds.map(id => [id, conversation]),
    ),
  );
  const selectedDriverId = useSelectedDriverId();
  const selectedDriver =
    drivers.find(({ id }) => id === selectedDriverId) ?? drivers.at(0);

  return (
    <div className="console">
      <header className="row">
        <img src={logoUrl} alt="" width={28} height={28} />
        <h1 className="grow">Milepost controller console</h1>
        {controller.name}
      </header>
      <nav aria-label="Drivers">
        {drivers.map(driver => (
          <DriverRow
            key={driver.id}
            driver={driver}
            conversation={conversationByParticipantId.get(driver.id)}
            isSelected={driver === selectedDriver}
          />
        ))}
      </nav>
      <main className="stack">
        {selectedDriver && (
          <DriverWork key={selectedDriver.id} driver={selectedDriver} />
        )}
      </main>
      <aside className="stack">
        <AvailabilityMap drivers={drivers} />
        {selectedDriver && (
          <Chat
            key={selectedDriver.id}
            driver={selectedDriver}
            conversation={conversationByParticipantId.get(selectedDriver.id)}
          />
        )}
      </aside>
    </div>
  );
}
