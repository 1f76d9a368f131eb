import { Platform } from 'react-native';
import type { LocationProblem } from './utils/location-problem.util';

/** The system's own name for background permission. */
export const BACKGROUND_PERMISSION_LABEL =
  Platform.OS === 'ios' ? '“Always”' : '“Allow all the time”';

export const LOCATION_PROBLEM_TEXTS: Record<
  LocationProblem,
  { title: string; message: string }
> = {
  'location-off': {
    title: 'Location is off',
    message: 'Turn on your phone’s location, then switch tracking on.',
  },
  'permission-denied': {
    title: 'Location permission needed',
    message: `Set location to ${BACKGROUND_PERMISSION_LABEL}, then switch tracking on.`,
  },
  'background-denied': {
    title: 'Background location needed',
    message: `Change location to ${BACKGROUND_PERMISSION_LABEL}, then switch tracking on.`,
  },
};
