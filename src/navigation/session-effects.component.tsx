import { useBookingSync } from '../modules/bookings/hooks/use-booking-sync.hook';
import { useJourneySync } from '../modules/journeys/hooks/use-journey-sync.hook';
import { useLoadAlertSync } from '../modules/load-alerts/hooks/use-load-alert-sync.hook';
import { useMediaPruning } from '../modules/media/hooks/use-media-pruning.hook';
import { usePhotoDraftRecovery } from '../modules/media/hooks/use-photo-draft-recovery.hook';
import { useMessengerSync } from '../modules/messenger/hooks/use-messenger-sync.hook';
import { useThreadPruning } from '../modules/messenger/hooks/use-thread-pruning.hook';
import { useNotices } from '../modules/notices/hooks/use-notices.hook';

/** Runs the work that each module does for the whole session, whichever screen is open. */
export function SessionEffects(): null {
  useBookingSync();
  useJourneySync();
  useLoadAlertSync();
  useMessengerSync();
  useThreadPruning();
  usePhotoDraftRecovery();
  useMediaPruning();
  useNotices();
  return null;
}
