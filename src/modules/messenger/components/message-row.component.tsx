import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../shared/components/layout/stack.component';
import { FailedEntryActions } from '../../../shared/components/sync/failed-entry-actions.component';
import { Icon } from '../../../shared/components/ui/icon.component';
import { Pill } from '../../../shared/components/ui/pill.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatDay, formatTime } from '../../../shared/utils/date-format.util';
import { getMessageTime, type ThreadRow } from '../utils/thread-rows.util';

const TEXT_COLORS = {
  incoming: { body: 'textPrimary', footer: 'textSecondary' },
  outgoing: { body: 'onPrimary', footer: 'onPrimary' },
  failed: { body: 'textPrimary', footer: 'danger' },
} as const;

/** A `caption` replaces the time. An `iconLabel` names an icon that no caption explains. */
const DELIVERY_INDICATORS = {
  sending: { icon: 'time-outline', caption: 'Sending', iconLabel: undefined },
  failed: { icon: 'alert-circle', caption: 'Failed', iconLabel: undefined },
  sent: { icon: 'checkmark', caption: undefined, iconLabel: 'Sent' },
  read: { icon: 'checkmark-done', caption: undefined, iconLabel: 'Read' },
} as const;

export const MessageRow = memo((row: ThreadRow): ReactElement => {
  const { message, deliveryState, isFirstOfDay } = row;
  return (
    <View style={useStyles().row}>
      {isFirstOfDay && <DaySeparator date={getMessageTime(message)} />}
      <MessageBubble {...row} />
      {deliveryState === 'failed' && message.queueEntry && (
        <FailedEntryActions entry={message.queueEntry} />
      )}
    </View>
  );
});

function DaySeparator({ date }: { date: Date }): ReactElement {
  return (
    <View style={useStyles().daySeparator}>
      <Pill label={formatDay(date, useNow())} tone="neutral" />
    </View>
  );
}

function MessageBubble({
  message,
  deliveryState,
  isSenderNamed,
}: ThreadRow): ReactElement {
  const styles = useStyles();
  const outgoingVariant = deliveryState === 'failed' ? 'failed' : 'outgoing';
  const variant = deliveryState === null ? 'incoming' : outgoingVariant;
  const textColors = TEXT_COLORS[variant];
  const indicator = deliveryState && DELIVERY_INDICATORS[deliveryState];
  return (
    <View accessible style={[styles.bubble, styles[variant]]}>
      {isSenderNamed && (
        <Text variant="caption" weight="semibold" color="primary">
          {message.senderName}
        </Text>
      )}
      <Text testID="message-body" color={textColors.body} selectable>
        {message.body}
      </Text>
      <Row gap="xs" justify="flex-end">
        <Text variant="small" color={textColors.footer} isTabular>
          {indicator?.caption ?? formatTime(getMessageTime(message))}
        </Text>
        {indicator && (
          <View
            role={indicator.iconLabel && 'img'}
            aria-label={indicator.iconLabel}
          >
            <Icon name={indicator.icon} size={16} color={textColors.footer} />
          </View>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
  daySeparator: { alignItems: 'center', paddingTop: spacing.sm },
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  failed: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
}));
