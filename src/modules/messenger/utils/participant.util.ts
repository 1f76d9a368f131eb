import { CONTROLLER_PARTICIPANT_ID } from '../../../domain/conversation';

/** The other party of a thread. */
export interface Participant {
  id: string;
  name: string;
}

export function isController(participantId: string): boolean {
  return participantId === CONTROLLER_PARTICIPANT_ID;
}

/** `knownName` is undefined if a notice opens a thread before its summary has arrived. */
export function createParticipant(
  id: string,
  knownName = 'Co-worker',
): Participant {
  return { id, name: isController(id) ? 'Controller' : knownName };
}
