import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import {
  CountBadge,
  formatBadgeCount,
} from '../../../shared/components/ui/count-badge.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { useNow } from '../../../shared/hooks/use-now.hook';
import type { ColorName } from '../../../shared/theme/colors';
import { spacing } from '../../../shared/theme/tokens';
import type { ThreadSummary } from '../repositories/conversation.repository';
import { formatListTime } from '../utils/list-time.util';
import type { Participant } from '../utils/participant.util';
import { ParticipantAvatar } from './participant-avatar.component';

interface ConversationRowProps {
  summary: ThreadSummary;
  onOpen: (participant: Participant) => void;
}

export const ConversationRow = memo(
  ({ summary, onOpen }: ConversationRowProps): ReactElement => {
    const { participant, unreadCount } = summary;
    const hasUnread = unreadCount > 0;
    const preview = getPreview(summary).replace(/\s+/g, ' ');
    const status = getStatus(summary, useNow());
    const unreadLabel =
      hasUnread && `${formatBadgeCount({ count: unreadCount })} unread`;
    return (
      <Touchable
        aria-label={[participant.name, unreadLabel, preview, status.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(participant)}
        style={styles.row}
      >
        <ParticipantAvatar participant={participant} />
        <Column gap="xs" isFlexible>
          <Row gap="sm">
            <Text variant="heading" numberOfLines={1} isFlexible>
              {participant.name}
            </Text>
            <Text variant="caption" color={status.color} isTabular>
              {status.label}
            </Text>
          </Row>
          <Row gap="sm">
            <Text
              variant="caption"
              weight={hasUnread ? 'medium' : 'regular'}
              color={hasUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              isFlexible
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Touchable>
    );
  },
);

function getPreview({
  draftText,
  lastMessage,
  unreadCount,
}: ThreadSummary): string {
  if (draftText !== '' && unreadCount === 0) {
    return `Draft: ${draftText}`;
  }
  if (lastMessage === null) {
    return 'Send a message';
  }
  return lastMessage.isOutgoing ? `You: ${lastMessage.text}` : lastMessage.text;
}

function getStatus(
  { syncState, lastMessage }: ThreadSummary,
  now: Date,
): { label: string; color: ColorName } {
  if (syncState === 'failed') {
    return { label: 'Failed', color: 'danger' };
  }
  if (syncState === 'pending') {
    return { label: 'Sending', color: 'warning' };
  }
  return {
    label: lastMessage ? formatListTime(lastMessage.time, now) : '',
    color: 'textSecondary',
  };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
});
