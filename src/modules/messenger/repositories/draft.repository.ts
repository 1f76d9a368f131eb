import * as v from 'valibot';
import type { DriverSession } from '../../../core/session/driver-session';
import type { Collection } from '../../../domain/collection';
import type { Participant } from '../utils/participant.util';

const draftSchema = v.object({
  /** The other party's participant id. */
  id: v.string(),
  /** Names the thread in the list until the server has a summary of it. */
  participantName: v.string(),
  text: v.string(),
  updatedAt: v.date(),
});

export const draftCollection: Collection<v.InferOutput<typeof draftSchema>> = {
  path: 'phoneDrafts',
  schema: draftSchema,
};

export function getDraftText(
  session: DriverSession,
  participantId: string,
): string {
  return session.records.getRecord(draftCollection, participantId)?.text ?? '';
}

export function saveDraft(
  session: DriverSession,
  participant: Participant,
  text: string,
): Promise<void> {
  return session.records.savePhoneRecord(draftCollection, {
    id: participant.id,
    participantName: participant.name,
    text,
    updatedAt: new Date(),
  });
}
