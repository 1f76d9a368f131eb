import type { LocationStatus } from '../../../core/interfaces/location.interface';

export const LOCATION_PROBLEMS = [
  'location-off',
  'permission-denied',
  'background-denied',
] as const;

export type LocationProblem = (typeof LOCATION_PROBLEMS)[number];

/** Returns what prevents tracking, or null if nothing does. */
export function getLocationProblem({
  isLocationOn,
  permission,
}: LocationStatus): LocationProblem | null {
  // Checked first, because iOS also reports the permission as denied while location is off.
  if (!isLocationOn) {
    return 'location-off';
  }
  switch (permission) {
    case 'none':
      return 'permission-denied';
    case 'foreground':
      return 'background-denied';
    case 'background':
      return null;
  }
}
