import type { PushMessage } from '../../../core/interfaces/push.interface';
import { getParticipantIds } from '../../../domain/conversation';
import type { RootStackParamList } from '../../../shared/routes';

type RouteName = 'Booking' | 'LoadAlert' | 'Thread';

export type NoticeRoute = {
  [TName in RouteName]: { name: TName; params: RootStackParamList[TName] };
}[RouteName];

/** Returns the screen of the record that `message` is about, or null if Home covers it. */
export function getNoticeRoute(
  { type, targetId }: PushMessage,
  driverId: string,
): NoticeRoute | null {
  if (targetId === null) {
    return null;
  }
  switch (type) {
    case 'booking_offered':
    case 'booking_changed':
    case 'booking_cancelled':
      return { name: 'Booking', params: { bookingId: targetId } };
    case 'load_alert':
      return { name: 'LoadAlert', params: { loadAlertId: targetId } };
    case 'message': {
      const [participantId] = getParticipantIds(targetId).filter(
        id => id !== driverId,
      );
      return { name: 'Thread', params: { participantId } };
    }
    default:
      return null;
  }
}

/** Ignores parameters that only `currentRoute` has, such as a thread's draft. */
export function isSameRoute(
  route: NoticeRoute,
  currentRoute: { name: string; params?: object } | undefined,
): boolean {
  const currentParams = new Map(Object.entries(currentRoute?.params ?? {}));
  return (
    route.name === currentRoute?.name &&
    Object.entries(route.params).every(
      ([name, value]) => currentParams.get(name) === value,
    )
  );
}
