import type { ReactElement } from 'react';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
} from '../../../../shared/components/layout/screen.component';
import { Row } from '../../../../shared/components/layout/stack.component';
import { ConnectionBanner } from '../../../../shared/components/sync/connection-banner.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { IconButton } from '../../../../shared/components/ui/icon-button.component';
import { CancellationNotices } from '../../../bookings/components/cancellation-notices.component';
import { NextStopCard } from '../../../bookings/components/next-stop-card.component';
import { NextJourneyCard } from '../../../journeys/components/next-journey-card.component';
import { AvailabilityCard } from '../../../tracking/components/availability-card.component';
import { CountTile } from '../../components/count-tile.component';
import { useHomeViewModel } from './home.view-model';

export function HomeScreen(): ReactElement {
  const viewModel = useHomeViewModel();
  return (
    <Screen>
      <AppBar
        title={viewModel.greeting}
        trailing={
          <IconButton
            icon="settings-outline"
            label="Settings"
            tone="neutral"
            onPress={viewModel.openSettings}
          />
        }
      />
      <ScreenContent>
        <ConnectionBanner />
        <CancellationNotices />
        <AvailabilityCard />
        <NextStopCard />
        <Row gap="md" align="flex-start">
          <CountTile
            icon="cube-outline"
            count={viewModel.bookingCount}
            label={viewModel.bookingCount === 1 ? 'Booking' : 'Bookings'}
            onPress={viewModel.openBookings}
          />
          <CountTile
            icon="chatbubbles-outline"
            count={viewModel.unreadCount}
            label="Unread"
            onPress={viewModel.openMessages}
          />
        </Row>
        <NextJourneyCard />
        <Button
          label="Register journey"
          icon="add"
          variant="tinted"
          size="medium"
          isLoading={viewModel.registerJourney.isRunning}
          onPress={viewModel.registerJourney.run}
        />
      </ScreenContent>
    </Screen>
  );
}
