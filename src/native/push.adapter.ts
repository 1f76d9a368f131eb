import type { Push } from '../core/interfaces/push.interface';
import type { SessionServices } from '../core/interfaces/services.interface';
import { FirestorePush } from '../shared/push/firestore-push';
import { nativeNotifications } from './notifications.adapter';

export function createNativePush(services: SessionServices): Push {
  return new FirestorePush(services, nativeNotifications);
}
