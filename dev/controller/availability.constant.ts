import type { Availability } from '../../src/domain/availability';
import type { Tone } from '../../src/shared/theme/colors';

export const AVAILABILITY_TONES: Record<Availability, Tone> = {
  available: 'success',
  extended: 'primary',
  unavailable: 'neutral',
};
