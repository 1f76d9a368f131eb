import { HOUR_MS } from './duration';

export const AVAILABILITIES = ['available', 'extended', 'unavailable'] as const;

export type Availability = (typeof AVAILABILITIES)[number];

interface AvailabilityChoice {
  availability: Availability;
  availabilityUntil: Date | null;
}

const AVAILABILITY_DURATIONS_MS = {
  available: 12 * HOUR_MS,
  extended: 72 * HOUR_MS,
};

/** Returns the instant at which a choice made at `now` lapses. The durations are elapsed time. */
export function getAvailabilityUntil(
  availability: Availability,
  now: Date,
): Date | null {
  return availability === 'unavailable'
    ? null
    : new Date(now.getTime() + AVAILABILITY_DURATIONS_MS[availability]);
}

export function hasAvailabilityLapsed(
  { availabilityUntil }: AvailabilityChoice,
  now: Date,
): boolean {
  return availabilityUntil !== null && availabilityUntil <= now;
}

/** Returns the availability at `now`, whether or not the server has recorded the lapse yet. */
export function getEffectiveAvailability(
  choice: AvailabilityChoice,
  now: Date,
): Availability {
  return hasAvailabilityLapsed(choice, now)
    ? 'unavailable'
    : choice.availability;
}
