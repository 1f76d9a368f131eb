import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { DocumentWrite } from '../../src/core/interfaces/remote-database.interface';
import {
  createFieldWrite,
  createRecordWrite,
} from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import { bookingCollection } from '../../src/domain/booking';
import type { SaveBookingInput } from '../../src/domain/controller-input';
import {
  getMediaChunkPath,
  type MediaChunk,
} from '../../src/domain/media-chunk';
import { getRemoteKey } from '../../src/domain/media-item';
import {
  milestoneEventCollection,
  STOP_MILESTONES,
  type MilestoneEvent,
} from '../../src/domain/milestone';
import { podCollection } from '../../src/domain/pod';
import type { ControllerClient } from '../controller/controller-client';
import type { UserSession } from '../emulators/user-session';
import {
  ON_SITE_MINUTES,
  scheduleStops,
  type ScheduledStop,
} from './route-schedule';
import { createSampleSignature } from './sample-signature';
import type { SiteId } from './sites';

export interface SampleBooking extends Omit<
  SaveBookingInput,
  'bookingId' | 'driverId' | 'stops'
> {
  pickups: SiteId[];
  deliveries: SiteId[];
  /** From now to the arrival at the first stop. */
  startOffsetHours: number;
  /** How many milestones the driver has recorded. Without it, the booking stays an offer. */
  milestoneCount?: number;
}

export async function seedBooking(
  controller: ControllerClient,
  driver: UserSession,
  {
    pickups,
    deliveries,
    startOffsetHours,
    milestoneCount,
    ...details
  }: SampleBooking,
): Promise<void> {
  const ids = { bookingId: createId(), driverId: driver.userId };
  const stops = scheduleStops(
    [
      ...pickups.map(siteId => ({ kind: 'pickup' as const, siteId })),
      ...deliveries.map(siteId => ({ kind: 'delivery' as const, siteId })),
    ],
    addHours(new Date(), startOffsetHours),
  );
  await controller.saveBooking({ ...details, ...ids, stops });
  if (milestoneCount === undefined) {
    return;
  }
  const writesByMilestone = stops.flatMap(stop =>
    createStopEvents(ids, stop).map(event => [
      createRecordWrite(milestoneEventCollection, event),
      ...(event.type === 'pod' ? createPodWrites(event, stop.contactName) : []),
    ]),
  );
  await driver.database.commitWrites([
    createFieldWrite(bookingCollection, ids.bookingId, {
      offerResponse: 'accepted',
      respondedAt: addHours(new Date(), Math.min(startOffsetHours, 0) - 1),
    }),
    ...writesByMilestone.slice(0, milestoneCount).flat(),
  ]);
}

function createStopEvents(
  ids: Pick<MilestoneEvent, 'bookingId' | 'driverId'>,
  stop: ScheduledStop,
): MilestoneEvent[] {
  const { arrival, completion } = STOP_MILESTONES[stop.kind];
  return [arrival, completion].map((type, index) => {
    const occurredAt = addMinutes(stop.etaAt, index * ON_SITE_MINUTES);
    return {
      ...ids,
      id: createId(),
      stopId: stop.id,
      type,
      occurredAt,
      lat: stop.lat,
      lng: stop.lng,
      fixCapturedAt: occurredAt,
    };
  });
}

function createPodWrites(
  { id, driverId, bookingId, stopId, occurredAt }: MilestoneEvent,
  signerName: string,
): DocumentWrite[] {
  const remoteKey = getRemoteKey(id, 'svg');
  const chunk: MediaChunk = {
    driverId,
    bookingId,
    remoteKey,
    index: 0,
    chunkCount: 1,
    bytes: new TextEncoder().encode(createSampleSignature(signerName)),
  };
  return [
    { path: getMediaChunkPath(remoteKey, 0), fields: chunk },
    createRecordWrite(podCollection, {
      id,
      driverId,
      bookingId,
      stopId,
      signedAt: occurredAt,
      deliveryOutcome: 'signed',
      signerName,
      signatureKey: remoteKey,
      photoKey: null,
      caption: '',
    }),
  ];
}
