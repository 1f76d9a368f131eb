import type { ReactElement } from 'react';
import { Card } from '../../../shared/components/ui/card.component';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Summary } from '../../../shared/components/ui/list-row.component';

interface ConnectionCardProps {
  isOnline: boolean;
  onTryNow: () => void;
}

export function ConnectionCard({
  isOnline,
  onTryNow,
}: ConnectionCardProps): ReactElement {
  return (
    <Card>
      {isOnline ? (
        <Summary
          leading={<IconCircle name="cellular-outline" tone="success" />}
          title="Connected"
          subtitle="Your work is sent as you go."
        />
      ) : (
        <Summary
          leading={<IconCircle name="cloud-offline-outline" tone="warning" />}
          title="No signal"
          subtitle="Work is saved on this phone."
          trailing={
            <IconButton
              icon="refresh"
              label="Try to send now"
              tone="neutral"
              onPress={onTryNow}
            />
          }
        />
      )}
    </Card>
  );
}
