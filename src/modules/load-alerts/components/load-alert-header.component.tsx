import type { ReactElement } from 'react';
import type { LocalRecord } from '../../../core/sync/local-records';
import type { LoadAlert } from '../../../domain/load-alert';
import { Row } from '../../../shared/components/layout/stack.component';
import { SyncBadge } from '../../../shared/components/sync/sync-badge.component';
import { Pill } from '../../../shared/components/ui/pill.component';
import { Text } from '../../../shared/components/ui/text.component';
import { formatAge } from '../utils/load-alert-format.util';

export const STATUS_PILLS = {
  new: { label: 'New', tone: 'primary' },
  saved: { label: 'Saved', tone: 'success' },
  deleted: { label: 'Deleted', tone: 'neutral' },
} as const;

interface LoadAlertHeaderProps {
  alert: LocalRecord<LoadAlert>;
  now: Date;
}

/** An alert's status, sync state and age. */
export function LoadAlertHeader({
  alert,
  now,
}: LoadAlertHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <Row gap="sm" isFlexible isWrapping>
        <Pill {...STATUS_PILLS[alert.status]} />
        <SyncBadge syncState={alert.syncState} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {formatAge(alert.receivedAt, now)}
      </Text>
    </Row>
  );
}
