import * as v from 'valibot';
import type { Collection } from './collection';
import { idSchema } from './fields';

const noticeSchema = v.object({
  id: v.string(),
  driverId: idSchema,
  type: v.picklist([
    'availability_lapsed',
    'booking_offered',
    'booking_changed',
    'booking_cancelled',
    'load_alert',
    'message',
  ]),
  /** The id of the booking, load alert or conversation; null for a lapse. */
  targetId: v.nullable(v.string()),
  title: v.string(),
  body: v.string(),
  createdAt: v.date(),
});

export type Notice = v.InferOutput<typeof noticeSchema>;

export const noticeCollection: Collection<Notice> = {
  path: 'notifications',
  schema: noticeSchema,
};

/** The phone and the server both raise this notice; the shared id makes it appear once. */
export function createLapseNotice(
  driverId: string,
  availabilityUntil: Date,
): Notice {
  return {
    id: `lapse_${driverId}_${availabilityUntil.getTime()}`,
    driverId,
    type: 'availability_lapsed',
    targetId: null,
    title: 'Your availability has ended',
    body: 'Go available again to keep getting work.',
    createdAt: availabilityUntil,
  };
}
