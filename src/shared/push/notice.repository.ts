import * as v from 'valibot';
import type { RemoteQuery } from '../../core/interfaces/remote-database.interface';
import type { DriverSession } from '../../core/session/driver-session';
import type { Collection } from '../../domain/collection';
import { MINUTE_MS } from '../../domain/duration';
import { noticeCollection, type Notice } from '../../domain/notice';

const PAGE_SIZE = 10;

/** The server sets `createdAt` before its commit, so notices can be stored out of order. */
const FETCH_OVERLAP_MS = MINUTE_MS;

const deliveryStateSchema = v.object({
  id: v.string(),
  /** False until this phone has read the driver's notices for the first time. */
  hasReadNotices: v.boolean(),
  /** The notices that have been shown or skipped, oldest first. */
  handledIds: v.array(v.string()),
  /** The time of the lapse notification that the operating system holds. */
  scheduledLapseAt: v.nullable(v.date()),
});

export type DeliveryState = v.InferOutput<typeof deliveryStateSchema>;

const deliveryStateCollection: Collection<DeliveryState> = {
  path: 'phoneNoticeDelivery',
  schema: deliveryStateSchema,
};

const INITIAL_STATE: DeliveryState = {
  id: 'current',
  hasReadNotices: false,
  handledIds: [],
  scheduledLapseAt: null,
};

export function getNoticesQuery(driverId: string): RemoteQuery {
  return {
    collectionPath: noticeCollection.path,
    filters: [['driverId', '==', driverId]],
    page: { orderBy: ['createdAt'], direction: 'desc', size: PAGE_SIZE },
  };
}

/** Returns the newest page of the stored notices, oldest first. */
export function getRecentNotices(session: DriverSession): Notice[] {
  return [...session.records.getRecords(noticeCollection)]
    .sort(
      (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
    )
    .slice(-PAGE_SIZE);
}

/** Starts at the newest stored notice, so a call that finds nothing new usually costs one read. */
export function fetchNewNotices(session: DriverSession): Promise<void> {
  const query = getNoticesQuery(session.driverId);
  const newestTimeMs =
    getRecentNotices(session).at(-1)?.createdAt.getTime() ?? 0;
  return session.mirror.fetchRecords({
    ...query,
    filters: [
      ...query.filters,
      ['createdAt', '>=', new Date(newestTimeMs - FETCH_OVERLAP_MS)],
    ],
  });
}

export function getDeliveryState(session: DriverSession): DeliveryState {
  return (
    session.records.getRecord(deliveryStateCollection, INITIAL_STATE.id) ??
    INITIAL_STATE
  );
}

export function updateDeliveryState(
  session: DriverSession,
  update: Partial<DeliveryState>,
): Promise<void> {
  return session.records.savePhoneRecord(deliveryStateCollection, {
    ...getDeliveryState(session),
    ...update,
  });
}
