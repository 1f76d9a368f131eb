import type { QueueEntry } from '../../core/sync/queue-entry';
import type { IconName } from '../../shared/components/ui/icon.component';

export const ENTRY_ICONS: Record<QueueEntry['kind'], IconName> = {
  'offer-response': 'cube-outline',
  milestone: 'flag-outline',
  signature: 'create-outline',
  photo: 'image-outline',
  document: 'document-text-outline',
  message: 'chatbubble-outline',
  'read-receipt': 'checkmark-done-outline',
  journey: 'trail-sign-outline',
  'load-alert': 'flash-outline',
  setting: 'options-outline',
  location: 'locate-outline',
};
