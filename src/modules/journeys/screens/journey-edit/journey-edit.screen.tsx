import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { journeyCollection, type Journey } from '../../../../domain/journey';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { IconButton } from '../../../../shared/components/ui/icon-button.component';
import { useSession } from '../../../../shared/context/session.context';
import type {
  RootStackParamList,
  ScreenProps,
} from '../../../../shared/routes';
import { useColors } from '../../../../shared/theme/theme';
import { sizes } from '../../../../shared/theme/tokens';
import {
  CapacityFields,
  ZeroCapacityHint,
} from '../../components/capacity-fields.component';
import { DepartureFields } from '../../components/departure-fields.component';
import { LocationProblemBanner } from '../../components/location-problem-banner.component';
import { PlaceField } from '../../components/place-field.component';
import { PlaceSearch } from '../../components/place-search.component';
import { VehicleField } from '../../components/vehicle-field.component';
import { useJourneyEditViewModel } from './journey-edit.view-model';

const TITLE = 'Edit journey';

export function JourneyEditScreen({
  route: { params },
}: ScreenProps<'JourneyEdit'>): ReactElement {
  return <JourneyLoader key={params.journeyId} {...params} />;
}

/** Reads the journey once, so that no sync event can reset or close the form. */
function JourneyLoader({
  journeyId,
  isNew = false,
}: RootStackParamList['JourneyEdit']): ReactElement {
  const { records } = useSession();
  const [journey] = useState(() =>
    records.getRecord(journeyCollection, journeyId),
  );
  if (journey !== null) {
    return <JourneyEditor journey={journey} isNew={isNew} />;
  }
  return (
    <Screen>
      <AppBar title={TITLE} dismissal="back" />
      <EmptyState
        icon="trail-sign-outline"
        title="Journey not found"
        message="It may have been deleted on another phone. Go back to see your journeys."
      />
    </Screen>
  );
}

function JourneyEditor({
  journey,
  isNew,
}: {
  journey: Journey;
  isNew: boolean;
}): ReactElement {
  const viewModel = useJourneyEditViewModel(journey, isNew);
  const colors = useColors();
  const { control, locateOrigin } = viewModel;
  if (viewModel.search !== null) {
    return <PlaceSearch {...viewModel.search} />;
  }
  return (
    <Screen>
      <AppBar
        title={TITLE}
        dismissal="back"
        trailing={
          <IconButton
            icon="trash-outline"
            label="Delete journey"
            tone="danger"
            onPress={viewModel.deleteJourney}
          />
        }
      />
      <ScreenContent ref={viewModel.scrollViewRef}>
        {viewModel.isLocationUnavailable && (
          <LocationProblemBanner onRetry={locateOrigin.run} />
        )}
        <PlaceField
          control={control}
          name="origin"
          label="From"
          icon="ellipse-outline"
          onSearch={viewModel.openSearch}
          trailing={
            locateOrigin.isRunning ? (
              <ActivityIndicator
                aria-label="Finding your location"
                color={colors.primary}
                style={styles.progress}
              />
            ) : (
              <IconButton
                icon="locate-outline"
                label="Use my location"
                onPress={locateOrigin.run}
              />
            )
          }
        />
        <PlaceField
          control={control}
          name="destination"
          label="To"
          icon="location-outline"
          onSearch={viewModel.openSearch}
        />
        <DepartureFields control={control} />
        <VehicleField control={control} />
        <CapacityFields control={control} />
      </ScreenContent>
      <ScreenFooter>
        <ZeroCapacityHint control={control} />
        <Button
          label="Save journey"
          isLoading={viewModel.save.isRunning}
          onPress={viewModel.save.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: sizes.touchTarget } });
