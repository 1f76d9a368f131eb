import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import {
  EmptyListState,
  NextPageControl,
} from '../../../../shared/components/feedback/list-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  useContentStyle,
} from '../../../../shared/components/layout/screen.component';
import {
  ConnectionBanner,
  useHasConnectionBanner,
} from '../../../../shared/components/sync/connection-banner.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { spacing } from '../../../../shared/theme/tokens';
import { formatDay } from '../../../../shared/utils/date-format.util';
import { JourneyCard } from '../../components/journey-card.component';
import { useJourneysViewModel } from './journeys.view-model';

// A screen holds at most four cards.
const INITIAL_CARD_COUNT = 5;
const RENDERED_SCREEN_COUNT = 7;

export function JourneysScreen(): ReactElement {
  const viewModel = useJourneysViewModel();
  const contentStyle = useContentStyle();
  const hasConnectionBanner = useHasConnectionBanner();
  const registerButton = (
    <Button
      label="Register journey"
      icon="add"
      isLoading={viewModel.registerJourney.isRunning}
      onPress={viewModel.registerJourney.run}
    />
  );

  return (
    <Screen>
      <AppBar title="Journeys" />
      <FlatList
        data={viewModel.journeys}
        renderItem={({ item: journey }) => (
          <JourneyCard
            journey={journey}
            dayLabel={formatDay(journey.departAt, viewModel.now)}
            onOpen={viewModel.openJourney}
            onDelete={viewModel.deleteJourney}
          />
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={hasConnectionBanner ? ConnectionBanner : null}
        ListEmptyComponent={
          <EmptyListState listener={viewModel.listener}>
            <EmptyState
              icon="trail-sign-outline"
              title="No journeys yet"
              message="Say where you’re heading, so your controller can fill your empty space."
            >
              {registerButton}
            </EmptyState>
          </EmptyListState>
        }
        ListFooterComponent={
          <NextPageControl
            listener={viewModel.listener}
            label="Show later journeys"
          />
        }
      />
      {viewModel.hasFixedAction && (
        <View style={styles.action}>{registerButton}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
