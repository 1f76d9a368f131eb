import type { ReactElement } from 'react';
import type { SyncState } from '../../../core/sync/local-records';
import { Pill } from '../ui/pill.component';

/** Marks a record that the server does not have yet. Renders nothing once it does. */
export function SyncBadge({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement | null {
  switch (syncState) {
    case 'pending':
      return (
        <Pill label="Not sent" tone="warning" icon="cloud-upload-outline" />
      );
    case 'failed':
      return <Pill label="Failed" tone="danger" icon="alert-circle-outline" />;
    case 'synced':
    case 'discarded':
      return null;
  }
}
