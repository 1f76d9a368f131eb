import {
  isDriverOnMap,
  type DriverLocation,
} from '../../../domain/driver-location';
import { MINUTE_MS } from '../../../domain/duration';
import { formatMoment } from '../../../shared/utils/date-format.util';
import type { LocationProblem } from './location-problem.util';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface VisibilityInput {
  /** The switch on this phone. */
  isOn: boolean;
  /** The driver's record, which another phone can also set. */
  trackingOn: boolean;
  isSwitchUnsent: boolean;
  isOnline: boolean;
  problem: LocationProblem | null;
  lastFix: DriverLocation | null;
  now: Date;
}

export interface VisibilityLine {
  text: string;
  isWarning: boolean;
}

/** Returns the line that says whether the company can see the driver and, if not, why. */
export function getVisibilityLine(input: VisibilityInput): VisibilityLine {
  return input.isOn
    ? getTrackingLine(input)
    : { text: getStoppedText(input), isWarning: false };
}

function getStoppedText({
  trackingOn,
  isSwitchUnsent,
  problem,
  lastFix,
  now,
}: VisibilityInput): string {
  const serverDriver = { trackingOn: trackingOn || isSwitchUnsent };
  if (isDriverOnMap(serverDriver, lastFix, now)) {
    return 'Off on this phone · your last fix stays on the company map for up to 10 min';
  }
  switch (problem) {
    case null:
      return lastFix
        ? `Off · not on the company map · last fix ${formatMoment(lastFix.capturedAt, now)}`
        : 'Off · not on the company map';
    case 'location-off':
      return 'Location off · not on the company map';
    case 'permission-denied':
    case 'background-denied':
      return 'No permission · not on the company map';
  }
}

function getTrackingLine({
  isSwitchUnsent,
  isOnline,
  lastFix,
  now,
}: VisibilityInput): VisibilityLine {
  if (lastFix === null) {
    return createWarning('No fix yet · not on the company map');
  }
  if (isClockWrong(lastFix, now)) {
    return createWarning(
      'Your phone’s clock is wrong · set it to automatic to stay on the company map',
    );
  }
  const prefix = `Last fix ${formatMoment(lastFix.capturedAt, now)}`;
  if (!isDriverOnMap({ trackingOn: true }, lastFix, now)) {
    return createWarning(`${prefix} · too old for the company map`);
  }
  if (!isOnline) {
    return createWarning(`${prefix} · no signal to update the company map`);
  }
  return {
    text: `${prefix} · ${isSwitchUnsent ? 'sending' : 'on the company map'}`,
    isWarning: false,
  };
}

/** A late upload proves nothing, but a fix cannot reach the server before it is captured or after `now`. */
function isClockWrong(
  { capturedAt, receivedAt = capturedAt }: DriverLocation,
  now: Date,
): boolean {
  return (
    capturedAt.getTime() - receivedAt.getTime() > MAX_CLOCK_SKEW_MS ||
    receivedAt.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS
  );
}

function createWarning(text: string): VisibilityLine {
  return { text, isWarning: true };
}
