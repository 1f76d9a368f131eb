import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenFooter,
  useContentStyle,
} from '../../../../shared/components/layout/screen.component';
import { Column } from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { SectionTitle } from '../../../../shared/components/ui/list-row.component';
import { formatCount } from '../../../../shared/utils/number-format.util';
import { ConnectionCard } from '../../components/connection-card.component';
import { FailedEntryCard } from '../../components/failed-entry-card.component';
import { WaitingEntryCard } from '../../components/waiting-entry-card.component';
import { useOfflineManagerViewModel } from './offline-manager.view-model';

export function OfflineManagerScreen(): ReactElement {
  const viewModel = useOfflineManagerViewModel();
  const { bookingInProgress, quarantinedRecordCount } = viewModel;
  const contentStyle = useContentStyle({
    reachesBottomEdge: bookingInProgress === null,
  });
  const fixCountText =
    viewModel.unsentFixCount > 0
      ? formatCount(viewModel.unsentFixCount, 'fix', 'fixes')
      : 'Current position';

  return (
    <Screen>
      <AppBar title="Offline manager" dismissal="back" />
      <SectionList
        sections={viewModel.sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="md">
            <ConnectionCard
              isOnline={viewModel.isOnline}
              onTryNow={viewModel.sendNow}
            />
            {quarantinedRecordCount > 0 && (
              <Banner
                tone="warning"
                icon="warning"
                message={`${formatCount(quarantinedRecordCount, 'saved record')} on this phone couldn’t be read. Ask your controller if anything is missing.`}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="All sent"
            message="Anything you do without signal waits here, and is sent as soon as it can be."
          />
        }
        renderSectionHeader={({ section }) => (
          <SectionTitle title={section.title} />
        )}
        renderItem={({ item }) =>
          item.state === 'failed' ? (
            <FailedEntryCard entry={item} />
          ) : (
            <WaitingEntryCard
              entry={item}
              detail={item.kind === 'location' ? fixCountText : item.detail}
            />
          )
        }
      />
      {bookingInProgress && (
        <ScreenFooter>
          <Button
            label={`Resume ${bookingInProgress.reference}`}
            onPress={() => viewModel.resumeBooking(bookingInProgress.id)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
