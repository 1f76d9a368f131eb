/**
 * Events arrive at least once and in any order. A handler uses its event only to choose
 * what to recompute; each result comes from the current documents, in a transaction.
 */
import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';
import { getMessageCollection } from '../../../src/domain/message';
import { cancelOpenBookings } from '../bookings/cancellation';
import { raiseMessageNotice } from './raise-message-notice';
import { recomputeBooking } from './recompute-booking';
import { recomputeConversation } from './recompute-conversation';
import { recomputeDriverVisibility } from './recompute-driver-visibility';
import { recomputeJourneyLinks } from './recompute-journey-links';

type DocumentChange = Change<DocumentSnapshot>;

export async function handleDriverWrite(change: DocumentChange): Promise<void> {
  if (
    !hasChangedField(change, [
      'name',
      'companyName',
      'approved',
      'deletionRequestedAt',
    ])
  ) {
    return;
  }
  await recomputeDriverVisibility(change.after.id);
  // A deletion request is never withdrawn, so a late event is still true.
  if (change.after.get('deletionRequestedAt')) {
    await cancelOpenBookings(change.after.id, new Date());
  }
}

export async function handleBookingWrite(
  change: DocumentChange,
): Promise<void> {
  // Every other change comes from a Function, which stores the derived fields with it.
  if (change.before.exists && hasChangedField(change, ['offerResponse'])) {
    await recomputeBooking(change.after.id);
  }
  if (hasChangedField(change, ['status', 'journeyId'])) {
    const journeyIds = new Set<unknown>([
      change.before.get('journeyId'),
      change.after.get('journeyId'),
    ]);
    for (const journeyId of journeyIds) {
      if (typeof journeyId === 'string') {
        await recomputeJourneyLinks(journeyId);
      }
    }
  }
}

export function handleMilestoneEventCreate(
  snapshot: DocumentSnapshot,
): Promise<void> {
  return recomputeBooking(String(snapshot.get('bookingId')));
}

/** Handles a write to a message or a read receipt. */
export async function handleThreadWrite(
  conversationId: string,
  { after }: DocumentChange,
): Promise<void> {
  // Only the purge deletes these documents, and it deletes the summary too.
  if (!after.exists) {
    return;
  }
  await recomputeConversation(conversationId);
  if (after.ref.parent.path === getMessageCollection(conversationId).path) {
    await raiseMessageNotice(conversationId, after.id);
  }
}

function hasChangedField(
  { before, after }: DocumentChange,
  fields: string[],
): boolean {
  return fields.some(
    field => !isDeepStrictEqual(before.get(field), after.get(field)),
  );
}
