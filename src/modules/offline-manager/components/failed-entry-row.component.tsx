import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FailureReason, QueueEntry } from '../../../core/sync/queue-entry';
import { FailedEntryActions } from '../../../shared/components/sync/failed-entry-actions.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Summary } from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';
import { spacing } from '../../../shared/theme/tokens';
import { formatMoment } from '../../../shared/utils/date-format.util';
import { ENTRY_ICONS } from '../entry-icons.constant';

export const FailedEntryRow = memo(
  ({ entry }: { entry: QueueEntry }): ReactElement => {
    return (
      <View style={styles.row}>
        <Summary
          leading={<IconCircle name={ENTRY_ICONS[entry.kind]} tone="danger" />}
          title={entry.title}
          subtitle={entry.detail}
          lineLimit={2}
        />
        {entry.failure && (
          <Text variant="caption" color="danger">
            {describeFailure(
              entry.failure.reason,
              formatMoment(entry.failure.failedAt, new Date()),
            )}
          </Text>
        )}
        <FailedEntryActions entry={entry} />
      </View>
    );
  },
);

function describeFailure(reason: FailureReason, timeText: string): string {
  switch (reason) {
    case 'refused':
      return `Not accepted at ${timeText}. If Retry doesn’t help, tell your controller.`;
    case 'upload-failed':
      return `Upload failed at ${timeText}. Retry when your signal is better.`;
    case 'file-missing':
      return 'The file is no longer on this phone. Please retake it.';
  }
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
});
