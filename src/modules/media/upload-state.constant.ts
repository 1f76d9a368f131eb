import type { IconName } from '../../shared/components/ui/icon.component';
import type { Tone } from '../../shared/theme/colors';
import type { UploadState } from './utils/media-item.util';

export const UPLOAD_STATE_BADGES: Record<
  UploadState,
  { label: string; icon: IconName; tone: Tone }
> = {
  sent: { label: 'Sent', icon: 'checkmark', tone: 'success' },
  waiting: { label: 'Not sent', icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { label: 'Failed', icon: 'warning', tone: 'danger' },
  'file-missing': { label: 'Missing', icon: 'warning', tone: 'danger' },
  'phone-only': {
    label: 'On this phone',
    icon: 'phone-portrait-outline',
    tone: 'neutral',
  },
};
