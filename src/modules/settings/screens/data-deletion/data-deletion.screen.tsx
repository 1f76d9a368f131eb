import type { ReactElement } from 'react';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Card } from '../../../../shared/components/ui/card.component';
import { IconCircle } from '../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../shared/components/ui/list-row.component';
import { Text } from '../../../../shared/components/ui/text.component';
import { useDataDeletionViewModel } from './data-deletion.view-model';

const CONSEQUENCES = [
  {
    icon: 'flash-outline',
    tone: 'warning',
    title: 'Straight away',
    text: 'Tracking stops, you leave the company map and your open bookings are cancelled. You’re signed out and this phone is cleared.',
  },
  {
    icon: 'trash-outline',
    tone: 'danger',
    title: 'Removed within 30 days',
    text: 'Your account, location history, journeys, load alerts and conversations.',
  },
  {
    icon: 'archive-outline',
    tone: 'primary',
    title: 'Kept by the company',
    text: 'Bookings, proofs of delivery and their photos, as delivery evidence. They will no longer be linked to you.',
  },
] as const;

export function DataDeletionScreen(): ReactElement {
  const { isOnline, requestDeletion } = useDataDeletionViewModel();
  return (
    <Screen>
      <AppBar title="Data deletion" dismissal="back" />
      <ScreenContent>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message="No signal. You need a connection to request deletion."
          />
        )}
        {CONSEQUENCES.map(({ icon, tone, title, text }) => (
          <Card key={title}>
            <Summary
              leading={<IconCircle name={icon} tone={tone} />}
              title={title}
            />
            <Text color="textSecondary">{text}</Text>
          </Card>
        ))}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Request data deletion"
          variant="danger"
          isLoading={requestDeletion.isRunning}
          onPress={requestDeletion.run}
        />
      </ScreenFooter>
    </Screen>
  );
}
