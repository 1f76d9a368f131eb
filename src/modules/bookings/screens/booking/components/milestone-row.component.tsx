import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findMilestone, type Milestone } from '../../../../../domain/milestone';
import { getStopName } from '../../../../../domain/stop';
import { useConfirm } from '../../../../../shared/components/feedback/confirm-dialog.component';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { FailedEntryActions } from '../../../../../shared/components/sync/failed-entry-actions.component';
import { SyncBadge } from '../../../../../shared/components/sync/sync-badge.component';
import { Icon } from '../../../../../shared/components/ui/icon.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { Touchable } from '../../../../../shared/components/ui/touchable.component';
import { Summary } from '../../../../../shared/components/ui/list-row.component';
import { useAction } from '../../../../../shared/hooks/use-action.hook';
import { sizes } from '../../../../../shared/theme/tokens';
import {
  formatDay,
  formatMoment,
  formatTime,
} from '../../../../../shared/utils/date-format.util';
import { useControllerThread } from '../../../hooks/use-controller-thread.hook';
import { getMilestoneLabel, isRefusal } from '../../../utils/booking-text.util';
import { getStop, type LocalBooking } from '../../../utils/local-booking.util';

interface MilestoneRowProps {
  booking: LocalBooking;
  milestone: Milestone;
  detail?: string;
  now: Date;
}

/** A recorded milestone. A press explains that it cannot be undone. */
export function MilestoneRow({
  booking,
  milestone,
  detail,
  now,
}: MilestoneRowProps): ReactElement {
  const confirm = useConfirm();
  const messageController = useControllerThread(booking);
  const { stopId, type, occurredAt } = milestone;
  const label = getMilestoneLabel(booking, milestone);
  const unsentEvent = findMilestone(booking.unsentEvents, stopId, type);
  const syncState = unsentEvent?.syncState ?? 'synced';
  const hasFailed = syncState === 'failed';

  const explainUndo = useAction(async () => {
    const description = `${label} at ${getStopName(getStop(booking, stopId))}`;
    const isConfirmed = await confirm({
      icon: 'lock-closed-outline',
      title: 'This can’t be undone',
      message: `${description} was recorded at ${formatMoment(occurredAt, now)}. If that’s wrong, message your controller.`,
      confirmLabel: 'Message controller',
      cancelLabel: 'Close',
    });
    if (isConfirmed) {
      messageController(`I recorded ${description} by mistake. `);
    }
  });

  return (
    <Column gap="sm">
      <Touchable onPress={explainUndo.run} style={styles.row}>
        <Summary
          title={label}
          subtitle={detail}
          leading={
            hasFailed || isRefusal(booking, milestone) ? (
              <Icon
                name="alert-circle"
                size={22}
                color={hasFailed ? 'danger' : 'warning'}
              />
            ) : (
              <Icon name="checkmark-circle" size={22} color="success" />
            )
          }
          trailing={
            <Column align="flex-end">
              <Text variant="heading" isTabular>
                {formatTime(occurredAt)}
              </Text>
              {!isSameDay(occurredAt, now) && (
                <Text variant="caption" color="textSecondary">
                  {formatDay(occurredAt, now)}
                </Text>
              )}
              <SyncBadge syncState={syncState} />
            </Column>
          }
        />
      </Touchable>
      {hasFailed && unsentEvent?.queueEntry && (
        <FailedEntryActions entry={unsentEvent.queueEntry} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
