import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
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
import { Column } from '../../../../shared/components/layout/stack.component';
import { ConnectionBanner } from '../../../../shared/components/sync/connection-banner.component';
import {
  SegmentedControl,
  type Segment,
} from '../../../../shared/components/ui/segmented-control.component';
import { Text } from '../../../../shared/components/ui/text.component';
import { LoadAlertCard } from '../../components/load-alert-card.component';
import {
  useLoadAlertsViewModel,
  type AlertFilter,
} from './load-alerts.view-model';

const FILTER_SEGMENTS: Segment<AlertFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'saved', label: 'Saved' },
];

const EMPTY_STATES = {
  all: {
    icon: 'flash-outline',
    title: 'No alerts',
    message: 'Loads that your controller offers you will appear here.',
  },
  saved: {
    icon: 'bookmark-outline',
    title: 'No saved alerts',
    message: 'Swipe an alert to the right to keep it here.',
  },
} as const;

export function LoadAlertsScreen(): ReactElement {
  const { filter, selectFilter, alerts, listener, openAlert } =
    useLoadAlertsViewModel();
  const contentStyle = useContentStyle();
  const hasNewAlert = alerts.some(alert => alert.status === 'new');
  return (
    <Screen>
      <AppBar title="Load alerts" />
      <FlatList
        testID="alert-list"
        data={alerts}
        renderItem={({ item }) => (
          <LoadAlertCard alert={item} onOpen={openAlert} />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <SegmentedControl
              role="tab"
              label="Alerts to show"
              segments={FILTER_SEGMENTS}
              selectedValue={filter}
              onSelect={selectFilter}
            />
            <ConnectionBanner />
          </Column>
        }
        ListEmptyComponent={
          <EmptyListState listener={listener}>
            <EmptyState {...EMPTY_STATES[filter]} />
          </EmptyListState>
        }
        ListFooterComponent={
          hasNewAlert && listener.nextPage === 'none' ? (
            <Text variant="caption" color="textSecondary" align="center">
              Swipe right to save, left to delete.
            </Text>
          ) : (
            <NextPageControl listener={listener} label="Show earlier alerts" />
          )
        }
        onEndReached={
          listener.nextPage === 'available' ? listener.loadNextPage : undefined
        }
        onEndReachedThreshold={1}
        windowSize={7}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
