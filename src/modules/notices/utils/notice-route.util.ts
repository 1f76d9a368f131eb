import type { PushMessage } from '../../../core/interfaces/push.interface';
import { getParticipantIds } from '../../../domain/conversation';
import type { RootStackParamList } from '../../../shared/routes';

export type NoticeRoute =
  | { name: 'Home'; params?: undefined }
  | { name: 'Booking'; params: RootStackParamList['Booking'] }
  | { name: 'LoadAlert'; params: RootStackParamList['LoadAlert'] }
  | { name: 'Thread'; params: RootStackParamList['Thread'] };

export function getNoticeRoute(
  { type, targetId }: PushMessage,
  driverId: string,
): NoticeRoute {
  if (targetId === null) {
    return { name: 'Home' };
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
      return { name: 'Home' };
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
    Object.entries(route.params ?? {}).every(
      ([name, value]) => currentParams.get(name) === value,
    )
  );
}
