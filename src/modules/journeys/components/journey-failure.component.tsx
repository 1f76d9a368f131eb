import type { ReactElement } from 'react';
import { FailedEntryActions } from '../../../shared/components/sync/failed-entry-actions.component';
import { Card } from '../../../shared/components/ui/card.component';
import { Text } from '../../../shared/components/ui/text.component';
import type { LocalJourney } from '../utils/journey-selection.util';

/** Offers Retry and Discard for a change that the server refused. Renders nothing otherwise. */
export function JourneyFailure({
  journey,
}: {
  journey: LocalJourney;
}): ReactElement | null {
  if (journey.queueEntry?.state !== 'failed') {
    return null;
  }
  return (
    <Card>
      <Text variant="caption" weight="medium" color="danger" role="alert">
        {journey.deleted
          ? 'This journey wasn’t deleted. A booking may have been linked to it.'
          : 'Your controller hasn’t received this change.'}
      </Text>
      <FailedEntryActions entry={journey.queueEntry} />
    </Card>
  );
}
