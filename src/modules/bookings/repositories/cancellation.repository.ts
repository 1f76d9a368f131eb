import * as v from 'valibot';
import type { DriverSession } from '../../../core/session/driver-session';
import type { Collection } from '../../../domain/collection';
import { idSchema } from '../../../domain/fields';

/** The cancellations whose notice the driver has dismissed. The id is the booking's. */
export const seenCancellationCollection: Collection<{
  id: string;
  seenAt: Date;
}> = {
  path: 'phoneSeenCancellations',
  schema: v.object({ id: idSchema, seenAt: v.date() }),
};

export function markCancellationSeen(
  { records }: DriverSession,
  bookingId: string,
): Promise<void> {
  return records.savePhoneRecord(seenCancellationCollection, {
    id: bookingId,
    seenAt: new Date(),
  });
}
