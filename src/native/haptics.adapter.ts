import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../core/interfaces/haptics.interface';

const FEEDBACK_TYPES = {
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativeHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
