import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import type { QueueEntry } from '../../../core/sync/queue-entry';
import { Column } from '../../../shared/components/layout/stack.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { ListRow } from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';
import { formatDay, formatTime } from '../../../shared/utils/date-format.util';
import { ENTRY_ICONS } from '../entry-icons.constant';

interface WaitingEntryRowProps {
  entry: QueueEntry;
  detail: string;
}

export const WaitingEntryRow = memo(
  ({ entry, detail }: WaitingEntryRowProps): ReactElement => {
    const now = new Date();
    return (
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
            <Text variant="caption" color="textSecondary" isTabular>
              {formatTime(entry.createdAt)}
            </Text>
            {!isSameDay(entry.createdAt, now) && (
              <Text variant="small" color="textSecondary">
                {formatDay(entry.createdAt, now)}
              </Text>
            )}
          </Column>
        }
      />
    );
  },
);
