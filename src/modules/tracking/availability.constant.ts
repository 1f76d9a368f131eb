import type { Availability } from '../../domain/availability';

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  available: 'Available',
  extended: 'Extended available',
  unavailable: 'Unavailable',
};
