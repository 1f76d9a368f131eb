import type { FileSystem } from '../../../core/interfaces/file-system.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { createRecordWrite } from '../../../core/sync/document-write';
import type { EntryDraft } from '../../../core/sync/queue-entry';
import { createId } from '../../../core/utils/id.util';
import { getMediaPath } from '../../../core/utils/media-path.util';
import { getRemoteKey } from '../../../domain/media-item';
import { podCollection, type Pod } from '../../../domain/pod';
import { createMilestoneDraft } from '../../bookings/repositories/milestone.repository';
import { REFUSAL_LABEL } from '../../bookings/utils/booking-text.util';

type PodInput = Pick<Pod, 'bookingId' | 'stopId' | 'caption'>;

/** Stores the signature file, then queues the pod with its milestone, and the upload. */
export async function recordSignature(
  session: DriverSession,
  files: FileSystem,
  { svg, ...input }: PodInput & { signerName: string; svg: string },
): Promise<void> {
  const id = createId();
  const signatureKey = getRemoteKey(id, 'svg');
  const path = getMediaPath(session.driverId, signatureKey);
  const pod: Pod = {
    ...input,
    id,
    driverId: session.driverId,
    signedAt: new Date(),
    deliveryOutcome: 'signed',
    signatureKey,
    photoKey: null,
  };
  try {
    await files.writeText(path, svg);
    await session.queue.enqueue(() => {
      const podDraft = createPodDraft(session, pod);
      if (podDraft === null) {
        return [];
      }
      const uploadDraft: EntryDraft = {
        kind: 'signature',
        title: 'Signature',
        detail: podDraft.detail,
        bookingId: pod.bookingId,
        uploadKey: signatureKey,
        writes: [],
      };
      return [podDraft, uploadDraft];
    });
  } finally {
    if (session.records.getRecord(podCollection, id) === null) {
      await files.remove(path);
    }
  }
}

/** Queues the refused pod and its milestone as one entry. */
export function recordRefusal(
  session: DriverSession,
  refusal: PodInput & { photoKey: string },
): Promise<void> {
  const pod: Pod = {
    ...refusal,
    id: createId(),
    driverId: session.driverId,
    signedAt: new Date(),
    deliveryOutcome: 'refused',
    signerName: null,
    signatureKey: null,
  };
  return session.queue.enqueue(() => {
    const draft = createPodDraft(session, pod);
    return draft ? [{ ...draft, title: REFUSAL_LABEL }] : [];
  });
}

/** Returns null if the stop already has a pod. */
function createPodDraft(session: DriverSession, pod: Pod): EntryDraft | null {
  const draft = createMilestoneDraft(session, {
    id: pod.id,
    bookingId: pod.bookingId,
    stopId: pod.stopId,
    type: 'pod',
    occurredAt: pod.signedAt,
  });
  return (
    draft && {
      ...draft,
      writes: [createRecordWrite(podCollection, pod), ...draft.writes],
    }
  );
}
