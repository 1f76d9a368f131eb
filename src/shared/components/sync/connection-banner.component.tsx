import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation.hook';
import {
  useIsOnline,
  useUnsentCounts,
  useUnsentSelection,
} from '../../hooks/use-sync.hook';
import { formatCount } from '../../utils/number-format.util';
import { Banner } from '../feedback/banner.component';

/** For a list, whose header adds a gap even when it renders nothing. */
export function useHasConnectionBanner(): boolean {
  const hasFailedEntry = useUnsentSelection(entries =>
    entries.some(entry => entry.state === 'failed'),
  );
  return !useIsOnline() || hasFailedEntry;
}

/** Appears while there is no signal or an update has failed, and opens the offline manager. */
export function ConnectionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { unsentCount, failedCount } = useUnsentCounts();
  const action = {
    label: 'View',
    onPress: () => navigation.navigate('OfflineManager'),
  };

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message={`${formatCount(failedCount, 'update')} couldn’t be sent.`}
        action={action}
      />
    );
  }
  if (isOnline) {
    return null;
  }
  if (unsentCount === 0) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="No signal. You can keep working."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`No signal. ${formatCount(unsentCount, 'update')} saved.`}
      action={action}
    />
  );
}
