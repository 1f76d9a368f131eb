import { memo, type ReactElement } from 'react';
import type { QueueEntry } from '../../../core/sync/queue-entry';
import { Column } from '../../../shared/components/layout/stack.component';
import { Card } from '../../../shared/components/ui/card.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { ListRow } from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';
import { formatDay, formatTime } from '../../../shared/utils/date-format.util';
import { ENTRY_ICONS } from './entry-icons.constant';

interface WaitingEntryCardProps {
  entry: QueueEntry;
  detail: string;
}

export const WaitingEntryCard = memo(
  ({ entry, detail }: WaitingEntryCardProps): ReactElement => {
    return (
      <Card layout="flush">
        <ListRow
          leading={<IconCircle name={ENTRY_ICONS[entry.kind]} tone="neutral" />}
          title={entry.title}
          subtitle={
            entry.nextAttemptAt
              ? `${detail} · next try ${formatTime(entry.nextAttemptAt)}`
              : detail
          }
          lineLimit={2}
          trailing={
            <Column align="flex-end">
              <Text variant="caption" weight="semibold" isTabular>
                {formatTime(entry.createdAt)}
              </Text>
              <Text variant="small" color="textSecondary">
                {formatDay(entry.createdAt, new Date())}
              </Text>
            </Column>
          }
        />
      </Card>
    );
  },
);
