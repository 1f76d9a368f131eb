import { ActionError } from '../../../core/errors';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import type { EntryDraft } from '../../../core/sync/queue-entry';
import { createId } from '../../../core/utils/id.util';
import { driverLocationCollection } from '../../../domain/driver-location';
import {
  findMilestone,
  MILESTONE_LABELS,
  milestoneEventCollection,
  type MilestoneEvent,
} from '../../../domain/milestone';
import { getStopName } from '../../../domain/stop';
import { getBookingForAction } from './booking.repository';

type MilestoneInput = Pick<MilestoneEvent, 'bookingId' | 'stopId' | 'type'>;

export function recordMilestone(
  session: DriverSession,
  milestone: MilestoneInput,
): Promise<void> {
  const event = { ...milestone, id: createId(), occurredAt: new Date() };
  return session.queue.enqueue(() => {
    const draft = createMilestoneDraft(session, event);
    return draft ? [draft] : [];
  });
}

/**
 * For use inside `enqueue`. Returns null if the milestone is already recorded,
 * and throws `ActionError` if it is not allowed.
 */
export function createMilestoneDraft(
  session: DriverSession,
  event: MilestoneInput & Pick<MilestoneEvent, 'id' | 'occurredAt'>,
): EntryDraft | null {
  const booking = getBookingForAction(session, event.bookingId);
  if (findMilestone(booking.milestones, event.stopId, event.type)) {
    return null;
  }
  const allowedMilestone = booking.allowedMilestones.find(
    ({ stop, type }) => stop.id === event.stopId && type === event.type,
  );
  if (allowedMilestone === undefined) {
    throw new ActionError(
      booking.status === 'cancelled'
        ? 'Not recorded. This booking has been cancelled.'
        : 'Not recorded. This booking has changed, so check the next step.',
    );
  }
  const fix = session.getDriver().trackingOn
    ? session.records.getRecord(driverLocationCollection, session.driverId)
    : null;
  return {
    kind: 'milestone',
    title: MILESTONE_LABELS[event.type],
    detail: `${booking.reference} · ${getStopName(allowedMilestone.stop)}`,
    bookingId: booking.id,
    writes: [
      createRecordWrite(milestoneEventCollection, {
        ...event,
        driverId: session.driverId,
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        fixCapturedAt: fix?.capturedAt ?? null,
      }),
    ],
  };
}
