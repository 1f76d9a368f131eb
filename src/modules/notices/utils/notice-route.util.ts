import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import type { PushMessage } from '../../../core/interfaces/push.interface';
import { getParticipantIds } from '../../../domain/conversation';
import type { RootStackParamList } from '../../../shared/routes';

export type NoticeRoute =
  | { name: 'Home' }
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
  currentRoute: Route<string> | undefined,
): boolean {
  if (route.name === 'Home') {
    // The tabs have no focused route name until the driver first changes tab.
    return (
      currentRoute?.name === 'Tabs' &&
      (getFocusedRouteNameFromRoute(currentRoute) ?? 'Home') === 'Home'
    );
  }
  const currentParams = new Map(Object.entries(currentRoute?.params ?? {}));
  return (
    route.name === currentRoute?.name &&
    Object.entries(route.params).every(
      ([name, value]) => currentParams.get(name) === value,
    )
  );
}
