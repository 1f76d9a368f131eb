import type { ReactElement } from 'react';
import { Avatar } from '../../../shared/components/ui/avatar.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { isController, type Participant } from '../utils/participant.util';

export function ParticipantAvatar({
  participant,
}: {
  participant: Participant;
}): ReactElement {
  return isController(participant.id) ? (
    <IconCircle name="headset" tone="solid" />
  ) : (
    <Avatar name={participant.name} />
  );
}
