import type { ReactElement } from 'react';
import type { SyncState } from '../../../core/sync/local-records';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { SyncBadge } from '../../../shared/components/sync/sync-badge.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';

interface AvailabilitySummaryProps {
  isAvailable: boolean;
  expiryText: string;
  syncState: SyncState;
}

export function AvailabilitySummary({
  isAvailable,
  expiryText,
  syncState,
}: AvailabilitySummaryProps): ReactElement {
  return (
    <Row gap="md">
      <IconCircle
        name={isAvailable ? 'radio-outline' : 'moon-outline'}
        tone={isAvailable ? 'success' : 'neutral'}
      />
      <Column isFlexible>
        <Text variant="heading">
          {isAvailable ? 'You’re available' : 'You’re unavailable'}
        </Text>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="caption" color="textSecondary" isShrinkable>
            {expiryText}
          </Text>
          <SyncBadge syncState={syncState} />
        </Row>
      </Column>
    </Row>
  );
}
